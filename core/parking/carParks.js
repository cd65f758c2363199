export const PARKING_RADII_M = [500, 1000, 2000, 3000, 5000];
export const USUAL_PARKING_RADIUS_M = 2000;

export const CAR_PARK_KINDS = {
  surface: 'Car park',
  'multi-storey': 'Multi-storey car park',
  underground: 'Underground car park',
  rooftop: 'Rooftop car park',
  'park-and-ride': 'Park and ride',
  roadside: 'Roadside parking',
  'lay-by': 'Lay-by',
};
