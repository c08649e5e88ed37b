import type { LatLon } from '@/platform';
import type { AudioScheduler } from '../playback/audioScheduler';
import type { PlayHistory } from '../playback/playHistory';
import type { TourScope } from '../playback/tourScope';
import type { TourServices } from '../tourServices';
import {
  APPROACH_RADIUS_M,
  getRequiredSilenceMs,
  MIN_SILENCE_MS,
  selectApproachedPlace,
  type ApproachedPlace,
} from './approachRules';
import { createApproachScript } from './noticeScripts';

interface AnnouncerParts {
  scope: TourScope;
  history: PlayHistory;
  scheduler: AudioScheduler;
}

/** Returns the function to call whenever a cyclist has moved. */
export function createApproachAnnouncer(
  { adapters: { clock }, i18n, settingsService }: TourServices,
  { scope, history, scheduler }: AnnouncerParts,
): (position: LatLon, headingDeg: number) => void {
  function recordAnnouncement({ place, distanceM, side }: ApproachedPlace): void {
    history.recordEvent({
      type: 'announced',
      announcement: {
        placeId: place.id,
        startedAtMs: clock.getTimeMs(),
        distanceToPlaceM: Math.round(distanceM),
        side,
      },
    });
  }

  return (position, headingDeg) => {
    const silenceMs = scheduler.getSilenceMs();
    if (!settingsService.store.getState().shouldAnnounceApproach || silenceMs < MIN_SILENCE_MS)
      return;
    const candidates = scope
      .findPlayablePlaces(position, APPROACH_RADIUS_M)
      .filter(({ place }) => !history.isAnnounced(place.id));
    if (silenceMs < getRequiredSilenceMs(candidates.length)) return;
    const approached = selectApproachedPlace(candidates, position, headingDeg);
    if (approached)
      scheduler.playHint(createApproachScript(approached, i18n), () =>
        recordAnnouncement(approached),
      );
  };
}
