import type { NarrationScript } from '@/features/narration';
import type { LocationFix } from '@/platform';
import type { GuideState, NextStop } from '../types';
import { getDirectionDeg, updateCourse, type Course } from './course';
import { createApproachAnnouncer } from './notices/approachAnnouncer';
import { createNextStopScript } from './notices/noticeScripts';
import { createAudioScheduler, type AudioScheduler } from './playback/audioScheduler';
import { interpolateFixes } from './playback/fixInterpolation';
import { createPlaybackQueue } from './playback/playbackQueue';
import type { PlayHistory } from './playback/playHistory';
import { createTourScope } from './playback/tourScope';
import { createRouteProgress } from './route/routeProgress';
import type { StoredTour } from './storage/tour.repository';
import type { TourServices } from './tourServices';

export interface GuideFix {
  fix: LocationFix;
  /** False for a fix that only moves the position: a stale one, or one of a pause. */
  canTrigger: boolean;
}

interface TourGuideOptions extends Pick<StoredTour, 'session' | 'plan'> {
  history: PlayHistory;
  onChange(): void;
}

export interface TourGuide {
  scheduler: AudioScheduler;
  /** Takes one batch of usable fixes, in order. Audio starts for the newest position only. */
  handleFixes(fixes: readonly GuideFix[]): void;
  /** Starts whatever is due. */
  advancePlayback(): void;
  skipStop(): void;
  getState(): GuideState;
}

/** The audible half of a tour: turns positions into clips, notices and the next stop. */
export function createTourGuide(
  services: TourServices,
  { session: { mode }, plan, history, onChange }: TourGuideOptions,
): TourGuide {
  let course: Course | null = null;
  const scope = createTourScope(services, { ...plan, mode }, history);
  const queue = createPlaybackQueue(scope, history);
  const scheduler = createAudioScheduler(services, {
    queue,
    history,
    getPosition: () => course?.position,
    createFollowUpHint,
    onChange,
  });
  const routeProgress = createRouteProgress(plan, {
    scope,
    history,
    queueNotice: scheduler.queueNotice,
  });
  const announceApproach = createApproachAnnouncer(services, { scope, history, scheduler });

  function createFollowUpHint(): NarrationScript | undefined {
    const stop = course && routeProgress.findDistantNextStop(course.position);
    return stop ? createNextStopScript(stop.place, stop.distanceM, services.i18n) : undefined;
  }

  function handleFix({ fix, canTrigger }: GuideFix): void {
    const previousFix = course?.position;
    course = updateCourse(course, fix);
    history.updatePosition(fix, scope.getTriggerRadiusM());
    queue.updatePosition(fix);
    if (!canTrigger) return;
    routeProgress.updatePosition(fix);
    if (previousFix) interpolateFixes(previousFix, fix, mode).forEach(queue.addTriggeredPlaces);
    queue.addTriggeredPlaces(fix);
  }

  function advancePlayback(): void {
    // A pause cancels queued notices, so this one is queued only after the last stop's clip.
    if (!scheduler.getState().isClipActive) routeProgress.checkCompletion();
    scheduler.advancePlayback();
  }

  function findNextStop(): NextStop | null {
    const stop = routeProgress.findNextStop();
    if (!course) return stop ? { ...stop, distanceM: null, directionDeg: null } : null;
    const { position, headingDeg } = course;
    const target = plan.route
      ? stop && { ...stop, distanceM: routeProgress.measureStopDistanceM(stop, position) }
      : scope.findNearestPlayablePlace(position);
    if (!target) return null;
    const { place, distanceM } = target;
    const directionDeg = getDirectionDeg(position, headingDeg ?? 0, place);
    return { place, distanceM, directionDeg, stopIndex: stop?.stopIndex ?? null };
  }

  return {
    scheduler,
    advancePlayback,

    handleFixes(fixes) {
      const previousAnchor = course?.anchor;
      fixes.forEach(handleFix);
      advancePlayback();
      if (mode !== 'bike' || !course || course.headingDeg === null) return;
      const hasMoved = course.anchor.createdAtMs !== previousAnchor?.createdAtMs;
      if (hasMoved && fixes.at(-1)?.canTrigger)
        announceApproach(course.position, course.headingDeg);
    },

    skipStop() {
      routeProgress.skipNextStop();
      advancePlayback();
    },

    getState: () => ({
      position: course?.position ?? null,
      headingDeg: course?.headingDeg ?? null,
      nextStop: findNextStop(),
      stopStatuses: routeProgress.listStopStatuses(),
      waitingPlaceIds: queue.listPlaceIds(),
      playedPlaces: history.getFirstPlays(),
      lastAnnouncement: history.getLastAnnouncement(),
      ...scheduler.getState(),
    }),
  };
}
