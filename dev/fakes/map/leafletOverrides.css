.leaflet-container.map-view {
  position: absolute;
  inset: 0;
  /* Keeps the z-indexes of Leaflet's panes below the app's overlays. */
  isolation: isolate;
  background: none;
  outline: none;
}

/* Adjacent tiles overlap slightly, which closes the seams of a fractional zoom. */
.leaflet-container.map-view img.leaflet-tile {
  width: 256.75px !important;
  height: 256.75px !important;
  mix-blend-mode: normal;
}

.map-view path {
  outline: none;
}

.map-view .map-marker {
  width: max-content;
}

/* Android draws a marker's children to a bitmap, so they cannot receive presses. */
.map-view .map-marker * {
  pointer-events: none !important;
}
