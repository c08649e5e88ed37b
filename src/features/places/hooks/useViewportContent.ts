import { useEffect, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import type { MapViewport } from '@/platform';
import type { PlaceCategory } from '@/shared/api';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { useIsVisible } from '@/shared/hooks/useVisibleStore';
import { logRejection } from '@/shared/utils/errors';
import { loadViewport, type ViewportContent } from '../services/viewport.service';
import { usePlaceService } from './usePlaceService';

const GESTURE_DEBOUNCE_MS = 300;

interface ViewportState {
  content: ViewportContent;
  /** Part of the view is neither cached nor obtainable from the server. */
  isIncomplete: boolean;
  reloadPlaces(): void;
}

/** Keeps the previous content until that of the new viewport is ready. */
export function useViewportContent(
  viewport: MapViewport | null,
  categories: readonly PlaceCategory[],
): ViewportState {
  const placeService = usePlaceService();
  const isOnline = useIsOnline();
  const isVisible = useIsVisible();
  const [content, setContent] = useState<ViewportContent>({ cellIds: [] });
  const [isIncomplete, setIsIncomplete] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);

  // `isOnline` and `attemptCount` are dependencies so that a failed load is repeated.
  useEffect(() => {
    if (!viewport || !isVisible) return;
    const abortController = new AbortController();
    const { signal } = abortController;
    const query = { bounds: viewport.bounds, zoom: viewport.zoom, categories };

    function publishContent(next: ViewportContent): void {
      if (signal.aborted) return;
      setContent((current) =>
        current.clusters === next.clusters && shallow(current.cellIds, next.cellIds)
          ? current
          : next,
      );
    }

    async function loadContent(): Promise<void> {
      const isComplete = await loadViewport(placeService, query, { signal, publishContent });
      if (!signal.aborted) setIsIncomplete(!isComplete);
    }

    const startLoading = (): void => logRejection('Loading the viewport', loadContent());
    const timer = viewport.isUserGesture
      ? setTimeout(startLoading, GESTURE_DEBOUNCE_MS)
      : undefined;
    if (!viewport.isUserGesture) startLoading();
    return () => {
      clearTimeout(timer);
      abortController.abort();
    };
  }, [placeService, viewport, categories, isVisible, isOnline, attemptCount]);

  return { content, isIncomplete, reloadPlaces: () => setAttemptCount(attemptCount + 1) };
}
