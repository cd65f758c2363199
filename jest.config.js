import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const readJson = path => JSON.parse(readFileSync(path, 'utf8'));

// Jest runs CommonJS, so packages published as ES modules are compiled too.
const esmPackages = Object.keys(readJson('package-lock.json').packages)
  .filter(path => path.includes('node_modules/') && existsSync(path))
  .filter(path => readJson(`${path}/package.json`).type === 'module')
  .map(path => `${path.split('node_modules/').at(-1)}/`);

const compileOnly = prefixes => [
  `/node_modules/(?!(.*/node_modules/)?(${prefixes.join('|')}))`,
];

export const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.m?js$': ['@swc/jest', readJson('server/.swcrc')] },
  transformIgnorePatterns: compileOnly(esmPackages),
  // Under require, shpjs is a browser bundle. Tests get what the server imports.
  moduleNameMapper: Object.fromEntries(
    ['shpjs', 'but-unzip'].map(name => [
      `^${name}$`,
      fileURLToPath(import.meta.resolve(name)),
    ]),
  ),
};

const appProject = {
  displayName: 'app',
  rootDir: 'app',
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  testMatch: ['**/*.test.{js,jsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  // As Metro resolves it. Its CommonJS build's worklets capture all of React Native.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  transform: {
    '\\.(js|jsx|mjs|ts|tsx)$': [
      'babel-jest',
      { configFile: './app/babel.config.js' },
    ],
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: compileOnly([
    ...esmPackages,
    '@?react-native',
    '@react-navigation',
    '@gorhom',
    '@shopify',
    '@reduxjs',
    'react-redux',
    'immer',
  ]),
};

export default {
  testTimeout: 60_000,
  projects: [
    ...['core', 'server', 'dev'].map(folder => ({
      ...nodeProject,
      displayName: folder,
      roots: [`<rootDir>/${folder}`],
      testMatch: ['**/*.test.js', '!**/*.real.test.js'],
    })),
    appProject,
    // The app's tests resolve files as iOS does; the adapters' run as Android too.
    {
      ...appProject,
      displayName: 'android',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['**/test/device/*.test.{js,jsx}'],
    },
  ],
};
