import { createServiceContext } from '@/shared/services/createServiceContext';
import type { SyncQueue } from '../types';

export const [SyncQueueContext, useSyncQueue] = createServiceContext<SyncQueue>('SyncQueue');
