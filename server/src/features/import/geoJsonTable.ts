import { z } from 'zod';
import { describeError } from '../../runCommand.ts';
import {
  findColumnIndexes,
  readRowValues,
  type Column,
  type SourceRow,
  type SourceTable,
} from './placeColumns.ts';

const featureCollectionSchema = z.object({ features: z.array(z.unknown()) });
const coordinateSchema = z.union([z.number(), z.string()]).transform(String);
const pointFeatureSchema = z.object({
  id: z.string().optional().catch(undefined),
  geometry: z.object({
    type: z.literal('Point'),
    coordinates: z.tuple([coordinateSchema, coordinateSchema], z.unknown()),
  }),
  properties: z.record(z.string(), z.unknown()).catch({}),
});

export function readGeoJsonTable(text: string): SourceTable {
  const collection = featureCollectionSchema.safeParse(parseJson(text));
  if (!collection.success) throw new Error('expected a GeoJSON FeatureCollection with "features"');

  const columns = new Set<Column>(['lat', 'lon']);
  const rows = collection.data.features.map((item, index): SourceRow => {
    const label = `feature ${index + 1}`;
    const feature = pointFeatureSchema.safeParse(item);
    if (!feature.success) return { label, error: 'expected a Point geometry' };
    const { id, geometry, properties } = feature.data;
    const [lon, lat] = geometry.coordinates;
    const columnIndexes = findColumnIndexes(Object.keys(properties));
    for (const column of columnIndexes.keys()) columns.add(column);
    return {
      label,
      values: { id, ...readRowValues(Object.values(properties), columnIndexes), lat, lon },
    };
  });
  return { columns, rows };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(`the file is not valid JSON: ${describeError(error)}`, { cause: error });
  }
}
