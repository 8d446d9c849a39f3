import { createRealApi } from '../support/realApi';
import { createTestUser } from '../support/testUsers';
import { createUserWithHistory } from '../support/userWithHistory';
import { startApiForEachTest } from './describeContract';
import { encodeRequest, expectDocumentedResponse, ROUTES, sendRequest } from './routeRequests';
import { prepareValidRequest } from './validRequests';

const api = startApiForEachTest(createRealApi);

// adminGuard.test.ts covers the other routes.
const RIDER_ROUTES = ROUTES.filter((route) => !route.includes(' /admin/'));

async function readPrivateData(user) {
  const { name, joinCode, captainId } = await user.getJson('/teams/current');
  return {
    team: { name, joinCode, captainId },
    profile: await user.getJson('/me'),
    journeys: (await user.getJson('/journeys')).journeys,
  };
}

test.each([
  ['a teammate', true],
  ['a user outside the team', false],
])("no route lets %s read or change a user's private data", async (_name, isTeammate) => {
  const { user: owner } = await createUserWithHistory(api);
  const privateData = await readPrivateData(owner);
  const { profile, team, journeys } = privateData;
  const privateTexts = [
    profile.authSubject,
    profile.email,
    profile.weightKg,
    ...journeys.map((journey) => journey.polyline),
    ...(isTeammate ? [] : [team.joinCode]),
  ].map((value) => JSON.stringify(value));

  for (const route of RIDER_ROUTES) {
    const { query, body } = await prepareValidRequest(api, route);
    const hasInput = query || body || route.includes('{');
    for (const id of hasInput ? [owner.id, profile.teamId, journeys[0].id] : [owner.id]) {
      const user = await createTestUser(api);
      if (isTeammate) await user.post('/teams/join', team).expect(200);
      const ownerIds = { id, userId: owner.id, teamId: profile.teamId };
      const response = await sendRequest(
        encodeRequest(api, route, {
          user,
          params: ownerIds,
          query: { ...query, ...ownerIds, cursor: '', period: 'all' },
          body: body && { ...body, ...ownerIds },
        }),
      );
      expectDocumentedResponse(route, response);
      const leakedTexts = privateTexts.filter((text) => response.text.includes(text));
      expect({ route, leakedTexts }).toEqual({ route, leakedTexts: [] });
      if (isTeammate) await user.post('/teams/leave');
    }
  }
  expect(await readPrivateData(owner)).toEqual(privateData);
});
