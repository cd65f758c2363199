import { brand } from '../../../../app/src/config/palettes';
import { byZoom, isKind, sceneryLayer } from './expressions';

// With no glyph server, MapLibre draws text in the browser's own fonts, and
// reads the weight and slant from the first name.
const font = face => [`Roboto ${face}`, 'Roboto', 'Helvetica', 'Arial'];

const ALONG_LINE = { 'symbol-placement': 'line', 'text-max-angle': 30 };
const CAPITALS = { 'text-transform': 'uppercase', 'text-letter-spacing': 0.1 };
const BOLD = { 'text-font': font('Bold') };
const ITALIC = { 'text-font': font('Italic'), 'text-letter-spacing': 0.06 };

const roadNumbers = sceneryLayer('road-numbers', 'symbol', 'labels', {
  filter: isKind('motorway', 'a-road'),
  layout: {
    ...BOLD,
    'text-field': ['get', 'name'],
    'text-size': 10,
    'icon-image': ['get', 'kind'],
    'icon-text-fit': 'both',
    'icon-text-fit-padding': [2, 5, 2, 5],
    'icon-padding': 22,
  },
  paint: { 'text-color': brand.white },
});

/** Where two labels collide, the later layer's is kept. */
export function labelLayers(inks) {
  const names = (id, from, color, layout, rest) =>
    sceneryLayer(`${id}-names`, 'symbol', from, {
      ...rest,
      layout: {
        'text-field': ['get', 'name'],
        'text-font': font('Regular'),
        'text-size': byZoom({ 12: 10.5, 17: 13 }),
        'text-max-width': 7,
        ...layout,
      },
      paint: {
        'text-color': color,
        'text-halo-color': inks.halo,
        'text-halo-width': color === inks.waterName ? 0 : 1.2,
      },
    });
  const lines = (from, color, minzoom, layout) =>
    names(from, from, color, { ...ALONG_LINE, ...layout }, { minzoom });
  const places = (kind, color, layout, maxzoom = 24) =>
    names(
      kind,
      'labels',
      color,
      { 'symbol-sort-key': ['get', 'rank'], 'text-padding': 6, ...layout },
      { filter: isKind(kind), maxzoom },
    );
  const sized = sizes => ({ 'text-size': byZoom(sizes) });

  return [
    lines('rivers', inks.waterName, 11, ITALIC),
    lines('roads', inks.streetName, 12.5),
    roadNumbers,
    places('water', inks.waterName, ITALIC),
    places('park', inks.parkName),
    places('station', inks.stationName, {
      'icon-image': 'station',
      'text-anchor': 'top',
      'text-offset': [0, 0.9],
      'text-optional': true,
      'text-padding': 2,
    }),
    places(
      'district',
      inks.districtName,
      { ...BOLD, ...CAPITALS, ...sized({ 11: 9, 15: 12 }) },
      16,
    ),
    places('town', inks.streetName, sized({ 6: 10.5, 13: 14 }), 15),
    places('nation', inks.districtName, { ...BOLD, ...CAPITALS }, 6),
    places('city', inks.townName, { ...BOLD, ...sized({ 4: 11, 11: 18 }) }, 13),
  ];
}
