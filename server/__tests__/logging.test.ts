import supertest from 'supertest';
import { createRealApi } from '../../test/support/realApi';
import { createTestUser, requestCode } from '../../test/support/testUsers';
import { createLogger } from '../src/logger';

test('logs hold no token, code, e-mail address or position', async () => {
  const logLines = [];
  const api = await createRealApi({
    logger: createLogger('debug', { write: (line) => logLines.push(line) }),
  });
  const email = 'private@example.org';
  const code = await requestCode(api, email);
  const { body: session } = await supertest(api.baseUrl).post('/auth/verify').send({ email, code });
  await supertest(api.baseUrl)
    .get(`/me/${email}?query=${email}`)
    .auth(session.accessToken, { type: 'bearer' });
  const journey = await (await createTestUser(api)).uploadJourney(1);
  api.dependencies.logger.error({ error: new Error(`duplicate key ${email}`) });
  await api.inbox.stopServer();
  await supertest(api.baseUrl).post('/auth/request').send({ email }).expect(503);
  await api.stopServer();

  const log = logLines.join('');
  expect(log).toContain('"resource":"/auth","route":"/verify","status":200');
  expect(log).toContain('mail_unavailable');
  expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
  for (const secret of [
    email,
    session.accessToken,
    session.refreshToken,
    journey.polyline.slice(0, 8),
  ]) {
    expect(log).not.toContain(secret);
  }
});
