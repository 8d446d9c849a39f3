import { randomUUID } from 'node:crypto';
import { createAdminRouter } from '@goodspoke/server/src/routes/admin';
import { setUserRole } from '@goodspoke/server/src/services/adminRoles';
import supertest from 'supertest';
import { listServedRoutes } from '../support/servedRoutes';
import { TEST_MONTH } from '../support/testTime';
import { requestCode } from '../support/testUsers';
import { describeContract } from './describeContract';

const EMAIL = 'morgan@example.org';
const PARAMETER_VALUES = { month: TEST_MONTH, draw: 'top20' };

describeContract('admin guard', (api) => {
  test('every admin route returns 401 without a token, and 403 unless the role is admin now', async () => {
    const routes = listServedRoutes(createAdminRouter(api.dependencies), '/admin');
    expect(routes).toContain('POST /admin/journeys/{id}/reject');
    const code = await requestCode(api, EMAIL);
    const { body } = await supertest(api.baseUrl).post('/auth/verify').send({ email: EMAIL, code });
    const tokenHeaders = { Authorization: `Bearer ${body.accessToken}` };
    const setRole = (role) =>
      setUserRole(api.dependencies.database, EMAIL, role, api.clock.getTimeMs());

    async function listUnexpectedResponses(headers, isExpectedStatus) {
      const responses = [];
      for (const route of routes) {
        const [method, path] = route
          .replace(/{(\w+)}/g, (_match, name) => PARAMETER_VALUES[name] ?? randomUUID())
          .split(' ');
        const { status } = await supertest(api.baseUrl)[method.toLowerCase()](path).set(headers);
        if (!isExpectedStatus(status)) responses.push({ route, status });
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
