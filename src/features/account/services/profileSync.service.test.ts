import { createTestServices, startServices } from '@test/createTestServices';
import { createProfile } from '@test/records';
import { restartProcess } from '../../../../dev/standIns/restartProcess';

test("a new account receives the guest's settings", async () => {
  const { api, adapters } = await createTestServices({
    settings: { triggerRadiusM: 120 },
    profile: createProfile(),
    replies: { 'PATCH /me': {} },
  });

  await adapters.clock.advanceTime(0);

  expect(api.getRequests('PATCH /me')).toMatchObject([{ body: { triggerRadiusM: 120 } }]);
});

test("an account's own settings replace the guest's", async () => {
  const { services } = await createTestServices({
    settings: { triggerRadiusM: 120 },
    profile: createProfile({ triggerRadiusM: 200 }),
  });

  expect(services.settingsService.store.getState().triggerRadiusM).toBe(200);
});

test('a setting changed offline is sent on reconnection', async () => {
  const { api, adapters, services } = await createTestServices({
    profile: createProfile(),
    replies: { 'PATCH /me': {} },
  });
  adapters.networkMonitor.setOnline(false);
  await services.settingsService.updateSettings({ defaultMode: 'walk' });

  adapters.networkMonitor.setOnline(true);
  await adapters.clock.advanceTime(0);

  expect(api.getRequests('PATCH /me')).toMatchObject([{ body: { defaultMode: 'walk' } }]);
});

test("the server's profile does not overwrite an unsent change", async () => {
  const profile = createProfile();
  const { adapters, services } = await createTestServices({
    profile,
    replies: { 'GET /me': profile },
  });
  await services.accountService.updateDisplayName('Renamed');

  const restartedServices = await startServices(restartProcess(adapters));
  await restartedServices.adapters.clock.advanceTime(0);

  expect(restartedServices.sessionStore.getState().profile.displayName).toBe('Renamed');
});

test('a role granted on the server reaches the next launch', async () => {
  const profile = createProfile();
  const { adapters } = await createTestServices({
    profile,
    replies: { 'GET /me': { ...profile, role: 'curator' } },
  });

  const restartedServices = await startServices(restartProcess(adapters));
  await restartedServices.adapters.clock.advanceTime(0);

  expect(restartedServices.sessionStore.getState().profile.role).toBe('curator');
});
