import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { TimeCursor } from '../../http/pagination.ts';
import type { Feedback } from './feedback.schema.ts';

export interface FeedbackRepository {
  /** Atomically stores the feedback and returns null, or returns the record that has its id. */
  insertFeedback(feedback: Feedback): Promise<Feedback | null>;
  /** Lists by createdAt and id, descending. */
  listFeedback(after: TimeCursor | null, limit: number): Promise<Feedback[]>;
  setResolvedAt(id: string, resolvedAt: string | null): Promise<Feedback | null>;
  deleteFeedbackByUser(userId: string): Promise<void>;
}

export function createPostgresFeedbackRepository(database: Database): FeedbackRepository {
  const allFeedback = database.selectFrom('feedback').selectAll();

  return {
    async insertFeedback(feedback) {
      const insertedRow = await database
        .insertInto('feedback')
        .values(feedback)
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirst();
      return insertedRow
        ? null
        : allFeedback.where('id', '=', feedback.id).executeTakeFirstOrThrow();
    },

    listFeedback(after, limit) {
      const query = after
        ? allFeedback.where(sql<boolean>`(created_at, id) < (${after.timestamp}, ${after.id})`)
        : allFeedback;
      return query.orderBy('createdAt', 'desc').orderBy('id', 'desc').limit(limit).execute();
    },

    async setResolvedAt(id, resolvedAt) {
      const feedback = await database
        .updateTable('feedback')
        .set({ resolvedAt })
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirst();
      return feedback ?? null;
    },

    async deleteFeedbackByUser(userId) {
      await database.deleteFrom('feedback').where('userId', '=', userId).execute();
    },
  };
}
