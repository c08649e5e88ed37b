import type { PlaybackOutcome, UnplayedPlace } from '@/shared/api';
import type { LocalTrip } from '../types';

/** What happened to one place during a trip. */
export interface PlaceResult {
  placeId: string;
  outcome: PlaybackOutcome | UnplayedPlace['reason'];
  isPlayed: boolean;
  triggeredAt: string | null;
  distanceM: number | null;
}

/** A place with several log entries is shown once, with the outcome that comes first here. */
const OUTCOME_PRECEDENCE: PlaceResult['outcome'][] = [
  'completed',
  'skipped',
  'failed',
  'dropped',
  'announced',
  'not_reached',
];

function hasPrecedence(result: PlaceResult, otherResult: PlaceResult): boolean {
  return (
    OUTCOME_PRECEDENCE.indexOf(result.outcome) < OUTCOME_PRECEDENCE.indexOf(otherResult.outcome)
  );
}

/** Unplayed places first, then the played ones, most recent first. */
export function listPlaceResults({
  playbackLog,
  unplayedPlaces,
}: Pick<LocalTrip, 'playbackLog' | 'unplayedPlaces'>): PlaceResult[] {
  const allResults: PlaceResult[] = [
    ...playbackLog.map(({ placeId, outcome, triggeredAt, distanceToPlaceM }) => ({
      placeId,
      outcome,
      isPlayed: outcome === 'completed' || outcome === 'skipped',
      triggeredAt,
      distanceM: distanceToPlaceM,
    })),
    ...unplayedPlaces.map(({ placeId, reason, distanceM }) => ({
      placeId,
      outcome: reason,
      isPlayed: false,
      triggeredAt: null,
      distanceM,
    })),
  ];
  const resultByPlaceId = new Map<string, PlaceResult>();
  for (const result of allResults) {
    const earlierResult = resultByPlaceId.get(result.placeId);
    if (!earlierResult || hasPrecedence(result, earlierResult))
      resultByPlaceId.set(result.placeId, result);
  }
  const results = [...resultByPlaceId.values()];
  return [
    ...results.filter(({ isPlayed }) => !isPlayed),
    ...results.filter(({ isPlayed }) => isPlayed).reverse(),
  ];
}
