// The one reader of a phone build's settings, for Metro, Gradle and Xcode.
const { existsSync } = require('node:fs');
const { join } = require('node:path');
const { number, object, string } = require('yup');

const ENV_FILE = join(__dirname, '../.env');

const neededBy = platform =>
  string().when('$release', {
    is: platform,
    then: rule => rule.required('a release needs ${path}'),
  });

const RULES = object({
  API_URL: string()
    .test(
      'url',
      '${path} is not an address such as https://api.example.com',
      text =>
        !text || (/^https?:\/\/[^\s@?#]+$/.test(text) && URL.canParse(text)),
    )
    .when('$release', {
      is: Boolean,
      then: rule =>
        rule
          .required('a release needs ${path}')
          .matches(/^https:/, 'a release needs an https ${path}'),
    }),
  BUILD_NUMBER: number()
    .typeError('${path} is not a number')
    .integer()
    .min(1)
    .default(1),
  GOOGLE_MAPS_ANDROID_KEY: neededBy('android'),
  ANDROID_KEYSTORE_FILE: neededBy('android'),
  ANDROID_KEYSTORE_PASSWORD: neededBy('android'),
  ANDROID_KEY_ALIAS: neededBy('android'),
  ANDROID_KEY_PASSWORD: neededBy('android'),
  GOOGLE_MAPS_IOS_KEY: neededBy('ios'),
  APPLE_TEAM_ID: neededBy('ios'),
});

/** `release` is android, ios or bundle (the JavaScript alone), if it is one. */
function checkBuildSettings(env, { release } = {}) {
  const given = Object.keys(RULES.fields).map(n => [n, env[n] || undefined]);
  try {
    return RULES.validateSync(Object.fromEntries(given), {
      abortEarly: false,
      context: { release },
    });
  } catch (error) {
    throw new Error(`Check app/.env: ${error.errors.join('; ')}.`);
  }
}

function readBuildSettings(options) {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  return checkBuildSettings(process.env, options);
}

module.exports = { checkBuildSettings, readBuildSettings };
