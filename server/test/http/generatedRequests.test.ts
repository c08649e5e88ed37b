import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  approvePlace,
  createRoute,
  publishPlaces,
  shareRoute,
  submitPlace,
} from '../support/catalogFixtures.ts';
import { createPhoto, createTrack, createWav, uploadFile } from '../support/mediaFixtures.ts';
import {
  createValidator,
  documentedOperations,
  getJsonSchema,
  sendOperation,
} from '../support/openApi.ts';
import { createRequestArbitrary } from '../support/requestArbitrary.ts';
import { useTestServer } from '../support/testServer.ts';
import { saveTrip } from '../support/tripFixtures.ts';

const seed = Number(process.env.PROPERTY_SEED ?? 20_270_501);
const numRuns = Number(process.env.PROPERTY_RUN_COUNT ?? 50);

const limit = { maxRequestCount: 1_000_000, windowS: 600 };
const server = useTestServer(() => ({
  rateLimits: { signIn: limit, write: limit, upload: limit },
}));

/** Creates one record of each kind, and returns the values that refer to them. */
async function createKnownValues(curator, { tags: [tag] }) {
  const files = [await createPhoto(), createWav(), createTrack()];
  const [photoPath, audioPath, trackPath] = await Promise.all(
    files.map((file) => uploadFile(curator, file)),
  );
  const route = await createRoute(curator, await publishPlaces(curator, 2));
  const { stopIds } = route;
  const shareToken = await shareRoute(curator, route);
  const { body: feedback } = await curator
    .post('/feedback')
    .send({ id: randomUUID(), text: 'Text' });
  const recordsByTag = {
    places: await submitPlace(curator),
    routes: route,
    trips: await saveTrip(curator),
    feedback,
  };

  const params = {
    id: [recordsByTag[tag]?.id],
    path: [photoPath, audioPath, trackPath],
    token: [shareToken],
    x: [0, 1],
    y: [0, 1],
  };
  const fields = {
    bbox: ['19,49,21,51', '-180,-90,180,90', '20,50,20,50'],
    categories: ['monument', 'nature,city'],
    updatedAt: [undefined],
    cursor: [undefined],
    lat: [49, 50.06, 54.9],
    lon: [14.1, 19.94, 24.2],
    stopIds: [stopIds, stopIds.toReversed(), [...stopIds, ...stopIds]],
    legs: [route.legs, [null]],
    polyline: [route.legs[0].polyline],
    sourceRouteId: [route.id],
    sourceShareToken: [shareToken],
    photoPath: [photoPath],
    coverPath: [photoPath],
    audioPath: [audioPath],
    trackPath: [trackPath],
    file: files,
  };
  return { params, fields };
}

function createResponseAssertion(operation) {
  const validatorsByStatus = {};
  return ({ status, body }) => {
    const documentedResponse = operation.responses[status];
    expect(
      documentedResponse,
      `status=${status} code=${body.code} ${server.logLines.at(-1)}`,
    ).toBeDefined();
    if (body.code) expect(documentedResponse.description).toContain(body.code);
    const schema = getJsonSchema(documentedResponse);
    if (schema) (validatorsByStatus[status] ??= createValidator(schema)).parse(body);
  };
}

const operationsWithInput = documentedOperations.filter(
  ({ parameters, requestBody }) => parameters.length > 0 || requestBody,
);

it.each(operationsWithInput)('$operationId gives only documented responses', async (operation) => {
  const curator = await server.createCurator();
  const { params, fields } = await createKnownValues(curator, operation);
  const assertDocumented = createResponseAssertion(operation);

  await fc.assert(
    fc.asyncProperty(createRequestArbitrary(operation, params, fields), async (request) => {
      // An empty or dot-only parameter would address another operation.
      fc.pre(Object.values(request.params).every((value) => !/^\.*$/.test(String(value))));
      const response = await sendOperation(curator, operation, request);
      assertDocumented(response);
      // Otherwise the pending limit would refuse every place after the tenth.
      if (response.status === 201 && response.body.status === 'pending')
        await approvePlace(curator, response.body);
    }),
    { seed, numRuns },
  );
});
