import { scatterOverTowns } from './scatter.js';

const PEOPLE_PER_GARAGE = 70_000;
const SMALLEST_TOWN = 2500;

const FIRMS = [
  'Brightspanner MOT',
  'Kerbstone Autocentre',
  'Torque Yard',
  'Greenlight Test Centre',
  'Axle and Arch Motors',
];
const QUERY =
  'registration={registration}&name={name}&email={email}&postcode={postcode}&motExpiry={motExpiry}';

// Northern Ireland tests only at its government's own centres.
function countFor({ nation, population, lat }) {
  if (nation === 'Northern Ireland') return 0;
  const hasTownsNearby = nation === 'England' && lat > 50 && lat < 55;
  if (hasTownsNearby && population < SMALLEST_TOWN) return 0;
  return 1 + Math.round(population / PEOPLE_PER_GARAGE);
}

export const samplePartners = () =>
  scatterOverTowns(3, countFor).map(({ id, lat, lng, street, town, dice }) => {
    const name = dice.pick(FIRMS);
    const domain = `${name.toLowerCase().replaceAll(' ', '-')}.example`;
    return {
      id,
      name,
      address: `${street}, ${town.name}`,
      lat,
      lng,
      bookingUrlTemplate: `https://${domain}/book?${QUERY}`,
    };
  });
