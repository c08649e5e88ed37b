import type { LatLon } from '@/platform';
import { zAddressSuggestion } from '@/shared/api';
import { createBounds } from '@/shared/geo';
import { getLanguage } from '@/shared/i18n/format';
import { getLocalizedName } from '@/shared/i18n/localizedName';
import type { CoreServices } from '@/shared/services/coreServices';
import type { PlaceService } from '../types';
import { getCellIds } from './cellGrid';

const MAX_LANDMARK_DISTANCE_M = 2000;

type AddressDependencies = Pick<CoreServices, 'apiClient' | 'i18n'> &
  Pick<PlaceService, 'restoreCells' | 'findNearestPlace'>;

/** The server's street and locality or, without them, "near" the closest cached place. */
export async function suggestAddress(
  point: LatLon,
  { apiClient, i18n, restoreCells, findNearestPlace }: AddressDependencies,
): Promise<string> {
  const query = { lat: point.lat, lon: point.lon };
  const suggestion = await apiClient
    .fetchJson({ path: '/addresses/suggestion', query }, zAddressSuggestion)
    .catch(() => null);
  if (suggestion?.address) return suggestion.address;

  await restoreCells(getCellIds(createBounds([point], MAX_LANDMARK_DISTANCE_M)));
  const nearest = findNearestPlace(point, MAX_LANDMARK_DISTANCE_M, () => true);
  if (!nearest) return '';
  const name = getLocalizedName(nearest.place, getLanguage(i18n));
  return i18n.t('address.near', { ns: 'places', name });
}
