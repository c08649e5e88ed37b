import { getTimestamp } from '../../clock.ts';
import { getBoundingBoxAround } from '../../geo/coordinates.ts';
import { ApiError } from '../../http/errors.ts';
import { createPlaceRecord } from '../places/placeChanges.ts';
import { haveEqualNames } from '../places/placeNames.ts';
import { DUPLICATE_RADIUS_M } from '../places/placeRules.ts';
import type { CreatePlaceRequest, Place } from '../places/places.schema.ts';
import type { PlaceDependencies } from '../places/places.service.ts';
import { createDuplicateIndex, type DuplicateIndex } from './duplicateIndex.ts';

export type ImportOutcome =
  | { status: 'imported'; warning?: string }
  | { status: 'existing' }
  | { status: 'skipped'; reason: string };

export interface PlaceImportOptions {
  /** Returns the same outcomes without storing anything. */
  isDryRun?: boolean;
  onProgress?: (processedCount: number, totalCount: number) => void;
}

export interface PlaceImportService {
  /** Publishes new places for the operator, and returns one outcome per request. */
  importPlaces(
    requests: CreatePlaceRequest[],
    options?: PlaceImportOptions,
  ): Promise<ImportOutcome[]>;
}

const BATCH_SIZE = 500;

export function createPlaceImportService({
  placeRepository,
  media,
  clock,
}: PlaceDependencies): PlaceImportService {
  /** Adds the stored places that a request could repeat, by id or by position. */
  async function indexStoredPlaces(
    requests: CreatePlaceRequest[],
    index: DuplicateIndex,
  ): Promise<void> {
    const boxes = requests.map((request) => getBoundingBoxAround(request, DUPLICATE_RADIUS_M));
    const placesWithSameId = await placeRepository.findByIds(requests.map(({ id }) => id));
    const neighbors = await placeRepository.findInBoundingBoxes(boxes);
    for (const place of [...placesWithSameId, ...neighbors]) index.addPlace(place);
  }

  /** Returns the outcome of a request and, if that is `imported`, the place to store. */
  async function evaluateRequest(
    request: CreatePlaceRequest,
    index: DuplicateIndex,
  ): Promise<{ outcome: ImportOutcome; place?: Place }> {
    if (index.hasId(request.id)) return { outcome: { status: 'existing' } };
    try {
      const changedAt = getTimestamp(clock);
      const place = await createPlaceRecord(request, { authorId: null, changedAt, media });
      const outcome = checkDuplicates(place, index);
      return outcome.status === 'imported'
        ? { outcome, place: { ...place, status: 'published' } }
        : { outcome };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { outcome: { status: 'skipped', reason: error.message } };
    }
  }

  return {
    async importPlaces(requests, { isDryRun = false, onProgress } = {}) {
      const index = createDuplicateIndex();
      const outcomes: ImportOutcome[] = [];
      for (let offset = 0; offset < requests.length; offset += BATCH_SIZE) {
        const batch = requests.slice(offset, offset + BATCH_SIZE);
        await indexStoredPlaces(batch, index);
        const newPlaces: Place[] = [];
        for (const request of batch) {
          const { outcome, place } = await evaluateRequest(request, index);
          outcomes.push(outcome);
          if (!place) continue;
          index.addPlace(place);
          newPlaces.push(place);
        }
        if (!isDryRun) await placeRepository.insertPlaces(newPlaces);
        onProgress?.(outcomes.length, requests.length);
      }
      return outcomes;
    },
  };
}

/** As in the app, a similar name is only a warning. Nobody can confirm an equal one, so it is skipped. */
function checkDuplicates(place: Place, index: DuplicateIndex): ImportOutcome {
  const similarPlaces = index.findSimilarPlaces(place);
  const duplicate = similarPlaces.find((similarPlace) => haveEqualNames(similarPlace, place));
  if (duplicate) {
    return {
      status: 'skipped',
      reason: `duplicate of "${duplicate.name}" within ${DUPLICATE_RADIUS_M} m`,
    };
  }
  const [similarPlace] = similarPlaces;
  if (!similarPlace) return { status: 'imported' };
  return {
    status: 'imported',
    warning: `similar to "${similarPlace.name}" within ${DUPLICATE_RADIUS_M} m`,
  };
}
