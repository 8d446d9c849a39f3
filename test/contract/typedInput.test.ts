import { buildJourneyUpload } from '@goodspoke/dev/demo/journeyUpload';
import { findLatestCode } from '@goodspoke/dev/protocol';
import supertest from 'supertest';
import { createRealApi } from '../support/realApi';
import { createTestTeam } from '../support/testTeams';
import { createTestUser } from '../support/testUsers';

let api;
let user;

beforeAll(async () => {
  api = await createRealApi();
  user = await createTestUser(api, { role: 'admin' });
});
afterAll(() => api.stopServer());

const insertSpaces = (code) => ` ${code.slice(0, 3)} ${code.slice(3)}\n`;

function putTarget(targetKm) {
  const challenge = { targetKm, ratePerKm: '£0.10', charityName: 'Hospice', charityBlurb: '' };
  return user.put('/admin/months/2027-06', challenge);
}

test('sign-in ignores spaces and letter case', async () => {
  const client = supertest(api.baseUrl);
  await client.post('/auth/request').send({ email: " Sam.O'Neil+Bike@Example.ORG " }).expect(204);
  const email = "sam.o'neil+bike@example.org";
  const code = insertSpaces(findLatestCode(api.inbox.messages, email));
  const { body } = await client
    .post('/auth/verify')
    .send({ email: email.toUpperCase(), code })
    .expect(200);
  expect(body.user.authSubject).toBe(email);
});

test('a join code ignores spaces and letter case', async () => {
  const team = await createTestTeam([await createTestUser(api)]);
  const joinCode = insertSpaces(team.joinCode.toLowerCase());
  expect((await user.post('/teams/join', { joinCode }).expect(200)).body.id).toBe(team.id);
});

test('a profile accepts a decimal comma and a decomposed accent', async () => {
  const { body } = await user
    .put('/me', { displayName: ' Zoe\u0308 ', weightKg: '72,5' })
    .expect(200);
  expect(body).toMatchObject({ displayName: 'Zoë', weightKg: 72.5 });
});

test.each(['5,000', '5 000', '5000,00', '5,000.0 KM'])('targetKm %j is 5,000 km', async (text) => {
  expect((await putTarget(text).expect(200)).body).toMatchObject({
    targetKm: 5000,
    donationGbp: 500,
  });
});

test.each(['5,0000', '1000,000'])(
  'targetKm %j, with a misplaced separator, returns 400',
  async (text) => {
    await putTarget(text).expect(400, new RegExp(`targetKm '${text}'`));
  },
);

test('the error for a targetKm of another type names the expected type', async () => {
  await putTarget(null).expect(400, /targetKm null .*expected: 'number'/);
});

test.each([
  ['2027-06-14T08:00Z', '2027-06-14T08:20Z'],
  ['2027-06-14T09:00+01:00', '2027-06-14T09:20:00+01:00'],
  ['2027-06-14T08:00:00.000000+00:00', '2027-06-14T08:20:00Z'],
])('a journey accepts the ISO 8601 times %s and %s', async (startedAt, endedAt) => {
  const upload = { ...buildJourneyUpload(0, { distanceMeters: 1000 }), startedAt, endedAt };
  expect((await user.post('/journeys', upload).expect(201)).body).toMatchObject({
    startedAt: '2027-06-14T08:00:00.000Z',
    endedAt: '2027-06-14T08:20:00.000Z',
  });
});
