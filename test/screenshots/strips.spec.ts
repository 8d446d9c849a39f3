import { readFileSync } from 'node:fs';
import { test } from '@playwright/test';
import { buildScreenshotPath } from './screenshotFiles';

const SCREENSHOTS_BY_STRIP_PATH = {
  'docs/images/screens.png': [
    ['light', 'rider-dashboard'],
    ['dark', 'rider-live-ride'],
    ['light', 'rider-stats'],
    ['dark', 'rider-leaderboards'],
    ['light', 'rider-guide'],
  ],
  'docs/images/organiser.png': [
    ['light', 'admin-home'],
    ['light', 'admin-month'],
    ['light', 'admin-draw-result'],
    ['light', 'admin-report'],
  ],
};

const STYLE_SHEET = `
  body { display: flex; gap: 20px; width: max-content; margin: 0; }
  img { border: 2px solid #858e99; border-radius: 24px; }
`;

for (const [stripPath, screenshots] of Object.entries(SCREENSHOTS_BY_STRIP_PATH)) {
  test(`writes ${stripPath}`, async ({ page }) => {
    const images = screenshots.map(
      (screenshot) =>
        `<img src="data:image/png;base64,${readFileSync(buildScreenshotPath(...screenshot), 'base64')}">`,
    );
    await page.setContent(`<!doctype html><style>${STYLE_SHEET}</style>${images.join('')}`);
    await page.locator('body').screenshot({ path: stripPath, omitBackground: true });
  });
}
