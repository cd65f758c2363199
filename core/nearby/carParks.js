export const CAR_PARK_KINDS = {
  surface: 'Car park',
  'multi-storey': 'Multi-storey car park',
  underground: 'Underground car park',
  rooftop: 'Rooftop car park',
  'park-and-ride': 'Park and ride',
  roadside: 'Roadside parking',
  'lay-by': 'Lay-by',
};
