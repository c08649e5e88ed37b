import type { LatLon } from '@/platform';
import type { PlaybackLogEntry } from '@/shared/api';
import type { Announcement } from '../../types';
import type { StoredTour } from '../storage/tour.repository';
import type { Play, TourEvent } from '../storage/tourFormats';
import { isCooldownOver, isOutOfRange } from './playbackRules';

export interface PlayHistory {
  recordEvent(event: TourEvent): void;
  /** Notes which played places the user has left, which is a condition for playing them again. */
  updatePosition(position: LatLon, triggerRadiusM: number): void;
  canPlay(placeId: string, nowMs: number): boolean;
  /** In Free Ride this includes the cooldowns of earlier rides. */
  hasPlayed(placeId: string): boolean;
  hasLogEntry(trigger: Pick<PlaybackLogEntry, 'placeId' | 'triggeredAt'>): boolean;
  isAnnounced(placeId: string): boolean;
  isStopSkipped(placeId: string): boolean;
  /** This tour's first play of each place. The array is replaced when it changes. */
  getFirstPlays(): Play[];
  getLastAnnouncement(): Announcement | null;
  listAnnouncements(): Announcement[];
  listLogEntries(): PlaybackLogEntry[];
  listCooldowns(nowMs: number): Play[];
}

function getLogKey({
  placeId,
  triggeredAt,
}: Pick<PlaybackLogEntry, 'placeId' | 'triggeredAt'>): string {
  return `${triggeredAt} ${placeId}`;
}

/** What a tour has played, announced and skipped, rebuilt from its stored events. */
export function createPlayHistory(
  { session, events, cooldowns }: StoredTour,
  storeEvent: (event: TourEvent) => void,
): PlayHistory {
  const isFreeRide = session.routeId === null;
  const lastPlays = new Map<string, Play>();
  const playsInRange = new Map<string, Play>();
  /** A later outcome of the same trigger replaces the earlier one. */
  const logEntries = new Map<string, PlaybackLogEntry>();
  const announcements = new Map<string, Announcement>();
  const skippedStopIds = new Set<string>();
  const playedPlaceIds = new Set<string>();
  let firstPlays: Play[] = [];
  let lastAnnouncement: Announcement | null = null;

  function startCooldown(play: Play): void {
    lastPlays.set(play.placeId, play);
    playsInRange.set(play.placeId, play);
  }

  function applyEvent(event: TourEvent): void {
    switch (event.type) {
      case 'played':
        startCooldown(event.play);
        if (!playedPlaceIds.has(event.play.placeId)) firstPlays = firstPlays.concat(event.play);
        playedPlaceIds.add(event.play.placeId);
        break;
      case 'logged':
        logEntries.set(getLogKey(event.entry), event.entry);
        break;
      case 'announced':
        lastAnnouncement = event.announcement;
        announcements.set(lastAnnouncement.placeId, lastAnnouncement);
        break;
      case 'stopSkipped':
        skippedStopIds.add(event.placeId);
    }
  }

  if (isFreeRide)
    cooldowns.filter((play) => !isCooldownOver(play, session.startedAtMs)).forEach(startCooldown);
  events.forEach(applyEvent);

  return {
    hasPlayed: (placeId) => lastPlays.has(placeId),
    hasLogEntry: (trigger) => logEntries.has(getLogKey(trigger)),
    isAnnounced: (placeId) => announcements.has(placeId),
    isStopSkipped: (placeId) => skippedStopIds.has(placeId),
    getFirstPlays: () => firstPlays,
    getLastAnnouncement: () => lastAnnouncement,
    listAnnouncements: () => [...announcements.values()],
    listLogEntries: () =>
      [...logEntries.values()].sort(
        (first, second) => Date.parse(first.triggeredAt) - Date.parse(second.triggeredAt),
      ),
    listCooldowns: (nowMs) =>
      [...lastPlays.values()].filter((play) => !isCooldownOver(play, nowMs)),

    recordEvent(event) {
      applyEvent(event);
      storeEvent(event);
    },

    updatePosition(position, triggerRadiusM) {
      for (const play of playsInRange.values()) {
        if (isOutOfRange(play, position, triggerRadiusM)) playsInRange.delete(play.placeId);
      }
    },

    canPlay(placeId, nowMs) {
      const lastPlay = lastPlays.get(placeId);
      return (
        !lastPlay || (isFreeRide && isCooldownOver(lastPlay, nowMs) && !playsInRange.has(placeId))
      );
    },
  };
}
