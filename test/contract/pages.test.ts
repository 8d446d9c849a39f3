import { organiserSchema, PUBLIC_PAGES } from '@goodspoke/core';
import { findLatestCode } from '@goodspoke/dev/protocol';
import supertest from 'supertest';
import { createTestChallenge } from '../support/testChallenge';
import { createTestUser, requestCode } from '../support/testUsers';
import { describeContract } from './describeContract';

const MARKUP = '<img src=x onerror="alert(1)">';

const extractText = (response) => response.text.replace(/<[^>]*>/g, '').replace(/\s+/g, ' ');

describeContract('public pages', (api) => {
  const getPage = (path) => supertest(api.baseUrl).get(path).accept('html');
  const postForm = (path, fields) => supertest(api.baseUrl).post(path).type('form').send(fields);
  const confirmDeletion = (email, code) => postForm('/delete-account/confirm', { email, code });

  async function requestDeletionCode(email) {
    const response = await postForm('/delete-account', { email }).expect(200);
    return { pageText: extractText(response), code: findLatestCode(api.inbox.messages, email) };
  }

  test('the home page shows the progress, the charity and the total donated, and no rider', async () => {
    const rider = await createTestUser(api);
    await rider.uploadJourney(4.9);
    expect(extractText(await getPage('/').expect(200))).toContain('4 km so far');

    await createTestChallenge(api, { targetKm: 5, ratePerKm: 100 });
    for (const [month, amountGbp] of [
      ['2027-04', 1000],
      ['2027-05', 250.5],
    ]) {
      await createTestChallenge(api, { month });
      await api.dependencies.database.donations.upsertDonation({
        month,
        amountGbp,
        paymentDate: '2027-06-10',
        paymentReference: 'BACS',
      });
    }
    const pageText = extractText(await getPage('/'));
    expect(pageText).toContain(
      'June challenge 16 days left 4 of 5 km £500 goes to Harbour Hospice when',
    );
    expect(pageText).toContain('£1,250.50 donated');
    expect(pageText).not.toContain(rider.displayName);

    await rider.uploadJourney(1);
    expect(extractText(await getPage('/'))).toContain('Target reached!');
    expect(extractText(await getPage('/rules'))).toContain(
      'The June 2027 draws close at 11:59pm UK time on 3 July 2027.',
    );
  });

  test('pages escape the charity and the organiser, and the API returns the organiser', async () => {
    const { organiser } = api.dependencies.config;
    organiser.name = MARKUP;
    await createTestChallenge(api, { charityName: MARKUP, charityBlurb: MARKUP });
    for (const { path } of Object.values(PUBLIC_PAGES)) {
      const { text } = await getPage(path).expect(200);
      expect(text).toContain('&lt;img src');
      expect(text).not.toContain('<img src=x');
    }
    const rider = await createTestUser(api);
    expect(organiserSchema.parse(await rider.getJson('/organiser'))).toEqual(organiser);
  });

  test('an unknown path returns HTML to a browser and JSON to an API client', async () => {
    await getPage('/unknown').expect(404, /Page not found/);
    const { body } = await supertest(api.baseUrl).get('/unknown').expect(404);
    expect(body.error.code).toBe('route_not_found');
  });

  test('only a deletion code for the same address deletes an account', async () => {
    const rider = await createTestUser(api);
    const email = rider.authSubject;
    const { code, pageText } = await requestDeletionCode(email);
    const unknownAccount = await requestDeletionCode('nobody@example.org');
    expect(unknownAccount.pageText).toBe(pageText);

    await confirmDeletion(email, await requestCode(api, email)).expect(401);
    await confirmDeletion(email, unknownAccount.code).expect(401);
    await confirmDeletion('nobody@example.org', unknownAccount.code).expect(200, /no account/);
    await rider.get('/me').expect(200);

    await confirmDeletion(` ${email.toUpperCase()} `, [...code].join(' ')).expect(
      200,
      /Your account has been deleted/,
    );
    await rider.get('/me').expect(401);
  });

  test('the form reports invalid, oversized and rate-limited requests', async () => {
    await supertest(api.baseUrl)
      .post('/delete-account')
      .expect(400, /Enter an e-mail address/);
    await postForm('/delete-account', 'email=a@example.org&email=b@example.org').expect(400);
    await postForm('/delete-account', { email: 'a'.repeat(5000) }).expect(413, /too large/);
    expect((await confirmDeletion(MARKUP, "'>").expect(400)).text).toContain('&#x27;&gt;');
    for (let index = 0; index < 5; index++) await requestDeletionCode('a@example.org');
    await postForm('/delete-account', { email: 'a@example.org' }).expect(429, /too many tries/);
  });
});
