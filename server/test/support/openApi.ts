import { z } from 'zod';
import openApiDocument from '../../openapi.json' with { type: 'json' };

/** Every operation of the committed openapi.json, with its method and path. */
export const documentedOperations = Object.entries(openApiDocument.paths).flatMap(
  ([path, pathItem]) =>
    Object.entries(pathItem).map(([method, operation]) => ({
      parameters: [],
      ...operation,
      method,
      path,
    })),
);

export function resolveSchema(schema) {
  return schema.$ref ? openApiDocument.components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

export function getJsonSchema(bodyDescription) {
  return bodyDescription?.content?.['application/json']?.schema;
}

export function createValidator(schema) {
  const standaloneSchema = JSON.stringify({ ...schema, $defs: openApiDocument.components.schemas });
  return z.fromJSONSchema(
    JSON.parse(standaloneSchema.replaceAll('#/components/schemas/', '#/$defs/')),
  );
}

/** Starts a supertest request for an operation. `file` makes it a multipart upload. */
export function sendOperation(client, operation, { params = {}, query = {}, body, file } = {}) {
  const path = operation.path.replace(/{(\w+)}/g, (_match, name) =>
    encodeURIComponent(params[name]),
  );
  const request = client[operation.method](path).query(query);
  return file ? request.attach('file', file, 'upload') : request.send(body);
}
