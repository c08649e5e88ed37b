import { useCallback, useEffect, useState } from 'react';
import type { Place } from '@/shared/api';
import { useCoreServices } from '@/shared/services/useCoreServices';

/** The next card's buttons appear under the finger, where a double tap would approve it unread. */
const DECISION_LOCK_DURATION_MS = 500;

interface Selection {
  placeId?: string;
  index: number;
  isLocked: boolean;
}

interface QueueSelection {
  /** -1 when every card is collapsed. */
  expandedIndex: number;
  isDecisionLocked: boolean;
  toggleCard: (placeId: string) => void;
}

/** Expands the first card, and the next one whenever the expanded place leaves `places`. */
export function useQueueSelection(places: Place[]): QueueSelection {
  const { clock } = useCoreServices().adapters;
  const [selection, setSelection] = useState<Selection>({
    placeId: places[0]?.id,
    index: 0,
    isLocked: false,
  });
  const expandedIndex = places.findIndex(({ id }) => id === selection.placeId);

  if (expandedIndex === -1 && selection.placeId !== undefined) {
    const index = Math.min(selection.index, places.length - 1);
    setSelection({ placeId: places[index]?.id, index, isLocked: true });
  } else if (expandedIndex !== selection.index) {
    setSelection({ ...selection, index: expandedIndex });
  }

  useEffect(() => {
    if (!selection.isLocked) return;
    return clock.startTimeout(
      () => setSelection({ ...selection, isLocked: false }),
      DECISION_LOCK_DURATION_MS,
    );
  }, [clock, selection]);

  const toggleCard = useCallback((placeId: string) => {
    setSelection((current) => ({
      ...current,
      placeId: current.placeId === placeId ? undefined : placeId,
    }));
  }, []);

  return { expandedIndex, isDecisionLocked: selection.isLocked, toggleCard };
}
