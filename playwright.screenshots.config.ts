import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';
import { OUTPUT_DIRECTORY } from './test/screenshots/screenshotFiles';

export default defineConfig({
  ...baseConfig,
  testDir: 'test/screenshots',
  // Playwright empties this directory before each run.
  outputDir: OUTPUT_DIRECTORY,
  timeout: 300_000,
  projects: [
    { name: 'scenes', testMatch: 'screenshots.spec.ts' },
    { name: 'strips', testMatch: 'strips.spec.ts', dependencies: ['scenes'] },
  ],
});
