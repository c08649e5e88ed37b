export { createSyncQueue } from './services/syncQueue.service';
export type * from './types';
