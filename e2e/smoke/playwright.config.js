import {defineConfig} from '@playwright/test';
import baseConfig from '../playwright.config.js';

// These tests run on their own: `npm run dev` rebuilds the console that other tests are served,
// and both commands write Vite's dependency cache.
export default defineConfig(baseConfig, {
  testDir: '.',
  globalSetup: [],
  workers: 1,
  timeout: 180_000,
  expect: {timeout: 60_000},
  use: {viewport: {width: 1440, height: 930}},
});
