import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiRequestBodyObject,
  type ZodOpenApiResponseObject,
} from 'zod-openapi';
import { accountOperations } from './features/accounts/accounts.schema.ts';
import { addressOperations } from './features/addresses/addresses.schema.ts';
import { feedbackOperations } from './features/feedback/feedback.schema.ts';
import { healthOperations } from './features/health/health.schema.ts';
import { linkOperations } from './features/links/links.schema.ts';
import { mapOperations } from './features/map/map.schema.ts';
import { mediaOperations } from './features/media/media.schema.ts';
import { placeOperations } from './features/places/places.schema.ts';
import { routeOperations } from './features/routes/routes.schema.ts';
import { tripOperations } from './features/trips/trips.schema.ts';
import { errorResponseSchema, STATUS_BY_ERROR_CODE, type ErrorCode } from './http/errors.ts';
import {
  getRateLimitName,
  type Access,
  type Operation,
  type OperationResponse,
} from './http/operation.ts';

const OPERATIONS_BY_TAG: Record<string, Record<string, Operation>> = {
  accounts: accountOperations,
  places: placeOperations,
  addresses: addressOperations,
  routes: routeOperations,
  trips: tripOperations,
  feedback: feedbackOperations,
  media: mediaOperations,
  map: mapOperations,
  links: linkOperations,
  health: healthOperations,
};

const SECURITY_BY_ACCESS: Record<Access, ZodOpenApiOperationObject['security']> = {
  public: [],
  optional: [{ session: [] }, {}],
  user: [{ session: [] }],
  curator: [{ session: ['curator'] }],
};

function listErrorCodes(operation: Operation): ErrorCode[] {
  const { access, params, query, body, multipartBody, errorCodes = [] } = operation;
  const codes = new Set(errorCodes);
  if (params ?? query ?? body ?? multipartBody) codes.add('invalid_request');
  if (body) codes.add('invalid_json').add('payload_too_large').add('validation_failed');
  if (access !== 'public') codes.add('unauthenticated');
  if (access === 'curator') codes.add('forbidden');
  if (getRateLimitName(operation)) codes.add('rate_limited');
  return [...codes];
}

function describeResponse(response: OperationResponse): ZodOpenApiResponseObject {
  const { description, schema, contentType } = response;
  if (schema) return { description, content: { 'application/json': { schema } } };
  return contentType ? { description, content: { [contentType]: {} } } : { description };
}

function describeResponses(operation: Operation): ZodOpenApiOperationObject['responses'] {
  const responses = { ...operation.responses };
  const codesByStatus = Map.groupBy(
    listErrorCodes(operation),
    (code) => STATUS_BY_ERROR_CODE[code],
  );
  for (const [status, codes] of codesByStatus) {
    responses[status] = { description: codes.join(', '), schema: errorResponseSchema };
  }
  return Object.fromEntries(
    Object.entries(responses).map(([status, response]) => [status, describeResponse(response)]),
  );
}

function describeRequestBody(operation: Operation): ZodOpenApiRequestBodyObject | undefined {
  const schema = operation.body ?? operation.multipartBody;
  const contentType = operation.body ? 'application/json' : 'multipart/form-data';
  return schema && { required: true, content: { [contentType]: { schema } } };
}

function describePaths(): ZodOpenApiPathsObject {
  const paths: ZodOpenApiPathsObject = {};
  for (const [tag, operations] of Object.entries(OPERATIONS_BY_TAG)) {
    for (const [operationId, operation] of Object.entries(operations)) {
      const pathItem = (paths[operation.path.replace(/:(\w+)/g, '{$1}')] ??= {});
      pathItem[operation.method] = {
        operationId,
        tags: [tag],
        summary: operation.summary,
        description: operation.description,
        security: SECURITY_BY_ACCESS[operation.access],
        requestParams: {
          ...(operation.params && { path: operation.params }),
          ...(operation.query && { query: operation.query }),
        },
        requestBody: describeRequestBody(operation),
        responses: describeResponses(operation),
      };
    }
  }
  return paths;
}

export function createOpenApiDocument(): ReturnType<typeof createDocument> {
  return createDocument(
    {
      openapi: '3.1.0',
      info: { title: 'Po Drodze API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      paths: describePaths(),
    },
    {
      // An installed app must accept response fields that a later server adds.
      override: ({ jsonSchema }) => {
        if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
        // `format` says the same as zod's long regular expressions.
        if (jsonSchema.format) delete jsonSchema.pattern;
      },
    },
  );
}
