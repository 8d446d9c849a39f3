import { randomUUID } from 'node:crypto';
import { getMonth, getMonthCloseMs } from '@goodspoke/core';
import { buildJourneyUpload } from '@goodspoke/dev/demo/journeyUpload';
import { OPERATIONS } from '@goodspoke/server/src/openApi/document';
import supertest from 'supertest';
import { createTestChallenge } from '../support/testChallenge';
import { createTestEntry } from '../support/testGuide';
import { createPlainImage, uploadTestImage } from '../support/testImages';
import { buildDrawPath, createEntrants, TEST_PRIZE } from '../support/testPrizes';
import { createTestTeam } from '../support/testTeams';
import { createTestUser, requestCode } from '../support/testUsers';

const GUIDE_ENTRY = { section: 'route', title: 'Ferries', body: 'Free.', imageUrl: null, order: 1 };

export function encodeCursor(sortKey) {
  return Buffer.from(JSON.stringify(sortKey) ?? '').toString('base64url');
}

const JOURNEY_QUERY = {
  cursor: encodeCursor({ startedAt: '2999-01-01T00:00:00.000Z', id: randomUUID() }),
};
const SEARCH_QUERY = {
  query: 'r',
  cursor: encodeCursor({ isInfixMatch: false, searchText: 'a', id: randomUUID() }),
};

const generateEmail = () => `${randomUUID()}@example.org`;
const generateTeamName = () => `R ${randomUUID()}`;
const createTeam = (...members) => createTestTeam(members, generateTeamName());

async function buildVerification(api) {
  const email = generateEmail();
  return { email, code: await requestCode(api, email) };
}

async function buildRefreshRequest({ api }) {
  const verification = await buildVerification(api);
  const { body } = await supertest(api.baseUrl).post('/auth/verify').send(verification).expect(200);
  return { body: { refreshToken: body.refreshToken } };
}

async function createPrize({ user, month }) {
  return (await user.post('/admin/prizes', { ...TEST_PRIZE, month }).expect(201)).body;
}

/** Gives the current month two entrants and a prize, closes it, and returns the prize. */
async function prepareDraw(context) {
  await createEntrants(context.api, [1, 2]);
  const prize = await createPrize(context);
  context.api.clock.setTime(getMonthCloseMs(context.month));
  return prize;
}

async function createAwardedPrize(context) {
  const prize = await prepareDraw(context);
  await context.user.post(buildDrawPath(prize.draw, prize.month)).expect(200);
  return prize;
}

const selectId = ({ id }) => ({ id });

