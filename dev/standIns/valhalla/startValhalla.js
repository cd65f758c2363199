import express from 'express';
import { listenOnLoopback } from '../../backend/loopback.js';
import { createMoods } from '../moods.js';
import { engineConfig } from './engineConfig.js';
import { routingTiles, sampleOsmFile } from './routingTiles.js';
import { valhallaProtocol } from './valhallaProtocol.js';

/**
 * The real routing engine on loopback, over the sample roads or else the
 * .osm.pbf file at `roadsFile`.
 */
export async function startValhalla({ roadsFile } = {}) {
  // The package throws on a system that it has no binary for.
  const engine = await import('@valhallajs/valhallajs').catch(() => null);
  if (!engine) {
    if (!process.env.VALHALLA_URL) {
      console.warn(
        'Valhalla has no build for this system: to plan trips, set VALHALLA_URL to the address of a Valhalla server.',
      );
    }
    return { env: {} };
  }

  const config = engineConfig(
    await routingTiles(roadsFile ?? (await sampleOsmFile())),
  );
  const moods = createMoods();
  const { url, stop } = await listenOnLoopback(
    express().use(
      moods.middleware,
      valhallaProtocol(new engine.Actor(config), config.loki.actions),
    ),
  );
  return { env: { VALHALLA_URL: url }, routes: moods.routes, moods, stop };
}
