import type { CreateFeedbackRequest } from '@/shared/api';

export interface FeedbackService {
  /** Resolves to `waiting` when the message is queued for later. Rejects when it is refused. */
  sendFeedback(request: CreateFeedbackRequest): Promise<'synced' | 'waiting'>;
  findUnsentFeedback(feedbackId: string): CreateFeedbackRequest | undefined;
}
