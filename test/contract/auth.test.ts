import { DAY_MS, MINUTE_MS, signInResponseSchema } from '@goodspoke/core';
import supertest from 'supertest';
import { requestCode } from '../support/testUsers';
import { describeContract } from './describeContract';

const EMAIL = 'robin@example.org';

describeContract('authentication', (api) => {
  const postJson = (path, body) => supertest(api.baseUrl).post(path).send(body);
  const verifyCode = (code, email = EMAIL) => postJson('/auth/verify', { email, code });
  const refreshTokens = ({ refreshToken }) => postJson('/auth/refresh', { refreshToken });
  const getProfile = ({ accessToken }) =>
    supertest(api.baseUrl).get('/me').auth(accessToken, { type: 'bearer' });
  const signIn = async () => (await verifyCode(await requestCode(api, EMAIL)).expect(200)).body;
  const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

  test('a code creates the account and works once', async () => {
    const code = await requestCode(api, EMAIL);
    const { body } = await verifyCode(code, ' ROBIN@example.org').expect(200);
    expect(signInResponseSchema.parse(body).user).toMatchObject({
      authSubject: EMAIL,
      displayName: null,
      role: 'rider',
      teamId: null,
    });
    await verifyCode(code).expect(401);
    expect((await signIn()).user.id).toBe(body.user.id);
  });

  test.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 401],
  ])('a code aged %i ms returns %i', async (ageMs, expectedStatus) => {
    const code = await requestCode(api, EMAIL);
    api.clock.advanceTime(ageMs);
    await verifyCode(code).expect(expectedStatus);
  });

  test('parallel guesses cannot exceed five attempts', async () => {
    const code = await requestCode(api, EMAIL);
    const responses = await Promise.all(
      Array.from({ length: 15 }, () => verifyCode(getWrongCode(code))),
    );
    expect(responses.filter(({ body }) => body.error.code === 'code_incorrect')).toHaveLength(5);
    await verifyCode(code).expect(401);
  });

  test('a burst of verifications without a code does not block sign-in', async () => {
    await Promise.all(Array.from({ length: 60 }, () => verifyCode('000000')));
    await verifyCode(await requestCode(api, EMAIL)).expect(200);
  });

  test('returns 429 after 20 wrong codes across resends', async () => {
    for (let codeIndex = 0; codeIndex < 4; codeIndex++) {
      const code = await requestCode(api, EMAIL);
      for (let attempt = 0; attempt < 5; attempt++) {
        await verifyCode(getWrongCode(code)).expect(401);
      }
    }
    await verifyCode(await requestCode(api, EMAIL)).expect(429);
  });

  test('returns 429 with Retry-After for the sixth code request', async () => {
    for (let index = 0; index < 5; index++) await requestCode(api, EMAIL);
    await postJson('/auth/request', { email: EMAIL }).expect(429).expect('Retry-After', /^\d+$/);
  });

  test('an access token lasts 15 minutes, and the token kinds are not interchangeable', async () => {
    const session = await signIn();
    await getProfile({ accessToken: session.refreshToken }).expect(401);
    await refreshTokens({ refreshToken: session.accessToken }).expect(401);
    api.clock.advanceTime(15 * MINUTE_MS - 1000);
    await getProfile(session).expect(200);
    api.clock.advanceTime(1000);
    await getProfile(session).expect(401);
    await getProfile((await refreshTokens(session)).body).expect(200);
  });

  test('a refresh token is valid until a successor is used, and then revokes its family', async () => {
    const otherSession = await signIn();
    const session = await signIn();
    const firstSuccessor = (await refreshTokens(session).expect(200)).body;
    await refreshTokens(session).expect(200);
    const latestSession = (await refreshTokens(firstSuccessor).expect(200)).body;
    await refreshTokens(session).expect(401);
    await refreshTokens(latestSession).expect(401);
    await refreshTokens(otherSession).expect(200);
  });

  test('a refresh token expires after 180 idle days', async () => {
    const session = await signIn();
    api.clock.advanceTime(179 * DAY_MS);
    const successor = (await refreshTokens(session).expect(200)).body;
    api.clock.advanceTime(180 * DAY_MS);
    await refreshTokens(successor).expect(401);
  });

  test('logout revokes the refresh token', async () => {
    const session = await signIn();
    await postJson('/auth/logout', session).expect(204);
    await refreshTokens(session).expect(401);
  });

  test('rider routes return 401 without a token, and /health needs none', async () => {
    for (const path of ['/me', '/me/stats', '/journeys', '/challenge/current', '/trail']) {
      await supertest(api.baseUrl).get(path).expect(401);
    }
    await supertest(api.baseUrl).head('/health').expect(204);
  });
});
