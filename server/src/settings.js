import { number, object, string } from 'yup';
import { camelCase } from './platform/camelCase.js';

const required = () => string().required('${path} is not set');
const secret = () => required().min(32, '${path} needs 32 or more characters');
const address = (schemes = ['https://', 'http://']) =>
  required().test(
    'url',
    `\${path} is not a URL that starts ${schemes.join(' or ')}`,
    text =>
      !text ||
      (URL.canParse(text) && schemes.some(scheme => text.startsWith(scheme))),
  );
const wholeNumber = () =>
  number().typeError('${path} is not a number').integer().min(0);

const RULES = object({
  DATABASE_URL: address(['postgres://', 'postgresql://']),
  HOST: string().default('127.0.0.1'),
  PORT: wholeNumber().max(65535).default(3000),
  PUBLIC_URL: address(),
  TRUSTED_PROXY_HOPS: wholeNumber().default(0),
  LOG_LEVEL: string()
    .oneOf(['info', 'warn', 'error', 'silent'])
    .default('info'),
  JWT_SECRET: secret(),
  ADMIN_TOKEN: secret(),
  SMTP_URL: address(['smtps://', 'smtp://']),
  MAIL_FROM: required(),
  APPLE_TEAM_ID: string(),
  ANDROID_CERT_SHA256: string(),
  DVSA_API_URL: address().default('https://history.mot.api.gov.uk'),
  DVSA_TOKEN_URL: address(),
  DVSA_SCOPE: string().default('https://tapi.dvsa.gov.uk/.default'),
  DVSA_CLIENT_ID: required(),
  DVSA_CLIENT_SECRET: required(),
  DVSA_API_KEY: required(),
  FUEL_FINDER_URL: address().default('https://www.fuel-finder.service.gov.uk'),
  FUEL_FINDER_CLIENT_ID: required(),
  FUEL_FINDER_CLIENT_SECRET: required(),
  FUEL_REFRESH: string().oneOf(['on', 'off']).default('on'),
  VALHALLA_URL: address(),
  OPEN_NAMES_URL: address().default(
    'https://api.os.uk/downloads/v1/products/OpenNames/downloads?area=GB&format=CSV&redirect',
  ),
});

export const SETTING_NAMES = Object.keys(RULES.fields);

/** Checks the named variables, or all. DATABASE_URL becomes `databaseUrl`. */
export function readSettings(env, names = SETTING_NAMES) {
  const given = names.map(name => [name, env[name] || undefined]);
  try {
    const values = RULES.pick(names).validateSync(Object.fromEntries(given), {
      abortEarly: false,
    });
    return Object.fromEntries(names.map(n => [camelCase(n), values[n]]));
  } catch (error) {
    throw new Error(`Check the settings: ${error.errors.join('; ')}.`);
  }
}
