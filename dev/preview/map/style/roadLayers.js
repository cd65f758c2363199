import { byZoom, ROUND_ENDS, sceneryLayer } from './expressions';

const ZOOMS = [4, 8, 11, 13, 15, 18];
const CASED_FROM_ZOOM = 11;

// Least important first, each with its ink and its width at each of ZOOMS.
const ROADS = Object.entries({
  street: ['main', 0, 0, 0.8, 3.4, 9, 54],
  townRoad: ['main', 0, 0.3, 1.2, 4, 10, 58],
  countryRoad: ['main', 0, 0.4, 1.4, 4, 10, 58],
  secondary: ['main', 0, 0.4, 1.8, 5, 12, 66],
  primary: ['trunk', 0, 0.7, 2.2, 6, 14, 76],
  arterial: ['trunk', 0.3, 1.1, 3, 7, 15, 84],
  trunk: ['trunk', 0.3, 1.3, 3, 7, 15, 84],
  motorway: ['motorway', 0.6, 1.9, 4, 8, 18, 100],
}).map(([kind, [ink, ...widths]], rank) => ({ kind, ink, widths, rank }));

const byKind = valueOf => [
  'match',
  ['get', 'kind'],
  ...ROADS.slice(1).flatMap(road => [road.kind, valueOf(road)]),
  valueOf(ROADS[0]),
];

function roadWidth(casing) {
  const stops = ZOOMS.map((zoom, i) => [
    zoom,
    byKind(({ widths }) => widths[i] + (zoom < CASED_FROM_ZOOM ? 0 : casing)),
  ]);
  return byZoom(Object.fromEntries(stops), 1.5);
}

const roads = (part, inks, casing, minzoom) =>
  sceneryLayer(`road-${part}`, 'line', 'roads', {
    minzoom,
    layout: { ...ROUND_ENDS, 'line-sort-key': byKind(road => road.rank) },
    paint: {
      'line-color': byKind(road => inks[road.ink][part]),
      'line-width': roadWidth(casing),
    },
  });

/** From far away a road is only its edge. */
export const roadLayers = inks => [
  roads('edge', inks, 1.5, 4),
  roads('fill', inks, 0, 10),
];

const lanes = (part, inks, widths, minzoom) =>
  sceneryLayer(`lane-${part}`, 'line', 'lanes', {
    minzoom,
    paint: { 'line-color': inks.lane[part], 'line-width': byZoom(widths, 1.5) },
  });

export const laneLayers = inks => [
  lanes('edge', inks, { 10: 0.5, 12: 0.9, 13: 3.2, 15: 7.5, 18: 42 }, 10),
  lanes('fill', inks, { 13: 2.1, 15: 6, 18: 40 }, 12.8),
];
