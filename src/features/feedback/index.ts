export { createFeedbackService } from './services/feedback.service';
export type * from './types';
