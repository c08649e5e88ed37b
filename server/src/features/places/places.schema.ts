import { z } from 'zod';
import {
  createListSchema,
  createTextSchema,
  createTranslationsSchema,
  cursorQuerySchema,
  idParamsSchema,
  idSchema,
  languageSchema,
  latitudeSchema,
  longitudeSchema,
  mediaPathSchema,
  positionQuerySchema,
  timestampSchema,
} from '../../http/common.schema.ts';
import { defineOperations } from '../../http/operation.ts';

const nameSchema = createTextSchema(2, 80);
const descriptionSchema = createTextSchema(0, 2000);
const addressSchema = createTextSchema(0, 200);
const creditSchema = createTextSchema(0, 500).nullable();

export const placeCategorySchema = z
  .enum(['monument', 'nature', 'city', 'other'])
  .meta({ id: 'PlaceCategory' });
export type PlaceCategory = z.infer<typeof placeCategorySchema>;

const placeTranslationSchema = z
  .object({
    name: z.string(),
    description: z.string(),
    audioPath: z.string().nullable(),
    audioDurationS: z.int32().nullable(),
  })
  .meta({ id: 'PlaceTranslation' });

const placeSchema = z
  .object({
    id: z.string(),
    ...placeTranslationSchema.shape,
    language: languageSchema,
    translations: createTranslationsSchema(placeTranslationSchema),
    category: placeCategorySchema,
    lat: z.number(),
    lon: z.number(),
    address: z.string(),
    photoPath: z.string().nullable(),
    photoCredit: z.string().nullable(),
    textCredit: z.string().nullable(),
    status: z.enum(['pending', 'published', 'rejected']).meta({ id: 'PlaceStatus' }),
    rejectReason: z.string().nullable(),
    createdBy: z.string().nullable().describe('Null except for that user and for curators.'),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Place' });
export type Place = z.infer<typeof placeSchema>;

const placeClusterSchema = z
  .object({
    lat: z.number(),
    lon: z.number(),
    placeCount: z.int32(),
    bbox: z
      .tuple([z.number(), z.number(), z.number(), z.number()])
      .describe('West, south, east, north.'),
  })
  .meta({ id: 'PlaceCluster' });
export type PlaceCluster = z.infer<typeof placeClusterSchema>;

const placeTranslationInputSchema = z
  .object({
    name: nameSchema,
    description: descriptionSchema.default(''),
    audioPath: mediaPathSchema.nullable().default(null),
  })
  .meta({ id: 'PlaceTranslationInput' });

const placeFieldsSchema = z.object({
  name: nameSchema,
  category: placeCategorySchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  address: addressSchema.optional(),
  description: descriptionSchema.optional(),
  language: languageSchema.optional(),
  translations: createTranslationsSchema(placeTranslationInputSchema).optional(),
  audioPath: mediaPathSchema.nullish(),
  photoPath: mediaPathSchema.nullish(),
  photoCredit: creditSchema.optional(),
  textCredit: creditSchema.optional(),
});

export const createPlaceRequestSchema = placeFieldsSchema
  .extend({
    id: idSchema,
    address: addressSchema.nullish(),
    isDuplicateConfirmed: z.boolean().optional(),
  })
  .meta({ id: 'CreatePlaceRequest' });
export type CreatePlaceRequest = z.infer<typeof createPlaceRequestSchema>;

const updatePlaceRequestSchema = placeFieldsSchema.partial().meta({ id: 'UpdatePlaceRequest' });
export type UpdatePlaceRequest = z.infer<typeof updatePlaceRequestSchema>;

const reviewPlaceRequestSchema = z
  .object({
    status: z.enum(['published', 'rejected']),
    rejectReason: createTextSchema(1, 500).nullish(),
  })
  .refine((review) => review.status === 'published' || Boolean(review.rejectReason), {
    path: ['rejectReason'],
    error: 'Expected rejectReason with status=rejected',
  })
  .meta({ id: 'ReviewPlaceRequest' });
export type ReviewPlaceRequest = z.infer<typeof reviewPlaceRequestSchema>;

const bboxQuerySchema = z
  .string()
  .transform((text) => text.split(',').map((part) => (part.trim() ? Number(part) : NaN)))
  .pipe(
    z
      .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema])
      .refine(
        ([west, south, east, north]) => west <= east && south <= north,
        'Expected west <= east and south <= north',
      ),
  )
  .transform(([west, south, east, north]) => ({ west, south, east, north }))
  .meta({ description: 'west,south,east,north', examples: ['19.9,50.0,20.0,50.1'] });

