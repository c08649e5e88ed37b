import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Coordinates } from '../../geo/coordinates.ts';
import { MAX_CLUSTER_ZOOM, type CellRange } from './clusterGrid.ts';
import { selectPlaces } from './placeRows.ts';
import type { NameQuery, PublishedPlaceQueries } from './places.repository.ts';
import type { Place, PlaceCategory, PlaceCluster } from './places.schema.ts';

/** The zooms that the trigger on places keeps in place_cells. */
const STORED_CELL_ZOOMS = [6, 9, MAX_CLUSTER_ZOOM];
const SEARCH_CANDIDATE_LIMIT = 100;
const NEARBY_SCAN_LIMIT = 3000;

// A literal rather than a parameter, so that the partial indexes apply in every plan.
const isPublished = sql<SqlBool>`status = 'published'`;

export function createPostgresPublishedPlaceQueries(database: Database): PublishedPlaceQueries {
  // Compiled once, because every request for places runs it, also when the page is cached.
  const versionQuery = database.selectFrom('catalogVersion').select('version').compile();

  return {
    async getCatalogVersion() {
      const [row] = (await database.executeQuery(versionQuery)).rows;
      if (!row) throw new Error('catalog_version has no row');
      return row.version;
    },
    listPublished({ west, south, east, north }, after, limit) {
      let query = selectPlaces(database)
        .where(isPublished)
        .where((builder) => builder.between('lat', Math.max(south, after?.lat ?? south), north))
        .where((builder) => builder.between('lon', west, east));
      if (after)
        query = query.where(
          sql<SqlBool>`(lat, lon, id) > (${after.lat}, ${after.lon}, ${after.id})`,
        );
      return query.orderBy('lat').orderBy('lon').orderBy('id').limit(limit).execute();
    },
    listClusters: (cells, categories) => listClusters(database, cells, categories),
    findPublishedByName: (query) => findPublishedByName(database, query),
  };
}

/** Merges the stored cells of the next finer zoom. Each zoom level halves a cell's sides. */
function listClusters(
  database: Database,
  cells: CellRange,
  categories: PlaceCategory[],
): Promise<PlaceCluster[]> {
  const storedZoom = STORED_CELL_ZOOMS.find((zoom) => zoom >= cells.zoom) ?? MAX_CLUSTER_ZOOM;
  const scale = 2 ** (storedZoom - cells.zoom);
  return database
    .selectFrom('placeCells')
    .select([
      sql<number>`sum(lat_sum) / sum(place_count)`.as('lat'),
      sql<number>`sum(lon_sum) / sum(place_count)`.as('lon'),
      sql<number>`sum(place_count)::integer`.as('placeCount'),
      sql<PlaceCluster['bbox']>`ARRAY[min(west), min(south), max(east), max(north)]`.as('bbox'),
    ])
    .where('zoom', '=', storedZoom)
    .where((builder) => builder.between('x', cells.minX * scale, (cells.maxX + 1) * scale - 1))
    .where((builder) => builder.between('y', cells.minY * scale, (cells.maxY + 1) * scale - 1))
    .where('category', 'in', categories)
    .where('placeCount', '>', 0)
    .groupBy([sql`x / ${scale}`, sql`y / ${scale}`])
    .execute();
}

/** Every query here is bounded, because a word such as "kościół" matches much of the catalog. */
async function findPublishedByName(
  database: Database,
  { terms, near }: NameQuery,
): Promise<Place[]> {
  const selectCandidates = selectPlaces(database).where(isPublished).limit(SEARCH_CANDIDATE_LIMIT);
  const candidates = await selectCandidates
    .where('searchText', 'like', ` ${terms.join(' ')}%`)
    .orderBy('searchText')
    .execute();
  if (candidates.length < SEARCH_CANDIDATE_LIMIT) {
    const matches = await selectCandidates.where('id', 'in', selectFirstMatchIds(terms)).execute();
    if (matches.length < SEARCH_CANDIDATE_LIMIT) return matches;
    candidates.push(...matches);
  }
  if (near) {
    const nearbyMatchIds = selectNearbyMatchIds(terms, near);
    candidates.push(...(await selectCandidates.where('id', 'in', nearbyMatchIds).execute()));
  }
  return [...new Map(candidates.map((place) => [place.id, place])).values()];
}

/** Folded terms hold only letters and digits, so they need no escaping for LIKE. */
function matchTerms(terms: string[]): Expression<SqlBool> {
  const conditions = terms.map((term) => sql`search_text LIKE ${`% ${term}%`}`);
  return sql<SqlBool>`${sql.join(conditions, sql` AND `)}`;
}

/** MATERIALIZED hides the limit from the planner, which would bet on a scan of the whole table. */
function selectFirstMatchIds(terms: string[]): Expression<string> {
  return sql<string>`(
    WITH matches AS MATERIALIZED (
      SELECT id FROM places WHERE ${isPublished} AND ${matchTerms(terms)}
    )
    SELECT id FROM matches LIMIT ${SEARCH_CANDIDATE_LIMIT}
  )`;
}

function selectNearbyMatchIds(terms: string[], { lat, lon }: Coordinates): Expression<string> {
  return sql<string>`(
    SELECT id FROM (
      SELECT id, search_text, point(lon, lat) <-> point(${lon}, ${lat}) AS distance
      FROM places ORDER BY distance LIMIT ${NEARBY_SCAN_LIMIT}
    ) AS nearby
    WHERE ${matchTerms(terms)} ORDER BY distance LIMIT ${SEARCH_CANDIDATE_LIMIT}
  )`;
}
