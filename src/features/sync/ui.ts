export { SessionExpiredBanner } from './components/SessionExpiredBanner';
export { SyncQueueRow } from './components/SyncQueueRow';
export { SyncStatusBadge } from './components/SyncStatusBadge';
export { useSyncItems, useSyncStatus } from './hooks/useSyncItems';
export { SyncQueueContext, useSyncQueue } from './hooks/useSyncQueue';
export { SyncQueueScreen } from './screens/SyncQueueScreen';
