/** A serialisable description of a failed operation. */
export interface RequestFailure {
  /** The status of a response with the API's error body; null for every other failure. */
  status: number | null;
  code: string;
  message: string;
  userMessage: string;
  retryAfterMs?: number;
}

export class RequestError extends Error {
  constructor(readonly failure: RequestFailure) {
    super(failure.message);
  }
}

/** No connection, a timeout, or a response that is not the API's, such as a Wi-Fi login page. */
export function createUnreachableError(message: string, retryAfterMs?: number): RequestError {
  return new RequestError({
    status: null,
    code: 'unreachable',
    message,
    userMessage: 'We can’t reach Goodspoke. Check your connection and try again.',
    retryAfterMs,
  });
}

export function createSignedOutError(): RequestError {
  return new RequestError({
    status: 401,
    code: 'unauthorized',
    message: "no tokens are stored for the request's userId",
    userMessage: 'Please sign in again.',
  });
}

/** Accepts a RequestError, a RequestFailure, or any other error, which then came from the device. */
export function toRequestFailure(error: unknown): RequestFailure {
  if (error instanceof RequestError) return error.failure;
  const fields = Object(error) as Partial<RequestFailure>;
  if (fields.userMessage) return fields as RequestFailure;
  return {
    status: null,
    code: 'device_error',
    message: fields.message ?? 'unknown error',
    userMessage:
      'Something went wrong on your phone. Check that it has free storage, then try again.',
  };
}
