import type { ErrorResponse } from '@goodspoke/core';

type ApiErrorOptions = ErrorResponse['error'] & { retryAfterSeconds?: number; cause?: unknown };

/** An error that becomes an HTTP response with the API's error body. */
export class ApiError extends Error {
  readonly code: string;
  readonly userMessage: string;
  readonly retryAfterSeconds: number | undefined;

  constructor(
    readonly status: number,
    { code, message, userMessage, retryAfterSeconds, cause }: ApiErrorOptions,
  ) {
    super(message, { cause });
    this.code = code;
    this.userMessage = userMessage;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** An error in a command's arguments, files or environment; printed without a stack trace. */
export class OperatorError extends Error {}

export function createUnauthorizedError(message: string): ApiError {
  return new ApiError(401, { code: 'unauthorized', message, userMessage: 'Please sign in again.' });
}

export function createDatabaseUnavailableError(cause: unknown): ApiError {
  return new ApiError(503, {
    code: 'database_unavailable',
    message: 'PostgreSQL is unreachable',
    userMessage: 'Goodspoke isn’t available just now. Please try again in a few minutes.',
    cause,
  });
}
