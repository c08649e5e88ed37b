import * as fc from 'fast-check';
import { createErrorReply } from '@test/mockApi';
import { createTestQueue } from '@test/offline/createTestQueue';
import { createCorruptTextArbitrary, readFixtureFiles } from '@test/offline/storedFiles';

afterEach(() => jest.restoreAllMocks());

describe('replacing an item', () => {
  test('sends only the newest request for a record', async () => {
    const { enqueueText, setOnline, getSentTexts } = await createTestQueue({ isOnline: false });
    await enqueueText('old', 'record');
    await enqueueText('new', 'record');

    await setOnline(true);

    expect(getSentTexts()).toEqual(['new']);
  });

  test.each([
    ['succeeds', {}],
    ['is refused', createErrorReply(422, 'validation_failed')],
  ])('sends a request that replaced a running attempt which %s', async (_, firstReply) => {
    const response = Promise.withResolvers();
    const { queue, enqueueText, setReply, getSentTexts } = await createTestQueue({
      reply: () => response.promise,
    });
    await enqueueText('old', 'record');
    await enqueueText('new', 'record');
    setReply({});

    const result = queue.awaitAttempt('record');
    response.resolve(firstReply);

    expect(await result).toEqual({ status: 'synced' });
    expect(getSentTexts()).toEqual(['old', 'new']);
  });
});

describe('awaitAttempt', () => {
  test('resolves to waiting when offline', async () => {
    const { queue, enqueueText } = await createTestQueue({ isOnline: false });
    await enqueueText('a');

    expect(await queue.awaitAttempt('a')).toEqual({ status: 'waiting' });
  });

  test("returns a refusal's details", async () => {
    const details = { places: [] };
    const { queue, enqueueText } = await createTestQueue({
      reply: createErrorReply(422, 'possible_duplicate', { details }),
    });
    await enqueueText('a');

    expect((await queue.awaitAttempt('a')).error).toMatchObject({
      code: 'possible_duplicate',
      details,
    });
  });

  test("does not wait for another item's slow upload", async () => {
    const { queue, enqueueText } = await createTestQueue({
      reply: ({ body }) => (body.text === 'slow' ? new Promise(() => undefined) : {}),
    });
    await enqueueText('slow');
    await enqueueText('form');

    expect(await queue.awaitAttempt('form')).toEqual({ status: 'synced' });
  });
});

test('awaitFirstAttempt resolves to waiting when the attempt exceeds its timeout', async () => {
  const { adapters, queue, enqueueText } = await createTestQueue({
    reply: () => new Promise(() => undefined),
  });
  await enqueueText('a');

  const result = queue.awaitFirstAttempt('a');
  await adapters.clock.advanceTime(10_000);

  expect(await result).toEqual({ status: 'waiting' });
});

describe('ownership', () => {
  test("neither shows nor sends an account's items under another account", async () => {
    const testQueue = await createTestQueue({ isOnline: false });
    await testQueue.enqueueText('a');

    await testQueue.setAccount('second');
    await testQueue.setOnline(true);

    expect(testQueue.getItems()).toEqual([]);
    expect(testQueue.getRequests()).toEqual([]);
  });

  test('sends the items when their account signs in again', async () => {
    const testQueue = await createTestQueue({ isOnline: false });
    await testQueue.enqueueText('a');
    await testQueue.setAccount(null);
    await testQueue.setOnline(true);

    await testQueue.setAccount('first');

    expect(testQueue.getRequests()).toMatchObject([{ authorization: 'Bearer token-first' }]);
  });

  test("sends a guest's item without the token of a later sign-in", async () => {
    const testQueue = await createTestQueue({ isOnline: false });
    await testQueue.setAccount(null);
    await testQueue.enqueueText('a');
    await testQueue.setAccount('first');

    await testQueue.setOnline(true);

    expect(testQueue.getRequests()).toMatchObject([{ authorization: undefined }]);
  });

  test("deletes only the deleted account's items", async () => {
    const { adapters, queue, enqueueText, setAccount } = await createTestQueue({ isOnline: false });
    await enqueueText('a');
    await setAccount('second');
    await enqueueText('b');

    await queue.deleteAccountData('first');

    expect([...adapters.keyValueStore.items.keys()]).toEqual(['syncQueue/second/b']);
  });
});

describe('storage', () => {
  const fixtures = readFixtureFiles('sync');
  const storedItems = {
    'syncQueue/first/failed': fixtures['failed.json'],
    'syncQueue/first/waiting': fixtures['waiting.json'],
  };

  test('sends an item again when the app was killed during its attempt', async () => {
    const { enqueueText, setReply, restartApp } = await createTestQueue({
      reply: () => new Promise(() => undefined),
    });
    await enqueueText('a');
    setReply({});

    const { getSentTexts } = await restartApp();

    expect(getSentTexts()).toEqual(['a', 'a']);
  });

  test('rejects a request that cannot be stored', async () => {
    const { adapters, enqueueText, getItems } = await createTestQueue();
    jest.spyOn(adapters.keyValueStore, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

    await expect(enqueueText('a')).rejects.toThrow('SQLITE_FULL');
    expect(getItems()).toEqual([]);
  });

  test('opens items of format version 1 in their order', async () => {
    const { getItems } = await createTestQueue({ storedItems, isOnline: false });

    expect(getItems()).toMatchObject([
      { kind: 'saveTrip', status: 'waiting' },
      { kind: 'sendFeedback', status: 'failed', payload: { text: 'Brama jest zamknięta.' } },
    ]);
  });

  test('restores the other items when one is corrupt', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await fc.assert(
      fc.asyncProperty(createCorruptTextArbitrary(fixtures['waiting.json']), async (text) => {
        const { getItems } = await createTestQueue({
          storedItems: { ...storedItems, 'syncQueue/first/waiting': text },
          isOnline: false,
        });

        expect(getItems()).toMatchObject([{ recordId: 'failed' }]);
      }),
      { seed: 1 },
    );
  });
});
