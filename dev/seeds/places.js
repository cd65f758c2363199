import { importPlaces } from '../../server/src/places/import/importPlaces.js';
import { LANDMARKS } from '../samples/landmarks.js';

export function seedPlaces({ database }) {
  const places = LANDMARKS.map(({ area, ...landmark }, position) => ({
    ...landmark,
    id: `sample-${position}`,
    areas: [area],
  }));
  return importPlaces({ database, places });
}