const categoriesQuerySchema = z
  .string()
  .transform((text) => text.split(','))
  .pipe(z.array(placeCategorySchema))
  .meta({ description: 'Comma-separated. Defaults to all.', examples: ['monument,nature'] });

const placeListResponse = {
  description: 'A page of places.',
  schema: createListSchema('PlaceList', placeSchema),
};
const placeResponses = { 200: { description: 'The place.', schema: placeSchema } };

export const placeOperations = defineOperations({
  listPlaces: {
    method: 'get',
    path: '/places',
    summary: 'List the published places in a bounding box, 500 a page',
    access: 'public',
    query: cursorQuerySchema.extend({ bbox: bboxQuerySchema }),
    responses: { 200: placeListResponse, 304: { description: 'The ETag is current.' } },
    errorCodes: ['invalid_cursor'],
  },
  listPlaceClusters: {
    method: 'get',
    path: '/places/clusters',
    summary: 'Count the published places by grid cell, for a zoomed-out map',
    description:
      'A cell is about 64 pixels wide at `zoom`, down to 750 m at zoom 12. ' +
      'The grid is coarser where the bounding box would span over 1,024 cells.',
    access: 'public',
    query: z.object({
      bbox: bboxQuerySchema,
      zoom: z.coerce.number().min(0).max(24),
      categories: categoriesQuerySchema.optional(),
    }),
    responses: {
      200: {
        description: 'All clusters in the bounding box.',
        schema: createListSchema('PlaceClusterList', placeClusterSchema),
      },
      304: { description: 'The ETag is current.' },
    },
  },
  searchPlaces: {
    method: 'get',
    path: '/places/search',
    summary: 'Find published places by name, ignoring case and diacritics',
    access: 'public',
    query: positionQuerySchema.partial().extend({ query: createTextSchema(1, 80) }),
    responses: { 200: placeListResponse },
  },
  getPlace: {
    method: 'get',
    path: '/places/:id',
    summary: 'Get a place',
    description: 'An unpublished place is visible to its creator and to curators.',
    access: 'optional',
    params: idParamsSchema,
    responses: placeResponses,
    errorCodes: ['not_found'],
  },
  listSimilarPlaces: {
    method: 'get',
    path: '/places/:id/similar',
    summary: 'List nearby places with a similar name',
    access: 'curator',
    params: idParamsSchema,
    responses: { 200: placeListResponse },
    errorCodes: ['not_found'],
  },
  listOwnPlaces: {
    method: 'get',
    path: '/me/places',
    summary: "List the caller's places, whatever their status",
    access: 'user',
    query: cursorQuerySchema,
    responses: { 200: placeListResponse },
    errorCodes: ['invalid_cursor'],
  },
  listPendingPlaces: {
    method: 'get',
    path: '/review/places',
    summary: 'List the places that await review, oldest first',
    access: 'curator',
    query: cursorQuerySchema,
    responses: { 200: placeListResponse },
    errorCodes: ['invalid_cursor'],
  },
  createPlace: {
    method: 'post',
    path: '/places',
    summary: 'Submit a place for review',
    access: 'user',
    body: createPlaceRequestSchema,
    responses: {
      200: { description: 'Saved by an earlier request.', schema: placeSchema },
      201: { description: 'Saved as pending.', schema: placeSchema },
    },
    errorCodes: [
      'id_conflict',
      'outside_coverage_area',
      'pending_limit_reached',
      'possible_duplicate',
      'invalid_media_reference',
    ],
  },
  updatePlace: {
    method: 'patch',
    path: '/places/:id',
    summary: 'Edit a place',
    description: 'Omitted fields keep their values. `translations`, when sent, replaces all.',
    access: 'curator',
    params: idParamsSchema,
    body: updatePlaceRequestSchema,
    responses: placeResponses,
    errorCodes: ['not_found', 'outside_coverage_area', 'invalid_media_reference'],
  },
  reviewPlace: {
    method: 'patch',
    path: '/places/:id/review',
    summary: 'Publish, reject or unpublish a place',
    description: 'Rejecting a published place unpublishes it.',
    access: 'curator',
    params: idParamsSchema,
    body: reviewPlaceRequestSchema,
    responses: placeResponses,
    errorCodes: ['not_found'],
  },
});
