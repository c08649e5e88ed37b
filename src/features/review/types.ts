import type { StoreApi } from 'zustand/vanilla';
import type { LatLon, PickedFile } from '@/platform';
import type { Feedback, Language, MediaUpload, Place } from '@/shared/api';

export interface LocalFile extends Pick<PickedFile, 'uri' | 'mimeType' | 'sizeBytes'> {
  /** Stays the same across retries, so that the server stores the file once. */
  mediaId: string;
}

/** A recording or a picked clip that is not attached to its place yet. */
export interface AudioDraft {
  language: Language;
  file: LocalFile;
  /** Null until the server has the file. */
  upload: MediaUpload | null;
  status: 'saving' | 'awaitingConfirmation' | 'failed';
  error?: unknown;
}

export interface PlaceFields extends Pick<
  Place,
  'language' | 'name' | 'description' | 'category' | 'address' | 'photoPath'
> {
  point: LatLon;
  photoCredit: string;
  /** Empty when the translation uses the original name. */
  translatedName: string;
  translatedDescription: string;
}

export interface PlaceFormValues extends PlaceFields {
  /** Replaces `photoPath` once it is uploaded. */
  newPhoto: LocalFile | null;
}

/** Held in memory only, and cleared when the account or its role changes. */
export interface ReviewState {
  /** The newest known version of each pending, reviewed or opened place. */
  placeById: Record<string, Place>;
  /** Oldest first. Null until the queue is loaded. */
  pendingPlaces: Place[] | null;
  lastReviewedPlaceId: string | null;
  audioDraftByPlaceId: Record<string, AudioDraft | undefined>;
  /** Newest first. Null until the inbox is loaded. */
  feedbackItems: Feedback[] | null;
}

/** A failure does not reject: it is stored in the place's draft. */
export interface AudioDraftService {
  /** Uploads `file`. It awaits confirmation if it would replace a clip or be public at once. */
  addAudio(place: Place, language: Language, file: PickedFile): Promise<void>;
  /** Retries a failed draft, or attaches one that awaits confirmation. */
  saveAudioDraft(place: Place): Promise<void>;
  discardAudioDraft(placeId: string): void;
}

/** Requests bypass the sync queue, because a delayed decision could overwrite another curator's. */
export interface ReviewService extends AudioDraftService {
  store: StoreApi<ReviewState>;
  /** Deletes the files of uploads that the end of the last process interrupted. */
  restoreState(): Promise<void>;
  refreshQueue(): Promise<void>;
  refreshPlace(placeId: string): Promise<void>;
  fetchSimilarPlaces(placeId: string, signal?: AbortSignal): Promise<Place[]>;
  publishPlace(placeId: string): Promise<void>;
  /** Also unpublishes a published place. */
  rejectPlace(placeId: string, rejectReason: string): Promise<void>;
  /** Omitted fields keep the values that the server has. */
  updatePlace(placeId: string, changes: Partial<PlaceFormValues>): Promise<void>;
  removeAudio(placeId: string, language: Language): Promise<void>;
  refreshFeedback(): Promise<void>;
  setFeedbackResolved(feedbackId: string, isResolved: boolean): Promise<void>;
}
