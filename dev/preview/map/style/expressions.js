// Zooms in the style are MapLibre's: one less than the app's.

/** A value that grows smoothly through `{ [zoom]: value }`. */
export const byZoom = (stops, base = 1) => [
  'interpolate',
  ['exponential', base],
  ['zoom'],
  ...Object.entries(stops).flatMap(([zoom, value]) => [Number(zoom), value]),
];

export const isKind = (...kinds) => ['in', ['get', 'kind'], ['literal', kinds]];

export const ROUND_ENDS = { 'line-cap': 'round', 'line-join': 'round' };

/** A style layer that draws one layer of the scenery's tiles. */
export const sceneryLayer = (id, type, from, rest) => ({
  id,
  type,
  source: 'scenery',
  'source-layer': from,
  ...rest,
});
