import { startDevServer } from '@test/devServer';
import { connectRouteDevice } from '@test/routes/routeDevice';

let server;
let session;
let phone;

beforeAll(async () => {
  server = await startDevServer();
});
afterAll(() => server.stopServer());
beforeEach(async () => {
  session = await server.signIn();
  phone = await connectRouteDevice(server, session);
});

async function listServerNames() {
  return (await connectRouteDevice(server, session)).listOwnNames();
}

function loseNextResponse(method) {
  return server.setFaults({
    rules: [{ kind: 'lost_response', method, path: '/routes', count: 1 }],
  });
}

describe('one device', () => {
  test('successive offline edits arrive as one route', async () => {
    phone.adapters.networkMonitor.setOnline(false);
    const routeId = await phone.saveCopy('First');
    await phone.renameRoute(routeId, 'Second');
    await phone.renameRoute(routeId, 'Third');
    await phone.reconnectDevice();

    expect(await listServerNames()).toEqual(['Third']);
  });

  test('an edit after a creation whose response was lost is applied', async () => {
    await loseNextResponse('POST');
    await phone.renameRoute(await phone.saveCopy('First'), 'Second');

    expect(await listServerNames()).toEqual(['Second']);
  });

  test('an edit after a lost response and a restart is no conflict', async () => {
    const routeId = await phone.saveCopy('First');
    await loseNextResponse('PUT');
    const { attempt } = await phone.renameRoute(routeId, 'Second');
    await (await phone.restartDevice()).renameRoute(routeId, 'Third');

    expect(attempt.status).toBe('waiting');
    expect(await listServerNames()).toEqual(['Third']);
  });

  test('a corrected edit replaces one that the server refused', async () => {
    const routeId = await phone.saveCopy('First');
    const { attempt } = await phone.renameRoute(routeId, 'X');
    await phone.renameRoute(routeId, 'Corrected');

    expect(attempt.error.code).toBe('validation_failed');
    expect(await listServerNames()).toEqual(['Corrected']);
  });

  test('a deletion reaches a route whose creation had no response', async () => {
    await loseNextResponse('POST');
    await phone.deleteRoute(await phone.saveCopy('First'));
    await phone.reconnectDevice();

    expect(await listServerNames()).toEqual([]);
  });
});

describe('two devices', () => {
  let routeId;
  let tablet;

  beforeEach(async () => {
    routeId = await phone.saveCopy('Original');
    tablet = await connectRouteDevice(server, session);
  });

  test('the later save becomes a copy', async () => {
    await tablet.renameRoute(routeId, 'Tablet');
    const result = await phone.renameRoute(routeId, 'Phone');

    expect(phone.findRoute(result.routeId).name).toBe('Phone (copy)');
    expect(await listServerNames()).toEqual(['Phone (copy)', 'Tablet']);
  });

  test('a copy whose response was lost is created once', async () => {
    await tablet.renameRoute(routeId, 'Tablet');
    await loseNextResponse('POST');
    await phone.renameRoute(routeId, 'Phone');
    await (await phone.restartDevice()).reconnectDevice();

    expect(await listServerNames()).toEqual(['Phone (copy)', 'Tablet']);
  });

  test('an edit that arrived while the editor was open is not overwritten', async () => {
    const editedVersion = phone.findRoute(routeId);
    await tablet.renameRoute(routeId, 'Tablet');
    await phone.refreshRoutes();
    await phone.saveRoute({ ...editedVersion, name: 'Phone' }, editedVersion);

    expect(await listServerNames()).toEqual(['Phone (copy)', 'Tablet']);
  });

  test('an edit of a route that the other device deleted becomes a copy', async () => {
    await tablet.deleteRoute(routeId);
    await tablet.reconnectDevice();
    await phone.renameRoute(routeId, 'Phone');

    expect(await listServerNames()).toEqual(['Phone (copy)']);
  });

  test('an edit made between a creation and its repeat is not overwritten', async () => {
    await loseNextResponse('POST');
    const newRouteId = await phone.saveCopy('New');
    await tablet.refreshRoutes();
    await tablet.renameRoute(newRouteId, 'Tablet');
    await phone.renameRoute(newRouteId, 'Phone');

    expect(await listServerNames()).toEqual(['Original', 'Phone (copy)', 'Tablet']);
  });
});

describe('sharing', () => {
  let routeId;
  let shareToken;
  let friend;

  beforeEach(async () => {
    routeId = await phone.saveCopy('Shared');
    shareToken = (await phone.shareRoute(routeId)).split('/').at(-1);
    friend = await connectRouteDevice(server, await server.signIn());
    await friend.refreshSharedRoute(shareToken);
  });

  test('a copy of a shared route has its source, line and cover', async () => {
    const { legs, coverPath } = phone.findRoute(routeId);
    const copyId = await friend.saveCopy('Copied', friend.findRoute(routeId));

    expect(friend.syncQueue.store.getState().items).toEqual([]);
    expect(friend.findRoute(copyId)).toMatchObject({ sourceRouteId: routeId, legs, coverPath });
  });

  test('a revoked link no longer finds the stored route', async () => {
    await phone.revokeShareLink(routeId);

    await expect(friend.refreshSharedRoute(shareToken)).rejects.toMatchObject({
      code: 'not_found',
    });
    expect(friend.findRoute(routeId).shareToken).toBeNull();
  });

  test('sharing sends an unsent edit first', async () => {
    await server.setFaults({
      rules: [{ kind: 'error', method: 'PUT', path: '/routes', count: 1 }],
    });
    await phone.renameRoute(routeId, 'Edited');
    await phone.shareRoute(routeId);
    await friend.refreshSharedRoute(shareToken);

    expect(friend.findRoute(routeId).name).toBe('Edited');
  });
});

describe('curating', () => {
  const texts = { name: 'Bulwary', description: 'Nad Wisłą.', language: 'pl', translations: {} };
  let curator;
  let routeId;

  beforeEach(async () => {
    curator = await connectRouteDevice(server, await server.signIn('curator@example.test'));
    routeId = await curator.saveCopy('Draft');
    await curator.publishRoute(routeId, texts);
    await phone.refreshRoutes();
  });

  test('a published route reaches other users', () => {
    expect(phone.findRoute(routeId)).toMatchObject({ ...texts, isCurated: true });
  });

  test('a withdrawn route returns to the curator alone', async () => {
    await curator.withdrawRoute(routeId);
    await phone.refreshRoutes();

    expect(phone.findRoute(routeId)).toBeUndefined();
    expect(curator.listOwnNames()).toEqual(['Bulwary']);
  });
});
