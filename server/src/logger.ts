import pino, { type DestinationStream, type Logger } from 'pino';

interface SerializedError {
  type: string;
  code?: unknown;
  stackFrames?: string[];
  cause?: SerializedError;
}

/** Omits `message`, because PostgreSQL and SMTP errors quote e-mail addresses and row values. */
function serializeError(error: unknown): SerializedError {
  const { constructor, code, stack, cause } = Object(error) as Error & { code?: unknown };
  return {
    type: constructor.name,
    code,
    stackFrames: stack
      ?.split('\n')
      .filter((line) => line.startsWith('    at '))
      .map((line) => line.trim()),
    cause: cause === undefined ? undefined : serializeError(cause),
  };
}

/** Log errors under the key `error`, which is serialised without personal data. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
