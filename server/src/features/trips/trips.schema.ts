import { z } from 'zod';
import {
  createListSchema,
  createTextSchema,
  cursorQuerySchema,
  idParamsSchema,
  idSchema,
  mediaPathSchema,
  polylineSchema,
  timestampSchema,
  travelModeSchema,
} from '../../http/common.schema.ts';
import { defineOperations } from '../../http/operation.ts';

/** A trip is a log, so its place ids are stored as sent and never looked up. */
const loggedPlaceIdSchema = createTextSchema(1, 64);

const MAX_INT32 = 2 ** 31 - 1;
const roundedTotalSchema = z
  .number()
  .min(0)
  .max(MAX_INT32)
  .overwrite(Math.round)
  .describe('Rounded to an integer.');

const playbackLogEntrySchema = z
  .object({
    placeId: loggedPlaceIdSchema,
    triggeredAt: timestampSchema,
    distanceToPlaceM: z.number().nonnegative(),
    outcome: z.enum(['completed', 'skipped', 'dropped', 'failed']).meta({ id: 'PlaybackOutcome' }),
  })
  .meta({ id: 'PlaybackLogEntry' });

const unplayedPlaceSchema = z
  .object({
    placeId: loggedPlaceIdSchema,
    reason: z.enum(['announced', 'not_reached']),
    distanceM: z.number().nonnegative().nullable().default(null),
  })
  .meta({ id: 'UnplayedPlaceInput', outputId: 'UnplayedPlace' });

const createTripRequestSchema = z
  .object({
    id: idSchema,
    routeId: idSchema.nullable().default(null).describe('Null means Free Ride.'),
    routeName: createTextSchema(0, 80).nullable().default(null),
    mode: travelModeSchema,
    startedAt: timestampSchema,
    endedAt: timestampSchema,
    distanceM: roundedTotalSchema,
    durationS: roundedTotalSchema,
    playedPlaceIds: z.array(loggedPlaceIdSchema),
    trackPath: mediaPathSchema,
    previewPolylines: z.array(polylineSchema).default([]),
    playbackLog: z.array(playbackLogEntrySchema).default([]),
    unplayedPlaces: z.array(unplayedPlaceSchema).default([]),
  })
  .refine((trip) => Date.parse(trip.endedAt) >= Date.parse(trip.startedAt), {
    path: ['endedAt'],
    error: 'Expected endedAt to be at or after startedAt',
  })
  .meta({ id: 'CreateTripRequest' });
export type CreateTripRequest = z.infer<typeof createTripRequestSchema>;

const tripSchema = z
  .object({
    id: z.string(),
    ownerId: z.string(),
    routeId: z.string().nullable(),
    routeName: z.string().nullable(),
    mode: travelModeSchema,
    startedAt: timestampSchema,
    endedAt: timestampSchema,
    distanceM: z.int32(),
    durationS: z.int32(),
    playedPlaceIds: z.array(z.string()),
    trackPath: z.string(),
    previewPolylines: z.array(polylineSchema).describe('Simplified segments, for thumbnails.'),
    playbackLog: z.array(playbackLogEntrySchema),
    unplayedPlaces: z.array(unplayedPlaceSchema),
  })
  .meta({ id: 'Trip' });
export type Trip = z.infer<typeof tripSchema>;

export const tripOperations = defineOperations({
  listTrips: {
    method: 'get',
    path: '/trips',
    summary: "List the caller's trips, newest first",
    access: 'user',
    query: cursorQuerySchema,
    responses: {
      200: { description: 'A page of trips.', schema: createListSchema('TripList', tripSchema) },
    },
    errorCodes: ['invalid_cursor'],
  },
  createTrip: {
    method: 'post',
    path: '/trips',
    summary: 'Save a trip whose track has been uploaded',
    description: 'The route and the places that the trip names need not exist any more.',
    access: 'user',
    body: createTripRequestSchema,
    responses: {
      200: { description: 'Saved by an earlier request.', schema: tripSchema },
      201: { description: 'Saved.', schema: tripSchema },
    },
    errorCodes: ['id_conflict', 'record_deleted', 'invalid_media_reference'],
  },
  deleteTrip: {
    method: 'delete',
    path: '/trips/:id',
    summary: 'Delete a trip and its track',
    access: 'user',
    params: idParamsSchema,
    responses: { 204: { description: 'Deleted, by this request or an earlier one.' } },
    errorCodes: ['not_found'],
  },
});
