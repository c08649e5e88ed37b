import { act, fireEvent, screen } from '@testing-library/react-native';
import { CameraPermissionError } from '@/platform';
import { movePoint } from '@/shared/geo';
import { pressButton } from '@test/interactions';
import { listPinLabels } from '@test/places/mapInteractions';
import { createErrorReply } from '@test/mockApi';
import { createPlaceReplies, DRAFT_PHOTO } from '@test/places/placeServiceSetup';
import { createPlace, createProfile, MAIN_SQUARE } from '@test/records';
import { renderApp } from '@test/renderApp';

const SUGGESTION = { address: 'Grodzka, Kraków', street: 'Grodzka', locality: 'Kraków' };
const duplicateReply = createErrorReply(422, 'possible_duplicate', {
  details: { places: [createPlace({ name: 'Old Oak', ...movePoint(MAIN_SQUARE, 20, 0) })] },
});

async function renderForm({ position = MAIN_SQUARE, replies } = {}) {
  const app = await renderApp('AddPlace', {
    profile: createProfile(),
    replies: { ...createPlaceReplies([]), 'GET /addresses/suggestion': SUGGESTION, ...replies },
  });
  if (position) await act(() => app.adapters.locationProvider.emitFix(position));
  return { ...app, getSentBody: () => app.api.getRequests('POST /places').at(-1)?.body };
}

async function submitForm(name = 'Old oak tree', buttonName = 'Submit place') {
  await fireEvent.changeText(screen.getByLabelText('Name'), name);
  await fireEvent.press(screen.getByRole('radio', { name: 'Nature' }));
  await pressButton(buttonName);
}

function pressMap(adapters, point) {
  return act(async () => adapters.MapView.getProps().onMapPress(point));
}

test('submits the place at the current location with the suggested address', async () => {
  const { getSentBody } = await renderForm();
  await submitForm('  Old oak tree ');
  expect(getSentBody()).toMatchObject({
    ...MAIN_SQUARE,
    name: 'Old oak tree',
    category: 'nature',
    address: SUGGESTION.address,
  });
});

test('returns to the map, which shows the pending pin', async () => {
  const { adapters, navigation } = await renderForm();
  await submitForm();
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Map',
    params: { focusPoint: MAIN_SQUARE },
  });
  expect(listPinLabels(adapters, 'pending-places')).toEqual(['Pending']);
});

test('the pin stays where the form was opened while the user rides on', async () => {
  const { adapters, getSentBody } = await renderForm();
  await act(() => adapters.locationProvider.emitFix(movePoint(MAIN_SQUARE, 200, 0)));
  await submitForm();
  expect(getSentBody()).toMatchObject(MAIN_SQUARE);
});

test('an accurate fix replaces an inaccurate first one', async () => {
  const { adapters, getSentBody } = await renderForm({
    position: { lat: 50.07, lon: 19.9, accuracyM: 900 },
  });
  await act(() => adapters.locationProvider.emitFix(MAIN_SQUARE));
  await submitForm();
  expect(getSentBody()).toMatchObject(MAIN_SQUARE);
});

test('the locate button moves a dropped pin back to the user', async () => {
  const { adapters, getSentBody } = await renderForm();
  await pressMap(adapters, { lat: 50.1, lon: 19.9 });
  await pressButton('Use my location');
  await submitForm();
  expect(getSentBody()).toMatchObject(MAIN_SQUARE);
});

test('an edited address survives moving the pin', async () => {
  const { adapters, getSentBody } = await renderForm();
  await pressButton(/Grodzka/);
  await fireEvent.changeText(screen.getByLabelText('Address'), 'Behind the church');
  await pressMap(adapters, { lat: 50.1, lon: 19.9 });
  await submitForm();
  expect(getSentBody()).toMatchObject({ lat: 50.1, lon: 19.9, address: 'Behind the church' });
});

test('a stalled address suggestion does not block submitting', async () => {
  const { getSentBody } = await renderForm({
    replies: { 'GET /addresses/suggestion': () => new Promise(() => undefined) },
  });
  await submitForm();
  expect(getSentBody().address).toBe('');
});

test('an empty form names each missing field', async () => {
  await renderForm({ position: null });
  await pressButton('Submit place');
  expect(screen.getByText('Tap the map to show where the place is.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a name of at least 2 characters.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
});

test('a name of 81 characters is refused', async () => {
  await renderForm();
  await submitForm('a'.repeat(81));
  expect(screen.getByText('Use at most 80 characters.')).toBeOnTheScreen();
});

test('a place outside Poland is refused', async () => {
  await renderForm({ position: { lat: 48.5, lon: 20 } });
  await submitForm();
  expect(screen.getByText(/Outside coverage area/)).toBeOnTheScreen();
});

test('a refusal keeps the form and leaves nothing in the queue', async () => {
  const { services } = await renderForm({
    replies: { 'POST /places': createErrorReply(422, 'pending_limit_reached') },
  });
  await submitForm();
  expect(screen.getByText(/10 places waiting for review/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Old oak tree')).toBeOnTheScreen();
  expect(services.syncQueue.store.getState().items).toEqual([]);
});

test('the duplicate warning names the existing place and allows submitting anyway', async () => {
  const { getSentBody } = await renderForm({ replies: { 'POST /places': duplicateReply } });
  await submitForm();
  expect(screen.getByText(/“Old Oak” is 20\sm away/)).toBeOnTheScreen();
  await pressButton('Submit anyway');
  expect(getSentBody().isDuplicateConfirmed).toBe(true);
});

test('a changed name is checked for duplicates again', async () => {
  const { getSentBody } = await renderForm({ replies: { 'POST /places': duplicateReply } });
  await submitForm();
  await submitForm('Old lime tree');
  expect(getSentBody()).toMatchObject({ name: 'Old lime tree', isDuplicateConfirmed: false });
});

test('offline, the place is queued', async () => {
  const { adapters, services } = await renderForm();
  await act(async () => adapters.networkMonitor.setOnline(false));
  await submitForm();
  expect(await screen.findByText(/Place saved/)).toBeOnTheScreen();
  expect(services.syncQueue.store.getState().items).toMatchObject([{ label: 'Old oak tree' }]);
});

test('a picked photo is sent with the place', async () => {
  const { adapters, getSentBody } = await renderForm();
  adapters.filePicker.setResult(DRAFT_PHOTO);
  await pressButton('Add a photo');
  await pressButton('Choose from library');
  await submitForm();
  expect(getSentBody().photoPath).toBe('uploaded.jpg');
});

test('denied camera access is explained', async () => {
  const { adapters } = await renderForm();
  jest.spyOn(adapters.filePicker, 'pickPhoto').mockRejectedValue(new CameraPermissionError());
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await pressButton('Add a photo');
  await pressButton('Take a photo');
  expect(screen.getByText(/Camera access is off/)).toBeOnTheScreen();
});

test('closing asks before typed text is discarded', async () => {
  await renderForm();
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Old oak tree');
  await pressButton('Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('an untouched form closes without a question', async () => {
  const { navigation } = await renderForm();
  await screen.findByText(SUGGESTION.address);
  await pressButton('Close');
  expect(navigation.getCurrentRoute().name).not.toBe('AddPlace');
});
