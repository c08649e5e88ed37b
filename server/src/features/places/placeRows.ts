import type { Insertable, SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import { createSearchText } from './placeNames.ts';
import { listMediaPaths } from './placeRules.ts';
import type { Place } from './places.schema.ts';

/** Selects every column but the derived ones. */
export function selectPlaces(database: Database): SelectQueryBuilder<Tables, 'places', Place> {
  return database
    .selectFrom('places')
    .select([
      'id',
      'name',
      'description',
      'language',
      'translations',
      'category',
      'lat',
      'lon',
      'address',
      'audioPath',
      'audioDurationS',
      'photoPath',
      'photoCredit',
      'textCredit',
      'status',
      'rejectReason',
      'createdBy',
      'createdAt',
      'updatedAt',
    ]);
}

export function toPlaceRow(place: Place): Insertable<Tables['places']> {
  return {
    ...place,
    translations: JSON.stringify(place.translations),
    searchText: createSearchText(place),
    mediaPaths: listMediaPaths(place),
  };
}
