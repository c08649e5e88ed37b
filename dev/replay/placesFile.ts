import { z } from 'zod';
import type { Place } from '@/shared/api';
import { createNarratedPlace } from './simulatedApp';

const featureCollectionSchema = z.object({
  features: z.array(
    z.object({
      id: z.union([z.string(), z.number()], 'Expected a string or a number').transform(String),
      geometry: z.object({
        type: z.literal('Point'),
        coordinates: z.tuple(
          [z.number().min(-180).max(180), z.number().min(-90).max(90)],
          z.number(),
        ),
      }),
      properties: z
        .object({ name: z.string().nullish(), description: z.string().nullish() })
        .nullish(),
    }),
  ),
});

/** Reads a GeoJSON collection of points as published places that all have a clip. */
export function parsePlaces(bytes: Uint8Array, clipDurationS: number): Place[] {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  const { data, error } = featureCollectionSchema.safeParse(JSON.parse(text));
  if (!data) {
    const [issue] = error.issues;
    throw new Error(
      `Not a GeoJSON collection of points, at "${issue?.path.join('.')}": ${issue?.message}`,
    );
  }
  const placeIds = new Set<string>();
  return data.features.map(
    ({
      id,
      geometry: {
        coordinates: [lon, lat],
      },
      properties,
    }) => {
      if (placeIds.has(id)) throw new Error(`More than one feature has id=${id}`);
      placeIds.add(id);
      const place = createNarratedPlace(
        { id, name: properties?.name ?? id, lat, lon },
        clipDurationS,
      );
      return { ...place, description: properties?.description ?? '' };
    },
  );
}
