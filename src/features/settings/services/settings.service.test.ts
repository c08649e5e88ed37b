import { createTestServices, startServices } from '@test/createTestServices';
import storedSettings from '@test/fixtures/settings/settings.v1.json';
import { restartProcess } from '../../../../dev/standIns/restartProcess';

test.each([
  ['pl', 'pl'],
  ['en', 'en'],
  ['de', 'en'],
])('a device in language %s starts in %s', async (deviceLanguageCode, expectedLanguage) => {
  const { services } = await createTestServices({ adapterOverrides: { deviceLanguageCode } });

  expect(services.i18n.language).toBe(expectedLanguage);
});

test("a guest's settings survive a restart", async () => {
  const changes = { defaultMode: 'walk', triggerRadiusM: 120, language: 'pl', theme: 'dark' };
  const { adapters } = await createTestServices({ settings: changes });

  const { settingsService } = await startServices(restartProcess(adapters));

  expect(settingsService.store.getState()).toMatchObject(changes);
});

test('opens settings of format version 1', async () => {
  const { adapters } = await createTestServices();
  adapters.keyValueStore.items.set('settings', JSON.stringify(storedSettings));

  const { settingsService } = await startServices(restartProcess(adapters));

  expect(settingsService.store.getState()).toEqual(storedSettings.data);
});
