import { beforeEach, describe, expect, it } from 'vitest';
import {
  approvePlace,
  expectRefusal,
  listIds,
  moveNorth,
  publishPlace,
  rejectPlace,
  submitPlace,
} from '../support/catalogFixtures.ts';
import { createPhoto, createWav, uploadFile } from '../support/mediaFixtures.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
let creator, curator, place, placeUrl;

beforeEach(async () => {
  creator = await server.createUser();
  curator = await server.createCurator();
  place = await submitPlace(creator, { description: 'Drewniany młyn wodny.' });
  placeUrl = `/places/${place.id}`;
});

describe('pending place', () => {
  it('is visible to its creator', () => creator.get(placeUrl).expect(200, place));

  it('is visible to a curator', () => curator.get(placeUrl).expect(200, place));

  it('is hidden from another user', async () => {
    await (await server.createUser()).get(placeUrl).expect(404);
  });

  it('is in the review queue', async () => {
    const { body } = await curator.get('/review/places').expect(200);

    expect(body.items).toContainEqual(place);
  });

  it('is shown to the curator with similar places nearby', async () => {
    const similarPlace = await publishPlace(curator, moveNorth(place, 60));
    await publishPlace(curator, { name: 'Fontanna', ...moveNorth(place, 10) });

    const { body } = await curator.get(`${placeUrl}/similar`).expect(200);

    expect(listIds(body.items)).toEqual([similarPlace.id]);
  });
});

describe('PATCH /places/:id/review', () => {
  it('publishes the place without its creator', async () => {
    const publishedPlace = await approvePlace(curator, place);

    await server.guest.get(placeUrl).expect(200, { ...publishedPlace, createdBy: null });
  });

  it('takes the place out of the review queue', async () => {
    await approvePlace(curator, place);

    expect(listIds((await curator.get('/review/places')).body.items)).not.toContain(place.id);
  });

  it('shows the creator why the place was rejected', async () => {
    await rejectPlace(curator, place, 'Demolished');

    expect((await creator.get(placeUrl)).body).toMatchObject({
      status: 'rejected',
      rejectReason: 'Demolished',
    });
  });

  it('requires a reason to reject', async () => {
    const request = curator.patch(`${placeUrl}/review`).send({ status: 'rejected' });

    await expectRefusal(request, 422, 'validation_failed');
  });

  it('clears the reason when a rejected place is published', async () => {
    await rejectPlace(curator, place);

    expect((await approvePlace(curator, place)).rejectReason).toBeNull();
  });

  it('unpublishes a published place', async () => {
    await approvePlace(curator, place);

    await rejectPlace(curator, place);

    await server.guest.get(placeUrl).expect(404);
  });
});

describe('PATCH /places/:id', () => {
  it('changes only the fields that are sent', async () => {
    const { body } = await curator.patch(placeUrl).send({ name: 'Młyn' }).expect(200);

    await creator.get(placeUrl).expect(200, { ...place, name: 'Młyn', updatedAt: body.updatedAt });
  });

  it('takes the duration of each language from its audio', async () => {
    const audioPath = await uploadFile(curator, createWav(3));
    const translations = {
      en: { name: 'Mill', audioPath: await uploadFile(curator, createWav(5)) },
    };

    const { body } = await curator.patch(placeUrl).send({ audioPath, translations }).expect(200);

    expect(body).toMatchObject({ audioDurationS: 3, translations: { en: { audioDurationS: 5 } } });
  });

  it('removes the duration with the audio', async () => {
    await curator
      .patch(placeUrl)
      .send({ audioPath: await uploadFile(curator, createWav()) })
      .expect(200);

    const { body } = await curator.patch(placeUrl).send({ audioPath: null }).expect(200);

    expect(body.audioDurationS).toBeNull();
  });

  it("keeps the creator's photo when the curator sends it back", async () => {
    const photoPath = await uploadFile(creator, createPhoto());
    const { id } = await submitPlace(creator, { photoPath });

    await curator.patch(`/places/${id}`).send({ photoPath }).expect(200);
  });

  it('refuses to move the pin out of Poland', async () => {
    await expectRefusal(curator.patch(placeUrl).send({ lat: 48.5 }), 422, 'outside_coverage_area');
  });

  it('keeps all of several concurrent changes', async () => {
    await Promise.all([
      curator.patch(placeUrl).send({ name: 'Młyn' }).expect(200),
      curator.patch(placeUrl).send({ category: 'other' }).expect(200),
      approvePlace(curator, place),
    ]);

    expect((await curator.get(placeUrl)).body).toMatchObject({
      name: 'Młyn',
      category: 'other',
      status: 'published',
    });
  });
});
