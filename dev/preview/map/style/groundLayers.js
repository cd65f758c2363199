import { byZoom, ROUND_ENDS, sceneryLayer } from './expressions';

const fill = (from, color, paint) =>
  sceneryLayer(from, 'fill', from, {
    paint: { 'fill-color': color, ...paint },
  });

const stroke = (from, color, widths, paint) =>
  sceneryLayer(from, 'line', from, {
    layout: ROUND_ENDS,
    paint: { 'line-color': color, 'line-width': byZoom(widths), ...paint },
  });

const SOFT_EDGED = { 'fill-antialias': false };
const DASHED = { 'line-dasharray': [3, 3] };

export const landLayers = inks => [
  {
    id: 'country',
    type: 'background',
    paint: { 'background-color': inks.country },
  },
  fill('builtUp', inks.town, SOFT_EDGED),
  fill('greens', inks.park),
  fill('buildings', inks.building, { 'fill-outline-color': inks.buildingEdge }),
];

/** These lie over the generated lanes, and so cut them short. */
export const parkAndWaterLayers = inks => [
  fill('parks', inks.park),
  fill('water', inks.water),
  stroke('rivers', inks.water, { 6: 0.6, 12: 2 }),
  stroke('borders', inks.border, { 3: 0.6, 10: 1.5 }, DASHED),
  stroke('ferries', inks.waterName, { 7: 0.4, 12: 1 }, DASHED),
];
