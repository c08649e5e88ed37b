import { createCuratorApp, UNAVAILABLE_REPLY } from '@test/review/curatorApp';
import { pressButton } from '@test/interactions';
import { createErrorReply } from '@test/mockApi';
import { createPlace, createProfile } from '@test/records';
import { renderApp } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createPickedFile } from '../../../../dev/standIns/standInDialogs';

const place = createPlace({ photoPath: 'old.jpg', photoCredit: 'City archive, CC0' });
const params = { placeId: place.id };

async function renderEditor(options = {}) {
  return renderApp('PlaceEditor', {
    params,
    app: await createCuratorApp({ places: [place], ...options }),
  });
}

async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function saveChanges() {
  await pressButton('Save changes');
  await screen.findByText('Changes saved');
}

test('shows a skeleton while the place loads', async () => {
  await renderEditor({ replies: { 'GET /places/:id': () => new Promise(() => {}) } });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const app = await renderEditor({ replies: { 'GET /places/:id': UNAVAILABLE_REPLY } });
  await screen.findByText('Can’t load this place');
  app.restoreReplies();

  await pressButton('Try again');

  expect(await screen.findByDisplayValue(place.name)).toBeOnTheScreen();
});

test('a user without the role is refused', async () => {
  await renderApp('PlaceEditor', { params, profile: createProfile() });

  expect(screen.getByText('For curators only')).toBeOnTheScreen();
});

test('saving a translation updates the cached place and closes the editor', async () => {
  const { services, navigation } = await renderEditor();
  await fillField('Name in Polish', ' Sukiennice ');
  await fillField('Description in Polish', 'Hala targowa.');

  await saveChanges();

  expect(services.placeService.findPlace(place.id).translations.pl).toMatchObject({
    name: 'Sukiennice',
    description: 'Hala targowa.',
  });
  expect(navigation.getCurrentRoute().name).toBe('Trips');
});

test('the language of the original text can be corrected', async () => {
  const { getServerPlace } = await renderEditor();

  await pressButton('Mark as Polish');
  await saveChanges();

  expect(getServerPlace(place.id)).toMatchObject({ language: 'pl', name: place.name });
});

test('a press on the map moves the place', async () => {
  const { adapters, getServerPlace } = await renderEditor();
  const point = { lat: 50.062, lon: 19.938 };
  await screen.findByDisplayValue(place.name);

  await act(async () => adapters.MapView.getProps().onMapPress(point));
  await saveChanges();

  expect(getServerPlace(place.id)).toMatchObject(point);
});

test("untouched fields keep another curator's changes", async () => {
  const { getServerPlace, updateServerPlace } = await renderEditor();
  await fillField('Name', 'The Cloth Hall');
  updateServerPlace(place.id, { address: 'Rynek Główny 1' });

  await saveChanges();

  expect(getServerPlace(place.id)).toMatchObject({
    name: 'The Cloth Hall',
    address: 'Rynek Główny 1',
  });
});

test('a new photo replaces the previous photo and its credit', async () => {
  const upload = { path: 'new.jpg', kind: 'photo', audioDurationS: null };
  const { adapters, getServerPlace } = await renderEditor({ replies: { 'POST /media': upload } });
  adapters.filePicker.setResult(createPickedFile('photo.jpg', 'photo', 'image/jpeg'));
  await pressButton('Change photo');
  await pressButton('Choose from library');

  await saveChanges();

  expect(getServerPlace(place.id)).toMatchObject({ photoPath: 'new.jpg', photoCredit: null });
});

test.each([
  ['Name', ' ', 'Enter a name of at least 2 characters.'],
  ['Name in Polish', 'S'.repeat(81), 'Use at most 80 characters.'],
])('an invalid %s shows its error', async (label, text, expectedMessage) => {
  await renderEditor();
  await fillField(label, text);

  await pressButton('Save changes');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a refused save names the cause and keeps the typed text', async () => {
  await renderEditor({
    replies: { 'PATCH /places/:id': createErrorReply(422, 'outside_coverage_area') },
  });
  await fillField('Description', 'Rebuilt in 1555.');

  await pressButton('Save changes');

  expect(await screen.findByText(/Outside coverage area/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Rebuilt in 1555.')).toBeOnTheScreen();
});

test('going offline keeps the typed text', async () => {
  const { adapters } = await renderEditor();
  await fillField('Address', 'Rynek');

  await act(async () => adapters.networkMonitor.setOnline(false));

  expect(screen.getByText('You are offline. Connect to save.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Rynek')).toBeOnTheScreen();
});

test('closing with unsaved changes asks first', async () => {
  await renderEditor();
  await fillField('Address', 'Rynek');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('unpublishing sends the reason and keeps unsaved text', async () => {
  const { getServerPlace } = await renderEditor();
  await fillField('Name', 'Former Cloth Hall');
  await pressButton('Unpublish…');
  await fillField('Reason to send, in English', 'Closed.');

  await pressButton('Unpublish place');

  await screen.findByText('This place is not on the map');
  expect(getServerPlace(place.id)).toMatchObject({ status: 'rejected', rejectReason: 'Closed.' });
  expect(screen.getByDisplayValue('Former Cloth Hall')).toBeOnTheScreen();
});

test('an unpublished place can be published again', async () => {
  await renderEditor({ places: [{ ...place, status: 'rejected', rejectReason: 'Closed.' }] });

  await pressButton('Publish');

  expect(await screen.findByRole('button', { name: 'Unpublish…' })).toBeOnTheScreen();
});
