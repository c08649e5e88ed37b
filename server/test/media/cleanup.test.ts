import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { parse } from 'node:path';
import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock.ts';
import {
  approvePlace,
  createRoute,
  publishPlaces,
  submitPlace,
} from '../support/catalogFixtures.ts';
import { createPhoto, createTrack, TRACK_POINT, uploadFile } from '../support/mediaFixtures.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
let user, photoPath;

beforeEach(async () => {
  user = await server.createUser();
  photoPath = await uploadFile(user, createPhoto());
});

async function runMaintenanceAfter(dayCount) {
  server.clock.advance(dayCount * DAY_MS);
  await server.runMaintenance();
}

/** Counts an upload's files on disk. A photo has two, with its thumbnail. */
async function countFiles(path) {
  const filePaths = await readdir(server.mediaDirectory, { recursive: true });
  return filePaths.filter((filePath) => filePath.includes(parse(path).name)).length;
}

describe('maintenance', () => {
  it.each([
    [29, 2],
    [30, 0],
  ])('after %d days leaves %d files of an unreferenced photo', async (dayCount, expected) => {
    await runMaintenanceAfter(dayCount);

    expect(await countFiles(photoPath)).toBe(expected);
  });

  it("keeps a place's photo", async () => {
    await submitPlace(user, { photoPath });

    await runMaintenanceAfter(31);

    expect(await countFiles(photoPath)).toBe(2);
  });

  it("keeps a route's cover", async () => {
    await createRoute(user, await publishPlaces(await server.createCurator(), 2), {
      coverPath: photoPath,
    });

    await runMaintenanceAfter(31);

    expect(await countFiles(photoPath)).toBe(2);
  });

  it("keeps a trip's track", async () => {
    const trackPath = await uploadFile(user, createTrack());
    const times = { startedAt: TRACK_POINT.t, endedAt: TRACK_POINT.t, durationS: 0 };
    const trip = { id: randomUUID(), mode: 'bike', distanceM: 0, playedPlaceIds: [], trackPath };
    await user
      .post('/trips')
      .send({ ...trip, ...times })
      .expect(201);

    await runMaintenanceAfter(31);

    expect(await countFiles(trackPath)).toBe(1);
  });

  it('deletes a photo that a place no longer references', async () => {
    const { id } = await submitPlace(user, { photoPath });
    await runMaintenanceAfter(31);
    await (
      await server.createCurator()
    )
      .patch(`/places/${id}`)
      .send({ photoPath: null })
      .expect(200);

    await runMaintenanceAfter(31);

    expect(await countFiles(photoPath)).toBe(0);
  });
});

describe('account erasure', () => {
  async function eraseUser() {
    await user.delete('/me');
    await runMaintenanceAfter(15);
  }

  it("deletes a pending place's photo", async () => {
    await submitPlace(user, { photoPath });

    await eraseUser();

    expect(await countFiles(photoPath)).toBe(0);
  });

  it("keeps a published place's photo without its uploader", async () => {
    await approvePlace(await server.createCurator(), await submitPlace(user, { photoPath }));

    await eraseUser();

    await server.guest.get(`/media/${photoPath}`).expect(200);
    expect((await server.repositories.media.findByPath(photoPath)).ownerId).toBeNull();
  });
});
