import type { TrackPoint } from '@/features/trips';
import { decodeStoredData, encodeStoredData } from '@/shared/utils/storedFormat';
import type { TourPlan, TourSession } from '../../types';
import type { RecordedFix } from '../recording/pointFilter';
import type { TourServices } from '../tourServices';
import {
  cooldownFormat,
  eventFormat,
  planFormat,
  sessionFormat,
  type Play,
  type TourEvent,
} from './tourFormats';

const SESSION_KEY = 'tourSession';
const COOLDOWN_KEY = 'freeRideCooldowns';
const TOUR_DIRECTORY = 'tour';
const PLAN_PATH = `${TOUR_DIRECTORY}/plan.json`;
/** Append-only, so that the cost of an event is independent of the tour's length. */
const EVENTS_PATH = `${TOUR_DIRECTORY}/events.jsonl`;

const FALLBACK_PLAN: TourPlan = { route: null, isStopsOnly: false, guideLine: null };

export interface StoredTour {
  session: TourSession;
  plan: TourPlan;
  events: TourEvent[];
  points: RecordedFix[];
  /** Plays of earlier Free Rides. */
  cooldowns: Play[];
}

export interface TourRepository {
  loadTour(): Promise<StoredTour | null>;
  loadCooldowns(): Promise<Play[]>;
  saveCooldowns(plays: Play[]): Promise<void>;
  saveSession(session: TourSession): Promise<void>;
  savePlan(plan: TourPlan, initialSession: TourSession): Promise<void>;
  appendEvent(event: TourEvent): Promise<void>;
  appendPoint(tripId: string, point: RecordedFix): Promise<void>;
  /** Keeps the track, which belongs to the trip, and the cooldowns. */
  deleteTour(): Promise<void>;
}

function toTrackPoint({
  lat,
  lon,
  timeMs,
  elevationM,
  accuracyM,
  isAfterGap,
}: RecordedFix): TrackPoint {
  const point = { t: new Date(timeMs).toISOString(), lat, lon, ele: elevationM, acc: accuracyM };
  return isAfterGap ? { ...point, isAfterGap } : point;
}

function toRecordedFix({ t, lat, lon, ele, acc, isAfterGap = false }: TrackPoint): RecordedFix {
  return { lat, lon, timeMs: Date.parse(t), elevationM: ele, accuracyM: acc, isAfterGap };
}

export function createTourRepository({
  adapters: { keyValueStore, fileStore },
  tripService,
}: TourServices): TourRepository {
  async function loadCooldowns(): Promise<Play[]> {
    return decodeStoredData(cooldownFormat, await keyValueStore.getItem(COOLDOWN_KEY)) ?? [];
  }

  async function loadEvents(): Promise<TourEvent[]> {
    const lines = (await fileStore.readText(EVENTS_PATH))?.split('\n') ?? [];
    return lines
      .filter((line) => line !== '')
      .flatMap((line) => decodeStoredData(eventFormat, line) ?? []);
  }

  return {
    loadCooldowns,
    saveCooldowns: (plays) =>
      keyValueStore.setItem(COOLDOWN_KEY, encodeStoredData(cooldownFormat, plays)),
    saveSession: (session) =>
      keyValueStore.setItem(SESSION_KEY, encodeStoredData(sessionFormat, session)),
    savePlan: (plan, initialSession) =>
      fileStore.writeText(PLAN_PATH, encodeStoredData(planFormat, { plan, initialSession })),
    // The leading line break separates the event from a line that a kill has truncated.
    appendEvent: (event) =>
      fileStore.appendText(EVENTS_PATH, `\n${encodeStoredData(eventFormat, event)}`),
    appendPoint: (tripId, point) => tripService.appendTrackPoints(tripId, [toTrackPoint(point)]),

    async loadTour() {
      const sessionText = await keyValueStore.getItem(SESSION_KEY);
      if (sessionText === null) return null;
      const storedPlan = decodeStoredData(planFormat, await fileStore.readText(PLAN_PATH));
      const session = decodeStoredData(sessionFormat, sessionText) ?? storedPlan?.initialSession;
      if (!session) return null;
      return {
        session,
        plan: storedPlan?.plan ?? FALLBACK_PLAN,
        events: await loadEvents(),
        points: (await tripService.loadTrack(session.tripId)).map(toRecordedFix),
        cooldowns: await loadCooldowns(),
      };
    },

    async deleteTour() {
      await keyValueStore.removeItem(SESSION_KEY);
      await fileStore.deletePath(TOUR_DIRECTORY);
    },
  };
}
