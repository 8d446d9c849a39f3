import { createFakeApi } from '../fakeApi/createFakeApi';
import { createRealApi } from '../support/realApi';

/** Returns an object that holds a newly started API during each test. */
export function startApiForEachTest(createApi) {
  const api = {};
  beforeEach(async () => {
    Object.assign(api, await createApi());
  });
  afterEach(() => api.stopServer());
  return api;
}

/** Runs the same tests against the fake API and the real server. */
export function describeContract(title, defineTests) {
  describe.each([
    ['fake API', createFakeApi],
    ['real server', createRealApi],
  ])(`${title} (%s)`, (_name, createApi) => {
    defineTests(startApiForEachTest(createApi));
  });
}
