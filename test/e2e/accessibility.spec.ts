import AxeBuilder from '@axe-core/playwright';
import { runScenario, SCENARIOS } from '../screenshots/scenarios';
import { expect, NARROW_VIEWPORT, test } from './fixtures';

async function listViolations(page) {
  // Evaluating axe's source takes longer than most analyses, so each document loads it once.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  // Preloading fetches stylesheets from a script, which the public pages' policy forbids.
  const { violations } = await new AxeBuilder({ page, axeSource })
    .options({ preload: false, reporter: 'no-passes', selectors: false })
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ ruleId: id, html, failureSummary })),
  );
}

for (const scenario of SCENARIOS) {
  test(`${scenario.name} scenes have no axe violation in either theme`, async ({
    api,
    openPhone,
  }) => {
    test.slow();
    await scenario.seedData(api, { maxActiveRiderCount: 4 });
    // More content overflows here, and axe checks keyboard access only to regions that scroll.
    const phone = await openPhone({ viewport: NARROW_VIEWPORT });
    const violations = [];
    await runScenario(scenario, {
      api,
      phone,
      colorSchemes: ['light', 'dark'],
      inspectScene: async (sceneName, colorScheme) => {
        for (const violation of await listViolations(phone.page)) {
          violations.push({ scene: `${sceneName} (${colorScheme})`, ...violation });
        }
      },
    });
    expect(violations).toEqual([]);
  });
}
