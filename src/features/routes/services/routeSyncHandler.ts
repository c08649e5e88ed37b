import { z } from 'zod';
import type { SyncHandler } from '@/features/sync';
import { ApiError, hasErrorCode, type Route } from '@/shared/api';
import { selectRoute } from '../store/routeStore';
import type { RouteContext } from './routeContext';
import { getLatestEdit, revertLocalChanges, type RouteRecord } from './routeRecord';
import { refreshRoutesInBackground } from './routeRefresh';
import { postRoute, putRoute } from './routeRequests';
import { hasSameContent } from './routeRules';
import { storeConflictCopy } from './routeWriter';

/** The context with `apiClient` bound to the account that owns the queued route. */
type SyncContext = RouteContext & { accountId: string; routeId: string };

/** A queue item only identifies the route. What to send is read from the route's record. */
export function createRouteSyncHandler(context: RouteContext): SyncHandler<null> {
  return {
    payloadSchema: z.null(),

    async sendItem({ accountId, recordId }, apiClient) {
      if (accountId) await sendChanges({ ...context, apiClient, accountId, routeId: recordId });
    },

    async discardItem({ accountId, recordId }) {
      if (accountId) await context.repository.updateRecord(accountId, recordId, revertLocalChanges);
    },
  };
}

async function sendChanges(context: SyncContext): Promise<void> {
  const record = await updateRecord(context, markNextEditAsSent);
  if (record?.isDeleted) {
    await sendDeletion(context, record);
  } else if (record?.sentEdit) {
    await sendEdit(context, record.sentEdit.route, record.serverRoute);
    await sendChanges(context);
  }
}

/**
 * An edit without a response is repeated before a newer one is sent. The repeat returns the version
 * that the edit created, without which the newer edit would conflict with this phone's own.
 */
function markNextEditAsSent(record: RouteRecord): RouteRecord {
  if (record.isDeleted || record.sentEdit) return record;
  return { ...record, sentEdit: record.unsentEdit, unsentEdit: null };
}

async function sendEdit(
  context: SyncContext,
  route: Route,
  baseRoute: Route | null,
): Promise<void> {
  let serverRoute: Route;
  try {
    serverRoute = baseRoute
      ? await putRoute(context.apiClient, route, baseRoute.updatedAt)
      : await postRoute(context.apiClient, route, findSourceShareToken(context, route));
  } catch (error) {
    await recoverFromError(context, error);
    return;
  }
  const record = await updateRecord(context, (current) => ({
    ...current,
    serverRoute,
    sentEdit: null,
  }));
  // A repeated POST returns the current version, which another device may have edited meanwhile.
  if (record?.unsentEdit && !hasSameContent(serverRoute, route)) await moveEditToCopy(context);
}

function findSourceShareToken({ store }: SyncContext, { sourceRouteId }: Route): string | null {
  return selectRoute(store.getState(), sourceRouteId ?? undefined)?.shareToken ?? null;
}

/** Rethrows the errors that the sync queue retries or reports. */
async function recoverFromError(context: SyncContext, error: unknown): Promise<void> {
  const record = await loadRecord(context);
  if (hasErrorCode(error, 'record_deleted') && !record?.serverRoute && !record?.unsentEdit) {
    // The first POST arrived, and the user has since deleted the route on another device.
    await updateRecord(context, () => undefined);
  } else if (hasErrorCode(error, 'route_conflict', 'record_deleted')) {
    await moveEditToCopy(context);
  } else if (isContentRefusal(error) && record?.unsentEdit) {
    // The user has corrected the refused edit.
    await updateRecord(context, (current) => ({ ...current, sentEdit: null }));
  } else {
    throw error;
  }
}

function isContentRefusal(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 413 || error.status === 422);
}

async function moveEditToCopy(context: SyncContext): Promise<void> {
  const edit = getLatestEdit(await loadRecord(context));
  if (!edit) return;
  await storeConflictCopy(context, context.accountId, edit);
  await updateRecord(context, (current) =>
    getLatestEdit(current) === edit ? revertLocalChanges(current) : current,
  );
  refreshRoutesInBackground(context);
}

async function sendDeletion(context: SyncContext, record: RouteRecord): Promise<void> {
  try {
    if (record.serverRoute ?? record.sentEdit) {
      await context.apiClient.sendRequest({ method: 'DELETE', path: `/routes/${context.routeId}` });
    }
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
  await updateRecord(context, () => undefined);
}

async function loadRecord({
  repository,
  accountId,
  routeId,
}: SyncContext): Promise<RouteRecord | undefined> {
  return (await repository.loadRecords(accountId)).get(routeId);
}

/** Does nothing once the record is gone, as after the account's deletion. */
function updateRecord(
  { repository, accountId, routeId }: SyncContext,
  update: (record: RouteRecord) => RouteRecord | undefined,
): Promise<RouteRecord | undefined> {
  return repository.updateRecord(accountId, routeId, (record) => record && update(record));
}
