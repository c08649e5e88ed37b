import { expect, it } from 'vitest';
import committedDocument from '../../openapi.json' with { type: 'json' };
import { createOpenApiDocument } from '../../src/openApiDocument.ts';
import { documentedOperations } from '../support/openApi.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

function listRoutes(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (!route) return handle.stack ? listRoutes(handle) : [];
    return Object.keys(route.methods).map((method) => `${method} ${route.path}`);
  });
}

it('documents exactly the routes that the app serves', () => {
  const documentedRoutes = documentedOperations.map(
    ({ method, path }) => `${method} ${path.replace(/{(\w+)}/g, ':$1')}`,
  );

  expect(listRoutes(server.app.router).sort()).toEqual(documentedRoutes.sort());
});

it('is up to date with the schemas', () => {
  expect(committedDocument).toEqual(createOpenApiDocument());
});
