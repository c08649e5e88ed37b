import { useTranslation } from 'react-i18next';
import type { RouteStop } from '@/shared/api';
import { formatTimer } from '@/shared/i18n/format';
import { getLocalizedName } from '@/shared/i18n/localizedName';
import { useLanguage } from '@/shared/i18n/useLanguage';

/** A stop's name, and `detailPrefix` followed by its audio length or its unavailability. */
export function useStopTexts(
  stop: RouteStop,
  detailPrefix: string,
): { name: string; detail: string } {
  const { t } = useTranslation('routes');
  const name = getLocalizedName(stop, useLanguage()) || t('stop.unnamed');
  const details = [detailPrefix];
  if (!stop.isAvailable) details.push(t('stop.unavailable'));
  else if (stop.audioDurationS)
    details.push(t('stop.audio', { duration: formatTimer(stop.audioDurationS) }));
  return { name, detail: details.join(' · ') };
}
