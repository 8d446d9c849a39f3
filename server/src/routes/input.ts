import { inspect } from 'node:util';
import { idSchema } from '@goodspoke/core';
import type { Request } from 'express';
import { z } from 'zod';
import { ApiError } from '../errors';
import { INVALID_REQUEST_USER_MESSAGE } from '../middleware/errorResponses';
import { decodeCursor } from '../services/pagination';

const MAX_REPORTED_VALUE_LENGTH = 200;
const idParameterSchema = z.object({ id: idSchema });

function describeValue(value: unknown): string {
  return inspect(value, {
    depth: 1,
    maxStringLength: 80,
    maxArrayLength: 5,
    breakLength: Infinity,
  }).slice(0, MAX_REPORTED_VALUE_LENGTH);
}

function describeConstraint({ path, input, message, ...constraint }: z.core.$ZodIssue): string {
  const firstAlternative = constraint.code === 'invalid_union' && constraint.errors[0]?.[0];
  return firstAlternative ? describeConstraint(firstAlternative) : describeValue(constraint);
}

/** Returns the parsed value, or throws a 400 error. A schema's own messages become `userMessage`. */
export function parseInput<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value, {
    reportInput: true,
    error: () => INVALID_REQUEST_USER_MESSAGE,
  });
  if (result.success) return result.data;
  const issue = result.error.issues[0] as z.core.$ZodIssue;
  throw new ApiError(400, {
    code: 'invalid_input',
    message: `${issue.path.join('.') || 'body'} ${describeValue(issue.input)} violates ${describeConstraint(issue)}`,
    userMessage: issue.message,
  });
}

export function parseIdParameter(request: Request): string {
  return parseInput(idParameterSchema, request.params).id;
}

/** The `cursor` query parameter: null when absent or empty, otherwise its validated sort key. */
export function createCursorSchema<SortKey>(
  sortKeySchema: z.ZodType<SortKey>,
): z.ZodType<SortKey | null> {
  return z
    .string()
    .default('')
    .transform((cursor) => (cursor ? decodeCursor(cursor) : null))
    .pipe(sortKeySchema.nullable());
}
