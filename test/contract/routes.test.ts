import { OPERATIONS } from '@goodspoke/server/src/openApi/document';
import { describeContract } from './describeContract';
import { encodeRequest, expectDocumentedResponse, ROUTES, sendRequest } from './routeRequests';
import { prepareValidRequest } from './validRequests';

describeContract('every route', (api) => {
  test('returns its documented status and fields, and 401 without a token unless it is public', async () => {
    for (const route of ROUTES) {
      const request = await prepareValidRequest(api, route);
      if (!OPERATIONS[route].isPublic) {
        const { status } = await sendRequest(encodeRequest(api, route, { ...request, user: null }));
        expect(`${route} ${status}`).toBe(`${route} 401`);
      }
      const response = await sendRequest(encodeRequest(api, route, request));
      expect(`${route} ${response.status}`).toMatch(/ 20\d$/);
      expectDocumentedResponse(route, response);
    }
  });
});
