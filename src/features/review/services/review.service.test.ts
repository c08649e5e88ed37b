import {
  AUDIO_UPLOAD,
  createCuratorApp,
  createPendingPlace,
  UNAVAILABLE_REPLY,
} from '@test/review/curatorApp';
import { createPage } from '@test/mockApi';
import { createPlace } from '@test/records';
import { createPickedFile } from '../../../../dev/standIns/standInDialogs';
import { UPLOAD_DIRECTORY } from './fileUpload';

const place = createPendingPlace();
const audioFile = createPickedFile('clip.mp3', 'audio', 'audio/mpeg');

async function loadQueue(places = [place]) {
  const app = await createCuratorApp({ places });
  const { reviewService } = app.services;
  await reviewService.refreshQueue();
  return { ...app, reviewService, getState: reviewService.store.getState };
}

test('a published place enters the catalog cache, and leaves it when it is unpublished', async () => {
  const { reviewService, services } = await loadQueue();

  await reviewService.publishPlace(place.id);
  expect(services.placeService.findPlace(place.id)).toMatchObject({ status: 'published' });

  await reviewService.rejectPlace(place.id, 'Closed.');
  expect(services.placeService.findPlace(place.id)).toBeUndefined();
});

test('a stale queue response does not restore an approved place', async () => {
  const { reviewService, api, getState } = await loadQueue();
  await reviewService.publishPlace(place.id);
  api.setReply('GET /review/places', createPage([place]));

  await reviewService.refreshQueue();

  expect(getState().pendingPlaces).toEqual([]);
});

test('a refresh drops a place that another curator reviewed', async () => {
  const { reviewService, updateServerPlace, getState } = await loadQueue();
  updateServerPlace(place.id, { status: 'published' });

  await reviewService.refreshQueue();

  expect(getState().pendingPlaces).toEqual([]);
});

test("an edit keeps another curator's change to another field", async () => {
  const { reviewService, updateServerPlace, getServerPlace } = await loadQueue();
  updateServerPlace(place.id, { description: 'Corrected.' });

  await reviewService.updatePlace(place.id, { name: 'Old Chapel' });

  expect(getServerPlace(place.id)).toMatchObject({ name: 'Old Chapel', description: 'Corrected.' });
});

test('concurrent edits of one place are both saved', async () => {
  const { reviewService, getServerPlace } = await loadQueue();

  await Promise.all([
    reviewService.updatePlace(place.id, { name: 'Old Chapel' }),
    reviewService.updatePlace(place.id, { address: 'Tyniec' }),
  ]);

  expect(getServerPlace(place.id)).toMatchObject({ name: 'Old Chapel', address: 'Tyniec' });
});

test('signing out clears the queue', async () => {
  const { services, getState } = await loadQueue();

  services.sessionStore.setState({ profile: null, sessionToken: null });

  expect(getState().pendingPlaces).toBeNull();
  expect(getState().placeById).toEqual({});
});

describe('audio', () => {
  test('a retried upload has the same media id', async () => {
    const { reviewService, api } = await loadQueue();
    api.setReply('POST /media', UNAVAILABLE_REPLY);

    await reviewService.addAudio(place, 'en', audioFile);
    await reviewService.saveAudioDraft(place);

    const [firstRequest, secondRequest] = api.getRequests('POST /media');
    expect(secondRequest.body.get('id')).toBe(firstRequest.body.get('id'));
  });

  test('a failed save is retried without a second upload', async () => {
    const { reviewService, api } = await loadQueue();
    api.setReply('PATCH /places/:id', UNAVAILABLE_REPLY);

    await reviewService.addAudio(place, 'en', audioFile);
    await reviewService.saveAudioDraft(place);

    expect(api.getRequests('PATCH /places/:id')).toHaveLength(2);
    expect(api.getRequests('POST /media')).toHaveLength(1);
  });

  test.each([
    ['is published', createPlace()],
    ['already has a clip', createPendingPlace({ audioPath: 'old.m4a' })],
  ])('a clip awaits confirmation if the place %s', async (_, targetPlace) => {
    const { reviewService, getServerPlace, getState } = await loadQueue([targetPlace]);

    await reviewService.addAudio(targetPlace, 'en', audioFile);

    expect(getState().audioDraftByPlaceId[targetPlace.id].status).toBe('awaitingConfirmation');
    expect(getServerPlace(targetPlace.id)).toEqual(targetPlace);
  });

  test('a file over 25 MB is refused without a request', async () => {
    const { reviewService, api, getState } = await loadQueue();

    await reviewService.addAudio(place, 'en', { ...audioFile, sizeBytes: 25 * 1024 * 1024 + 1 });

    expect(getState().audioDraftByPlaceId[place.id].error.code).toBe('file_too_large');
    expect(api.getRequests('POST /media')).toEqual([]);
  });

  test('a photo picked as audio is refused', async () => {
    const { reviewService, api, getState } = await loadQueue();
    api.setReply('POST /media', { ...AUDIO_UPLOAD, kind: 'photo' });

    await reviewService.addAudio(place, 'en', audioFile);

    expect(getState().audioDraftByPlaceId[place.id].error.code).toBe('unsupported_media_type');
  });

  test('an upload leaves no file in the file store', async () => {
    const { reviewService, adapters } = await loadQueue();

    await reviewService.addAudio(place, 'en', audioFile);

    expect(await adapters.fileStore.listFiles(UPLOAD_DIRECTORY)).toEqual([]);
  });
});
