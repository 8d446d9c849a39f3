import type { z } from 'zod';

/** The schema of a JSON body, the media type of any other body, or null for no body. */
export type ResponseBody = z.ZodType | string | null;

export interface Operation {
  operationId: string;
  summary: string;
  /** Whether the route works without an access token. */
  isPublic?: boolean;
  query?: z.ZodObject;
  jsonBody?: z.ZodObject;
  multipartBody?: z.ZodObject;
  /** Successful responses, by status. */
  responses: Record<number, ResponseBody>;
  /** The `error.code` values that are not in COMMON_ERROR_CODES, by status. */
  errorCodes?: Record<number, string[]>;
}

/** Keyed by method and OpenAPI path template, such as `DELETE /journeys/{id}`. */
export type OperationTable = Record<`${'GET' | 'POST' | 'PUT' | 'DELETE'} /${string}`, Operation>;

export const COMMON_ERROR_CODES: Record<number, string[]> = {
  400: ['invalid_input', 'malformed_request'],
  401: ['unauthorized', 'account_deleted'],
  403: ['admin_required'],
  413: ['body_too_large'],
  500: ['internal_error'],
  503: ['database_unavailable'],
};
