import {
  buffer,
  featureCollection,
  multiPolygon,
  polygon,
  union,
} from '@turf/turf';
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

// The atlas's coast is too coarse here, and leaves Portsmouth's roads at sea.
const PORTSEA_ISLAND = readPoints(`
50.846,-1.104 50.828,-1.096 50.812,-1.095 50.808,-1.109 50.798,-1.110 50.789,-1.108 50.782,-1.096 50.778,-1.086
50.780,-1.068 50.787,-1.035 50.812,-1.041 50.846,-1.040 50.846,-1.104`);

export function waters() {
  const land = union(
    featureCollection([
      multiPolygon(landOf(COUNTRIES).coordinates),
      polygon([PORTSEA_ISLAND]),
    ]),
  );
  const coasts = land.geometry.coordinates.map(([coast]) => coast);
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
