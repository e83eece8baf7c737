.leaflet-container.map-view {
  position: absolute;
  inset: 0;
  /* Keeps the z-indexes of Leaflet's panes below the app's overlays. */
  isolation: isolate;
  background: none;
  outline: none;
}

.map-view path {
  outline: none;
}

/* Leaflet raises every SVG in its panes, which would cover a marker's other children. */
.map-view .map-marker svg {
  z-index: auto;
}

.map-view .map-marker {
  width: max-content;
}

/* Android draws a marker's children to a bitmap, so they cannot receive presses. */
.map-view .map-marker * {
  pointer-events: none !important;
}
