import { parse } from 'node:path';
import type { GpxDocument } from '@/features/routes';
import type { Announcement } from '@/features/tour';
import type { Place, PlaybackLogEntry } from '@/shared/api';
import { formatTimer } from '@/shared/i18n/format';
import type { ReplayResult } from './replayTour';

interface ReplayReport {
  trackName: string;
  inputPointCount: number;
  storedPointCount: number;
  distanceM: number;
  durationS: number;
  playbacks: PlaybackLogEntry[];
  announcements: (Omit<Announcement, 'startedAtMs'> & { startedAt: string })[];
}

export function createReport(
  gpx: GpxDocument,
  trackPath: string,
  { trip, storedPointCount, announcements }: ReplayResult,
): ReplayReport {
  return {
    trackName: gpx.tracks[0]?.name ?? parse(trackPath).name,
    inputPointCount: gpx.pointCount,
    storedPointCount,
    distanceM: trip.distanceM,
    durationS: trip.durationS,
    playbacks: trip.playbackLog,
    announcements: announcements.map(({ placeId, startedAtMs, distanceToPlaceM, side }) => ({
      placeId,
      startedAt: new Date(startedAtMs).toISOString(),
      distanceToPlaceM,
      side,
    })),
  };
}

function formatEvent(time: number | string, label: string, detail: string): string {
  return `${new Date(time).toISOString()}  ${label.padEnd(9)}  ${detail}`;
}

export function formatTimeline(
  report: ReplayReport,
  { trip, utterances }: ReplayResult,
  places: readonly Place[],
): string {
  const nameById = new Map(places.map(({ id, name }) => [id, name]));
  const eventLines = [
    ...report.playbacks.map(({ triggeredAt, outcome, placeId, distanceToPlaceM }) =>
      formatEvent(triggeredAt, outcome, `${nameById.get(placeId)} (${distanceToPlaceM} m)`),
    ),
    ...utterances.map(({ startedAtMs, text }) => formatEvent(startedAtMs, 'spoken', text)),
  ];
  return [
    report.trackName,
    ...eventLines.sort(),
    `Distance: ${report.distanceM} m. Duration: ${formatTimer(report.durationS)}. Points stored: ${report.storedPointCount} of ${report.inputPointCount}.`,
    `Places played: ${trip.playedPlaceIds.length}. Places announced: ${report.announcements.length}.`,
  ].join('\n');
}
