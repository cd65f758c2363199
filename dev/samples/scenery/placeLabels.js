import { LANDMARKS } from '../landmarks.js';
import { readPoints, readRows } from '../sketch/notation.js';
import { metresApart } from '../sketch/shapes.js';
import { label } from './features.js';

// Each line is `kind | first zoom | name | position`.
const FAR_LABELS = `
nation | 3 | England | 52.15,-0.75
nation | 3 | Scotland | 56.85,-4.3
nation | 4 | Wales | 52.3,-3.75
nation | 3 | Ireland | 52.95,-8.1
nation | 5 | Northern Ireland | 54.7,-6.9
nation | 3 | France | 48.2,0.9
nation | 4 | Belgium | 50.6,4.6
nation | 4 | Netherlands | 52.2,5.6
city | 4 | Dublin | 53.35,-6.26
city | 4 | Paris | 48.86,2.35
town | 6 | Isle of Man | 54.23,-4.53
water | 3 | North Sea | 56.0,1.9
water | 5 | Irish Sea | 53.7,-5.0
water | 4 | Celtic Sea | 50.6,-7.8
water | 4 | English Channel | 50.1,-2.2
water | 6 | Bristol Channel | 51.38,-4.0`;

const CITY_POPULATION = 140_000;

// The zoom from which a town of at least so many people is named.
const NAMED_FROM = [
  [440_000, 3],
  [190_000, 5],
  [100_000, 6],
  [45_000, 7],
  [15_000, 8],
  [4000, 9],
  [0, 10],
];
const REMOTE_CITIES = [
  'Belfast',
  'Aberdeen',
  'Newcastle upon Tyne',
  'Plymouth',
];

function townLabel(town, rank, cities) {
  const { name, population, centre } = town;
  const isSuburb = cities.some(
    city =>
      city.population > population * 4 &&
      metresApart(city.centre, centre) < city.radiusM * 0.92,
  );
  if (isSuburb) {
    return label('district', population > 50_000 ? 9 : 11, name, centre, rank);
  }
  const [, fromZoom] = NAMED_FROM.find(([least]) => population >= least);
  return label(
    population >= CITY_POPULATION ? 'city' : 'town',
    REMOTE_CITIES.includes(name) ? 4 : fromZoom,
    name,
    centre,
    rank,
  );
}

export function placeLabels(towns) {
  const cities = towns.filter(town => town.population >= CITY_POPULATION);
  const landmarks = LANDMARKS.filter(
    ({ kind, name }) =>
      ['district', 'station'].includes(kind) && !name.endsWith('city centre'),
  );
  const isLandmark = ({ name, centre }) =>
    landmarks.some(
      ({ lat, lng, ...landmark }) =>
        name.endsWith(landmark.name) && metresApart(centre, [lng, lat]) < 3000,
    );
  return [
    ...readRows(FAR_LABELS).map(([kind, fromZoom, name, position]) =>
      label(kind, Number(fromZoom), name, readPoints(position)[0]),
    ),
    ...landmarks.map(({ kind, name, lat, lng }) =>
      label(kind, kind === 'station' ? 13 : 11, name, [lng, lat]),
    ),
    ...towns
      .filter(town => !isLandmark(town))
      .map((town, rank) => townLabel(town, rank, cities)),
  ];
}
