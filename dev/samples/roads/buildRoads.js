import { ukTowns } from '../../../server/src/places/import/ukTowns.js';
import { readRoads } from '../sketch/notation.js';
import { curveThrough, rounded } from '../sketch/shapes.js';
import { BOUNDARY_ROADS } from './drawn/boundaryRoads.js';
import { CENTRAL_LONDON } from './drawn/centralLondon.js';
import { ENGLISH_CITIES } from './drawn/englishCities.js';
import { GREATER_LONDON } from './drawn/greaterLondon.js';
import { MOTORWAYS } from './drawn/motorways.js';
import { SCOTTISH_CITIES } from './drawn/scottishCities.js';
import { TRUNK_ROADS } from './drawn/trunkRoads.js';
import { joinLooseEnds, withJunctions } from './junctions.js';
import { strandedLinks } from './strandedLinks.js';
import { townLinks } from './townLinks.js';

const curved = (sketches, stepsPerLeg) =>
  sketches
    .flatMap(readRoads)
    .map(road => ({ ...road, points: curveThrough(road.points, stepsPerLeg) }));

/** One connected network of `{ kind, features, ref?, name?, points }`. */
export function buildRoads() {
  const drawn = [
    ...curved([MOTORWAYS, TRUNK_ROADS], 12),
    ...curved([GREATER_LONDON, ENGLISH_CITIES, SCOTTISH_CITIES], 6),
    ...curved([...Object.values(BOUNDARY_ROADS), CENTRAL_LONDON]),
  ];
  const towns = ukTowns().map(({ lat, lng }) => rounded([lng, lat]));
  const links = townLinks(towns);
  const roads = withJunctions([...joinLooseEnds(drawn, links), ...links]);
  return [...roads, ...strandedLinks(roads, towns)];
}
