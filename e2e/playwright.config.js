import {defineConfig} from '@playwright/test';
import {getLaunchOptions} from './support/chromium.js';

export default defineConfig({
  testDir: 'specs',
  globalSetup: './support/globalSetup.js',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {launchOptions: getLaunchOptions(), screenshot: 'only-on-failure'},
});
