import { setUserRole } from '@goodspoke/server/src/services/adminRoles';
import supertest from 'supertest';
import { listAdminRoutes } from '../support/adminRoutes';
import { requestCode } from '../support/testUsers';
import { describeContract } from './describeContract';

const EMAIL = 'morgan@example.org';

describeContract('admin guard', (api) => {
  test('every admin route returns 401 without a token, and 403 unless the role is admin now', async () => {
    const routes = listAdminRoutes(api.dependencies);
    expect(routes).toContainEqual(
      expect.objectContaining({ method: 'post', pattern: '/admin/journeys/:id/reject' }),
    );
    const code = await requestCode(api, EMAIL);
    const { body } = await supertest(api.baseUrl).post('/auth/verify').send({ email: EMAIL, code });
    const tokenHeaders = { Authorization: `Bearer ${body.accessToken}` };
    const setRole = (role) =>
      setUserRole(api.dependencies.database, EMAIL, role, api.clock.getTimeMs());

    async function listUnexpectedResponses(headers, isExpectedStatus) {
      const responses = [];
      for (const { method, pattern, path } of routes) {
        const { status } = await supertest(api.baseUrl)[method](path).set(headers);
        if (!isExpectedStatus(status)) responses.push({ method, pattern, status });
      }
      return responses;
    }

    expect(await listUnexpectedResponses({}, (status) => status === 401)).toEqual([]);
    expect(await listUnexpectedResponses(tokenHeaders, (status) => status === 403)).toEqual([]);
    await setRole('admin');
    const isAuthorized = (status) => status !== 401 && status !== 403 && status < 500;
    expect(await listUnexpectedResponses(tokenHeaders, isAuthorized)).toEqual([]);
    await setRole('rider');
    expect(await listUnexpectedResponses(tokenHeaders, (status) => status === 403)).toEqual([]);
  });
});
