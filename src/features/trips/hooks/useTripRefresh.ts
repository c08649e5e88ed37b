import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { useIsVisible } from '@/shared/hooks/useVisibleStore';
import { useCoreServices } from '@/shared/services/useCoreServices';
import { useTripService } from './useTripService';

interface TripRefresh {
  canRefresh: boolean;
  /** True until the first refresh of this session has settled. */
  isLoading: boolean;
  error: unknown;
  refreshTrips: () => Promise<void>;
}

/** Fetches the account's trips whenever the screen becomes visible or the connection returns. */
export function useTripRefresh(): TripRefresh {
  const tripService = useTripService();
  const sessionToken = useStore(useCoreServices().sessionStore, (state) => state.sessionToken);
  const canRefresh = useIsOnline() && sessionToken !== null;
  const isVisible = useIsVisible();
  const [result, setResult] = useState<{ sessionToken: string | null; error?: unknown }>();

  const refreshTrips = useCallback(
    () =>
      tripService.refreshTrips().then(
        () => setResult({ sessionToken }),
        (error: unknown) => setResult({ sessionToken, error }),
      ),
    [tripService, sessionToken],
  );

  useEffect(() => {
    if (canRefresh && isVisible) void refreshTrips();
  }, [canRefresh, isVisible, refreshTrips]);

  const isSettled = result?.sessionToken === sessionToken;
  return {
    canRefresh,
    isLoading: canRefresh && !isSettled,
    error: canRefresh && isSettled ? result.error : undefined,
    refreshTrips,
  };
}
