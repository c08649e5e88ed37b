import type { StoreApi } from 'zustand/vanilla';
import type { LatLon, LocationFix } from '@/platform';
import type { Place, Route, RouteStop, TravelMode } from '@/shared/api';
import type { NamedLine } from '@/shared/navigation/screenParams';

export type TourOptions =
  | { kind: 'freeRide'; mode: TravelMode; guideLine?: NamedLine }
  | { kind: 'route'; route: Route; isStopsOnly?: boolean };

export type TourStartResult = 'started' | 'alreadyActive' | 'locationUnavailable';

/** `auto` ends when the user moves on, and `screenOff` when the app is visible again. */
export type PauseReason = 'manual' | 'auto' | 'screenOff';

export type TourWarning =
  | 'locationDenied'
  | 'locationServiceOff'
  | 'approximateLocation'
  /** Writes fail. The track stays in memory and is written once there is space. */
  | 'storageFull'
  | 'gpsLost'
  /** Background location is not granted: the screen must be kept awake. */
  | 'screenOnOnly'
  | 'speechUnresponsive'
  | 'notificationsOff';

/** Changes on transitions only, never on a fix. `getElapsedS` derives the timer from it. */
export interface TourSession {
  tripId: string;
  /** The account that was signed in at the start, or null for a guest. */
  ownerId: string | null;
  mode: TravelMode;
  routeId: string | null;
  routeName: string | null;
  startedAtMs: number;
  /** `ended` lasts from End until the trip is saved. */
  status: 'running' | 'paused' | 'ended';
  pauseReason: PauseReason | null;
  statusChangedAtMs: number;
  /** Running time before `statusChangedAtMs`. */
  elapsedMs: number;
}

/** Fixed at the start. `route` is null for a Free Ride. */
export interface TourPlan {
  route: Route | null;
  isStopsOnly: boolean;
  guideLine: NamedLine | null;
}

export type StopStatus = 'unplayed' | 'played' | 'skipped' | 'unavailable';

export interface NextStop {
  place: Place | RouteStop;
  /** Index in `route.stops`. Null in Free Ride. */
  stopIndex: number | null;
  /** Along the route while the user follows it, otherwise direct. Null before the first fix. */
  distanceM: number | null;
  /** Clockwise from the direction of travel, or from north until that is known. */
  directionDeg: number | null;
}

/** Draw the parts as two map sources, so that a fix redraws only the short `recentPoints`. */
export interface LiveTrack {
  /** Simplified lines. The array is replaced only once in many points. */
  completedLines: LatLon[][];
  recentPoints: LatLon[];
}

export interface Announcement {
  placeId: string;
  startedAtMs: number;
  distanceToPlaceM: number;
  side: 'left' | 'right' | 'ahead';
}

export interface GuideState {
  /** The newest fix that is accurate enough to trigger a place. */
  position: LocationFix | null;
  /** Direction of travel, clockwise from north. */
  headingDeg: number | null;
  /** Null after a route's last stop, and in Free Ride when no place nearby can play. */
  nextStop: NextStop | null;
  /** One for each of `route.stops`. Empty in Free Ride. */
  stopStatuses: StopStatus[];
  /** The place of the current clip or, when none is active, of the clip that Repeat plays. */
  clipPlace: Place | null;
  /** A clip is playing or paused. Its progress is in the narration player's store. */
  isClipActive: boolean;
  waitingPlaceIds: string[];
  playedPlaces: (LatLon & { placeId: string })[];
  lastAnnouncement: Announcement | null;
}

/** A field keeps its identity until its content changes, so select fields, not the whole tour. */
export interface ActiveTour extends GuideState {
  session: TourSession;
  plan: TourPlan;
  /** The tour outlived its process. It records but plays nothing until `resumeTour`. */
  isAwaitingRecovery: boolean;
  distanceM: number;
  track: LiveTrack;
  /** Most severe first. */
  warnings: TourWarning[];
}

export interface TourState {
  tour: ActiveTour | null;
  /** The trip of the tour that ended last, also when it ended by itself. Null after a discard. */
  savedTripId: string | null;
}

/** Without an active tour, every command but `startTour` does nothing. */
export interface TourController {
  store: StoreApi<TourState>;
  /** Call after the other features have restored theirs. Fixes wait until it has settled. */
  restoreState(): Promise<void>;
  /** Call in the foreground. Requests no permission. Rejects if location updates fail to start. */
  startTour(options: TourOptions): Promise<TourStartResult>;
  pauseTour(): void;
  /** Also answers "Continue tour" after a recovery. */
  resumeTour(): void;
  skipAudio(): void;
  skipStop(): void;
  repeatLastClip(): void;
  /** True when End should ask whether to discard the trip. */
  isTripShort(): boolean;
  /** Saves the trip and resolves to its id. If saving fails, it rejects and the tour stays paused. */
  endTour(): Promise<string | null>;
  discardTour(): Promise<void>;
  deleteAccountData(accountId: string): Promise<void>;
}
