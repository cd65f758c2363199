import babelParser from '@babel/eslint-parser';
import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TESTS = ['**/*.test.{js,jsx}', '**/test/**', '**/__tests__/**'];

const NATIVE_ONLY = [
  'maps',
  'webview',
  'permissions',
  'keychain',
  'background-timer',
  'tts',
  'in-app-review',
  'haptic-feedback',
  'notify-kit',
];

const notShipped = {
  regex: '(^|/)(dev|e2e|bench|test|__tests__)/',
  message: 'Shipped code never imports development tooling or tests.',
};
const impure = {
  regex: '^(node:|react|@nestjs/|axios$|pg$)|(^|/)(app|server)/',
  message: 'core holds pure rules: no I/O, React or Nest.',
};
const nativeOnly = {
  regex: `^react-native-(${NATIVE_ONLY.join('|')})|^@react-native-community/|/device/`,
  message: 'Native libraries stay in app/device and are handed in.',
};
const belowHooks = {
  regex: '/(store|services|api)/|^(axios|react-redux|@reduxjs/)',
  message: 'Screens and components reach data only through hooks.',
};
const belowSlices = {
  regex: '/(services|api)/|^axios$',
  message: 'Hooks reach services only through a slice.',
};

const forbidImports = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': ['error', { patterns: [notShipped, ...patterns] }],
  },
});

const notOnHermes = 'Chromium has this, but the phone does not.';

export default [
  { ignores: ['app/android', 'app/ios', 'dev/.state', 'test-results'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,mjs,cjs}'],
    languageOptions: {
      parser: babelParser,
      parserOptions: {
        requireConfigFile: false,
        babelOptions: {
          babelrc: false,
          configFile: false,
          parserOpts: { plugins: ['jsx', 'decorators-legacy'] },
        },
      },
      globals: globals.node,
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-var': 'error',
      'object-shorthand': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['app/**/*.{js,jsx}', 'dev/preview/**/*.{js,jsx}'],
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      ...reactHooks.configs.recommended.rules,
      'react/prop-types': 'off',
      'react/no-unescaped-entities': 'off',
    },
  },
  {
    files: ['dev/preview/**/*.{js,jsx}', '{e2e,bench}/**/*.js'],
    languageOptions: { globals: globals.browser },
  },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  {
    files: ['{core,app/src,app/device}/**/*.{js,jsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'structuredClone', message: notOnHermes },
        { name: 'Buffer', message: notOnHermes },
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'absoluteFillObject', 'tz'].map(
          property => ({ property, message: notOnHermes }),
        ),
      ],
    },
  },
  {
    files: ['{core,app/src}/**/*.{js,jsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'The clock is handed in.',
        },
      ],
    },
  },
  forbidImports(['server/src/**', 'app/device/**', 'app/index.js']),
  forbidImports(['core/**'], impure),
  forbidImports(['app/src/**'], nativeOnly),
  forbidImports(['app/src/hooks/**'], nativeOnly, belowSlices),
  forbidImports(['app/src/{screens,components}/**'], nativeOnly, belowHooks),
];
