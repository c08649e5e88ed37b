export { SyncQueueContext, useSyncQueue } from './hooks/useSyncQueue';
