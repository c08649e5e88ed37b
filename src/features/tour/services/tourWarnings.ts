import type { LocationAccess } from '@/platform';
import type { TourWarning } from '../types';

interface TourConditions {
  access: LocationAccess;
  isGpsLost: boolean;
  hasWriteFailed: boolean;
  isSpeechUnresponsive: boolean;
}

/** Most severe first. */
export function listWarnings({
  access,
  isGpsLost,
  hasWriteFailed,
  isSpeechUnresponsive,
}: TourConditions): TourWarning[] {
  const warnings: TourWarning[] = [];
  if (access.foreground !== 'granted') warnings.push('locationDenied');
  else if (!access.isServiceEnabled) warnings.push('locationServiceOff');
  else if (!access.isPrecise) warnings.push('approximateLocation');
  if (hasWriteFailed) warnings.push('storageFull');
  if (isGpsLost) warnings.push('gpsLost');
  if (access.background !== 'granted') warnings.push('screenOnOnly');
  if (isSpeechUnresponsive) warnings.push('speechUnresponsive');
  if (access.notifications !== 'granted') warnings.push('notificationsOff');
  return warnings;
}
