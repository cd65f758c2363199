import { buffer } from '@turf/turf';
import { readPoints } from '../sketch/notation.js';
import { bordersBetween, landOf } from './countries.js';
import { feature, line } from './features.js';
import { sampleRivers } from './rivers.js';

const COUNTRIES = [
  ...['United Kingdom', 'Ireland', 'Isle of Man', 'Jersey', 'Guernsey'],
  ...['France', 'Belgium', 'Netherlands', 'Luxembourg', 'Germany', 'Denmark'],
  ...['Norway', 'Sweden', 'Faeroe Is.', 'Iceland', 'Spain', 'Portugal'],
  ...['Andorra', 'Switzerland', 'Italy', 'Austria'],
];
const WHOLE_WORLD = readPoints('-85,-180 -85,180 85,180 85,-180 -85,-180');

export function waters() {
  const coasts = landOf(COUNTRIES).coordinates.map(([coast]) => coast);
  return [
    feature('water', 0, {
      type: 'Polygon',
      coordinates: [WHOLE_WORLD, ...coasts],
    }),
    feature('borders', 0, bordersBetween(COUNTRIES)),
    ...sampleRivers().flatMap(({ name, widthM, points }) => [
      feature('rivers', 7, line(points), { name }),
      feature(
        'water',
        7,
        buffer(line(points), widthM / 2, { units: 'meters' }).geometry,
      ),
    ]),
  ];
}
