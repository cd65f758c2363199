.sample-map.maplibregl-map {
  position: absolute;
  inset: 0;
  isolation: isolate;
  border-radius: inherit;
}
/* Without a GPU, Chromium leaves a hole in the map opposite any opaque box that
   lies over it. A filter makes it draw the canvas whole. */
.sample-map canvas {
  filter: blur(0);
}
.sample-map-pin {
  display: flex;
  padding: 0;
  border: 0;
  background: none;
}
.sample-map .maplibregl-marker {
  pointer-events: none;
}
button.sample-map-pin {
  cursor: pointer;
  pointer-events: auto;
}
button.sample-map-pin:active {
  opacity: 0.7;
}
.sample-map-credit {
  position: absolute;
  left: 0;
  margin: 8px 12px;
  padding: 0 6px;
  border-radius: 8px;
  font:
    10px/16px Roboto,
    Arial,
    sans-serif;
  pointer-events: none;
}
