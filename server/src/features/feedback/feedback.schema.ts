import { z } from 'zod';
import {
  createListSchema,
  createTextSchema,
  cursorQuerySchema,
  idParamsSchema,
  idSchema,
  timestampSchema,
} from '../../http/common.schema.ts';
import { defineOperations } from '../../http/operation.ts';

const feedbackSchema = z
  .object({
    id: z.string(),
    userId: z.string().nullable(),
    text: z.string(),
    placeId: z.string().nullable(),
    placeName: z.string().nullable(),
    createdAt: timestampSchema,
    resolvedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Feedback' });
export type Feedback = z.infer<typeof feedbackSchema>;

const createFeedbackRequestSchema = z
  .object({
    id: idSchema,
    text: createTextSchema(1, 2000),
    placeId: idSchema.nullable().default(null),
  })
  .meta({ id: 'CreateFeedbackRequest' });
export type CreateFeedbackRequest = z.infer<typeof createFeedbackRequestSchema>;

export const feedbackOperations = defineOperations({
  createFeedback: {
    method: 'post',
    path: '/feedback',
    summary: 'Send feedback, as a guest or signed in',
    access: 'optional',
    body: createFeedbackRequestSchema,
    responses: {
      200: { description: 'Saved by an earlier request.', schema: feedbackSchema },
      201: { description: 'Saved.', schema: feedbackSchema },
    },
    errorCodes: ['id_conflict'],
  },
  listFeedback: {
    method: 'get',
    path: '/feedback',
    summary: 'List all feedback, newest first',
    access: 'curator',
    query: cursorQuerySchema,
    responses: {
      200: {
        description: 'A page of feedback.',
        schema: createListSchema('FeedbackList', feedbackSchema),
      },
    },
    errorCodes: ['invalid_cursor'],
  },
  updateFeedback: {
    method: 'patch',
    path: '/feedback/:id',
    summary: 'Resolve or reopen feedback',
    access: 'curator',
    params: idParamsSchema,
    body: z.object({ isResolved: z.boolean() }).meta({ id: 'UpdateFeedbackRequest' }),
    responses: { 200: { description: 'The updated feedback.', schema: feedbackSchema } },
    errorCodes: ['not_found'],
  },
});
