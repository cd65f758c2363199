const { join } = require('node:path');
const { readBuildSettings } = require('./scripts/buildSettings');

module.exports = api => {
  if (api.env('production')) readBuildSettings({ release: 'bundle' });
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: ['react-native-worklets/plugin'],
    overrides: [
      {
        test: file => file === join(__dirname, 'index.js'),
        plugins: [
          [
            'module:react-native-dotenv',
            { path: join(__dirname, '.env'), allowlist: ['API_URL'] },
          ],
        ],
      },
    ],
  };
};
