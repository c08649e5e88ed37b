import { useCallback, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import type { MapViewport } from '@/platform';
import type { PlaceCategory } from '@/shared/api';
import { useRefresh } from '@/shared/hooks/useRefresh';
import { loadViewport, type ViewportContent } from '../services/viewport.service';
import { usePlaceService } from './usePlaceService';

const GESTURE_DEBOUNCE_MS = 300;

export interface ViewportLoadState {
  /** Part of the view is neither cached nor obtainable from the server. */
  isIncomplete: boolean;
  reloadPlaces: () => void;
}

function isSameContent(first: ViewportContent, second: ViewportContent): boolean {
  return first.clusters === second.clusters && shallow(first.cellIds, second.cellIds);
}

/** Keeps the previous content until that of the new viewport is ready. */
export function useViewportContent(
  viewport: MapViewport | null,
  categories: readonly PlaceCategory[],
): ViewportLoadState & { content: ViewportContent } {
  const placeService = usePlaceService();
  const [content, setContent] = useState<ViewportContent>({ cellIds: [] });

  const loadContent = useCallback(
    async (signal: AbortSignal) => {
      function publishContent(next: ViewportContent): void {
        if (!signal.aborted)
          setContent((current) => (isSameContent(current, next) ? current : next));
      }
      return (
        !viewport ||
        loadViewport(placeService, { ...viewport, categories }, { signal, publishContent })
      );
    },
    [placeService, viewport, categories],
  );
  const {
    result: isComplete = true,
    isPending,
    retryRefresh,
  } = useRefresh(loadContent, viewport?.isUserGesture ? GESTURE_DEBOUNCE_MS : 0);

  return { content, isIncomplete: !isPending && !isComplete, reloadPlaces: retryRefresh };
}
