import { getTimestamp, type Clock } from '../../clock.ts';
import { getBoundingBoxAround } from '../../geo/coordinates.ts';
import type { Page } from '../../http/common.schema.ts';
import { ApiError } from '../../http/errors.ts';
import type { CreateResult } from '../../http/createResult.ts';
import { readPageByCreation } from '../../http/pagination.ts';
import { getNextUpdatedAt } from '../../recordVersion.ts';
import type { Profile } from '../accounts/accounts.schema.ts';
import { applyPlaceChanges, createPlaceRecord, type PlaceChangeContext } from './placeChanges.ts';
import {
  DUPLICATE_RADIUS_M,
  isPlaceVisibleTo,
  isPossibleDuplicate,
  MAX_PENDING_PLACE_COUNT,
  presentPlace,
} from './placeRules.ts';
import type { PlaceRepository } from './places.repository.ts';
import type {
  CreatePlaceRequest,
  Place,
  ReviewPlaceRequest,
  UpdatePlaceRequest,
} from './places.schema.ts';

/** Submission and review of single places. */
export interface PlaceService {
  getPlace(id: string, caller: Profile | null): Promise<Place>;
  /** Returns null unless the caller may see the place. */
  findPlace(id: string, caller: Profile | null): Promise<Place | null>;
  listOwnPlaces(caller: Profile, cursor: string | undefined): Promise<Page<Place>>;
  listPendingPlaces(cursor: string | undefined): Promise<Page<Place>>;
  listSimilarPlaces(id: string, curator: Profile): Promise<Page<Place>>;
  createPlace(request: CreatePlaceRequest, caller: Profile): Promise<CreateResult<Place>>;
  updatePlace(id: string, changes: UpdatePlaceRequest, curator: Profile): Promise<Place>;
  reviewPlace(id: string, review: ReviewPlaceRequest, curator: Profile): Promise<Place>;
  /** Rejects a user's pending places, since one that is published would outlast their erasure. */
  withdrawPendingPlaces(userId: string): Promise<void>;
}

export interface PlaceDependencies {
  placeRepository: PlaceRepository;
  media: PlaceChangeContext['media'];
  clock: Clock;
}

const PAGE_SIZE = 100;
const WITHDRAWAL_REASON = 'The account is scheduled for deletion';
/** Wider than the contributor's warning, because pins of one large building can be far apart. */
const REVIEW_DUPLICATE_RADIUS_M = 100;

export function createPlaceService({
  placeRepository,
  media,
  clock,
}: PlaceDependencies): PlaceService {
  async function findPlace(id: string, caller: Profile | null): Promise<Place | null> {
    const [place] = await placeRepository.findByIds([id]);
    return place && isPlaceVisibleTo(place, caller) ? presentPlace(place, caller) : null;
  }

  async function getPlace(id: string, caller: Profile | null): Promise<Place> {
    const place = await findPlace(id, caller);
    if (!place) throw new ApiError('not_found', `No place with id=${id}`);
    return place;
  }

  async function findDuplicates(place: Place, radiusM: number, caller: Profile): Promise<Place[]> {
    const neighbors = await placeRepository.findInBoundingBoxes([
      getBoundingBoxAround(place, radiusM),
    ]);
    return neighbors
      .filter((neighbor) => neighbor.id !== place.id && neighbor.status !== 'rejected')
      .filter((neighbor) => isPlaceVisibleTo(neighbor, caller))
      .filter((neighbor) => isPossibleDuplicate(neighbor, place, radiusM))
      .map((neighbor) => presentPlace(neighbor, caller));
  }

  async function assertNoDuplicate(place: Place, caller: Profile): Promise<void> {
    const places = await findDuplicates(place, DUPLICATE_RADIUS_M, caller);
    if (places.length === 0) return;
    throw new ApiError(
      'possible_duplicate',
      `A place within ${DUPLICATE_RADIUS_M} m has a similar name; send isDuplicateConfirmed=true to submit`,
      { places },
    );
  }

  async function createPlace(
    request: CreatePlaceRequest,
    caller: Profile,
  ): Promise<CreateResult<Place>> {
    const [storedPlace] = await placeRepository.findByIds([request.id]);
    if (storedPlace?.createdBy === caller.id) return { record: storedPlace, isCreated: false };
    if (storedPlace) throw new ApiError('id_conflict', `id=${request.id} belongs to another place`);

    const changedAt = getTimestamp(clock);
    const place = await createPlaceRecord(request, { authorId: caller.id, changedAt, media });
    if (!request.isDuplicateConfirmed) await assertNoDuplicate(place, caller);
    switch (await placeRepository.insertPendingPlace(place, MAX_PENDING_PLACE_COUNT)) {
      case 'inserted':
        return { record: place, isCreated: true };
      case 'id_exists':
        return createPlace(request, caller);
      case 'limit_reached':
        throw new ApiError(
          'pending_limit_reached',
          `A user may have at most ${MAX_PENDING_PLACE_COUNT} pending places`,
        );
    }
  }

  /** Starts again from the stored place after a concurrent change, so that neither is lost. */
  async function modifyPlace(
    id: string,
    curator: Profile,
    modify: (place: Place, changedAt: string) => Place | Promise<Place>,
  ): Promise<Place> {
    const storedPlace = await getPlace(id, curator);
    const place = await modify(storedPlace, getNextUpdatedAt(storedPlace, clock));
    const isUpdated = await placeRepository.updatePlace(place, storedPlace.updatedAt);
    return isUpdated ? place : modifyPlace(id, curator, modify);
  }

  return {
    getPlace,
    findPlace,
    createPlace,
    listOwnPlaces: (caller, cursor) =>
      readPageByCreation(cursor, PAGE_SIZE, (after, limit) =>
        placeRepository.listByCreator(caller.id, after, limit),
      ),
    listPendingPlaces: (cursor) =>
      readPageByCreation(cursor, PAGE_SIZE, (after, limit) =>
        placeRepository.listPending(after, limit),
      ),
    async listSimilarPlaces(id, curator) {
      const place = await getPlace(id, curator);
      return {
        items: await findDuplicates(place, REVIEW_DUPLICATE_RADIUS_M, curator),
        nextCursor: null,
      };
    },
    updatePlace: (id, changes, curator) =>
      modifyPlace(id, curator, (place, changedAt) =>
        applyPlaceChanges(place, changes, { authorId: curator.id, changedAt, media }),
      ),
    reviewPlace: (id, { status, rejectReason = null }, curator) =>
      modifyPlace(id, curator, (place, updatedAt) => ({
        ...place,
        status,
        rejectReason: status === 'rejected' ? rejectReason : null,
        updatedAt,
      })),
    withdrawPendingPlaces: (userId) =>
      placeRepository.rejectPendingByCreator(userId, {
        rejectReason: WITHDRAWAL_REASON,
        updatedAt: getTimestamp(clock),
      }),
  };
}
