import { createErrorReply } from '@test/mockApi';
import { createTestQueue } from '@test/offline/createTestQueue';

const SERVER_ERROR = createErrorReply(503, 'service_unavailable');

/** One item has failed once and waits for its backoff. The server accepts the next attempt. */
async function createQueueAfterFailure(reply = SERVER_ERROR) {
  const testQueue = await createTestQueue({ reply });
  await testQueue.enqueueText('a');
  testQueue.setReply({});
  return testQueue;
}

test('sends items in order when the connection returns', async () => {
  const { enqueueText, setOnline, getSentTexts, getItems } = await createTestQueue({
    isOnline: false,
  });
  await enqueueText('a');
  await enqueueText('b');

  await setOnline(true);

  expect(getSentTexts()).toEqual(['a', 'b']);
  expect(getItems()).toEqual([]);
});

test.each([
  ['a 5xx status', SERVER_ERROR],
  ['a 429 status', createErrorReply(429, 'rate_limited')],
  ["a captive portal's page", '<html>Log in to the hotel Wi-Fi</html>'],
  ["a proxy's 404", createErrorReply(404, undefined)],
])('retries after %s', async (_, reply) => {
  const { adapters, getSentTexts } = await createQueueAfterFailure(reply);

  await adapters.clock.advanceTime(2000);

  expect(getSentTexts()).toEqual(['a', 'a']);
});

test('does not retry before the backoff has elapsed', async () => {
  const { adapters, getSentTexts } = await createQueueAfterFailure();

  await adapters.clock.advanceTime(999);

  expect(getSentTexts()).toEqual(['a']);
});

test('keeps an item through a day of server errors', async () => {
  const { adapters, enqueueText, getItems } = await createTestQueue({ reply: SERVER_ERROR });
  await enqueueText('a');

  await adapters.clock.advanceTime(24 * 3_600_000);

  expect(getItems()).toMatchObject([{ recordId: 'a', status: 'waiting' }]);
});

test('sends a later item while two earlier ones keep failing slowly', async () => {
  const { adapters, enqueueText, setReply, getItems } = await createTestQueue();
  setReply(({ body }) =>
    body.text === 'c'
      ? {}
      : new Promise((resolve) => adapters.clock.startTimeout(() => resolve(SERVER_ERROR), 300_000)),
  );
  for (const text of ['a', 'b', 'c']) await enqueueText(text);

  await adapters.clock.advanceTime(600_000);

  expect(getItems()).toMatchObject([{ recordId: 'a' }, { recordId: 'b' }]);
});

test('skips the backoff on reconnect', async () => {
  const { setOnline, getItems } = await createQueueAfterFailure();

  await setOnline(false);
  await setOnline(true);

  expect(getItems()).toEqual([]);
});

test('skips the backoff when the app returns to the foreground', async () => {
  const { adapters, getItems } = await createQueueAfterFailure();

  adapters.appStateMonitor.setForeground(false);
  adapters.appStateMonitor.setForeground(true);
  await adapters.clock.advanceTime(0);

  expect(getItems()).toEqual([]);
});

test('sends an overdue item while timers are frozen', async () => {
  const { adapters, queue, getItems } = await createQueueAfterFailure();
  adapters.clock.setTimersFrozen(true);
  await adapters.clock.advanceTime(2000);

  queue.sendOverdueItems();
  await adapters.clock.advanceTime(0);

  expect(getItems()).toEqual([]);
});

describe('after Retry-After', () => {
  const reply = createErrorReply(429, 'rate_limited', { headers: { 'retry-after': '90' } });

  test('sends no item before that time, even on reconnect', async () => {
    const { adapters, enqueueText, setOnline, getSentTexts } = await createQueueAfterFailure(reply);

    await setOnline(false);
    await enqueueText('b');
    await setOnline(true);
    await adapters.clock.advanceTime(89_999);

    expect(getSentTexts()).toEqual(['a']);
  });

  test('continues at that time', async () => {
    const { adapters, getItems } = await createQueueAfterFailure(reply);

    await adapters.clock.advanceTime(90_000);

    expect(getItems()).toEqual([]);
  });
});

describe('after a 401', () => {
  const reply = createErrorReply(401, 'unauthenticated');

  test('waits without retrying', async () => {
    const { adapters, getSentTexts, getItems } = await createQueueAfterFailure(reply);

    await adapters.clock.advanceTime(3_600_000);

    expect(getSentTexts()).toEqual(['a']);
    expect(getItems()).toMatchObject([{ status: 'waiting' }]);
  });

  test('continues on sign-in', async () => {
    const { setAccount, getItems } = await createQueueAfterFailure(reply);

    await setAccount('first');

    expect(getItems()).toEqual([]);
  });
});

describe('after a refusal', () => {
  const reply = createErrorReply(422, 'validation_failed');

  test('marks the item as failed, also after a restart', async () => {
    const { restartApp } = await createQueueAfterFailure(reply);

    const { getItems } = await restartApp();

    expect(getItems()).toMatchObject([{ status: 'failed', errorCode: 'validation_failed' }]);
  });

  test('sends later items', async () => {
    const { enqueueText, getSentTexts } = await createQueueAfterFailure(reply);

    await enqueueText('b');

    expect(getSentTexts()).toEqual(['a', 'b']);
  });

  test('sends the item again when the user asks', async () => {
    const { adapters, queue, getSentTexts } = await createQueueAfterFailure(reply);

    await queue.retryItem('a');
    await adapters.clock.advanceTime(0);

    expect(getSentTexts()).toEqual(['a', 'a']);
  });

  test('reverts and removes a discarded item', async () => {
    const { adapters, queue, discardItem } = await createQueueAfterFailure(reply);

    await queue.discardItem('a');

    expect(discardItem).toHaveBeenCalledWith(expect.objectContaining({ recordId: 'a' }));
    expect(adapters.keyValueStore.items.size).toBe(0);
  });
});
