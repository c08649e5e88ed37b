import { getTimestamp, type Clock } from '../../clock.ts';
import type { Page } from '../../http/common.schema.ts';
import type { CreateResult } from '../../http/createResult.ts';
import { readPageByCreation } from '../../http/pagination.ts';
import { ApiError } from '../../http/errors.ts';
import type { Profile } from '../accounts/accounts.schema.ts';
import type { FeedbackRepository } from './feedback.repository.ts';
import type { CreateFeedbackRequest, Feedback } from './feedback.schema.ts';

const PAGE_SIZE = 100;

interface FeedbackDependencies {
  repository: FeedbackRepository;
  /** Returns null if the place does not exist or the caller may not see it. */
  findPlaceName: (placeId: string, caller: Profile | null) => Promise<string | null>;
  clock: Clock;
}

export interface FeedbackService {
  createFeedback(
    caller: Profile | null,
    request: CreateFeedbackRequest,
  ): Promise<CreateResult<Feedback>>;
  listFeedback(cursor: string | undefined): Promise<Page<Feedback>>;
  setResolved(id: string, isResolved: boolean): Promise<Feedback>;
}

export function createFeedbackService(dependencies: FeedbackDependencies): FeedbackService {
  const { repository, findPlaceName, clock } = dependencies;

  return {
    async createFeedback(caller, request) {
      const feedback: Feedback = {
        ...request,
        userId: caller?.id ?? null,
        // Feedback written offline is accepted even if its place has been unpublished since.
        placeName: request.placeId && (await findPlaceName(request.placeId, caller)),
        createdAt: getTimestamp(clock),
        resolvedAt: null,
      };
      const storedFeedback = await repository.insertFeedback(feedback);
      if (!storedFeedback) return { record: feedback, isCreated: true };

      // Guests share the null userId, so only the text tells a retry from another guest's request.
      const isSameSender =
        storedFeedback.userId === feedback.userId &&
        (caller !== null || storedFeedback.text === feedback.text);
      if (!isSameSender) throw new ApiError('id_conflict', `Feedback id=${request.id} is in use`);
      return { record: storedFeedback, isCreated: false };
    },

    listFeedback(cursor) {
      return readPageByCreation(cursor, PAGE_SIZE, (after, limit) =>
        repository.listFeedback(after, limit),
      );
    },

    async setResolved(id, isResolved) {
      const feedback = await repository.setResolvedAt(id, isResolved ? getTimestamp(clock) : null);
      if (!feedback) throw new ApiError('not_found', `Feedback id=${id} does not exist`);
      return feedback;
    },
  };
}
