// About 600 m, so that framing one point does not zoom in on its roof.
const LEAST_SPAN_DEG = 0.006;

export const toCoordinate = ({ lat, lng }) => ({
  latitude: lat,
  longitude: lng,
});

function rangeOf(values) {
  const low = values.reduce((a, b) => Math.min(a, b));
  const high = values.reduce((a, b) => Math.max(a, b));
  const spare = Math.max(0, LEAST_SPAN_DEG - (high - low)) / 2;
  return [low - spare, high + spare];
}

/** Two opposite corners of a box around the points. */
export function cornersAround(points) {
  const lats = rangeOf(points.map(point => point.lat));
  const lngs = rangeOf(points.map(point => point.lng));
  return [0, 1].map(end => toCoordinate({ lat: lats[end], lng: lngs[end] }));
}
