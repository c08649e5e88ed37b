import { readdir, rename } from 'node:fs/promises';
import { parse } from 'node:path';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { DAY_MS } from '../../src/clock.ts';
import {
  approvePlace,
  createRoute,
  publishPlaces,
  submitPlace,
} from '../support/catalogFixtures.ts';
import { createPhoto, createTrack, postFile, uploadFile } from '../support/mediaFixtures.ts';
import { useTestServer } from '../support/testServer.ts';
import { saveTrip } from '../support/tripFixtures.ts';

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
    const { trackPath } = await saveTrip(user);

    await runMaintenanceAfter(31);

    expect(await countFiles(trackPath)).toBe(1);
  });

  it('keeps an expired track whose trip arrives during the run', async () => {
    const trackPath = await uploadFile(user, createTrack());
    vi.spyOn(server.repositories.trips, 'findReferencedTrackPaths').mockImplementationOnce(
      async () => {
        await saveTrip(user, { trackPath });
        return [];
      },
    );

    await runMaintenanceAfter(31);

    expect(await countFiles(trackPath)).toBe(1);
  });

  it('deletes a photo that a place no longer references', async () => {
    const { id } = await submitPlace(user, { photoPath });
    await runMaintenanceAfter(31);
    const curator = await server.createCurator();
    await curator.patch(`/places/${id}`).send({ photoPath: null }).expect(200);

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

  it('deletes the partial file of an interrupted upload', async () => {
    const { writeFile, getFilePath } = server.mediaStore;
    const writeSpy = vi.spyOn(server.mediaStore, 'writeFile');
    writeSpy.mockImplementationOnce(async (fileName, bytes) => {
      await writeFile(fileName, bytes);
      await rename(getFilePath(fileName), `${getFilePath(fileName)}.partial`);
      throw new Error('Interrupted before the rename');
    });
    await postFile(user, createTrack()).expect(500);

    await eraseUser();

    expect(await countFiles(writeSpy.mock.lastCall[0])).toBe(0);
  });

  it("keeps a published place's photo without its uploader", async () => {
    await approvePlace(await server.createCurator(), await submitPlace(user, { photoPath }));

    await eraseUser();

    await server.guest.get(`/media/${photoPath}`).expect(200);
    expect((await server.repositories.media.findByPath(photoPath)).ownerId).toBeNull();
  });
});
