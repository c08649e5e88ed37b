import { createTestServices } from '@test/createTestServices';
import { pressButton } from '@test/interactions';
import { createProfile, createTrip } from '@test/records';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

const profile = createProfile();

async function saveDisplayName(displayName) {
  await fireEvent.changeText(screen.getByLabelText('Display name'), displayName);
  await pressButton('Save');
}

async function confirmDeletion() {
  await pressButton('Delete my account and data');
  await pressButton('Yes, delete my account');
}

test('a new display name takes effect without the server', async () => {
  await renderApp('Account', { profile });

  await saveDisplayName(' Żuraw ');

  expect(await screen.findByText('Żuraw')).toBeOnTheScreen();
});

test('a blank display name is refused', async () => {
  await renderApp('Account', { profile });

  await saveDisplayName('  ');

  expect(await screen.findByText('Use 1 to 80 characters.')).toBeOnTheScreen();
});

test('a confirmed sign-out is acknowledged', async () => {
  await renderApp('Account', { profile });

  await pressButton(/Sign out/);
  await pressButton('Yes, sign out');

  expect(await screen.findByText('You are signed out.')).toBeOnTheScreen();
});

test('signing out with an unsent trip warns first', async () => {
  const app = await createTestServices({ profile });
  await app.services.tripService.saveTrip(createTrip({ ownerId: profile.id }));
  await renderApp('Account', { app });

  await pressButton(/Sign out/);

  expect(await screen.findByText(/1 item has not been sent yet/)).toBeOnTheScreen();
});

test('an expired session asks to sign in again', async () => {
  const app = await createTestServices({ profile });
  app.services.sessionStore.setState({ sessionToken: null });

  await renderApp('Account', { app });

  expect(screen.getByText(/Your session has expired/)).toBeOnTheScreen();
});

test('a confirmed deletion signs out', async () => {
  const { services } = await renderApp('DeleteAccount', { profile, replies: { 'DELETE /me': '' } });

  await confirmDeletion();

  await screen.findByText(/your account will be deleted/);
  expect(services.sessionStore.getState().profile).toBeNull();
});

test('a deletion that cannot reach the server says so', async () => {
  await renderApp('DeleteAccount', { profile });

  await confirmDeletion();

  expect(await screen.findByText(/can’t reach the server/)).toBeOnTheScreen();
});
