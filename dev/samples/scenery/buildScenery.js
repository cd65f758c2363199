import { ukTowns } from '../../../server/src/places/import/ukTowns.js';
import { blobRing } from '../sketch/blob.js';
import { landOf } from './countries.js';
import { feature, polygon } from './features.js';
import { parks } from './parks.js';
import { placeLabels } from './placeLabels.js';
import { quartersBetween } from './quarters.js';
import { sampleRivers } from './rivers.js';
import { roadFeatures } from './roadFeatures.js';
import { waters } from './waters.js';

// A little wider than the sample car parks and forecourts are scattered.
const toBlob = ({ name, population, lat, lng }) => ({
  name,
  population,
  centre: [lng, lat],
  radiusM: Math.round(Math.max(550, 250 + 8.4 * Math.sqrt(population))),
});

function builtUp(town) {
  const fromZoom = Math.max(4, Math.ceil(Math.log2(90_000 / town.radiusM)));
  const corners = Math.round(1.5 * Math.sqrt(town.radiusM));
  return feature('builtUp', fromZoom, polygon(blobRing(town, corners)));
}

export function buildScenery(roads) {
  const towns = ukTowns().map(toBlob);
  return {
    towns,
    quarters: quartersBetween([
      ...[...roads, ...sampleRivers()].map(({ points }) => points),
      ...landOf(['United Kingdom']).coordinates.flat(),
    ]),
    features: [
      ...towns.map(builtUp),
      ...parks(),
      ...waters(),
      ...roadFeatures(roads),
      ...placeLabels(towns),
    ],
  };
}
