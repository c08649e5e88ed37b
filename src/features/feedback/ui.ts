export { FeedbackServiceContext } from './hooks/useFeedbackService';
export { FeedbackScreen } from './screens/FeedbackScreen';
