import { beforeEach, describe, expect, it } from 'vitest';
import {
  createPlaceRequest,
  expectRefusal,
  listIds,
  moveNorth,
  postPlace,
  publishPlace,
  rejectPlace,
  submitPlace,
} from '../support/catalogFixtures.ts';
import { createPhoto, createWav, uploadFile } from '../support/mediaFixtures.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
let user, curator;

beforeEach(async () => {
  user = await server.createUser();
  curator = await server.createCurator();
});

function submitPlaces(placeCount) {
  return Promise.all(Array.from({ length: placeCount }, () => submitPlace(user)));
}

describe('POST /places', () => {
  it('stores the place as pending, whatever status is sent', async () => {
    const place = await submitPlace(user, { status: 'published' });

    expect(place).toMatchObject({ status: 'pending', createdBy: user.profile.id });
  });

  it('accepts the null address of an empty suggestion', async () => {
    expect((await submitPlace(user, { address: null })).address).toBe('');
  });

  it('answers a repeat with the stored place', async () => {
    const place = await submitPlace(user);

    await postPlace(user, place).expect(200, place);
  });

  it('stores concurrent repeats once', async () => {
    const request = createPlaceRequest();

    const responses = await Promise.all([1, 2, 3].map(() => postPlace(user, request)));

    expect(responses.map((response) => response.status).sort()).toEqual([200, 200, 201]);
  });

  it("refuses the id of another user's place", async () => {
    const { id } = await submitPlace(curator);

    await expectRefusal(postPlace(user, { id }), 409, 'id_conflict');
  });

  it.each([{ lat: 48.5 }, { lat: 54.91 }, { lon: 14.09 }, { lon: 24.21 }])(
    'refuses %o as outside Poland',
    async (position) => {
      await expectRefusal(postPlace(user, position), 422, 'outside_coverage_area');
    },
  );

  it.each([
    { lat: 49, lon: 14.1 },
    { lat: 54.9, lon: 24.2 },
  ])('accepts the corner %o of the coverage area', async (position) => {
    await postPlace(user, position).expect(201);
  });

  it.each([
    ['a name of 1 character', { name: ' A ' }],
    ['a name of 81 characters', { name: 'a'.repeat(81) }],
    ['a NUL character', { name: 'Most\0' }],
    ['a description of 2,001 characters', { description: 'a'.repeat(2001) }],
    ['an unknown category', { category: 'shop' }],
    ['a translation into its own language', { translations: { pl: { name: 'Młyn' } } }],
  ])('refuses %s', async (_label, fields) => {
    await expectRefusal(postPlace(user, fields), 422, 'validation_failed');
  });
});

describe('pending limit', () => {
  it('refuses the 11th pending place', async () => {
    await submitPlaces(10);

    await expectRefusal(postPlace(user), 422, 'pending_limit_reached');
  });

  it('holds under concurrent requests', async () => {
    const responses = await Promise.all(Array.from({ length: 25 }, () => postPlace(user)));

    expect(responses.filter((response) => response.status === 201)).toHaveLength(10);
  });

  it('does not refuse a repeat', async () => {
    const [place] = await submitPlaces(10);

    await postPlace(user, place).expect(200);
  });

  it('does not count a reviewed place', async () => {
    const [place] = await submitPlaces(10);
    await rejectPlace(curator, place);

    await postPlace(user).expect(201);
  });
});

describe('duplicate warning', () => {
  it('names a place within 25 m, ignoring case and diacritics', async () => {
    const place = await publishPlace(curator, { name: 'Żółta Łódź' });

    const request = postPlace(user, { name: 'zolta lodz', ...moveNorth(place, 24) });

    const { details } = await expectRefusal(request, 422, 'possible_duplicate');
    expect(details.places).toEqual([{ ...place, createdBy: null }]);
  });

  it('is overridden by isDuplicateConfirmed', async () => {
    const place = await publishPlace(curator);

    await postPlace(user, { ...moveNorth(place, 5), isDuplicateConfirmed: true }).expect(201);
  });

  it('ignores a place 26 m away', async () => {
    await postPlace(user, moveNorth(await publishPlace(curator), 26)).expect(201);
  });

  it('ignores a place with a different name', async () => {
    const place = await publishPlace(curator);

    await postPlace(user, { name: 'Fontanna', ...moveNorth(place, 5) }).expect(201);
  });

  it("includes the caller's own pending place", async () => {
    const place = await submitPlace(user);

    await expectRefusal(postPlace(user, moveNorth(place, 5)), 422, 'possible_duplicate');
  });

  it("does not reveal another user's pending place", async () => {
    await postPlace(user, moveNorth(await submitPlace(curator), 5)).expect(201);
  });
});

describe('media reference', () => {
  it("accepts the caller's own photo", async () => {
    const photoPath = await uploadFile(user, createPhoto());

    expect(await submitPlace(user, { photoPath })).toMatchObject({ photoPath });
  });

  it("refuses another user's photo", async () => {
    const photoPath = await uploadFile(curator, createPhoto());

    await expectRefusal(postPlace(user, { photoPath }), 422, 'invalid_media_reference');
  });

  it("refuses another user's audio in a translation", async () => {
    const translations = {
      en: { name: 'Mill', audioPath: await uploadFile(curator, createWav()) },
    };

    await expectRefusal(postPlace(user, { translations }), 422, 'invalid_media_reference');
  });

  it('refuses an upload of the wrong kind', async () => {
    const photoPath = await uploadFile(user, createWav());

    await expectRefusal(postPlace(user, { photoPath }), 422, 'invalid_media_reference');
  });
});

describe('GET /me/places', () => {
  it("lists the caller's places alone, newest first", async () => {
    const olderPlace = await submitPlace(user);
    server.clock.advance(1000);
    const newerPlace = await submitPlace(user);
    await submitPlace(curator);

    const { body } = await user.get('/me/places').expect(200);

    expect(listIds(body.items)).toEqual([newerPlace.id, olderPlace.id]);
  });
});
