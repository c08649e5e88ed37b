import { createMockApi } from '@test/mockApi';
import { createStandInAdapters } from '../../../dev/standIns/createStandInAdapters';
import { createCoreServices } from '../services/coreServices';

function createStyleReply({ query }) {
  return { version: 8, name: `${query.theme}-${query.language}`, sources: {}, layers: [] };
}

function createAdapters() {
  return createStandInAdapters({
    httpAdapter: createMockApi({ 'GET /map/style.json': createStyleReply }).httpAdapter,
  });
}

test('an offline launch has the style of a theme that was never shown', async () => {
  const adapters = createAdapters();
  await createCoreServices(adapters).mapStyleService.loadStyle({ theme: 'light', language: 'en' });
  adapters.networkMonitor.setOnline(false);
  const { mapStyleService } = createCoreServices(adapters);

  await mapStyleService.loadStyle({ theme: 'dark', language: 'pl' });

  expect(mapStyleService.store.getState()['dark-pl'].name).toBe('dark-pl');
});

test('requests the style again after a failure', async () => {
  const adapters = createAdapters();
  const { mapStyleService } = createCoreServices(adapters);
  adapters.networkMonitor.setOnline(false);
  await mapStyleService.loadStyle({ theme: 'light', language: 'en' });
  adapters.networkMonitor.setOnline(true);

  await mapStyleService.loadStyle({ theme: 'light', language: 'en' });

  expect(mapStyleService.store.getState()['light-en'].name).toBe('light-en');
});
