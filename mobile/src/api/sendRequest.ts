import { errorResponseSchema, SECOND_MS } from '@goodspoke/core';
import type { z } from 'zod';
import type { PlatformServices } from '../platform/PlatformServices';
import { createUnreachableError, RequestError } from './RequestError';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export type HttpServices = Pick<PlatformServices, 'fetch' | 'clock' | 'apiBaseUrl'>;

export interface ApiRequest<Result> {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  /** Empty values are omitted. */
  query?: Record<string, string | null | undefined>;
  headers?: Record<string, string>;
  /** FormData is sent as multipart, anything else as JSON. */
  body?: unknown;
  /** Validates the response; a 304 is passed to it as null. Without it, 202 or 204 is expected. */
  schema?: z.ZodType<Result>;
  timeoutMs?: number;
}

function buildUrl(apiBaseUrl: string, { path, query = {} }: ApiRequest<unknown>): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value ? `${name}=${encodeURIComponent(value)}` : [],
  );
  return `${apiBaseUrl}${path}${pairs.length > 0 ? `?${pairs.join('&')}` : ''}`;
}

function buildFetchOptions({ method = 'GET', headers, body }: ApiRequest<unknown>): RequestInit {
  if (body === undefined || body instanceof FormData) return { method, headers, body };
  return {
    method,
    headers: { ...headers, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  };
}

async function fetchJson(
  { fetch, clock, apiBaseUrl }: HttpServices,
  request: ApiRequest<unknown>,
): Promise<{ response: Response; json: unknown }> {
  // React Native has no AbortSignal.timeout.
  const abortController = new AbortController();
  const cancelTimeout = clock.setTimeout(
    () => abortController.abort(),
    request.timeoutMs ?? REQUEST_TIMEOUT_MS,
  );
  try {
    const response = await fetch(buildUrl(apiBaseUrl, request), {
      ...buildFetchOptions(request),
      signal: abortController.signal,
    });
    return {
      response,
      json: response.status === 304 ? null : await response.json().catch(() => undefined),
    };
  } catch (error) {
    throw createUnreachableError(
      `${request.path} ${abortController.signal.aborted ? 'timed out' : `failed: ${String(error)}`}`,
    );
  } finally {
    cancelTimeout();
  }
}

/** Sends one request with a timeout. Always rejects with a RequestError. */
export async function sendRequest<Result = void>(
  services: HttpServices,
  request: ApiRequest<Result>,
): Promise<Result> {
  const { response, json } = await fetchJson(services, request);
  const { status } = response;
  if (!request.schema && (status === 202 || status === 204)) return undefined as Result;
  const result = status < 400 ? request.schema?.safeParse(json) : undefined;
  if (result?.success) return result.data;

  const retryAfterMs = Number(response.headers.get('Retry-After')) * SECOND_MS || undefined;
  const errorResponse = errorResponseSchema.safeParse(json);
  if (status >= 400 && errorResponse.success) {
    throw new RequestError({ ...errorResponse.data.error, status, retryAfterMs });
  }
  throw createUnreachableError(
    `${request.path} returned status ${status} with a body that is not the API's`,
    retryAfterMs,
  );
}
