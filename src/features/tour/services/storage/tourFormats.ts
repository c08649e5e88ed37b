import { z } from 'zod';
import { zPlaybackOutcome, zRoute, zTravelMode } from '@/shared/api';
import type { StoredFormat } from '@/shared/utils/storedFormat';
import type { TourPlan, TourSession } from '../../types';

const sessionSchema = z.object({
  tripId: z.string(),
  ownerId: z.string().nullable(),
  mode: zTravelMode,
  routeId: z.string().nullable(),
  routeName: z.string().nullable(),
  startedAtMs: z.number(),
  status: z.enum(['running', 'paused', 'ended']),
  pauseReason: z.enum(['manual', 'auto', 'screenOff']).nullable(),
  statusChangedAtMs: z.number(),
  elapsedMs: z.number(),
});

const planSchema = z.object({
  route: zRoute.nullable(),
  isStopsOnly: z.boolean(),
  guideLine: z.object({ name: z.string(), mode: zTravelMode, polyline: z.string() }).nullable(),
});

const playSchema = z.object({
  placeId: z.string(),
  lat: z.number(),
  lon: z.number(),
  playedAtMs: z.number(),
});
export type Play = z.infer<typeof playSchema>;

const eventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('played'), play: playSchema }),
  z.object({
    type: z.literal('logged'),
    entry: z.object({
      placeId: z.string(),
      triggeredAt: z.iso.datetime(),
      distanceToPlaceM: z.number(),
      outcome: zPlaybackOutcome,
    }),
  }),
  z.object({
    type: z.literal('announced'),
    announcement: z.object({
      placeId: z.string(),
      startedAtMs: z.number(),
      distanceToPlaceM: z.number(),
      side: z.enum(['left', 'right', 'ahead']),
    }),
  }),
  z.object({ type: z.literal('stopSkipped'), placeId: z.string() }),
]);
export type TourEvent = z.infer<typeof eventSchema>;

export const sessionFormat: StoredFormat<TourSession> = {
  name: 'tour session',
  version: 1,
  schema: sessionSchema,
};

/** `initialSession` identifies the track if the stored session is corrupt. */
export const planFormat: StoredFormat<{ plan: TourPlan; initialSession: TourSession }> = {
  name: 'tour plan',
  version: 1,
  schema: z.object({ plan: planSchema, initialSession: sessionSchema }),
};

export const eventFormat: StoredFormat<TourEvent> = {
  name: 'tour event',
  version: 1,
  schema: eventSchema,
};

export const cooldownFormat: StoredFormat<Play[]> = {
  name: 'Free Ride cooldowns',
  version: 1,
  schema: z.array(playSchema),
};
