import { createProfile } from '@test/records';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { themeColors } from '@/shared/design/tokens';

test('a guest is invited to sign in', async () => {
  await renderApp('Settings');

  expect(screen.getByRole('button', { name: /Sign in/ })).toBeOnTheScreen();
});

test('a signed-in user sees the account', async () => {
  await renderApp('Settings', { profile: createProfile() });

  expect(screen.getByText('rider@example.test')).toBeOnTheScreen();
});

test.each([
  ['radio', 'Walk', { defaultMode: 'walk' }],
  ['radio', 'Custom', { triggerRadiusM: 80 }],
  ['switch', 'Announce nearby places', { shouldAnnounceApproach: false }],
  ['switch', 'Read descriptions aloud', { shouldReadDescriptions: true }],
])('the %s "%s" sets %j', async (role, name, expectedSettings) => {
  const { services } = await renderApp('Settings');

  await fireEvent.press(screen.getByRole(role, { name }));

  expect(services.settingsService.store.getState()).toMatchObject(expectedSettings);
});

test('the slider sets the trigger distance', async () => {
  await renderApp('Settings', { settings: { triggerRadiusM: 80 } });

  await fireEvent(screen.getAllByLabelText('Trigger distance').at(-1), 'slidingComplete', 120);

  expect(screen.getByText(/Stories start 120\sm from a place/)).toBeOnTheScreen();
});

test('a language takes effect at once', async () => {
  await renderApp('Settings');

  await fireEvent.press(screen.getByRole('radio', { name: 'Polski' }));

  expect(await screen.findByText('Domyślny tryb')).toBeOnTheScreen();
});

test('a theme takes effect at once', async () => {
  await renderApp('Settings');

  await fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(screen.getByText('Theme')).toHaveStyle({ color: themeColors.dark.text });
});

test('Privacy and credits names the map data', async () => {
  await renderApp('Settings');

  await fireEvent.press(screen.getByRole('button', { name: /Privacy and credits/ }));

  expect(await screen.findByText(/OpenStreetMap contributors/)).toBeOnTheScreen();
});
