import { randomBytes } from 'node:crypto';
import { LOOPBACK } from './loopback.js';

export const newSecret = () => randomBytes(32).toString('hex');

/** Every setting that the server needs, with each outside service down. */
export const localSettings = (databaseUrl, outagePort) => ({
  DATABASE_URL: databaseUrl,
  HOST: LOOPBACK,
  PORT: '0',
  PUBLIC_URL: 'https://zoneahead.example',
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
  JWT_SECRET: newSecret(),
  ADMIN_TOKEN: newSecret(),
  SMTP_URL: `smtp://${LOOPBACK}:${outagePort}`,
  MAIL_FROM: 'ZoneAhead <hello@zoneahead.example>',
  DVSA_API_URL: `http://${LOOPBACK}:${outagePort}`,
  DVSA_TOKEN_URL: `http://${LOOPBACK}:${outagePort}`,
  DVSA_CLIENT_ID: 'local',
  DVSA_CLIENT_SECRET: 'local',
  DVSA_API_KEY: 'local',
  FUEL_FINDER_URL: `http://${LOOPBACK}:${outagePort}`,
  FUEL_FINDER_CLIENT_ID: 'local',
  FUEL_FINDER_CLIENT_SECRET: 'local',
  // A timed refresh would put the sample prices over imported ones.
  FUEL_REFRESH: 'off',
  VALHALLA_URL: `http://${LOOPBACK}:${outagePort}`,
});
