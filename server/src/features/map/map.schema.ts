import { z } from 'zod';
import { createTextSchema, languageSchema } from '../../http/common.schema.ts';
import { defineOperations } from '../../http/operation.ts';

const tileIndexSchema = z.coerce
  .number()
  .int()
  .min(0)
  .max(2 ** 22);

export const mapOperations = defineOperations({
  getMapStyle: {
    method: 'get',
    path: '/map/style.json',
    summary: 'Get the basemap style',
    access: 'public',
    query: z.object({
      theme: z.enum(['light', 'dark']).default('light'),
      language: languageSchema.default('pl'),
    }),
    responses: { 200: { description: 'A MapLibre style.', schema: z.looseObject({}) } },
  },
  getMapTile: {
    method: 'get',
    path: '/map/tiles/:z/:x/:y',
    summary: 'Get a vector tile',
    access: 'public',
    params: z
      .object({ z: z.coerce.number().int().min(0).max(22), x: tileIndexSchema, y: tileIndexSchema })
      .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'Expected x and y below 2^z'),
    responses: {
      200: { description: 'The tile.', contentType: 'application/vnd.mapbox-vector-tile' },
      204: { description: 'The tile is empty.' },
    },
  },
  getMapGlyphs: {
    method: 'get',
    path: '/map/glyphs/:fontstack/:range',
    summary: 'Get a range of glyphs',
    description: 'Every font stack is drawn in Noto Sans. A range without glyphs is an empty set.',
    access: 'public',
    params: z.object({
      fontstack: createTextSchema(1, 200),
      range: z.string().regex(/^\d{1,5}-\d{1,5}(\.pbf)?$/),
    }),
    responses: { 200: { description: 'The glyphs.', contentType: 'application/x-protobuf' } },
  },
});
