import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import { OPERATIONS } from '@goodspoke/server/src/openApi/document';
import fc from 'fast-check';
import { expectExactTotals } from '../support/expectExactTotals';
import { createRealApi } from '../support/realApi';
import {
  byteCorruption,
  createFieldCorruption,
  encodingCorruption,
  headCorruption,
} from './corruptions';
import { encodeRequest, expectDocumentedResponse, ROUTES, sendRequest } from './routeRequests';
import { encodeCursor, prepareValidRequest } from './validRequests';

// For a longer search: FUZZ_SEED=2 FUZZ_RUN_COUNT=200 npx jest corruptInput --testTimeout 600000
const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUN_COUNT_PER_PART = Number(process.env.FUZZ_RUN_COUNT ?? 5);

let api;
let checksumStatement;

beforeAll(async () => {
  // Without `createLimiters` the limits are loose, so that requests reach the services.
  api = await createRealApi({ createLimiters: undefined });
  // A wrong code is refused and yet counted in one_time_codes.
  const { rows } = await api.pool.query(
    `SELECT format('(SELECT sum(hashtext(source_row::text)) FROM %1$I AS source_row) AS %1$I', tablename) AS item
     FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'one_time_codes'`,
  );
  checksumStatement = { name: 'checksums', text: `SELECT ${rows.map(({ item }) => item).join()}` };
});
afterAll(() => api.stopServer());

const computeTableChecksums = async () => (await api.pool.query(checksumStatement)).rows[0];

/** Returns functions that each corrupt one part of a valid request and encode the result. */
function listCorruptions(route) {
  const { query, jsonBody, multipartBody } = OPERATIONS[route];
  const sampleValues = (partName, arbitrary, examples = []) =>
    fc.sample(arbitrary, {
      seed: fc.hash(`${SEED} ${route} ${partName}`),
      numRuns: RUN_COUNT_PER_PART,
      unbiased: true,
      examples,
    });
  const encodeWith = (request, changes) => encodeRequest(api, route, { ...request, ...changes });
  const fieldNames = {
    params: route.match(/(?<={)\w+/g) ?? [],
    query: Object.keys(query?.shape ?? {}),
    body: Object.keys(jsonBody?.shape ?? {}),
  };

  const corruptions = [];
  for (const [location, names] of Object.entries(fieldNames)) {
    // PostgreSQL rejects NUL in any text, so every field gets one.
    const appendNul = (value) => `${value}${location === 'params' ? '%00' : '\0'}`;
    for (const name of names) {
      for (const corruptValue of sampleValues(name, createFieldCorruption(location, name), [
        appendNul,
      ])) {
        corruptions.push(({ [location]: fields, ...request }) =>
          encodeWith(request, { [location]: { ...fields, [name]: corruptValue(fields[name]) } }),
        );
      }
    }
  }
  for (const corruptRequest of sampleValues('head', headCorruption)) {
    corruptions.push((request) => corruptRequest(encodeWith(request)));
  }
  if (jsonBody || multipartBody) {
    for (const corruptRequest of sampleValues('encoding', encodingCorruption)) {
      corruptions.push((request) => corruptRequest(encodeWith(request)));
    }
  }
  if (multipartBody) {
    for (const corruptBytes of sampleValues('file', byteCorruption)) {
      corruptions.push((request) => encodeWith(request, { file: corruptBytes(request.file) }));
    }
  }
  return corruptions;
}

test.each(ROUTES)(
  '%s answers corrupt input as documented, and a refusal writes nothing',
  async (route) => {
    let validRequest = null;
    let expectedChecksums;
    for (const corruptRequest of listCorruptions(route)) {
      if (!validRequest) {
        validRequest = await prepareValidRequest(api, route);
        expectedChecksums = await computeTableChecksums();
      }
      const request = corruptRequest(validRequest);
      try {
        const response = await sendRequest(request);
        expectDocumentedResponse(route, response);
        // An accepted write changes the state that `validRequest` depends on.
        if (response.status < 400 && request.method !== 'GET') validRequest = null;
        else expect(await computeTableChecksums()).toEqual(expectedChecksums);
      } catch (cause) {
        const description = inspect(
          { ...request, body: request.body?.toString() },
          { maxStringLength: 600 },
        );
        throw new Error(`unexpected result for request ${description}`, { cause });
      }
    }
    await expectExactTotals(api.pool);
  },
);

test.each([
  ['GET /journeys', { startedAt: '0000-01-01T00:00:00.000Z', id: randomUUID() }],
  ['GET /leaderboard', { meters: 2 ** 63, refId: randomUUID() }],
  ['GET /admin/users', { isInfixMatch: false, searchText: '\0', id: randomUUID() }],
  ['GET /admin/audit-log', 2 ** 63],
])('%s returns 400 for a cursor that PostgreSQL would reject', async (route, sortKey) => {
  const { user } = await prepareValidRequest(api, route);
  const request = encodeRequest(api, route, { user, query: { cursor: encodeCursor(sortKey) } });
  expect((await sendRequest(request)).status).toBe(400);
});
