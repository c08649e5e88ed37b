import type { StoreApi } from 'zustand/vanilla';
import { findPlaceVersion } from '@/features/narration';
import type { Language, Place } from '@/shared/api';
import { logUnexpectedError } from '@/shared/utils/errors';
import type { AudioDraft, AudioDraftService, ReviewState } from '../types';
import { createLocalFile, uploadFile, type UploadDependencies } from './fileUpload';
import type { PlaceChanges } from './placeContent';

interface AudioDraftDependencies extends UploadDependencies {
  store: StoreApi<ReviewState>;
  saveChanges(placeId: string, changes: PlaceChanges): Promise<void>;
}

function requiresConfirmation(place: Place, language: Language): boolean {
  return place.status === 'published' || Boolean(findPlaceVersion(place, language)?.audioPath);
}

export function createAudioDraftService(dependencies: AudioDraftDependencies): AudioDraftService {
  const { adapters, store, saveChanges } = dependencies;

  function findDraft(placeId: string): AudioDraft | undefined {
    return store.getState().audioDraftByPlaceId[placeId];
  }

  function setDraft(placeId: string, draft: AudioDraft | undefined): void {
    store.setState(({ audioDraftByPlaceId }) => ({
      audioDraftByPlaceId: { ...audioDraftByPlaceId, [placeId]: draft },
    }));
  }

  /** Resolves to the draft's next state, or to undefined once the clip is attached. */
  async function sendDraft(place: Place, draft: AudioDraft): Promise<AudioDraft | undefined> {
    const { language, file } = draft;
    let { upload } = draft;
    try {
      if (!upload) {
        upload = await uploadFile(file, 'audio', dependencies);
        if (requiresConfirmation(place, language)) {
          return { language, file, upload, status: 'awaitingConfirmation' };
        }
      }
      await saveChanges(place.id, { audioPaths: { [language]: upload.path } });
      return undefined;
    } catch (error) {
      logUnexpectedError(`Saving audio for placeId=${place.id}`, error);
      return { language, file, upload, status: 'failed', error };
    }
  }

  async function saveDraft(place: Place, draft: Omit<AudioDraft, 'status'>): Promise<void> {
    const savingDraft: AudioDraft = { ...draft, status: 'saving', error: undefined };
    setDraft(place.id, savingDraft);
    const nextDraft = await sendDraft(place, savingDraft);
    // Signing out clears the drafts, and a late result must not reach the next account.
    if (findDraft(place.id) === savingDraft) setDraft(place.id, nextDraft);
  }

  return {
    addAudio(place, language, pickedFile) {
      const file = createLocalFile(pickedFile, adapters.generateUuid());
      return saveDraft(place, { language, file, upload: null });
    },

    async saveAudioDraft(place) {
      const draft = findDraft(place.id);
      if (draft && draft.status !== 'saving') await saveDraft(place, draft);
    },

    discardAudioDraft: (placeId) => setDraft(placeId, undefined),
  };
}
