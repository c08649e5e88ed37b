import { sql, type Insertable, type NotNull, type SqlBool } from 'kysely';
import { runLockedTransaction, type Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import type { RouteRecord, RouteRepository } from './routes.repository.ts';

export function createPostgresRouteRepository(database: Database): RouteRepository {
  const selectRoutes = database.selectFrom('routes').selectAll();
  const updateRoutes = database.updateTable('routes');
  const revokeLinks = updateRoutes.set({ shareToken: null, hasRevokedLink: true });
  return {
    insertRoute: (route) =>
      runLockedTransaction(database, [`route:${route.id}`], (transaction) =>
        insertRoute(transaction, route),
      ),
    async updateRoute(route, expectedUpdatedAt) {
      const result = await updateRoutes
        .set({ ...toRouteRow(route), shareToken: undefined, hasRevokedLink: undefined })
        .where('id', '=', route.id)
        .where('updatedAt', '=', expectedUpdatedAt)
        .executeTakeFirst();
      return result.numUpdatedRows === 1n;
    },
    deleteById: (id) =>
      runLockedTransaction(database, [`route:${id}`], (transaction) =>
        deleteRoute(transaction, id),
      ),
    isDeleted: (id) => isRouteDeleted(database, id),
    async eraseOwner(ownerId) {
      await updateRoutes
        .set({ ownerId: null })
        .where('ownerId', '=', ownerId)
        .where('isCurated', '=', true)
        .execute();
      await database.deleteFrom('routes').where('ownerId', '=', ownerId).execute();
    },
    async findById(id) {
      return (await selectRoutes.where('id', '=', id).executeTakeFirst()) ?? null;
    },
    async findByShareToken(shareToken) {
      return (await selectRoutes.where('shareToken', '=', shareToken).executeTakeFirst()) ?? null;
    },
    listCuratedAndOwn(ownerId, after, limit) {
      let query = selectRoutes.where(sql<SqlBool>`(is_curated OR owner_id = ${ownerId})`);
      if (after)
        query = query.where(sql<SqlBool>`(created_at, id) > (${after.timestamp}, ${after.id})`);
      return query.orderBy('createdAt').orderBy('id').limit(limit).execute();
    },
    async ensureShareToken(id, newToken) {
      const row = await updateRoutes
        .set({ shareToken: sql`coalesce(share_token, ${newToken})` })
        .where('id', '=', id)
        .returning('shareToken')
        .executeTakeFirst();
      return row?.shareToken ?? null;
    },
    async clearShareToken(id) {
      await revokeLinks.where('id', '=', id).execute();
    },
    async clearShareTokensOfOwner(ownerId) {
      await revokeLinks.where('ownerId', '=', ownerId).where('isCurated', '=', false).execute();
    },
    async hasReadableRouteWithCover(coverPath, readerId) {
      const row = await database
        .selectFrom('routes')
        .select('id')
        .where('coverPath', '=', coverPath)
        .where(sql<SqlBool>`(is_curated OR share_token IS NOT NULL OR owner_id = ${readerId})`)
        .limit(1)
        .executeTakeFirst();
      return row !== undefined;
    },
    async findReferencedCoverPaths(paths) {
      const rows = await database
        .selectFrom('routes')
        .select('coverPath')
        .distinct()
        .where(sql<SqlBool>`cover_path = ANY(${paths})`)
        .$narrowType<{ coverPath: NotNull }>()
        .execute();
      return rows.map((row) => row.coverPath);
    },
  };
}

async function insertRoute(transaction: Database, route: RouteRecord): Promise<boolean> {
  if (await isRouteDeleted(transaction, route.id)) return false;
  const result = await transaction
    .insertInto('routes')
    .values(toRouteRow(route))
    .onConflict((conflict) => conflict.column('id').doNothing())
    .executeTakeFirst();
  return result.numInsertedOrUpdatedRows === 1n;
}

async function deleteRoute(transaction: Database, id: string): Promise<void> {
  const result = await transaction.deleteFrom('routes').where('id', '=', id).executeTakeFirst();
  if (result.numDeletedRows > 0n)
    await transaction.insertInto('deletedRoutes').values({ id }).execute();
}

async function isRouteDeleted(database: Database, id: string): Promise<boolean> {
  const row = await database
    .selectFrom('deletedRoutes')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  return row !== undefined;
}

function toRouteRow(route: RouteRecord): Insertable<Tables['routes']> {
  return {
    ...route,
    translations: JSON.stringify(route.translations),
    legs: JSON.stringify(route.legs),
    startLeg: route.startLeg && JSON.stringify(route.startLeg),
    endLeg: route.endLeg && JSON.stringify(route.endLeg),
  };
}
