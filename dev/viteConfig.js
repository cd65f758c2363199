import { join } from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { LOOPBACK } from './backend/loopback.js';

// Libraries ship .web.js files of their own; the project has none.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];

// react-native-ratings is published as raw JSX.
const moduleTypes = { '.js': 'jsx' };

/** Reanimated's hooks need this Babel step, as they do under Metro. */
const worklets = {
  name: 'worklets',
  transform: {
    filter: {
      id: /(app\/src|@gorhom\/bottom-sheet)\/.*\.jsx?$/,
      code: /worklet|useAnimated|useDerivedValue|runOnUI|Gesture\./,
    },
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx'] },
        plugins: ['react-native-worklets/plugin'],
      }).then(result => ({ code: result.code, map: result.map })),
  },
};

/** Serves the API and the control routes from the preview's own origin. */
export const servingOptions = (backend, port) => ({
  host: LOOPBACK,
  port,
  strictPort: true,
  proxy: Object.fromEntries(
    Object.entries({
      '/api/': backend.url,
      '/control/': backend.controlUrl,
    }).map(([prefix, target]) => [
      prefix,
      { target, rewrite: path => path.replace(prefix, '/') },
    ]),
  ),
});

export const viteConfig = ({ isDevelopment = false, outDir } = {}) => ({
  configFile: false,
  root: join(import.meta.dirname, 'preview'),
  cacheDir: join(import.meta.dirname, '../node_modules/.vite'),
  logLevel: 'error',
  plugins: [worklets, react()],
  define: { global: 'globalThis', __DEV__: isDevelopment },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes,
      plugins: [worklets],
    },
  },
  build: { outDir, emptyOutDir: true, rolldownOptions: { moduleTypes } },
});
