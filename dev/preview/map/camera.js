import { cornersAround } from '../../../app/device/map/coordinates';
import { space } from '../../../app/src/config/tokens';

// At zoom 0 MapLibre's world is 512 dp wide, and the app's is 256.
const ZOOM_GAP = 1;
// A longer glide would fetch tiles at every zoom on the way.
const MOST_ZOOMS_GLIDED = 4;

export const toView = ({ lat, lng, zoom }) => ({
  center: [lng, lat],
  ...(zoom !== undefined && { zoom: zoom - ZOOM_GAP }),
});

/** Moves the map. MapLibre itself skips a glide under reduced motion. */
export function createCamera(map) {
  // What the app last asked for, until the driver moves the map.
  let wanted = null;
  let hasMoved = false;

  function fit(points, animate) {
    const corners = cornersAround(points).map(corner => [
      corner.longitude,
      corner.latitude,
    ]);
    map.fitBounds(corners, { padding: space.huge, linear: true, animate });
  }

  function glide(target, animate) {
    const view = { zoom: map.getZoom(), ...toView(target) };
    const isNear = Math.abs(view.zoom - map.getZoom()) <= MOST_ZOOMS_GLIDED;
    map.easeTo({ ...view, animate: animate && isNear });
  }

  function show(request, animate = hasMoved) {
    wanted = request;
    hasMoved = true;
    if (request.points) fit(request.points, animate);
    else glide(request, animate);
  }

  map.on('resize', () => wanted?.points && show(wanted, false));

  return {
    frame: points => show({ points }),
    // A move cuts short the one before, so each repeats the last zoom asked for.
    moveTo: ({ lat, lng, zoom = wanted?.zoom }) => show({ lat, lng, zoom }),
    pad(padding) {
      const wasMoving = map.isMoving();
      map.setPadding(padding);
      if (wanted) show(wanted, wasMoving);
    },
    letGo() {
      wanted = null;
    },
    read: () => ({ ...map.getCenter(), zoom: map.getZoom() + ZOOM_GAP }),
  };
}
