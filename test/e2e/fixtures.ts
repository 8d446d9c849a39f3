import { FakeClock } from '@goodspoke/dev/fakes/FakeClock';
import { PREVIEW_PATH } from '@goodspoke/dev/protocol';
import { test as baseTest, expect } from '@playwright/test';
import express from 'express';
import { createRealApi } from '../support/realApi';
import { TEST_START_TIME_MS } from '../support/testTime';
import { createTestUser } from '../support/testUsers';
import { Phone } from './Phone';

export { expect };

export const NARROW_VIEWPORT = { width: 320, height: 640 };

export const test = baseTest.extend({
  /** The real server, with a database and a running clock of its own. */
  api: async ({}, provideFixture) => {
    const clock = new FakeClock();
    clock.setTime(TEST_START_TIME_MS);
    const api = await createRealApi({ clock, servePreview: express.static('dev/dist') });
    await provideFixture(api);
    await api.stopServer();
  },

  /** Opens a fresh install in a new browser context. Uncaught errors and console warnings fail the test. */
  openPhone: async ({ api, browser }, provideFixture) => {
    const contexts = [];
    const problems = [];
    await provideFixture(async (contextOptions = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => problems.push(error.stack));
      page.on('console', (message) => {
        // Chromium logs every 4xx and 5xx response.
        if (
          ['error', 'warning'].includes(message.type()) &&
          !message.text().startsWith('Failed to load resource')
        ) {
          problems.push(message.text());
        }
      });
      await page.goto(`${api.baseUrl}${PREVIEW_PATH}phone.html`);
      return new Phone(page);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(problems).toEqual([]);
  },

  phone: async ({ openPhone }, provideFixture) => provideFixture(await openPhone()),

  /** A rider with a profile, signed in on `phone`. */
  rider: async ({ api, phone }, provideFixture) => {
    const rider = await createTestUser(api);
    await phone.signIn(rider);
    await provideFixture(rider);
  },
});
