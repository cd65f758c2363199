// node printSettings.js android|ios [--release]
// Prints JSON for Gradle or an xcconfig for Xcode, or fails naming what is wrong.
const { version } = require('../package.json');
const { readBuildSettings } = require('./buildSettings');

// A name that never resolves, for a development address with no app links.
const NO_LINKS = 'https://links.invalid';

const XCODE_NAMES = {
  MARKETING_VERSION: 'VERSION',
  CURRENT_PROJECT_VERSION: 'BUILD_NUMBER',
  DEVELOPMENT_TEAM: 'APPLE_TEAM_ID',
  GOOGLE_MAPS_KEY: 'GOOGLE_MAPS_IOS_KEY',
  LINK_HOST: 'LINK_HOST',
};

const FORMATS = {
  android: values => JSON.stringify(values),
  ios: values =>
    Object.entries(XCODE_NAMES)
      .map(([name, ours]) => `${name} = ${values[ours] ?? ''}`)
      .join('\n'),
};

function appLinksOf(apiUrl) {
  const url = new URL(apiUrl?.startsWith('https:') ? apiUrl : NO_LINKS);
  return {
    LINK_HOST: url.hostname,
    LINK_PATH: `${url.pathname.replace(/\/$/, '')}/open/`,
  };
}

try {
  const [platform, flag] = process.argv.slice(2);
  if (!FORMATS[platform]) throw new Error('Name a platform: android or ios.');
  const settings = readBuildSettings({
    release: flag === '--release' && platform,
  });
  const links = appLinksOf(settings.API_URL);
  console.log(FORMATS[platform]({ ...settings, ...links, VERSION: version }));
} catch (error) {
  // Xcode lists a line as a build error when it starts this way.
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
