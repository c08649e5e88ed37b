import type { FeedbackRepository } from '../../src/features/feedback/feedback.repository.ts';
import type { Feedback } from '../../src/features/feedback/feedback.schema.ts';
import { deleteMatching, listNewestFirst } from './collections.ts';

export function createInMemoryFeedbackRepository(): FeedbackRepository {
  const records = new Map<string, Feedback>();

  return {
    async insertFeedback(feedback) {
      const record = records.get(feedback.id) ?? null;
      if (!record) records.set(feedback.id, feedback);
      return record;
    },

    async listFeedback(after, limit) {
      return listNewestFirst([...records.values()], (record) => record.createdAt, after, limit);
    },

    async setResolvedAt(id, resolvedAt) {
      const record = records.get(id);
      if (record) records.set(id, { ...record, resolvedAt });
      return records.get(id) ?? null;
    },

    async deleteFeedbackByUser(userId) {
      deleteMatching(records, (record) => record.userId === userId);
    },
  };
}
