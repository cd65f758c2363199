import polyline from '@mapbox/polyline';

// Valhalla's precision, so that a route is stored exactly as it was priced.
const DECIMAL_PLACES = 6;

export function decodeRoute(routePolyline) {
  return polyline
    .decode(routePolyline, DECIMAL_PLACES)
    .map(([lat, lng]) => ({ lat, lng }));
}

export function encodeRoute(points) {
  return polyline.encode(
    points.map(({ lat, lng }) => [lat, lng]),
    DECIMAL_PLACES,
  );
}
