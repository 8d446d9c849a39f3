import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: ['./test/support/globalSetup.mjs', './test/support/buildPreview.mjs'],
  globalTeardown: './test/support/globalTeardown.mjs',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
});
