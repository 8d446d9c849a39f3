import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: 'test/screenshots',
  timeout: 300_000,
  projects: [
    { name: 'scenes', testMatch: 'screenshots.spec.ts' },
    { name: 'strips', testMatch: 'strips.spec.ts', dependencies: ['scenes'] },
  ],
});
