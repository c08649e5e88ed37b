import { getContainingCell } from '../../src/features/places/clusterGrid.ts';
import { createSearchText } from '../../src/features/places/placeNames.ts';
import type {
  PositionCursor,
  PublishedPlaceQueries,
} from '../../src/features/places/places.repository.ts';
import type { Place, PlaceCluster } from '../../src/features/places/places.schema.ts';
import { isInBoundingBox } from '../../src/geo/coordinates.ts';

export function createInMemoryPublishedPlaceQueries(
  listAllPublished: () => Place[],
): Omit<PublishedPlaceQueries, 'getCatalogVersion'> {
  return {
    listPublished: async (bbox, after, limit) =>
      listAllPublished()
        .filter((place) => isInBoundingBox(place, bbox))
        .filter((place) => !after || comparePositions(place, after) > 0)
        .sort(comparePositions)
        .slice(0, limit),
    async listClusters({ zoom, minX, minY, maxX, maxY }, categories) {
      const members = listAllPublished()
        .filter((place) => categories.includes(place.category))
        .map((place) => ({ ...place, ...getContainingCell(place, zoom) }))
        .filter(({ x, y }) => x >= minX && x <= maxX && y >= minY && y <= maxY);
      return [...Map.groupBy(members, ({ x, y }) => `${x}/${y}`).values()].map(createCluster);
    },
    findPublishedByName: async ({ terms }) =>
      listAllPublished().filter((place) =>
        terms.every((term) => createSearchText(place).includes(` ${term}`)),
      ),
  };
}

function comparePositions(first: PositionCursor, second: PositionCursor): number {
  return first.lat - second.lat || first.lon - second.lon || first.id.localeCompare(second.id);
}

function createCluster(places: Place[]): PlaceCluster {
  const lats = places.map((place) => place.lat);
  const lons = places.map((place) => place.lon);
  return {
    lat: calculateMean(lats),
    lon: calculateMean(lons),
    placeCount: places.length,
    bbox: [Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats)],
  };
}

function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
