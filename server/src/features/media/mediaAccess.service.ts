import { ApiError } from '../../http/errors.ts';
import type { Profile } from '../accounts/accounts.schema.ts';
import { isPlaceVisibleTo } from '../places/placeRules.ts';
import type { PlaceRepository } from '../places/places.repository.ts';
import type { RouteRepository } from '../routes/routes.repository.ts';
import type { MediaRecord, MediaRepository } from './media.repository.ts';
import { getThumbnailFileName, type MediaStore } from './mediaStore.ts';

interface DownloadRequest {
  path: string;
  variant?: 'thumbnail';
}

interface Download {
  filePath: string;
  /** Whether a guest, and so a shared cache, may have the file too. */
  isPublic: boolean;
}

export interface MediaAccessService {
  /** A file is visible to its uploader and to whoever may see a place or route that shows it. */
  authorizeDownload(request: DownloadRequest, caller: Profile | null): Promise<Download>;
}

interface MediaAccessDependencies {
  mediaRepository: MediaRepository;
  placeRepository: PlaceRepository;
  routeRepository: RouteRepository;
  mediaStore: MediaStore;
}

export function createMediaAccessService(
  dependencies: MediaAccessDependencies,
): MediaAccessService {
  const { mediaRepository, placeRepository, routeRepository, mediaStore } = dependencies;

  async function isVisibleTo(
    { path, kind, ownerId }: MediaRecord,
    caller: Profile | null,
  ): Promise<boolean> {
    if (ownerId === caller?.id) return true;
    if (kind === 'track') return false;
    const places = await placeRepository.findByMediaPaths([path]);
    if (places.some((place) => isPlaceVisibleTo(place, caller))) return true;
    return routeRepository.hasReadableRouteWithCover(path, caller?.id ?? null);
  }

  return {
    async authorizeDownload({ path, variant }, caller) {
      const record = await mediaRepository.findByPath(path);
      if (record && (!variant || record.kind === 'photo')) {
        const filePath = mediaStore.getFilePath(variant ? getThumbnailFileName(path) : path);
        if (await isVisibleTo(record, null)) return { filePath, isPublic: true };
        if (caller && (await isVisibleTo(record, caller))) return { filePath, isPublic: false };
      }
      throw new ApiError('not_found', `No file with path=${path}`);
    },
  };
}
