import type { SyncQueue } from '@/features/sync';
import { zCreateFeedbackRequest } from '@/shared/api';
import type { FeedbackService } from '../types';

export function createFeedbackService({ syncQueue }: { syncQueue: SyncQueue }): FeedbackService {
  syncQueue.registerHandler('sendFeedback', {
    payloadSchema: zCreateFeedbackRequest,
    sendItem: ({ payload }, apiClient) =>
      apiClient.sendRequest({ method: 'POST', path: '/feedback', body: payload }),
  });

  return {
    async sendFeedback(request) {
      await syncQueue.enqueueItem({
        kind: 'sendFeedback',
        recordId: request.id,
        label: request.text,
        payload: request,
      });
      const attempt = await syncQueue.awaitFirstAttempt(request.id);
      if (attempt.status === 'failed') throw attempt.error;
      return attempt.status;
    },

    findUnsentFeedback(feedbackId) {
      const item = syncQueue.store.getState().items.find(({ recordId }) => recordId === feedbackId);
      return zCreateFeedbackRequest.safeParse(item?.payload).data;
    },
  };
}
