import { expect } from '@playwright/test';
import { ADMIN_SCENARIO } from './admin';
import { EMPTY_STATE_SCENARIO } from './emptyStates';
import { FAILURE_SCENARIO } from './failures';
import { PUBLIC_PAGE_SCENARIO } from './publicPages';
import { RIDER_SCENARIO } from './rider';

/**
 * A scene is one state of a screen, dialog or public page. Each scenario seeds its data, then
 * navigates through its scenes. The screenshots and the accessibility test both use this list.
 */
export const SCENARIOS = [
  RIDER_SCENARIO,
  ADMIN_SCENARIO,
  EMPTY_STATE_SCENARIO,
  FAILURE_SCENARIO,
  PUBLIC_PAGE_SCENARIO,
];

/** Waits for requests, fonts and finite animations, then for the next painted frame. */
export function waitUntilRendered(page) {
  return page.evaluate(async () => {
    await window.simulator?.device.connectivity.waitUntilIdle();
    await document.fonts.ready;
    for (const animation of document.getAnimations()) {
      if (animation.effect.getTiming().iterations !== Infinity) animation.finish();
    }
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  });
}

/** Calls `inspectScene(sceneName, colorScheme)` for each scene in each of `colorSchemes`. */
export function runScenario(scenario, { api, phone, colorSchemes, inspectScene }) {
  const { page } = phone;
  const orderedSchemes = [...colorSchemes];

  async function captureScene(sceneName, expectedText) {
    await expect(phone.getByText(expectedText).first(), sceneName).toBeVisible();
    await expect(phone.filterActive(page.getByLabel('Loading', { exact: true }))).toHaveCount(0);
    for (const colorScheme of orderedSchemes) {
      await page.emulateMedia({ colorScheme });
      await waitUntilRendered(page);
      await inspectScene(sceneName, colorScheme);
    }
    // The next scene starts in the current scheme, which saves one render.
    orderedSchemes.reverse();
  }

  return scenario.visitScenes({ api, phone, captureScene });
}
