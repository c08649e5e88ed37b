export { FeedbackInboxRow, ReviewQueueRow } from './components/settingsRows';
export { ReviewServiceContext } from './hooks/useReviewService';
export { FeedbackInboxScreen } from './screens/FeedbackInboxScreen';
export { PlaceEditorScreen } from './screens/PlaceEditorScreen';
export { ReviewQueueScreen } from './screens/ReviewQueueScreen';
