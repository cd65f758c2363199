import { keepSamplePricesFresh } from '../seeds/fuel.js';
import { seedOnce } from '../seeds/seedOnce.js';
import { startDvsa } from '../standIns/dvsa/startDvsa.js';
import { startFuelFinder } from '../standIns/fuelFinder/startFuelFinder.js';
import { startMail } from '../standIns/mail/startMail.js';
import { startMapTiles } from '../standIns/mapTiles/startMapTiles.js';
import { startPartner } from '../standIns/partner/startPartner.js';
import { startValhalla } from '../standIns/valhalla/startValhalla.js';
import { controlRoutes } from './controlRoutes.js';
import { listenOnLoopback } from './loopback.js';
import { startBackend } from './startBackend.js';

export const ALL_STAND_INS = {
  mail: startMail,
  dvsa: startDvsa,
  fuelFinder: startFuelFinder,
  valhalla: startValhalla,
  partner: startPartner,
  mapTiles: startMapTiles,
};

/** The server with every stand-in, the sample data and the control routes. */
export async function startSampleBackend(options) {
  const backend = await startBackend({ ...options, standIns: ALL_STAND_INS });
  await seedOnce(backend);
  const stopRefreshing = keepSamplePricesFresh(backend);
  const control = await listenOnLoopback(controlRoutes(backend));
  return {
    ...backend,
    controlUrl: control.url,
    async stop() {
      await stopRefreshing();
      await Promise.all([control.stop(), backend.stop()]);
    },
  };
}
