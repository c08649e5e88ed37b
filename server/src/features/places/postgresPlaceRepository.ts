import { sql, type SqlBool } from 'kysely';
import { runLockedTransaction, type Database } from '../../database/database.ts';
import type { BoundingBox } from '../../geo/coordinates.ts';
import { selectPlaces, toPlaceRow } from './placeRows.ts';
import type { PlaceRepository } from './places.repository.ts';
import type { Place } from './places.schema.ts';
import { createPostgresPublishedPlaceQueries } from './postgresPublishedPlaceQueries.ts';

export function createPostgresPlaceRepository(database: Database): PlaceRepository {
  return {
    ...createPostgresPublishedPlaceQueries(database),
    insertPendingPlace: (place, maxPendingCount) =>
      runLockedTransaction(database, [`pendingPlaces:${place.createdBy}`], (transaction) =>
        insertPendingPlace(transaction, place, maxPendingCount),
      ),
    insertPlaces: (places) => insertPlaces(database, places),
    async updatePlace(place, expectedUpdatedAt) {
      const result = await database
        .updateTable('places')
        .set({ ...toPlaceRow(place), createdBy: undefined })
        .where('id', '=', place.id)
        .where('updatedAt', '=', expectedUpdatedAt)
        .executeTakeFirst();
      return result.numUpdatedRows === 1n;
    },
    async rejectPendingByCreator(userId, changes) {
      await database
        .updateTable('places')
        .set({ ...changes, status: 'rejected' })
        .where('createdBy', '=', userId)
        .where('status', '=', 'pending')
        .execute();
    },

    async eraseCreator(userId) {
      await database
        .deleteFrom('places')
        .where('createdBy', '=', userId)
        .where('status', '<>', 'published')
        .execute();
      await database
        .updateTable('places')
        .set({ createdBy: null })
        .where('createdBy', '=', userId)
        .execute();
    },
    findByIds: (ids) =>
      selectPlaces(database)
        .where(sql<SqlBool>`id = ANY(${ids})`)
        .execute(),
    findByMediaPaths: (paths) =>
      selectPlaces(database)
        .where(sql<SqlBool>`media_paths <> '{}' AND media_paths && ${paths}`)
        .execute(),
    findInBoundingBoxes: (boxes) => findInBoundingBoxes(database, boxes),
    listByCreator(userId, after, limit) {
      let query = selectPlaces(database).where('createdBy', '=', userId);
      if (after)
        query = query.where(sql<SqlBool>`(created_at, id) < (${after.timestamp}, ${after.id})`);
      return query.orderBy('createdAt', 'desc').orderBy('id', 'desc').limit(limit).execute();
    },
    listPending(after, limit) {
      let query = selectPlaces(database).where('status', '=', 'pending');
      if (after)
        query = query.where(sql<SqlBool>`(created_at, id) > (${after.timestamp}, ${after.id})`);
      return query.orderBy('createdAt').orderBy('id').limit(limit).execute();
    },
  };
}

async function insertPendingPlace(
  transaction: Database,
  place: Place,
  maxPendingCount: number,
): ReturnType<PlaceRepository['insertPendingPlace']> {
  const placeIds = transaction.selectFrom('places').select('id');
  if (await placeIds.where('id', '=', place.id).executeTakeFirst()) return 'id_exists';
  const pendingRows = await placeIds
    .where('createdBy', '=', place.createdBy)
    .where('status', '=', 'pending')
    .execute();
  if (pendingRows.length >= maxPendingCount) return 'limit_reached';
  const insertedIds = await insertPlaces(transaction, [place]);
  return insertedIds.length > 0 ? 'inserted' : 'id_exists';
}

async function insertPlaces(database: Database, places: Place[]): Promise<string[]> {
  if (places.length === 0) return [];
  const rows = await database
    .insertInto('places')
    .values(places.map(toPlaceRow))
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .execute();
  return rows.map((row) => row.id);
}

function findInBoundingBoxes(database: Database, boxes: BoundingBox[]): Promise<Place[]> {
  const boxLiterals = boxes.map(({ west, south, east, north }) =>
    [west, south, east, north].join(),
  );
  return selectPlaces(database)
    .distinctOn('id')
    .innerJoin(sql`unnest(${boxLiterals}::text[])`.as('area'), (join) =>
      join.on(sql<SqlBool>`point(lon, lat) <@ area::box`),
    )
    .execute();
}
