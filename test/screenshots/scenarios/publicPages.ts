import { PUBLIC_PAGES } from '@goodspoke/core';
import { createTestChallenge } from '../../support/testChallenge';
import { createTestUser } from '../../support/testUsers';

export const PUBLIC_PAGE_SCENARIO = {
  name: 'page',
  async seedData(api) {
    await createTestChallenge(api, { targetKm: 100, ratePerKm: 5 });
    await (await createTestUser(api)).uploadJourney(42);
  },
  async visitScenes({ api, phone, captureScene }) {
    const { home, privacy, rules, deleteAccount } = PUBLIC_PAGES;
    for (const [path, sceneName, expectedText] of [
      [home.path, 'home', 'Harbour Hospice'],
      [privacy.path, 'privacy', privacy.title],
      [rules.path, 'rules', rules.title],
      ['/unknown', 'not-found', 'Page not found'],
      [deleteAccount.path, 'deletion-request', 'E-mail me a code'],
    ]) {
      await phone.page.goto(api.baseUrl + path);
      await captureScene(sceneName, expectedText);
    }
    await phone.fillField('e-mail address', 'robin@example.org');
    await phone.pressButton('E-mail me a code');
    await phone.fillField('6-digit code', '12');
    await phone.pressButton('Delete my account');
    await captureScene('deletion-confirmation', 'Enter the 6-digit');
  },
};
