import { NARROW_VIEWPORT, test } from '../e2e/fixtures';
import { lengthenNames } from './lengthenNames';
import { runScenario, SCENARIOS } from './scenarios';
import { saveScreenshots } from './screenshotFiles';

for (const scenario of SCENARIOS) {
  test(`${scenario.name} scenes in both themes`, async ({ api, openPhone }) => {
    await scenario.seedData(api);
    const phone = await openPhone();
    await runScenario(scenario, {
      api,
      phone,
      colorSchemes: ['light', 'dark'],
      inspectScene: (sceneName, colorScheme) =>
        saveScreenshots(phone.page, colorScheme, `${scenario.name}-${sceneName}`),
    });
  });

  test(`${scenario.name} scenes at 320 points with the longest names`, async ({
    api,
    openPhone,
  }) => {
    await scenario.seedData(api);
    await lengthenNames(api);
    const phone = await openPhone({ viewport: NARROW_VIEWPORT });
    await runScenario(scenario, {
      api,
      phone,
      colorSchemes: ['light'],
      inspectScene: (sceneName) =>
        saveScreenshots(phone.page, 'narrow', `${scenario.name}-${sceneName}`),
    });
  });
}
