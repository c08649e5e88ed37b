import type { LocationAccess } from '@/platform';

export type LocationStatus = 'notRequested' | 'denied' | 'switchedOff' | 'approximate' | 'precise';

export function getLocationStatus({
  foreground,
  isServiceEnabled,
  isPrecise,
}: LocationAccess): LocationStatus {
  // iOS reports the permission as denied while location services are off.
  if (!isServiceEnabled) return 'switchedOff';
  if (foreground === 'undetermined') return 'notRequested';
  if (foreground === 'denied') return 'denied';
  return isPrecise ? 'precise' : 'approximate';
}
