/* A phone draws no scrollbar track and no focus ring around a text field. */
* {
  scrollbar-width: none;
  -webkit-font-smoothing: antialiased;
}
:is(input, textarea):not(.scenario-panel *) {
  outline: none;
}

.preview {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #22252e;
  color: #f5f7fa;
  color-scheme: dark;
  font:
    14px/20px system-ui,
    sans-serif;
}

.phone {
  width: 390px;
  height: min(844px, 100vh - 40px);
  overflow: hidden;
  border: 8px solid #05070d;
  border-radius: 32px;
  box-shadow: 0 24px 64px rgb(0 0 0 / 45%);
}
.phone:has([data-landscape]) {
  width: min(844px, 100vw - 500px);
  height: 390px;
}
.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

.scenario-panel {
  width: 400px;
  max-height: calc(100vh - 24px);
  overflow-y: auto;
}
.scenario-panel h1 {
  margin: 0;
  font-size: 20px;
}
.scenario-panel :is(p, legend, output) {
  margin: 0;
  color: #a9b5c6;
}
.scenario-panel fieldset {
  display: grid;
  gap: 10px;
  margin: 12px 0;
  padding: 12px;
  border: 1px solid #3a4050;
  border-radius: 12px;
}
.scenario-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.scenario-panel :is(input, select, button) {
  padding: 6px 10px;
  border: 1px solid #3a4050;
  border-radius: 8px;
  background: #141824;
  font: inherit;
}
.scenario-panel button {
  cursor: pointer;
}
