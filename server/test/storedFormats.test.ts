import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { createDiskMediaStore } from '../src/features/media/mediaStore.ts';
import expected from './fixtures/storage-v1/expected.json' with { type: 'json' };
import { createTestDatabase } from './support/testDatabase.ts';
import { useTestServer } from './support/testServer.ts';
import { createTripRequest } from './support/tripFixtures.ts';

// The fixture stands for a deployed server's data. When a test fails, add a migration.
const FIXTURE_DIRECTORY = join(import.meta.dirname, 'fixtures/storage-v1');

const server = useTestServer(async () => ({
  testDatabase: await createTestDatabase(
    await readFile(join(FIXTURE_DIRECTORY, 'database.sql'), 'utf8'),
  ),
  mediaStore: createDiskMediaStore(join(FIXTURE_DIRECTORY, 'media')),
  clock: { now: () => new Date(expected.now) },
}));

const createStoredClient = () => server.createClient({ sessionToken: expected.sessionToken });

it.each(Object.entries(expected.responsesByPath))(
  'reads %s from the stored database',
  async (path, expectedBody) => {
    const response = await createStoredClient().get(path).expect(200);

    expect(response.body).toMatchObject(expectedBody);
  },
);

it.each(expected.mediaPaths)('serves the stored file %s', async (path) => {
  await createStoredClient().get(`/media/${path}`).expect(200);
});

it('still knows a deleted trip', async () => {
  await createStoredClient()
    .post('/trips')
    .send(createTripRequest({ id: expected.deletedTripId }))
    .expect(410);
});
