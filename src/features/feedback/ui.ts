export { FeedbackServiceContext, useFeedbackService } from './hooks/useFeedbackService';
