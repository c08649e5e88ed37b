import type { Route } from '@/shared/api';
import { getLanguage } from '@/shared/i18n/format';
import { getLocalizedName } from '@/shared/i18n/localizedName';
import type { RouteWriter } from '../types';
import { createRouteCopy } from './routeConstructors';
import { requireAccountId, type RouteContext } from './routeContext';
import {
  getLatestRoute,
  getVisibleRoute,
  hasLocalChanges,
  type RouteEdit,
  type RouteRecord,
} from './routeRecord';
import { hasSameContent, truncateName } from './routeRules';

export function createRouteWriter(context: RouteContext): RouteWriter {
  const { adapters, repository, syncQueue } = context;

  async function isCurrentVersion(accountId: string, route: Route): Promise<boolean> {
    const currentRoute = getVisibleRoute((await repository.loadRecords(accountId)).get(route.id));
    return currentRoute !== null && hasSameContent(currentRoute, route);
  }

  return {
    async saveRoute(route, editedVersion) {
      const accountId = requireAccountId(context);
      const updatedAt = new Date(adapters.clock.getTimeMs()).toISOString();
      const conflictCopyId = adapters.generateUuid();
      const edit = { route: { ...route, ownerId: accountId, updatedAt }, conflictCopyId };

      // A refresh may have brought another device's edit while the editor was open.
      if (editedVersion && !(await isCurrentVersion(accountId, editedVersion))) {
        await storeConflictCopy(context, accountId, edit);
      } else {
        await storeEdit(context, accountId, edit);
        const attempt = await syncQueue.awaitFirstAttempt(route.id);
        const records = await repository.loadRecords(accountId);
        if (!records.has(conflictCopyId)) return { routeId: route.id, attempt };
      }
      return {
        routeId: conflictCopyId,
        attempt: await syncQueue.awaitFirstAttempt(conflictCopyId),
      };
    },

    async deleteRoute(routeId) {
      const accountId = requireAccountId(context);
      const record = await repository.updateRecord(
        accountId,
        routeId,
        (current) => current && { ...current, isDeleted: true },
      );
      await enqueueRecord(context, accountId, record);
    },
  };
}

export async function storeConflictCopy(
  context: RouteContext,
  accountId: string,
  { route, conflictCopyId }: RouteEdit,
): Promise<void> {
  const { adapters, i18n } = context;
  const suffix = ` ${i18n.t('copySuffix', { ns: 'routes' })}`;
  const name = truncateName(getLocalizedName(route, getLanguage(i18n)), suffix);
  await storeEdit(context, accountId, {
    route: { ...createRouteCopy(route, conflictCopyId), name, translations: {} },
    conflictCopyId: adapters.generateUuid(),
  });
}

/** Queues the changes whose file was written just before the process was killed. */
export async function enqueueUnqueuedChanges(
  context: RouteContext,
  accountId: string,
): Promise<void> {
  for (const [routeId, record] of await context.repository.loadRecords(accountId)) {
    const isQueued = context.syncQueue.store
      .getState()
      .items.some((item) => item.recordId === routeId);
    if (hasLocalChanges(record) && !isQueued) await enqueueRecord(context, accountId, record);
  }
}

async function storeEdit(context: RouteContext, accountId: string, edit: RouteEdit): Promise<void> {
  const record = await context.repository.updateRecord(accountId, edit.route.id, (current) => ({
    ...(current ?? { id: edit.route.id, serverRoute: null, sentEdit: null, isDeleted: false }),
    unsentEdit: edit,
  }));
  await enqueueRecord(context, accountId, record);
}

async function enqueueRecord(
  { syncQueue, i18n }: RouteContext,
  accountId: string,
  record: RouteRecord | undefined,
): Promise<void> {
  const route = record && getLatestRoute(record);
  if (!route) return;
  const kind = record.isDeleted ? 'deleteRoute' : 'saveRoute';
  const label = getLocalizedName(route, getLanguage(i18n));
  await syncQueue.enqueueItem({ kind, recordId: route.id, label, payload: null }, accountId);
}
