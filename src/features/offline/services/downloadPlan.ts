import { localizePlace } from '@/features/narration';
import type { CellId, PlaceService } from '@/features/places';
import type { BoundingBox } from '@/platform';
import type { Language, Place } from '@/shared/api';
import type { MediaCache } from '@/shared/media/mediaCache';
import type { Download, DownloadProgress } from '../types';
import { createDownloadRegion, type DownloadRegion } from './downloadRegion';
import { createMapPack, type MapPack } from './mapPacks';

/** Speech at 64 kbit/s. */
const ESTIMATED_AUDIO_BYTES_PER_S = 8000;
const ESTIMATED_CLIP_DURATION_S = 60;
const ESTIMATED_PHOTO_BYTES = 250_000;
const MAX_LOOK_AHEAD_CLIP_COUNT = 40;

export interface PlannedFile {
  path: string;
  isClip: boolean;
  estimatedBytes: number;
}

export interface DownloadPlan {
  placeCount: number;
  /** In download order. */
  files: PlannedFile[];
  packs: MapPack[];
}

/** Plans from the places that are loaded at the time of each call. */
interface DownloadPlanner {
  startCellIds: CellId[];
  allCellIds: CellId[];
  listStopClips(): PlannedFile[];
  createPlan(): DownloadPlan;
}

function planClips(places: Place[], language: Language): PlannedFile[] {
  return places.flatMap((place) => {
    const { audioPath: path, audioDurationS } = localizePlace(place, language);
    const durationS = audioDurationS ?? ESTIMATED_CLIP_DURATION_S;
    return path
      ? { path, isClip: true, estimatedBytes: durationS * ESTIMATED_AUDIO_BYTES_PER_S }
      : [];
  });
}

function planPhotos(paths: (string | null)[]): PlannedFile[] {
  return paths.flatMap((path) =>
    path ? { path, isClip: false, estimatedBytes: ESTIMATED_PHOTO_BYTES } : [],
  );
}

function selectNearestFirst(places: Place[], region: DownloadRegion): Place[] {
  return places
    .flatMap((place) => {
      const offsetM = region.measureOffsetM(place);
      return offsetM === null ? [] : { place, offsetM };
    })
    .sort((first, second) => first.offsetM - second.offsetM)
    .map(({ place }) => place);
}

export function createDownloadPlanner(
  placeService: PlaceService,
  { id, source, language }: Pick<Download, 'id' | 'source' | 'language'>,
): DownloadPlanner {
  const region = createDownloadRegion(source);
  const { stops, coverPath } = source.kind === 'line' ? source : { stops: [], coverPath: null };
  const maxOtherClipCount = source.kind === 'lookAhead' ? MAX_LOOK_AHEAD_CLIP_COUNT : Infinity;
  const allCellIds = listCellIds([...region.startBounds, ...region.placeBounds]);

  function listCellIds(boundsList: BoundingBox[]): CellId[] {
    return [...new Set(boundsList.flatMap((bounds) => placeService.getCellIds(bounds)))];
  }

  function listStopPlaces(): Place[] {
    return stops.flatMap((stop) => placeService.findPlace(stop.id) ?? []);
  }

  return {
    allCellIds,
    startCellIds: listCellIds(region.startBounds),
    listStopClips: () => planClips(listStopPlaces(), language),

    createPlan() {
      const stopPlaces = listStopPlaces();
      const places = selectNearestFirst(placeService.listCellPlaces(allCellIds), region);
      const files = [
        ...planClips(stopPlaces, language),
        ...planPhotos([...stopPlaces.map(({ photoPath }) => photoPath), coverPath]),
        ...planClips(places, language).slice(0, maxOtherClipCount),
      ];
      return {
        placeCount: places.length,
        files: [...new Map(files.map((file) => [file.path, file])).values()],
        packs: region.mapBounds.map((bounds) => createMapPack(id, bounds)),
      };
    },
  };
}

export function measureProgress(
  { files, packs }: DownloadPlan,
  mediaCache: MediaCache,
  sizeBytesByPackName: Download['sizeBytesByPackName'],
): DownloadProgress {
  const progress = { downloadedBytes: 0, estimatedBytes: 0, cachedClipCount: 0, clipCount: 0 };
  for (const { path, isClip, estimatedBytes } of files) {
    const sizeBytes = mediaCache.getCachedSizeBytes(path);
    progress.downloadedBytes += sizeBytes ?? 0;
    progress.estimatedBytes += sizeBytes ?? estimatedBytes;
    if (isClip) progress.clipCount += 1;
    if (isClip && sizeBytes !== undefined) progress.cachedClipCount += 1;
  }
  for (const { name, estimatedBytes } of packs) {
    progress.downloadedBytes += sizeBytesByPackName[name] ?? 0;
    progress.estimatedBytes += sizeBytesByPackName[name] ?? estimatedBytes;
  }
  return progress;
}
