import { useStore } from 'zustand';
import { createServiceContext } from '@/shared/services/createServiceContext';
import type { AudioDraft, ReviewService, ReviewState } from '../types';

export const [ReviewServiceContext, useReviewService] =
  createServiceContext<ReviewService>('ReviewService');

export function useReviewState<Selection>(selector: (state: ReviewState) => Selection): Selection {
  return useStore(useReviewService().store, selector);
}

export function useAudioDraft(placeId: string): AudioDraft | undefined {
  return useReviewState((state) => state.audioDraftByPlaceId[placeId]);
}
