import type { ApiRouter } from '../../http/apiRouter.ts';
import { sendCreateResult } from '../../http/createResult.ts';
import { feedbackOperations } from './feedback.schema.ts';
import type { FeedbackService } from './feedback.service.ts';

export function registerFeedbackRoutes(api: ApiRouter, service: FeedbackService): void {
  api.handle(feedbackOperations.createFeedback, async ({ caller, body, response }) => {
    sendCreateResult(response, await service.createFeedback(caller, body));
  });

  api.handle(feedbackOperations.listFeedback, async ({ query, response }) => {
    response.json(await service.listFeedback(query.cursor));
  });

  api.handle(feedbackOperations.updateFeedback, async ({ params, body, response }) => {
    response.json(await service.setResolved(params.id, body.isResolved));
  });
}
