export { createReviewService } from './services/review.service';
export type { ReviewService } from './types';
