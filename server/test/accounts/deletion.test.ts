import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { parse } from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { DAY_MS } from '../../src/clock.ts';
import {
  approvePlace,
  createRoute,
  listIds,
  publishPlace,
  shareRoute,
  submitPlace,
} from '../support/catalogFixtures.ts';
import { createPhoto, uploadFile } from '../support/mediaFixtures.ts';
import { readSignInSecrets } from '../support/signInMail.ts';
import { useTestServer } from '../support/testServer.ts';
import { saveTrip } from '../support/tripFixtures.ts';

const server = useTestServer();

async function submitPlaceWithPhoto(user) {
  const photoPath = await uploadFile(user, createPhoto());
  return submitPlace(user, { photoPath });
}

/** Creates an account with one record of every kind. */
async function createAccount() {
  const [user, curator] = [await server.createUser(), await server.createCurator()];
  const pendingPlace = await submitPlaceWithPhoto(user);
  const publishedPlace = await approvePlace(curator, await submitPlaceWithPhoto(user));
  const route = await createRoute(user, [publishedPlace, await publishPlace(curator)]);
  const shareToken = await shareRoute(user, route);
  const feedback = { id: randomUUID(), text: 'Dziękuję' };
  await user.post('/feedback').send(feedback).expect(201);
  const trip = await saveTrip(user);
  return { user, curator, pendingPlace, publishedPlace, route, shareToken, feedback, trip };
}

async function requestDeletion(user, elapsedDays = 0) {
  await user.delete('/me').expect(204);
  server.clock.advance(elapsedDays * DAY_MS);
}

async function eraseAccount(user) {
  await requestDeletion(user, 14);
  await server.runMaintenance();
}

async function signInAgain({ profile: { email } }) {
  await server.guest.post('/auth/magic').send({ email }).expect(202);
  return server.guest
    .post('/auth/verify')
    .send({ token: readSignInSecrets(server.mails, email).token });
}

/** Returns every row of every table as text, so that a table added later is covered too. */
async function dumpDatabase() {
  const tables = await server.database.introspection.getTables();
  const rows = tables.map(({ name }) => server.database.selectFrom(name).selectAll().execute());
  return JSON.stringify(await Promise.all(rows));
}

describe('DELETE /me', () => {
  it('ends the sessions on every device at once', async () => {
    const user = await server.createUser();
    const otherDevice = server.createClient((await signInAgain(user)).body);

    await requestDeletion(user);

    await user.get('/me').expect(401);
    await otherDevice.get('/me').expect(401);
  });

  it('ends share links at once', async () => {
    const { user, shareToken } = await createAccount();

    await requestDeletion(user);

    await server.guest.get(`/shared/${shareToken}`).expect(404);
  });

  it('takes pending places out of the review queue', async () => {
    const { user, curator, pendingPlace } = await createAccount();

    await requestDeletion(user);

    expect(listIds((await curator.get('/review/places')).body.items)).not.toContain(
      pendingPlace.id,
    );
  });

  it('is reported at the next sign-in', async () => {
    const user = await server.createUser();
    await requestDeletion(user);

    expect(await signInAgain(user)).toMatchObject({
      status: 403,
      body: { code: 'account_scheduled_for_deletion' },
    });
  });
});

describe('deletion job', () => {
  it('ends a share link that was created during the deletion request', async () => {
    const { user, route } = await createAccount();
    await requestDeletion(user);
    const { shareToken } = await server.services.routes.shareRoute(route.id, user.profile);

    await server.runMaintenance();

    await server.guest.get(`/shared/${shareToken}`).expect(404);
  });

  it('waits 14 days', async () => {
    const { user, trip } = await createAccount();
    await requestDeletion(user, 13);

    await server.runMaintenance();

    expect(await dumpDatabase()).toContain(trip.id);
  });

  it('leaves no row that names the user or their private records', async () => {
    const { user, pendingPlace, route, feedback, trip } = await createAccount();

    await eraseAccount(user);

    const erasedValues = [
      user.profile.id,
      user.profile.email,
      pendingPlace.id,
      route.id,
      feedback.id,
      trip.id,
    ];
    const dump = await dumpDatabase();
    expect(erasedValues.filter((value) => dump.includes(value))).toEqual([]);
  });

  it("deletes the files of tracks and unpublished places, and keeps a published place's", async () => {
    const { user, pendingPlace, publishedPlace, trip } = await createAccount();

    await eraseAccount(user);

    const fileNames = (await readdir(server.mediaDirectory, { recursive: true })).join();
    const paths = [trip.trackPath, pendingPlace.photoPath, publishedPlace.photoPath];
    expect(paths.filter((path) => fileNames.includes(parse(path).name))).toEqual([
      publishedPlace.photoPath,
    ]);
  });

  it('anonymises published places', async () => {
    const { user, curator, publishedPlace } = await createAccount();

    await eraseAccount(user);

    const response = await curator.get(`/places/${publishedPlace.id}`).expect(200);
    expect(response.body).toMatchObject({ status: 'published', createdBy: null });
  });

  it("keeps another user's copy of a route", async () => {
    const { user, route, shareToken } = await createAccount();
    const friend = await server.createUser();
    const copy = await createRoute(friend, route.stops, {
      sourceRouteId: route.id,
      sourceShareToken: shareToken,
    });

    await eraseAccount(user);

    const response = await friend.get(`/routes/${copy.id}`).expect(200);
    expect(response.body.legs).toEqual(route.legs);
  });

  it('frees the address for a new account', async () => {
    const user = await server.createUser();
    await eraseAccount(user);

    const { body: session } = await signInAgain(user);

    expect(session.profile.id).not.toBe(user.profile.id);
  });

  it('can run on several instances at once', async () => {
    const { user } = await createAccount();
    await requestDeletion(user, 14);
    server.logLines.length = 0;

    await Promise.all([1, 2, 3].map(() => server.runMaintenance()));

    expect(server.logLines.filter((line) => line.includes('failed'))).toEqual([]);
    expect(await dumpDatabase()).not.toContain(user.profile.id);
  });

  it('finishes an interrupted erasure on its next run', async () => {
    const { user, trip } = await createAccount();
    vi.spyOn(server.mediaStore, 'deleteFile').mockRejectedValueOnce(new Error('Disk failure'));
    await eraseAccount(user);
    expect(await dumpDatabase()).toContain(user.profile.id);

    await server.runMaintenance();

    expect(await dumpDatabase()).not.toContain(user.profile.id);
    expect((await readdir(server.mediaDirectory, { recursive: true })).join()).not.toContain(
      trip.trackPath,
    );
  });
});
