import { ApiError, type Route } from '@/shared/api';
import { requireAccountId, type RouteContext } from './routeContext';
import { createSyncedRecord, hasLocalChanges } from './routeRecord';

/** Other people must get the version that the user sees. */
export async function sendLocalChanges(context: RouteContext, routeId: string): Promise<void> {
  const records = await context.repository.loadRecords(requireAccountId(context));
  if (!hasLocalChanges(records.get(routeId))) return;
  await context.syncQueue.retryItem(routeId);
  const attempt = await context.syncQueue.awaitAttempt(routeId);
  if (attempt.status === 'failed') throw attempt.error;
  if (attempt.status === 'waiting') throw new ApiError({ code: 'network_unreachable' });
}

export async function storeSyncedRoute(
  { repository }: RouteContext,
  collection: string,
  route: Route,
): Promise<void> {
  await repository.updateRecord(collection, route.id, () => createSyncedRecord(route));
}
