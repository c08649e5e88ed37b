import { createTestServices } from '@test/createTestServices';
import { createRoute } from '@test/records';
import { act, render, screen } from '@testing-library/react-native';
import { addEventListener, getInitialURL } from 'expo-linking';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './App';

jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const SHARE_URLS = [
  'https://api.example.test/links/routes/share-token',
  'podrodze://links/routes/share-token',
];

async function launchApp(initialUrl) {
  getInitialURL.mockResolvedValue(initialUrl);
  const route = createRoute({ name: 'Sunday Loop', isCurated: false });
  const { services } = await createTestServices({ replies: { 'GET /shared/share-token': route } });
  await render(
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>,
  );
}

test.each(SHARE_URLS)('%s opens the shared route from a cold start', async (url) => {
  await launchApp(url);

  expect(await screen.findByRole('button', { name: 'Copy to my routes' })).toBeOnTheScreen();
});

test.each(SHARE_URLS)('%s opens the shared route while the app is running', async (url) => {
  await launchApp(null);
  await screen.findByRole('button', { name: 'Free Ride' });
  const [, handleUrlEvent] = addEventListener.mock.lastCall;

  await act(async () => handleUrlEvent({ url }));

  expect(await screen.findByRole('button', { name: 'Copy to my routes' })).toBeOnTheScreen();
});
