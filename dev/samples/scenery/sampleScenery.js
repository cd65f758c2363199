import { readFileSync } from 'node:fs';
import { sampleRoads } from '../roads/sampleRoads.js';
import { drawnOnce } from '../sketch/drawnOnce.js';

async function draw() {
  const { buildScenery } = await import('./buildScenery.js');
  return buildScenery(await sampleRoads());
}

export const sampleScenery = async () =>
  JSON.parse(readFileSync(await drawnOnce('scenery', draw), 'utf8'));