/** A route that takes no input and needs no stored data has no entry. */
const REQUEST_BUILDERS = {
  'POST /auth/request': () => ({ body: { email: generateEmail() } }),
  'POST /auth/verify': async ({ api }) => ({ body: await buildVerification(api) }),
  'POST /auth/refresh': buildRefreshRequest,
  'POST /auth/logout': buildRefreshRequest,
  'PUT /me': () => ({
    body: {
      displayName: 'Sam',
      email: generateEmail(),
      weightKg: 70,
      units: 'mi',
      trackingMode: 'auto',
    },
  }),
  'POST /journeys': ({ api }) => ({
    body: buildJourneyUpload(api.clock.getTimeMs(), { distanceMeters: 1000 }),
  }),
  'GET /journeys': async ({ user }) => {
    await user.uploadJourney(1);
    return { query: JOURNEY_QUERY };
  },
  'DELETE /journeys/{id}': async ({ user }) => ({ params: selectId(await user.uploadJourney(1)) }),
  'GET /leaderboard': async ({ user }) => {
    await user.uploadJourney(1);
    const cursor = encodeCursor({ meters: 5000, refId: user.id });
    return { query: { scope: 'user', period: 'month', cursor } };
  },
  'POST /teams': () => ({ body: { name: generateTeamName() } }),
  'POST /teams/join': async ({ api }) => ({
    body: { joinCode: (await createTeam(await createTestUser(api))).joinCode },
  }),
  'GET /teams/current': async ({ user }) => void (await createTeam(user)),
  'PUT /teams/current': async ({ user }) => {
    await createTeam(user);
    return { body: { name: generateTeamName() } };
  },
  'DELETE /teams/current/members/{userId}': async ({ api, user }) => {
    const member = await createTestUser(api);
    await createTeam(user, member);
    return { params: { userId: member.id } };
  },
  'GET /images/{id}': async ({ api }) => {
    const imageUrl = await uploadTestImage(await createTestUser(api, { role: 'admin' }));
    return { params: { id: imageUrl.split('/').at(-1) } };
  },
  'GET /admin/months/{month}': ({ month }) => ({ params: { month } }),
  'PUT /admin/months/{month}': ({ month }) => ({
    params: { month },
    body: { targetKm: 5000, charityName: 'Hospice', charityBlurb: 'Care.', ratePerKm: 0.1 },
  }),
  'PUT /admin/months/{month}/donation': async ({ api, month }) => {
    await createTestChallenge(api, { month });
    const body = { amountGbp: 500, paymentDate: '2027-06-01', paymentReference: 'BACS 1' };
    return { params: { month }, body };
  },
  'GET /admin/months/{month}/draws/{draw}': async (context) => {
    const { month, draw } = await createAwardedPrize(context);
    return { params: { month, draw } };
  },
  'POST /admin/months/{month}/draws/{draw}': async (context) => {
    const { month, draw } = await prepareDraw(context);
    return { params: { month, draw } };
  },
  'GET /admin/prizes': async (context) => ({
    query: { month: (await createPrize(context)).month },
  }),
  'POST /admin/prizes': ({ month }) => ({ body: { ...TEST_PRIZE, month } }),
  'PUT /admin/prizes/{id}': async (context) => ({
    params: selectId(await createPrize(context)),
    body: { ...TEST_PRIZE, month: context.month, draw: 'min10km' },
  }),
  'DELETE /admin/prizes/{id}': async (context) => ({
    params: selectId(await createPrize(context)),
  }),
  'POST /admin/prizes/{id}/redraw': async (context) => ({
    params: selectId(await createAwardedPrize(context)),
    body: { reason: 'No reply' },
  }),
  'POST /admin/guide': async ({ user }) => ({
    body: { ...GUIDE_ENTRY, imageUrl: await uploadTestImage(user) },
  }),
  'PUT /admin/guide/order': async ({ user }) => {
    const { id, section } = await createTestEntry(user);
    return { body: { section, entryIds: [id] } };
  },
  'PUT /admin/guide/{id}': async ({ user }) => ({
    params: selectId(await createTestEntry(user)),
    body: GUIDE_ENTRY,
  }),
  'DELETE /admin/guide/{id}': async ({ user }) => ({
    params: selectId(await createTestEntry(user)),
  }),
  'POST /admin/images': async () => ({ file: await createPlainImage(60, 40).jpeg().toBuffer() }),
  'GET /admin/users': () => ({ query: SEARCH_QUERY }),
  'GET /admin/users/{id}': ({ user }) => ({ params: selectId(user) }),
  'PUT /admin/users/{id}': ({ user }) => ({ params: selectId(user), body: { displayName: 'Sam' } }),
  'GET /admin/users/{id}/journeys': async ({ user }) => {
    await user.uploadJourney(1);
    return { params: selectId(user), query: JOURNEY_QUERY };
  },
  'GET /admin/journeys/{id}': async ({ user }) => ({
    params: selectId(await user.uploadJourney(1)),
  }),
  'POST /admin/journeys/{id}/reject': async ({ user }) => ({
    params: selectId(await user.uploadJourney(1)),
    body: { reason: 'Driven' },
  }),
  'GET /admin/teams': async ({ user }) => {
    await createTeam(user);
    return { query: SEARCH_QUERY };
  },
  'PUT /admin/teams/{id}': async ({ user }) => ({
    params: selectId(await createTeam(user)),
    body: { name: generateTeamName() },
  }),
  'GET /admin/audit-log': () => ({ query: { cursor: encodeCursor(1_000_000) } }),
};

/** Stores what `route` needs, for a new user, and returns a request that succeeds. */
export async function prepareValidRequest(api, route) {
  const role = route.includes(' /admin/') ? 'admin' : 'rider';
  const user = OPERATIONS[route].isPublic ? undefined : await createTestUser(api, { role });
  const month = getMonth(api.clock.getTimeMs());
  return { user, ...(await REQUEST_BUILDERS[route]?.({ api, user, month })) };
}
