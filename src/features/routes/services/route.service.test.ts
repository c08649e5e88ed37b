import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { createErrorReply, createMockApi, createPage } from '@test/mockApi';
import { createProfile, createRoute } from '@test/records';
import { startRouteDevice } from '@test/routes/routeDevice';
import { createStandInAdapters } from '../../../../dev/standIns/createStandInAdapters';

const profile = createProfile();
const session = { profile, sessionToken: 'token' };
const curatedRoute = createRoute();
const ownRoute = createRoute({ name: 'Mine', isCurated: false, ownerId: profile.id });

async function startDevice(routes = [curatedRoute, ownRoute]) {
  const api = createMockApi({ 'GET /routes': createPage(routes) });
  const device = await startRouteDevice(
    createStandInAdapters({ httpAdapter: api.httpAdapter }),
    session,
  );
  await device.refreshRoutes();
  return { api, device };
}

afterEach(() => jest.restoreAllMocks());

test('a cold start without a connection has the stored routes', async () => {
  const { device } = await startDevice();
  device.adapters.networkMonitor.setOnline(false);

  expect((await device.restartDevice()).store.getState()).toMatchObject({
    curatedRoutes: [curatedRoute],
    ownRoutes: [ownRoute],
  });
});

test('another account never sees the own routes', async () => {
  const { device } = await startDevice();
  device.sessionStore.setState({ profile: createProfile() });

  expect(device.listOwnNames()).toEqual([]);
});

test('a refresh removes routes that the server no longer lists', async () => {
  const { api, device } = await startDevice();
  api.setReply('GET /routes', createPage([]));
  await device.refreshRoutes();

  expect(device.store.getState()).toMatchObject({ curatedRoutes: [], ownRoutes: [] });
});

test('a refresh with an expired session keeps the own routes', async () => {
  const { api, device } = await startDevice();
  api.setReply('GET /routes', createPage([curatedRoute]));
  device.sessionStore.setState({ sessionToken: null });
  await device.refreshRoutes();

  expect(device.listOwnNames()).toEqual(['Mine']);
});

test('a refresh keeps an unsent edit', async () => {
  const { device } = await startDevice();
  await device.renameRoute(ownRoute.id, 'Edited');
  await device.refreshRoutes();

  expect(device.listOwnNames()).toEqual(['Edited']);
});

test('a refresh does not restore a route whose deletion is unsent', async () => {
  const { device } = await startDevice();
  await device.deleteRoute(ownRoute.id);
  await device.refreshRoutes();

  expect(device.listOwnNames()).toEqual([]);
});

test('a list requested before a save does not revert that save', async () => {
  const { api, device } = await startDevice();
  api.setReply('PUT /routes/:id', { ...ownRoute, name: 'Edited' });
  api.setReply('GET /routes', async () => {
    await device.renameRoute(ownRoute.id, 'Edited');
    return createPage([ownRoute]);
  });
  await device.refreshRoutes();

  expect(device.listOwnNames()).toEqual(['Edited']);
});

test('discarding a refused edit restores the version on the server', async () => {
  const { api, device } = await startDevice();
  api.setReply('PUT /routes/:id', createErrorReply(422, 'stop_unavailable'));
  await device.renameRoute(ownRoute.id, 'Edited');
  await device.syncQueue.discardItem(ownRoute.id);

  expect(device.listOwnNames()).toEqual(['Mine']);
});

test('an edit stored just before a kill is queued at the next launch', async () => {
  const { device } = await startDevice();
  await device.renameRoute(ownRoute.id, 'Edited');
  device.adapters.keyValueStore.items.clear();
  const { syncQueue } = await device.restartDevice();

  expect(syncQueue.store.getState().items).toMatchObject([{ kind: 'saveRoute', label: 'Edited' }]);
});

test('a save on a full disk rejects and changes nothing', async () => {
  const { device } = await startDevice();
  device.adapters.fileStore.setDiskFull(true);

  await expect(device.renameRoute(ownRoute.id, 'Edited')).rejects.toThrow('No free space');
  expect(device.listOwnNames()).toEqual(['Mine']);
});

test("deleting an account's data leaves only the curated routes on the phone", async () => {
  const { device } = await startDevice();
  await device.deleteAccountData(profile.id);

  expect([...device.adapters.fileStore.files.keys()]).toEqual([
    `routes/curated/${curatedRoute.id}.json`,
  ]);
});

test('one corrupt file never hides the other routes', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.json()), async (corruptText) => {
      const { device } = await startDevice([{ ...ownRoute, id: 'corrupt' }, ownRoute]);
      await device.adapters.fileStore.writeText(`routes/${profile.id}/corrupt.json`, corruptText);
      device.adapters.networkMonitor.setOnline(false);

      expect((await device.restartDevice()).store.getState().ownRoutes).toEqual([ownRoute]);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('opens a route stored in format version 1', async () => {
  const adapters = createStandInAdapters();
  const text = readFileSync(require.resolve('@test/fixtures/routes/route.v1.json'), 'utf8');
  await adapters.fileStore.writeText(`routes/${profile.id}/${JSON.parse(text).data.id}.json`, text);

  expect((await startRouteDevice(adapters, session)).listOwnNames()).toEqual(['Unsent edit']);
});
