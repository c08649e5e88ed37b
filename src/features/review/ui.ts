export { FeedbackInboxRow } from './components/FeedbackInboxRow';
export { ReviewQueueRow } from './components/ReviewQueueRow';
export { ReviewServiceContext } from './hooks/useReviewService';
export { FeedbackInboxScreen } from './screens/FeedbackInboxScreen';
export { PlaceEditorScreen } from './screens/PlaceEditorScreen';
export { ReviewQueueScreen } from './screens/ReviewQueueScreen';
