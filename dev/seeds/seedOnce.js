import { seedDriver } from './driver.js';
import { seedFuel } from './fuel.js';
import { seedGarage } from './garage.js';
import { seedParking } from './parking.js';
import { seedPartners } from './partners.js';
import { seedPlaces } from './places.js';
import { seedZones } from './zones.js';

const SEEDS = {
  zones: seedZones,
  places: seedPlaces,
  parking: seedParking,
  fuel: seedFuel,
  partners: seedPartners,
  driver: seedDriver,
  garage: seedGarage,
};

/** Each seed runs once per database, so imported data outlives a restart. */
export async function seedOnce(backend) {
  const { database } = backend;
  await database.query(
    'CREATE TABLE IF NOT EXISTS dev_seeds (name text PRIMARY KEY)',
  );
  const done = await database.rows('SELECT name FROM dev_seeds');
  for (const [name, seed] of Object.entries(SEEDS)) {
    if (done.some(row => row.name === name)) continue;
    await seed(backend);
    await database.query('INSERT INTO dev_seeds VALUES ($1)', [name]);
  }
}
