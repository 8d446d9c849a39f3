import { STATUS_CODES } from 'node:http';
import { errorResponseSchema } from '@goodspoke/core';
import { OPERATIONS } from '@goodspoke/server/src/openApi/document';
import { COMMON_ERROR_CODES } from '@goodspoke/server/src/openApi/Operation';
import { signToken } from '@goodspoke/server/src/services/tokens';

const REQUEST_TIMEOUT_MS = 30_000;
const MULTIPART_BOUNDARY = 'boundary-5f2c1e';

export const ROUTES = Object.keys(OPERATIONS);

function encodeBody({ body, file }) {
  if (file) {
    return {
      headers: { 'Content-Type': `multipart/form-data; boundary=${MULTIPART_BOUNDARY}` },
      body: Buffer.concat([
        Buffer.from(`--${MULTIPART_BOUNDARY}\r\n`),
        Buffer.from('Content-Disposition: form-data; name="file"; filename="photo"\r\n\r\n'),
        file,
        Buffer.from(`\r\n--${MULTIPART_BOUNDARY}--`),
      ]),
    };
  }
  return body === undefined
    ? { headers: {} }
    : { headers: { 'Content-Type': 'application/json' }, body: Buffer.from(JSON.stringify(body)) };
}

/** Encodes `{user, params, query, body, file}` for `sendRequest`. `params` are inserted verbatim. */
export function encodeRequest(api, route, { user, params, query, ...content }) {
  const [method, pathTemplate] = route.split(' ');
  const { headers, body } = encodeBody(content);
  if (user) {
    headers.Authorization = `Bearer ${signToken(api.dependencies, 'access', { userId: user.id, familyId: user.id })}`;
  }
  const path = pathTemplate.replace(/{(\w+)}/g, (_match, name) => params[name]);
  return { url: `${api.baseUrl}${path}?${new URLSearchParams(query)}`, method, headers, body };
}

export async function sendRequest({ url, ...options }) {
  const response = await fetch(url, {
    ...options,
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  return { status: response.status, headers: response.headers, text: await response.text() };
}

/** Asserts that the response is no server error, and is one that OPERATIONS lists for `route`. */
export function expectDocumentedResponse(route, { status, headers, text }) {
  const { responses, errorCodes = {} } = OPERATIONS[route];
  if (status >= 500) throw new Error(`${route} returned ${status}: ${text}`);
  if (status >= 400) {
    expect([...(errorCodes[status] ?? []), ...(COMMON_ERROR_CODES[status] ?? [])]).toContain(
      errorResponseSchema.parse(JSON.parse(text)).error.code,
    );
    return;
  }
  const expectedBody = responses[status];
  if (expectedBody === undefined) {
    throw new Error(`${route} returned undocumented status ${status} ${STATUS_CODES[status]}`);
  }
  if (expectedBody === null) expect(text).toBe('');
  else if (typeof expectedBody === 'string') {
    expect(headers.get('Content-Type')).toContain(expectedBody);
  }
  // Parsing strips undocumented fields, so equality shows that there are none.
  else expect(JSON.parse(text)).toEqual(expectedBody.parse(JSON.parse(text)));
}
