import { createServiceContext } from '@/shared/services/createServiceContext';
import type { FeedbackService } from '../types';

export const [FeedbackServiceContext, useFeedbackService] =
  createServiceContext<FeedbackService>('FeedbackService');
