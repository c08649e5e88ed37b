import { useEffect, useState } from 'react';
import type { Download, DownloadTarget } from '@/features/offline';
import { useDownload, useDownloadService } from '@/features/offline/ui';
import type { LatLon } from '@/platform';
import type { TourOptions } from '../types';

function createDownloadTarget(
  options: TourOptions,
  position: LatLon | null,
): DownloadTarget | null {
  if (options.kind === 'route') return { kind: 'route', route: options.route };
  if (options.guideLine) return { kind: 'line', line: options.guideLine };
  return position && { kind: 'area', center: { lat: position.lat, lon: position.lon } };
}

/** Starts caching what the tour needs. A Free Ride's area is fixed by the first position. */
export function useTourDownload(
  options: TourOptions,
  position: LatLon | null,
): Download | undefined {
  const downloadService = useDownloadService();
  const [target, setTarget] = useState(() => createDownloadTarget(options, position));
  if (!target && position) setTarget(createDownloadTarget(options, position));

  useEffect(() => {
    if (target) void downloadService.startDownload(target);
  }, [downloadService, target]);

  return useDownload(target);
}
