// Valhalla drives at the limit, so each is a believable average in km/h.
const KINDS = {
  motorway: { highway: 'motorway', maxspeed: '100' },
  trunk: { highway: 'trunk', maxspeed: '85' },
  arterial: { highway: 'trunk', maxspeed: '50' },
  primary: { highway: 'primary', maxspeed: '28' },
  secondary: { highway: 'secondary', maxspeed: '24' },
  street: { highway: 'tertiary', maxspeed: '18' },
  countryRoad: { highway: 'secondary', maxspeed: '52' },
  townRoad: { highway: 'tertiary', maxspeed: '30' },
  ferry: { route: 'ferry', motor_vehicle: 'yes' },
};

/** A sample road as OpenStreetMap would tag it. */
export const osmTags = ({ kind, features, ref, name }) => ({
  ...KINDS[kind],
  // One line stands for both carriageways of a motorway.
  oneway: 'no',
  ...Object.fromEntries(features.map(feature => [feature, 'yes'])),
  ...(ref && { ref }),
  ...(name && { name }),
});
