// Google's map styles, kept quiet so that the zones are what stands out.
import { nightPalette as night } from '../../src/config/palettes';

const hide = (featureType, elementType) => ({
  featureType,
  elementType,
  stylers: [{ visibility: 'off' }],
});
const paint = (featureType, elementType, color) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

export const DAY_STYLE = [hide('poi', 'labels')];

export const NIGHT_STYLE = [
  ...DAY_STYLE,
  paint('all', 'geometry', night.card),
  paint('all', 'labels.text.fill', night.muted),
  paint('all', 'labels.text.stroke', night.page),
  paint('administrative.locality', 'labels.text.fill', night.text),
  paint('poi.park', 'geometry', night.good.soft),
  paint('road', 'geometry.fill', night.line),
  paint('road', 'geometry.stroke', night.card),
  paint('road.highway', 'geometry.fill', night.outline),
  paint('transit.line', 'geometry', night.neutral.soft),
  paint('water', 'geometry', night.page),
];
