import { STATUS_CODES } from 'node:http';
import path from 'node:path';
import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
  type ZodRequestBody,
} from '@asteasolutions/zod-to-openapi';
import * as core from '@goodspoke/core';
import { z } from 'zod';
import { version } from '../../package.json';
import { SERVER_DIRECTORY } from '../paths';
import { ADMIN_OPERATIONS } from './adminOperations';
import {
  COMMON_ERROR_CODES,
  type Operation,
  type OperationTable,
  type ResponseBody,
} from './Operation';
import { RIDER_OPERATIONS } from './riderOperations';

export const OPEN_API_FILE_PATH = path.join(SERVER_DIRECTORY, '../docs/openapi.json');

/** Every route except the public pages. */
export const OPERATIONS: OperationTable = { ...RIDER_OPERATIONS, ...ADMIN_OPERATIONS };

// Omits schemas used with `.nullable()`: the generator turns those into an allOf that excludes null.
const COMPONENT_SCHEMAS = {
  AdminMonth: core.adminMonthSchema,
  DrawDetail: core.drawDetailSchema,
  EntryStatus: core.entryStatusSchema,
  Error: core.errorResponseSchema,
  GuideEntry: core.guideEntrySchema,
  Journey: core.journeySchema,
  JourneyPage: core.journeyPageSchema,
  ModeratedTeam: core.moderatedTeamSchema,
  ModeratedUser: core.moderatedUserSchema,
  Prize: core.prizeSchema,
  PrizeInput: core.prizeInputSchema,
  StatsTotal: core.statsTotalSchema,
  Team: core.teamSchema,
  User: core.userSchema,
};
// The generator emits a $ref for each schema that has an id.
for (const [id, schema] of Object.entries(COMPONENT_SCHEMAS)) z.globalRegistry.add(schema, { id });

const PATH_PARAMETER_SCHEMAS = {
  id: core.idSchema,
  userId: core.idSchema,
  month: core.monthSchema,
  draw: core.drawKindSchema,
};

const JSON_MEDIA_TYPE = 'application/json';
const ERROR_RESPONSE_REFERENCE = { $ref: '#/components/responses/Error' };

const API_DESCRIPTION = [
  "Times are ISO 8601, months are in UK local time, distances are kilometres to three decimals, and polylines use Google's encoding at precision 5.",
  'Text is trimmed and normalised before its length or pattern is checked, and unknown request fields are ignored.',
  "To get the next page of a list, pass the response's `nextCursor` as `cursor`.",
  'Routes below `/admin` need the `admin` role.',
].join(' ');

function formatCodes(codes: string[]): string {
  return codes.map((code) => `\`${code}\``).join(', ');
}

function buildSuccessResponse(status: string, body: ResponseBody): ResponseConfig {
  const description = STATUS_CODES[status] ?? status;
  if (body === null) return { description };
  return {
    description,
    content: typeof body === 'string' ? { [body]: {} } : { [JSON_MEDIA_TYPE]: { schema: body } },
  };
}

function buildResponses(operation: Operation): RouteConfig['responses'] {
  const responses: RouteConfig['responses'] = { default: ERROR_RESPONSE_REFERENCE };
  for (const [status, body] of Object.entries(operation.responses)) {
    responses[status] = buildSuccessResponse(status, body);
  }
  for (const [status, codes] of Object.entries(operation.errorCodes ?? {})) {
    const description = formatCodes([...codes, ...(COMMON_ERROR_CODES[Number(status)] ?? [])]);
    responses[status] = { ...ERROR_RESPONSE_REFERENCE, description };
  }
  return responses;
}

function buildRequestBody({ jsonBody, multipartBody }: Operation): ZodRequestBody | undefined {
  const schema = jsonBody ?? multipartBody;
  const mediaType = jsonBody ? JSON_MEDIA_TYPE : 'multipart/form-data';
  return schema && { required: true, content: { [mediaType]: { schema } } };
}

function buildRouteConfig(route: string, operation: Operation): RouteConfig {
  const [method, pathTemplate] = route.split(' ') as [string, string];
  const pathParameters = Object.entries(PATH_PARAMETER_SCHEMAS).filter(([name]) =>
    pathTemplate.includes(`{${name}}`),
  );
  return {
    method: method.toLowerCase() as RouteConfig['method'],
    path: pathTemplate,
    operationId: operation.operationId,
    summary: operation.summary,
    tags: pathTemplate.split('/').slice(1, 2),
    ...(operation.isPublic && { security: [] }),
    request: {
      params: z.object(Object.fromEntries(pathParameters)),
      query: operation.query,
      body: buildRequestBody(operation),
    },
    responses: buildResponses(operation),
  };
}

export function buildOpenApiDocument(): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', {
    type: 'http',
    scheme: 'bearer',
    bearerFormat: 'JWT',
  });
  registry.registerComponent('responses', 'Error', {
    description: Object.entries(COMMON_ERROR_CODES)
      .map(([status, codes]) => `${status}: ${formatCodes(codes)}`)
      .join('; '),
    headers: {
      'Retry-After': {
        description: 'Seconds to wait, with status 429',
        schema: { type: 'integer' },
      },
    },
    content: { [JSON_MEDIA_TYPE]: { schema: { $ref: '#/components/schemas/Error' } } },
  });
  for (const [route, operation] of Object.entries(OPERATIONS)) {
    registry.registerPath(buildRouteConfig(route, operation));
  }

  const definitions = [...Object.values(COMPONENT_SCHEMAS), ...registry.definitions];
  return new OpenApiGeneratorV31(definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Goodspoke API', version, description: API_DESCRIPTION },
    security: [{ accessToken: [] }],
  });
}
