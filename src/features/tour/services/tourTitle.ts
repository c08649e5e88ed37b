import type { i18n as I18n } from 'i18next';
import { getLanguage } from '@/shared/i18n/format';
import { getLocalizedName } from '@/shared/i18n/localizedName';
import type { TourPlan } from '../types';

export function getTourTitle(
  { route, guideLine }: Pick<TourPlan, 'route' | 'guideLine'>,
  i18n: I18n,
): string {
  if (route) return getLocalizedName(route, getLanguage(i18n));
  return guideLine?.name ?? i18n.t('freeRide');
}
