import { randomUUID } from 'node:crypto';
import { buildJourneyUpload } from '@goodspoke/dev/demo/journeyUpload';
import { findLatestCode } from '@goodspoke/dev/protocol';
import { signToken } from '@goodspoke/server/src/services/tokens';
import { findOrCreateUser } from '@goodspoke/server/src/services/users';
import supertest from 'supertest';

export async function requestCode(api, email) {
  await supertest(api.baseUrl).post('/auth/request').send({ email }).expect(204);
  return findLatestCode(api.inbox.messages, email);
}

/** Creates an account and returns it with HTTP methods whose token is valid at any clock time. */
export async function createTestUser(api, fields = {}) {
  const { dependencies, clock } = api;
  const email = fields.email ?? `${randomUUID()}@example.org`;
  const user = {
    ...(await findOrCreateUser(dependencies.database, email, clock.getTimeMs())),
    displayName: 'Robin',
    ...fields,
  };
  await dependencies.database.users.updateUser(user);

  function sendRequest(method, path, body) {
    const accessToken = signToken(dependencies, 'access', { userId: user.id, familyId: user.id });
    return supertest(api.baseUrl)[method](path).auth(accessToken, { type: 'bearer' }).send(body);
  }

  return {
    ...user,
    get: (path) => sendRequest('get', path),
    post: (path, body) => sendRequest('post', path, body),
    put: (path, body) => sendRequest('put', path, body),
    delete: (path) => sendRequest('delete', path),
    getJson: async (path) => (await sendRequest('get', path).expect(200)).body,
    /** Uploads a journey of exactly `km` that starts now, advancing the clock to its end. */
    uploadJourney: async (km, rideOptions = {}) => {
      const upload = buildJourneyUpload(clock.getTimeMs(), {
        distanceMeters: Math.round(km * 1000),
        ...rideOptions,
      });
      clock.setTime(upload.endedAt);
      return (await sendRequest('post', '/journeys', upload).expect(201)).body;
    },
  };
}
