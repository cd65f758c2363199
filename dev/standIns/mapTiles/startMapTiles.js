import express from 'express';
import { sampleScenery } from '../../samples/scenery/sampleScenery.js';
import { createTileCutter, MOST_ZOOM } from './tileCutter.js';

const isBelow = (limit, value) =>
  Number.isInteger(value) && value >= 0 && value < limit;

/** Vector tiles of the sample scenery, for the preview's map. */
export async function startMapTiles() {
  const cutTile = createTileCutter(await sampleScenery());
  const routes = express.Router().get('/:z/:x/:y', (request, response) => {
    const [z, x, y] = ['z', 'x', 'y'].map(name => Number(request.params[name]));
    const isTile =
      isBelow(MOST_ZOOM + 1, z) && isBelow(2 ** z, x) && isBelow(2 ** z, y);
    if (!isTile) return response.sendStatus(404);
    response.type('application/vnd.mapbox-vector-tile').send(cutTile(z, x, y));
  });
  return { env: {}, routes };
}
