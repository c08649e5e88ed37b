import { randomUUID } from 'node:crypto';
import { beforeAll, describe, it } from 'vitest';
import { createPlaceRequest, expectRefusal } from '../support/catalogFixtures.ts';
import { documentedOperations, getJsonSchema, sendOperation } from '../support/openApi.ts';
import { useTestServer } from '../support/testServer.ts';
import { createTripRequest } from '../support/tripFixtures.ts';

const server = useTestServer();
let curator;
beforeAll(async () => {
  curator = await server.createCurator();
});

function listOperationsWithParameter(name) {
  return documentedOperations.filter(({ parameters }) =>
    parameters.some((parameter) => parameter.name === name),
  );
}

describe('request body', () => {
  const jsonOperations = documentedOperations.filter(({ requestBody }) =>
    getJsonSchema(requestBody),
  );
  const postFeedback = (body) => curator.post('/feedback').type('json').send(body);

  it.each(jsonOperations)('$operationId refuses truncated JSON', async (operation) => {
    const request = sendOperation(curator, operation, { params: { id: randomUUID() } });

    await expectRefusal(request.type('json').send('{"name":'), 400, 'invalid_json');
  });

  it.each([undefined, '[]'])('is refused when it is %s', async (body) => {
    await expectRefusal(postFeedback(body), 422, 'validation_failed');
  });

  it('is refused above 1 MB', async () => {
    await expectRefusal(postFeedback({ text: 'a'.repeat(2 ** 20) }), 413, 'payload_too_large');
  });

  it('is refused when it is nested 100,000 deep', async () => {
    const body = `{"text":${'['.repeat(100_000)}${']'.repeat(100_000)}}`;

    await expectRefusal(postFeedback(body), 422, 'validation_failed');
  });

  it.each(['text/plain', 'application/json; charset=iso-8859-2'])(
    'is refused as %s',
    async (contentType) => {
      await expectRefusal(
        postFeedback('{}').set('Content-Type', contentType),
        415,
        'unsupported_media_type',
      );
    },
  );

  it('is refused when it is not the gzip that it claims to be', async () => {
    await expectRefusal(postFeedback('{}').set('Content-Encoding', 'gzip'), 400, 'invalid_request');
  });

  it('may start with a byte order mark', async () => {
    await postFeedback(`\uFEFF{"id":"${randomUUID()}","text":"Łódź"}`).expect(201);
  });
});

describe.each([
  ['a NUL character', 'Wa\0wel'],
  ['a lone surrogate', 'Wa\uD800wel'],
])('text with %s', (_description, text) => {
  it.each([
    ['patch', '/me', { displayName: text }],
    ['post', '/feedback', { id: randomUUID(), text }],
    ['post', '/places', createPlaceRequest({ translations: { en: { name: text } } })],
    ['post', '/trips', createTripRequest({ playedPlaceIds: [text] })],
  ])('is refused by %s %s', async (method, path, body) => {
    await expectRefusal(curator[method](path).send(body), 422, 'validation_failed');
  });
});

describe('URL', () => {
  it.each(listOperationsWithParameter('id'))(
    '$operationId refuses an id that is no UUID',
    async (operation) => {
      await expectRefusal(
        sendOperation(curator, operation, { params: { id: "1' OR '1'='1" } }),
        400,
        'invalid_request',
      );
    },
  );

  it.each(listOperationsWithParameter('cursor'))(
    '$operationId refuses an unknown cursor',
    async (operation) => {
      const query = { cursor: 'unknown', bbox: '19,50,20,51' };

      await expectRefusal(sendOperation(curator, operation, { query }), 400, 'invalid_cursor');
    },
  );

  it.each([
    '/media/..%2F..%2Fpackage.json',
    `/media/${randomUUID()}.jpg%00`,
    '/map/glyphs/Noto%20Sans%20Regular/..%2F..%2Fpackage.json',
    '/map/tiles/1/2/0',
    '/places/%E0%A4%A',
    '/places?bbox=20,50,19,51',
    '/places?bbox=19,,20,51',
    '/places/search?query=Wa%00wel',
    '/places/search?query=Wawel&query=Tyniec',
    '/addresses/suggestion?lat=&lon=',
    '/shared/a%00b',
  ])('%s is refused', async (path) => {
    await expectRefusal(curator.get(path), 400, 'invalid_request');
  });

  it.each(['/unknown', '/dev/mail'])('%s is not found', async (path) => {
    await expectRefusal(curator.get(path), 404, 'not_found');
  });
});
