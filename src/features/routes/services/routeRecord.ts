import { z } from 'zod';
import { zRoute, type Route } from '@/shared/api';
import type { StoredFormat } from '@/shared/utils/storedFormat';

export interface RouteEdit {
  route: Route;
  /** The id of the copy that a conflict creates. Chosen in advance, so a retry creates no second. */
  conflictCopyId: string;
}

/** One route as the phone stores it: the server's version and the changes on top of it. */
export interface RouteRecord {
  id: string;
  /** Null until the server has confirmed the route. */
  serverRoute: Route | null;
  /** An edit that was sent without a response. The server may or may not have applied it. */
  sentEdit: RouteEdit | null;
  unsentEdit: RouteEdit | null;
  isDeleted: boolean;
}

const routeEditSchema = z.object({ route: zRoute, conflictCopyId: z.string() });

export const ROUTE_RECORD_FORMAT: StoredFormat<RouteRecord> = {
  name: 'route',
  version: 1,
  schema: z.object({
    id: z.string(),
    serverRoute: zRoute.nullable(),
    sentEdit: routeEditSchema.nullable(),
    unsentEdit: routeEditSchema.nullable(),
    isDeleted: z.boolean(),
  }),
};

export function createSyncedRecord(serverRoute: Route): RouteRecord {
  return { id: serverRoute.id, serverRoute, sentEdit: null, unsentEdit: null, isDeleted: false };
}

export function getLatestEdit(record: RouteRecord | undefined): RouteEdit | null {
  return record?.unsentEdit ?? record?.sentEdit ?? null;
}

export function hasLocalChanges(record: RouteRecord | undefined): boolean {
  return record?.isDeleted === true || getLatestEdit(record) !== null;
}

/** Undefined when the server never had the route. */
export function revertLocalChanges(record: RouteRecord | undefined): RouteRecord | undefined {
  return record?.serverRoute ? createSyncedRecord(record.serverRoute) : undefined;
}

/** The newest version, also of a route that is waiting to be deleted. */
export function getLatestRoute(record: RouteRecord): Route | null {
  const edit = getLatestEdit(record);
  if (!edit) return record.serverRoute;
  return { ...edit.route, shareToken: record.serverRoute?.shareToken ?? null };
}

export function getVisibleRoute(record: RouteRecord | undefined): Route | null {
  return record && !record.isDeleted ? getLatestRoute(record) : null;
}
