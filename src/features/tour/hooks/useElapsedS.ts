import { useCallback, useSyncExternalStore } from 'react';
import { useIsVisible } from '@/shared/hooks/useVisibleStore';
import { useCoreServices } from '@/shared/services/useCoreServices';
import { getElapsedS } from '../services/tourSession';
import type { TourSession } from '../types';

// Shorter than a second, so that timer drift never skips a displayed second.
const POLL_INTERVAL_MS = 500;

export function useElapsedS(session: TourSession): number {
  const { clock } = useCoreServices().adapters;
  const isTicking = useIsVisible() && session.status === 'running';
  const subscribe = useCallback(
    (listener: () => void) =>
      isTicking ? clock.startInterval(listener, POLL_INTERVAL_MS) : () => undefined,
    [clock, isTicking],
  );
  return useSyncExternalStore(subscribe, () => getElapsedS(session, clock.getTimeMs()));
}
