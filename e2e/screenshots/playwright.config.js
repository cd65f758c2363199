import { defineConfig } from '@playwright/test';
import tests from '../../playwright.config.js';

export default defineConfig(tests, {
  testDir: '.',
  testMatch: 'readme.js',
  globalSetup: '../support/globalSetup.js',
  // Wide enough for the preview's phone frame.
  use: { viewport: { width: 1280, height: 900 }, deviceScaleFactor: 1.5 },
});
