import { test as base, expect } from '@playwright/test';
import axios from 'axios';
import { clearRateLimits } from '../../dev/backend/databases.js';
import { serveBuiltPreview } from '../../dev/builtPreview.js';
import { TUESDAY_10AM } from '../../dev/shiftableClock.js';
import { Database } from '../../server/src/platform/database.js';
import { phoneRemote, presetPhone } from './phoneRemote.js';
import { createDriver } from './steps.js';

export const READY_PHONE = {
  permissions: { location: 'granted', notifications: 'granted' },
  position: { lat: 51.539, lng: -0.1426 }, // Camden Town
};

export const test = base.extend({
  /** What differs from READY_PHONE when the phone first starts. */
  phoneSetup: [{}, { option: true }],

  // One for each worker, so that a test may set the clock.
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a pattern
    async ({}, use) => {
      const served = await serveBuiltPreview();
      const database = new Database(served.env.DATABASE_URL);
      const control = axios.create({ baseURL: served.controlUrl });
      await use({ ...served, database, control });
      await database.close();
      await served.stop();
    },
    { scope: 'worker', timeout: 240_000 },
  ],

  baseURL: ({ backend }, use) => use(backend.previewUrl),

  freshStart: [
    async ({ backend }, use) => {
      await backend.control.put('/clock', { now: TUESDAY_10AM });
      await clearRateLimits(backend.database);
      await use();
    },
    { auto: true },
  ],

  async page({ page, phoneSetup }, use) {
    const crashes = [];
    page.on('pageerror', error => crashes.push(error.stack));
    await presetPhone(page, { ...READY_PHONE, ...phoneSetup });
    await use(page);
    expect(crashes).toEqual([]);
  },

  phone: ({ page }, use) => use(phoneRemote(page)),

  driver: async ({ backend }, use) => use(await createDriver(backend)),
});

export { expect };
