import { z } from 'zod';
import { createSyncQueue } from '@/features/sync';
import { createCoreServices } from '@/shared/services/coreServices';
import { createStandInAdapters } from '../../dev/standIns/createStandInAdapters';
import { restartProcess } from '../../dev/standIns/restartProcess';
import { flushPromises } from '../../dev/standIns/simulatedClock';
import { createMockApi } from '../mockApi';
import { createProfile } from '../records';

const ROUTE = 'POST /feedback';

/** A sync queue without other features, signed in as account "first". It posts each payload. */
export async function createTestQueue({
  reply = {},
  storedItems = {},
  api = createMockApi({ [ROUTE]: reply }),
  adapters = createStandInAdapters({ httpAdapter: api.httpAdapter }),
  isOnline = true,
} = {}) {
  const core = createCoreServices(adapters);
  const queue = createSyncQueue(core);
  const discardItem = jest.fn();

  async function setAccount(id) {
    core.sessionStore.setState({
      profile: id && createProfile({ id }),
      sessionToken: id && `token-${id}`,
    });
    await flushPromises();
  }

  async function setOnline(value) {
    adapters.networkMonitor.setOnline(value);
    await flushPromises();
  }

  queue.registerHandler('sendFeedback', {
    payloadSchema: z.object({ text: z.string() }),
    sendItem: ({ payload }, apiClient) =>
      apiClient.sendRequest({ method: 'POST', path: '/feedback', body: payload }),
    discardItem,
  });
  for (const [key, value] of Object.entries(storedItems))
    adapters.keyValueStore.items.set(key, value);
  await setOnline(isOnline);
  await queue.restoreState();
  queue.startProcessing();
  await setAccount('first');

  return {
    adapters,
    queue,
    discardItem,
    setAccount,
    setOnline,
    setReply: (newReply) => api.setReply(ROUTE, newReply),
    getItems: () => queue.store.getState().items,
    getRequests: () => api.getRequests(ROUTE),
    getSentTexts: () => api.getRequests(ROUTE).map(({ body }) => body.text),
    restartApp: () => createTestQueue({ api, adapters: restartProcess(adapters) }),
    async enqueueText(text, recordId = text) {
      await queue.enqueueItem({ kind: 'sendFeedback', recordId, label: text, payload: { text } });
      await flushPromises();
    },
  };
}
