import pLimit from 'p-limit';
import type { PlaceService } from '@/features/places';
import {
  zFeedback,
  zFeedbackList,
  zPlace,
  zPlaceList,
  type Place,
  type ReviewPlaceRequest,
} from '@/shared/api';
import type { CoreServices } from '@/shared/services/coreServices';
import { createReviewStore, mergePlace, mergeQueue } from '../store/reviewStore';
import type { ReviewService } from '../types';
import { createAudioDraftService } from './audioDraft.service';
import { UPLOAD_DIRECTORY, uploadFile } from './fileUpload';
import { createUpdateRequest, type PlaceChanges } from './placeContent';

interface ReviewDependencies extends Pick<CoreServices, 'adapters' | 'apiClient' | 'sessionStore'> {
  placeService: Pick<PlaceService, 'applyPlaceUpdate'>;
}

export function createReviewService(dependencies: ReviewDependencies): ReviewService {
  const { adapters, apiClient, sessionStore, placeService } = dependencies;
  const store = createReviewStore();
  const runSerially = pLimit(1);

  sessionStore.subscribe(({ profile }, { profile: previousProfile }) => {
    if (profile?.id !== previousProfile?.id || profile?.role !== previousProfile?.role) {
      store.setState(store.getInitialState());
    }
  });

  function fetchPlace(placeId: string): Promise<Place> {
    return apiClient.fetchJson({ path: `/places/${placeId}` }, zPlace);
  }

  async function storePlace(place: Place): Promise<void> {
    store.setState((state) => mergePlace(state, place));
    if (store.getState().placeById[place.id] === place) await placeService.applyPlaceUpdate(place);
  }

  async function sendDecision(placeId: string, body: ReviewPlaceRequest): Promise<void> {
    const path = `/places/${placeId}/review`;
    await storePlace(await apiClient.fetchJson({ method: 'PATCH', path, body }, zPlace));
    store.setState({ lastReviewedPlaceId: placeId });
  }

  /** A request replaces a translation's text and audio together, so it starts from a fresh copy. */
  function saveChanges(placeId: string, changes: PlaceChanges): Promise<void> {
    return runSerially(async () => {
      const path = `/places/${placeId}`;
      const body = createUpdateRequest(await fetchPlace(placeId), changes);
      await storePlace(await apiClient.fetchJson({ method: 'PATCH', path, body }, zPlace));
    });
  }

  return {
    ...createAudioDraftService({ adapters, apiClient, store, saveChanges }),
    store,
    restoreState: () => adapters.fileStore.deletePath(UPLOAD_DIRECTORY),
    refreshPlace: (placeId) => fetchPlace(placeId).then(storePlace),
    publishPlace: (placeId) => sendDecision(placeId, { status: 'published' }),
    rejectPlace: (placeId, rejectReason) =>
      sendDecision(placeId, { status: 'rejected', rejectReason }),
    removeAudio: (placeId, language) => saveChanges(placeId, { audioPaths: { [language]: null } }),
    fetchSimilarPlaces: (placeId, signal) =>
      apiClient.fetchAllPages({ path: `/places/${placeId}/similar`, signal }, zPlaceList),

    async refreshQueue() {
      const places = await apiClient.fetchAllPages({ path: '/review/places' }, zPlaceList);
      store.setState((state) => mergeQueue(state, places));
    },

    async updatePlace(placeId, { newPhoto, ...changes }) {
      const upload = newPhoto && (await uploadFile(newPhoto, 'photo', dependencies));
      await saveChanges(placeId, upload ? { ...changes, photoPath: upload.path } : changes);
    },

    async refreshFeedback() {
      const feedbackItems = await apiClient.fetchAllPages({ path: '/feedback' }, zFeedbackList);
      store.setState({ feedbackItems });
    },

    async setFeedbackResolved(feedbackId, isResolved) {
      const feedback = await apiClient.fetchJson(
        { method: 'PATCH', path: `/feedback/${feedbackId}`, body: { isResolved } },
        zFeedback,
      );
      store.setState(({ feedbackItems }) => ({
        feedbackItems:
          feedbackItems?.map((item) => (item.id === feedbackId ? feedback : item)) ?? null,
      }));
    },
  };
}
