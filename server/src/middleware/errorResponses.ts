import type { ErrorResponse } from '@goodspoke/core';
import type { ErrorRequestHandler, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { ApiError } from '../errors';

export const INVALID_REQUEST_USER_MESSAGE =
  'Goodspoke couldn’t understand that request. Check for an app update and try again.';

/** Express and body-parser report bad requests as errors with a 4xx `status`. */
function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const {
    status = 500,
    message,
    limit,
  } = Object(error) as { status?: number; message: string; limit?: number };
  if (status === 413) {
    return new ApiError(413, {
      code: 'body_too_large',
      message: `request body exceeds the limit (${limit} bytes)`,
      userMessage: 'That’s too large to send.',
    });
  }
  if (status >= 400 && status < 500) {
    return new ApiError(400, {
      code: 'malformed_request',
      message,
      userMessage: INVALID_REQUEST_USER_MESSAGE,
    });
  }
  return new ApiError(500, {
    code: 'internal_error',
    message: 'unexpected server error',
    userMessage: 'Something went wrong at our end. Please try again.',
    cause: error,
  });
}

export const rejectUnknownRoute: RequestHandler = (request) => {
  throw new ApiError(404, {
    code: 'route_not_found',
    message: `no route matches ${request.method} ${request.path}`,
    userMessage: 'We couldn’t find that page.',
  });
};

function sendJsonError(response: Response, { code, message, userMessage }: ApiError): void {
  response.json({ error: { code, message, userMessage } } satisfies ErrorResponse);
}

/** Logs server errors and sets the status. `sendBody` writes the response body. */
export function createErrorHandler(
  logger: Logger,
  sendBody: (response: Response, error: ApiError) => void = sendJsonError,
): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const apiError = toApiError(error);
    const { status, code, retryAfterSeconds } = apiError;
    if (status >= 500) logger.error({ error }, code);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    sendBody(response.status(status), apiError);
  };
}
