import { z } from 'zod';
import type { SyncItem, SyncQueue } from '@/features/sync';
import { ApiError, selectAccountId, zPlace, type Place } from '@/shared/api';
import { isWithinBounds, POLAND_BOUNDS } from '@/shared/geo';
import type { CoreServices } from '@/shared/services/coreServices';
import { logRejection } from '@/shared/utils/errors';
import type { DraftPhoto, OwnPlace, PlaceService, UnsentSubmission } from '../types';
import { getPhotoDirectory } from './place.repository';

const payloadSchema = z.object({
  fields: zPlace.pick({
    id: true,
    name: true,
    description: true,
    address: true,
    category: true,
    language: true,
    lat: true,
    lon: true,
  }),
  photo: z.object({ id: z.string(), filePath: z.string() }).nullable(),
  isDuplicateConfirmed: z.boolean(),
  createdAt: z.iso.datetime(),
});

interface SubmissionDependencies extends Pick<CoreServices, 'adapters' | 'sessionStore'> {
  syncQueue: SyncQueue;
  onPlaceAccepted(accountId: string, place: Place): Promise<void>;
}

/** An unsent place exists only as an item of the sync queue, with its photo in a file. */
interface SubmissionService extends Pick<PlaceService, 'submitPlace'> {
  listUnsentPlaces(): OwnPlace[];
}

function toOwnPlaces({ payload, accountId, status, errorCode }: SyncItem): OwnPlace[] {
  const { data } = payloadSchema.safeParse(payload);
  if (!data) return [];
  const place: Place = {
    ...data.fields,
    translations: {},
    audioPath: null,
    audioDurationS: null,
    photoPath: null,
    photoCredit: null,
    textCredit: null,
    status: 'pending',
    rejectReason: null,
    createdBy: accountId,
    createdAt: data.createdAt,
    updatedAt: data.createdAt,
  };
  return [{ place, submission: { status, errorCode, photo: data.photo } }];
}

export function createSubmissionService({
  adapters: { clock, fileStore },
  sessionStore,
  syncQueue,
  onPlaceAccepted,
}: SubmissionDependencies): SubmissionService {
  function listUnsentPlaces(): OwnPlace[] {
    const currentAccountId = selectAccountId(sessionStore.getState());
    return syncQueue.store
      .getState()
      .items.filter(
        ({ kind, accountId }) => kind === 'submitPlace' && accountId === currentAccountId,
      )
      .flatMap(toOwnPlaces);
  }

  async function importPhoto(
    accountId: string,
    photo: DraftPhoto | null,
  ): Promise<UnsentSubmission['photo']> {
    if (!photo?.uri) return null;
    const filePath = `${getPhotoDirectory(accountId)}/${photo.id}.jpg`;
    await fileStore.importFile(photo.uri, filePath);
    return { id: photo.id, filePath };
  }

  async function deletePhoto(photo: UnsentSubmission['photo']): Promise<void> {
    if (photo) await fileStore.deletePath(photo.filePath);
  }

  syncQueue.registerHandler('submitPlace', {
    payloadSchema,
    discardItem: ({ payload }) => deletePhoto(payload.photo),

    async sendItem({ accountId, payload: { fields, photo, isDuplicateConfirmed } }, apiClient) {
      const upload = photo && (await apiClient.uploadMedia({ ...photo, mimeType: 'image/jpeg' }));
      const body = { ...fields, isDuplicateConfirmed, photoPath: upload?.path };
      const place = await apiClient.fetchJson({ method: 'POST', path: '/places', body }, zPlace);
      if (accountId) await onPlaceAccepted(accountId, place);
      // The item is sent again if the process dies before the queue removes it, and needs its photo.
      const cleanup = syncQueue
        .awaitAttempt(fields.id)
        .then(({ status }) => deletePhoto(status === 'synced' ? photo : null));
      logRejection('Deleting an uploaded photo', cleanup);
    },
  });

  return {
    listUnsentPlaces,

    async submitPlace({ photo: draftPhoto, isDuplicateConfirmed, ...fields }) {
      const accountId = selectAccountId(sessionStore.getState());
      if (!accountId) return { status: 'failed', error: new ApiError({ code: 'unauthenticated' }) };
      if (!isWithinBounds(fields, POLAND_BOUNDS)) {
        return { status: 'failed', error: new ApiError({ code: 'outside_coverage_area' }) };
      }

      const queuedPlace = listUnsentPlaces().find(({ place }) => place.id === fields.id);
      const queuedPhoto = queuedPlace?.submission?.photo ?? null;
      const isPhotoChanged = draftPhoto?.id !== queuedPhoto?.id;
      const photo = isPhotoChanged ? await importPhoto(accountId, draftPhoto) : queuedPhoto;
      const createdAt = new Date(clock.getTimeMs()).toISOString();
      const payload: z.infer<typeof payloadSchema> = {
        fields,
        photo,
        isDuplicateConfirmed,
        createdAt,
      };
      await syncQueue.enqueueItem(
        { kind: 'submitPlace', recordId: fields.id, label: fields.name, payload },
        accountId,
      );

      const result = await syncQueue.awaitFirstAttempt(fields.id);
      if (isPhotoChanged) await deletePhoto(queuedPhoto);
      return result;
    },
  };
}
