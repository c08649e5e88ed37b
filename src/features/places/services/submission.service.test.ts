import { createErrorReply } from '@test/mockApi';
import { createPlaceDraft, DRAFT_PHOTO, setUpPlaceService } from '@test/places/placeServiceSetup';
import { createProfile } from '@test/records';

const profile = createProfile();

async function setUpContributor({ isOnline = true } = {}) {
  const setup = await setUpPlaceService({ profile });
  setup.adapters.networkMonitor.setOnline(isOnline);
  const listPhotoNames = async () =>
    (await setup.adapters.fileStore.listFiles(`places/photos/${profile.id}`)).map(
      ({ name }) => name,
    );
  return { ...setup, listPhotoNames };
}

async function setUpRefusedDraft() {
  const setup = await setUpContributor();
  setup.api.setReply('POST /places', createErrorReply(422, 'pending_limit_reached'));
  const draft = createPlaceDraft({ photo: DRAFT_PHOTO });
  return { ...setup, draft, result: await setup.placeService.submitPlace(draft) };
}

test('an accepted draft becomes a pending own place', async () => {
  const { placeService } = await setUpContributor();
  expect(await placeService.submitPlace(createPlaceDraft())).toEqual({ status: 'synced' });
  expect(placeService.store.getState().ownPlaces).toMatchObject([
    { place: { status: 'pending' }, submission: null },
  ]);
});

test('the place references its uploaded photo', async () => {
  const { api, placeService } = await setUpContributor();
  await placeService.submitPlace(createPlaceDraft({ photo: DRAFT_PHOTO }));
  expect(api.getRequests('POST /places')[0].body.photoPath).toBe('uploaded.jpg');
});

test('the local photo is deleted once the place is sent', async () => {
  const { adapters, placeService, listPhotoNames } = await setUpContributor();
  await placeService.submitPlace(createPlaceDraft({ photo: DRAFT_PHOTO }));
  await adapters.clock.advanceTime(1);
  expect(await listPhotoNames()).toEqual([]);
});

test('a place added offline is found at once', async () => {
  const { placeService, listNamesNear } = await setUpContributor({ isOnline: false });
  expect(await placeService.submitPlace(createPlaceDraft())).toEqual({ status: 'waiting' });
  expect(listNamesNear()).toEqual(['Wayside Chapel']);
});

test('a place added offline is sent with its photo after a restart', async () => {
  const { api, placeService, restartApp } = await setUpContributor({ isOnline: false });
  await placeService.submitPlace(createPlaceDraft({ photo: DRAFT_PHOTO }));
  const { adapters } = await restartApp();
  adapters.networkMonitor.setOnline(true);
  await adapters.clock.advanceTime(1);
  expect(api.getRequests('POST /places')).toMatchObject([
    { body: { name: 'Wayside Chapel', photoPath: 'uploaded.jpg' } },
  ]);
});

test('a place outside Poland is refused offline too', async () => {
  const { placeService, syncQueue } = await setUpContributor({ isOnline: false });
  const result = await placeService.submitPlace(createPlaceDraft({ lat: 48.5 }));
  expect(result.error.code).toBe('outside_coverage_area');
  expect(syncQueue.store.getState().items).toEqual([]);
});

test('a stalled upload counts as waiting after 10 s', async () => {
  const { adapters, api, placeService } = await setUpContributor();
  api.setReply('POST /media', () => new Promise(() => undefined));
  const submission = placeService.submitPlace(createPlaceDraft({ photo: DRAFT_PHOTO }));
  await adapters.clock.advanceTime(10_000);
  expect(await submission).toEqual({ status: 'waiting' });
});

test('a refused draft is kept with its reason but is not found', async () => {
  const { placeService, listNamesNear } = await setUpRefusedDraft();
  expect(placeService.store.getState().ownPlaces).toMatchObject([
    { submission: { status: 'failed', errorCode: 'pending_limit_reached' } },
  ]);
  expect(listNamesNear()).toEqual([]);
});

test('resubmitting keeps the queued photo', async () => {
  const { draft, placeService, listPhotoNames } = await setUpRefusedDraft();
  await placeService.submitPlace({ ...draft, photo: { id: DRAFT_PHOTO.id, uri: null } });
  expect(await listPhotoNames()).toEqual(['photo-1.jpg']);
});

test('resubmitting with another photo deletes the former one', async () => {
  const { draft, placeService, listPhotoNames } = await setUpRefusedDraft();
  await placeService.submitPlace({ ...draft, photo: { ...DRAFT_PHOTO, id: 'photo-2' } });
  expect(await listPhotoNames()).toEqual(['photo-2.jpg']);
});

test('discarding a draft deletes its photo', async () => {
  const { draft, syncQueue, listPhotoNames } = await setUpRefusedDraft();
  await syncQueue.discardItem(draft.id);
  expect(await listPhotoNames()).toEqual([]);
});

test("deleteAccountData removes the account's places and photos", async () => {
  const { adapters, placeService } = await setUpContributor();
  await placeService.submitPlace(createPlaceDraft());
  adapters.networkMonitor.setOnline(false);
  await placeService.submitPlace(createPlaceDraft({ photo: DRAFT_PHOTO }));
  await placeService.deleteAccountData(profile.id);
  expect([...adapters.fileStore.files.keys()]).toEqual([]);
});
