import { beforeEach, describe, expect, it } from 'vitest';
import {
  createRoute,
  expectRefusal,
  publishPlace,
  publishPlaces,
  rejectPlace,
  shareRoute,
  submitPlace,
} from '../support/catalogFixtures.ts';
import { createPhoto, createTrack, createWav, uploadFile } from '../support/mediaFixtures.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
let user, curator;

beforeEach(async () => {
  [user, curator] = await Promise.all([server.createUser(), server.createCurator()]);
});

/** Returns the names of the callers who can download the file. */
async function listReaders(path) {
  const clients = { guest: server.guest, otherUser: await server.createUser(), user, curator };
  const readers = [];
  for (const [name, client] of Object.entries(clients)) {
    const { status } = await client.get(`/media/${path}`);
    if (status === 200) readers.push(name);
    else expect(status).toBe(404);
  }
  return readers;
}

describe('access', () => {
  it("to a track is its owner's alone", async () => {
    expect(await listReaders(await uploadFile(user, createTrack()))).toEqual(['user']);
  });

  it("to an unreferenced photo is its uploader's alone", async () => {
    expect(await listReaders(await uploadFile(user, createPhoto()))).toEqual(['user']);
  });

  it("to a pending place's photo is its creator's and curators'", async () => {
    const place = await submitPlace(user, { photoPath: await uploadFile(user, createPhoto()) });

    expect(await listReaders(place.photoPath)).toEqual(['user', 'curator']);
  });

  it("to a published place's audio is everyone's", async () => {
    const place = await publishPlace(curator, {
      audioPath: await uploadFile(curator, createWav()),
    });

    expect(await listReaders(place.audioPath)).toEqual(['guest', 'otherUser', 'user', 'curator']);
  });

  it('ends for the public when the place is unpublished', async () => {
    const audioPath = await uploadFile(curator, createWav());
    await rejectPlace(curator, await publishPlace(curator, { audioPath }));

    expect(await listReaders(audioPath)).toEqual(['curator']);
  });

  describe("to a route's cover", () => {
    let route;

    beforeEach(async () => {
      const coverPath = await uploadFile(user, createPhoto());
      route = await createRoute(user, await publishPlaces(curator, 2), { coverPath });
    });

    it("is the owner's alone", async () => {
      expect(await listReaders(route.coverPath)).toEqual(['user']);
    });

    it('is public while the route is shared', async () => {
      await shareRoute(user, route);

      expect(await listReaders(route.coverPath)).toContain('guest');
    });
  });
});

describe('GET /media/:path', () => {
  let audioPath, audioUrl;

  beforeEach(async () => {
    audioPath = await uploadFile(curator, createWav(1));
    audioUrl = `/media/${audioPath}`;
  });

  it('serves a byte range', async () => {
    const response = await curator
      .get(audioUrl)
      .set('Range', 'bytes=8-11')
      .expect(206)
      .expect('Content-Range', 'bytes 8-11/8044');

    expect(response.body.toString()).toBe('WAVE');
  });

  it('refuses a range outside the file', async () => {
    await expectRefusal(
      curator.get(audioUrl).set('Range', 'bytes=9000-'),
      416,
      'range_not_satisfiable',
    );
  });

  it('keeps a private file out of caches', async () => {
    await curator.get(audioUrl).expect('Cache-Control', 'private, no-store');
  });

  it('lets caches store a public file', async () => {
    await publishPlace(curator, { audioPath });

    await server.guest.get(audioUrl).expect('Cache-Control', /^public/);
  });

  it('has no thumbnail for audio', async () => {
    await expectRefusal(curator.get(audioUrl).query({ variant: 'thumbnail' }), 404, 'not_found');
  });

  it.each(['..%2Fpackage.json', '..%5Cpackage.json', 'a%00.jpg', '%E0%A4%A'])(
    'refuses path=%s',
    async (path) => {
      await expectRefusal(curator.get(`/media/${path}`), 400, 'invalid_request');
    },
  );
});
