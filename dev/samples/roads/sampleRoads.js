import { readFileSync } from 'node:fs';
import { drawnOnce } from '../sketch/drawnOnce.js';

// Loaded late, since the towns and the atlas take a second to read.
const draw = async () => (await import('./buildRoads.js')).buildRoads();

export const sampleRoadsFile = () => drawnOnce('roads', draw);

export const sampleRoads = async () =>
  JSON.parse(readFileSync(await sampleRoadsFile(), 'utf8'));
