import { createFuelFinderClient } from './fuel/fuelFinderClient.js';
import { createMailer } from './mail/mailer.js';
import { createValhallaClient } from './routing/valhallaClient.js';
import { createDvsaClient } from './vehicles/dvsa/dvsaClient.js';

export const createClients = (settings, clock) => ({
  mailer: createMailer(settings),
  dvsa: createDvsaClient(settings, clock),
  fuelFinder: createFuelFinderClient(settings, clock),
  valhalla: createValhallaClient(settings),
});
