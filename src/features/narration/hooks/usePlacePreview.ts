import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Language, Place } from '@/shared/api';
import type { CurrentNarration, NarrationState } from '../types';
import { useNarrationPlayer } from './useNarrationPlayer';

interface PlacePreview {
  isPlaying: boolean;
  positionS: number;
  /** Null for speech, whose length is unknown, and while nothing plays. */
  durationS: number | null;
  /** From 0 to 1. Null when `durationS` is. */
  progress: number | null;
  /** The last attempt made no sound or was interrupted. */
  hasFailed: boolean;
  togglePreview(): void;
}

function selectPreview({ current }: NarrationState, placeId?: string): CurrentNarration | null {
  return current?.purpose === 'preview' && current.placeId === placeId ? current : null;
}

/** Plays `place` on demand, and stops it on unmount. `language` defaults to the user's. */
export function usePlacePreview(
  place: Place | null | undefined,
  language?: Language,
): PlacePreview {
  const player = useNarrationPlayer();
  const placeId = place?.id;
  const preview = useStore(player.store, (state) => selectPreview(state, placeId));
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(
    () => () => {
      if (selectPreview(player.store.getState(), placeId)) player.stopPreview();
    },
    [player, placeId],
  );

  function togglePreview(): void {
    setHasFailed(false);
    if (preview) player.stopPreview();
    else if (place) {
      void player
        .playPreview(place, language)
        .then((outcome) => setHasFailed(outcome === 'failed'));
    }
  }

  const { positionS = 0, durationS = null } = preview ?? {};
  return {
    isPlaying: preview !== null,
    positionS,
    durationS,
    progress: durationS ? Math.min(1, positionS / durationS) : null,
    hasFailed,
    togglePreview,
  };
}
