import { z } from 'zod';
import {
  createListSchema,
  createTextSchema,
  createTranslationsSchema,
  cursorQuerySchema,
  idParamsSchema,
  idSchema,
  languageSchema,
  mediaPathSchema,
  polylineSchema,
  timestampSchema,
  tokenSchema,
  travelModeSchema,
} from '../../http/common.schema.ts';
import { defineOperations } from '../../http/operation.ts';
import { placeCategorySchema } from '../places/places.schema.ts';

const nameSchema = createTextSchema(2, 80);
const descriptionSchema = createTextSchema(0, 2000);
const legSourceSchema = z.enum(['routed', 'imported', 'straight']).meta({ id: 'RouteLegSource' });

const routeLegSchema = z
  .object({ distanceM: z.int32(), polyline: polylineSchema, source: legSourceSchema })
  .meta({ id: 'RouteLeg' });
export type RouteLeg = z.infer<typeof routeLegSchema>;

const routeStopSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    language: languageSchema,
    translations: createTranslationsSchema(z.object({ name: z.string() })),
    category: placeCategorySchema,
    lat: z.number(),
    lon: z.number(),
    photoPath: z.string().nullable(),
    audioDurationS: z.int32().nullable(),
    isAvailable: z.boolean().describe('False once the place is no longer published.'),
  })
  .meta({ id: 'RouteStop' });
export type RouteStop = z.infer<typeof routeStopSchema>;

const routeSchema = z
  .object({
    id: z.string(),
    ownerId: z.string().nullable().describe('Null when curated, or hidden from the caller.'),
    isCurated: z.boolean(),
    name: z.string(),
    description: z.string(),
    language: languageSchema,
    translations: createTranslationsSchema(
      z.object({ name: z.string(), description: z.string() }).meta({ id: 'RouteTranslation' }),
    ),
    mode: travelModeSchema,
    stopIds: z.array(z.string()),
    stops: z.array(routeStopSchema),
    legs: z.array(routeLegSchema).describe('One per pair of consecutive stops.'),
    startLeg: routeLegSchema.nullable(),
    endLeg: routeLegSchema.nullable(),
    distanceM: z.int32(),
    coverPath: z.string().nullable(),
    coverCredit: z.string().nullable(),
    sourceRouteId: z.string().nullable(),
    shareToken: z.string().nullable(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Route' });
export type Route = z.infer<typeof routeSchema>;

const routeLegInputSchema = z
  .object({ polyline: polylineSchema, source: legSourceSchema.optional() })
  .meta({
    id: 'RouteLegInput',
    description:
      '`source` defaults to imported. A leg sent back from a response counts as omitted.',
  });
export type RouteLegInput = z.infer<typeof routeLegInputSchema>;

const routeFieldsSchema = z.object({
  name: nameSchema,
  description: descriptionSchema.optional(),
  language: languageSchema.optional(),
  translations: createTranslationsSchema(
    z
      .object({ name: nameSchema, description: descriptionSchema.default('') })
      .meta({ id: 'RouteTranslationInput' }),
  ).optional(),
  mode: travelModeSchema,
  stopIds: z.array(idSchema).describe('2 to 50 published places.'),
  legs: z
    .array(routeLegInputSchema.nullable())
    .optional()
    .describe('One per pair of consecutive stops. The server keeps or routes a null leg.'),
  startLeg: routeLegInputSchema.nullish(),
  endLeg: routeLegInputSchema.nullish(),
  coverPath: mediaPathSchema.nullish(),
  coverCredit: createTextSchema(0, 500).nullish(),
  isCurated: z.boolean().optional().describe('Only a curator may set it.'),
});
export type RouteFields = z.infer<typeof routeFieldsSchema>;

const createRouteRequestSchema = routeFieldsSchema
  .extend({
    id: idSchema,
    sourceRouteId: idSchema.nullish().describe('The route that this one copies.'),
    sourceShareToken: tokenSchema
      .nullish()
      .describe('The share token of that route. Needed only if it had an earlier, revoked link.'),
  })
  .meta({ id: 'CreateRouteRequest' });
export type CreateRouteRequest = z.infer<typeof createRouteRequestSchema>;

const updateRouteRequestSchema = routeFieldsSchema
  .extend({ updatedAt: timestampSchema.optional().describe('The version that was edited.') })
  .meta({ id: 'UpdateRouteRequest' });
export type UpdateRouteRequest = z.infer<typeof updateRouteRequestSchema>;

const routeResponses = { 200: { description: 'The route.', schema: routeSchema } };
const SAVE_ERROR_CODES = [
  'forbidden',
  'record_deleted',
  'too_few_stops',
  'too_many_stops',
  'stop_unavailable',
  'invalid_leg',
  'invalid_media_reference',
] as const;

export const routeOperations = defineOperations({
  listRoutes: {
    method: 'get',
    path: '/routes',
    summary: "List the curated routes and the caller's own",
    access: 'optional',
    query: cursorQuerySchema,
    responses: {
      200: { description: 'A page of routes.', schema: createListSchema('RouteList', routeSchema) },
    },
    errorCodes: ['invalid_cursor'],
  },
  createRoute: {
    method: 'post',
    path: '/routes',
    summary: 'Create or copy a route',
    access: 'user',
    body: createRouteRequestSchema,
    responses: {
      200: { description: 'Saved by an earlier request.', schema: routeSchema },
      201: { description: 'Saved.', schema: routeSchema },
    },
    errorCodes: ['id_conflict', ...SAVE_ERROR_CODES],
  },
  getRoute: {
    method: 'get',
    path: '/routes/:id',
    summary: "Get a curated route or one of the caller's own",
    access: 'optional',
    params: idParamsSchema,
    responses: routeResponses,
    errorCodes: ['not_found'],
  },
  updateRoute: {
    method: 'put',
    path: '/routes/:id',
    summary: 'Replace a route',
    description:
      'A stale `updatedAt` is a conflict, unless the content equals what is stored. ' +
      'Omitted fields keep their values, except `translations` after a rename, and ' +
      '`startLeg` or `endLeg` once its stop has changed.',
    access: 'user',
    params: idParamsSchema,
    body: updateRouteRequestSchema,
    responses: routeResponses,
    errorCodes: ['not_found', 'route_conflict', ...SAVE_ERROR_CODES],
  },
  deleteRoute: {
    method: 'delete',
    path: '/routes/:id',
    summary: 'Delete a route',
    access: 'user',
    params: idParamsSchema,
    responses: { 204: { description: 'Deleted, by this request or an earlier one.' } },
    errorCodes: ['forbidden', 'not_found'],
  },
  shareRoute: {
    method: 'post',
    path: '/routes/:id/share',
    summary: "Get a route's share link, creating it if needed",
    access: 'user',
    params: idParamsSchema,
    responses: {
      200: {
        description: 'The share link.',
        schema: z.object({ shareToken: z.string(), url: z.string() }).meta({ id: 'RouteShare' }),
      },
    },
    errorCodes: ['not_found'],
  },
  revokeRouteShare: {
    method: 'delete',
    path: '/routes/:id/share',
    summary: "Revoke a route's share link",
    access: 'user',
    params: idParamsSchema,
    responses: { 204: { description: 'Revoked.' } },
    errorCodes: ['forbidden', 'not_found'],
  },
  getSharedRoute: {
    method: 'get',
    path: '/shared/:token',
    summary: 'Get the route behind a share link, without its owner',
    access: 'public',
    params: z.object({ token: tokenSchema }),
    responses: routeResponses,
    errorCodes: ['not_found'],
  },
});
