import { Map as LibreMap, prewarm, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import 'maplibre-gl/dist/maplibre-gl.css';
import { createCamera, toView } from './camera';
import { addBadges } from './style/badges';
import './map.css';

setWorkerUrl(workerUrl);

/** Opens an empty map that reports to the handlers in `currentProps()`. */
export function openMap(container, currentProps) {
  // Keeps the worker between one screen's map and the next.
  prewarm();
  const { initialCamera } = currentProps();
  const map = new LibreMap({
    container,
    ...(initialCamera && toView(initialCamera)),
    style: { version: 8, sources: {}, layers: [] },
    minZoom: 2,
    maxZoom: 18,
    maxPitch: 0,
    dragRotate: false,
    renderWorldCopies: false,
    attributionControl: false,
    // Every frame of a fade costs dearly where there is no GPU.
    fadeDuration: 0,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.once('style.load', () => addBadges(map));

  const camera = createCamera(map);
  function reportGesture() {
    camera.letGo();
    currentProps().onPan?.();
  }
  map.on('wheel', reportGesture);
  map.on('movestart', ({ originalEvent }) => originalEvent && reportGesture());
  map.on('moveend', () => currentProps().onCameraChange?.(camera.read()));
  map.on('click', ({ lngLat: { lat, lng }, originalEvent: { target } }) => {
    if (target === map.getCanvas()) currentProps().onPress?.({ lat, lng });
  });

  // Screenshots wait for this mark to go.
  const markDrawing = isDrawing =>
    container.toggleAttribute('data-drawing', isDrawing);
  markDrawing(true);
  map.on('dataloading', () => markDrawing(true));
  map.on('render', () => markDrawing(true));
  map.on('idle', () => markDrawing(false));

  return { map, camera };
}
