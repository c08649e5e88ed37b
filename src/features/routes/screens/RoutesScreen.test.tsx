import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '@test/interactions';
import { createPage } from '@test/mockApi';
import { createPlace, createProfile, createRoute } from '@test/records';
import { renderApp } from '@test/renderApp';

const replies = {
  'GET /routes': createPage([
    createRoute(),
    createRoute({
      name: 'Mills',
      mode: 'walk',
      places: [createPlace({ name: 'Łódź' }), createPlace()],
    }),
    createRoute({ name: 'Mine', isCurated: false }),
  ]),
};

test('a card shows the name, mode, distance and stop count', async () => {
  await renderApp('Routes', { replies });

  expect(await screen.findByRole('button', { name: /The Royal Road/ })).toHaveTextContent(
    /Bike.*0\.8\skm.*2 stops/,
  );
});

test('shows a skeleton while the first list loads', async () => {
  await renderApp('Routes', { replies: { 'GET /routes': () => new Promise(() => {}) } });

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('a failed first load can be retried', async () => {
  const { api } = await renderApp('Routes');
  await screen.findByText('Routes could not be loaded');
  api.setReply('GET /routes', replies['GET /routes']);
  await pressButton('Try again');

  expect(await screen.findByText('The Royal Road')).toBeOnTheScreen();
});

test('keeps the stored routes when the connection is lost', async () => {
  const { adapters } = await renderApp('Routes', { replies });
  await screen.findByText('The Royal Road');
  await act(() => adapters.networkMonitor.setOnline(false));

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  expect(screen.getByText('The Royal Road')).toBeOnTheScreen();
});

test('the empty My routes tab leads to the curated routes', async () => {
  await renderApp('Routes', { replies, params: { tab: 'own' } });
  await pressButton('Copy a curated route');

  expect(await screen.findByText('The Royal Road')).toBeOnTheScreen();
});

test("My routes lists the account's routes only", async () => {
  await renderApp('Routes', { replies, params: { tab: 'own' }, profile: createProfile() });

  expect(await screen.findByText('Mine')).toBeOnTheScreen();
  expect(screen.queryByText('The Royal Road')).toBeNull();
});

test('search finds a route by a stop name typed without diacritics', async () => {
  await renderApp('Routes', { replies });
  await pressButton('Search routes');
  await fireEvent.changeText(screen.getByLabelText('Route or place name'), 'lodz');

  expect(await screen.findByText('Mills')).toBeOnTheScreen();
  expect(screen.queryByText('The Royal Road')).toBeNull();
});
