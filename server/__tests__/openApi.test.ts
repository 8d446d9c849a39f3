import { readFile } from 'node:fs/promises';
import { startApiForEachTest } from '../../test/contract/describeContract';
import { createFakeApi } from '../../test/fakeApi/createFakeApi';
import { listServedRoutes } from '../../test/support/servedRoutes';
import { createApp } from '../src/app';
import { buildOpenApiDocument, OPEN_API_FILE_PATH, OPERATIONS } from '../src/openApi/document';
import { createPagesRouter } from '../src/pages/router';

const api = startApiForEachTest(createFakeApi);

test('docs/openapi.json equals the output of `npm run openapi`', async () => {
  expect(JSON.parse(await readFile(OPEN_API_FILE_PATH, 'utf8'))).toEqual(buildOpenApiDocument());
});

test('no nullable field is an allOf of a component, which would exclude null', () => {
  expect(JSON.stringify(buildOpenApiDocument())).not.toContain('{"type":["object","null"]}');
});

test('OPERATIONS lists exactly the routes that the app serves, apart from the public pages', () => {
  const pageRoutes = listServedRoutes(createPagesRouter(api.dependencies));
  expect([...Object.keys(OPERATIONS), ...pageRoutes].sort()).toEqual(
    listServedRoutes(createApp(api.dependencies).router).sort(),
  );
});
