import { useTranslation } from 'react-i18next';
import { useToast } from '@/shared/components';
import { encodePolyline, simplifyLine } from '@/shared/geo';
import { useAsyncAction, type AsyncAction } from '@/shared/hooks/useAsyncAction';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { useCoreServices } from '@/shared/services/useCoreServices';
import { splitTrackAtGaps } from '../services/trackGeometry';
import { getTripName } from '../services/tripSummary';
import type { LocalTrip } from '../types';
import { useTripService } from './useTripService';

/** Keeps the navigation state small. The import simplifies the line further. */
const LINE_TOLERANCE_M = 1;

export function useTripActions(
  trip: LocalTrip,
): Record<'downloadGpx' | 'shareGpx' | 'saveAsRoute', AsyncAction<[]>> {
  const { t, i18n } = useTranslation('trips');
  const { fileSharer } = useCoreServices().adapters;
  const tripService = useTripService();
  const navigation = useRootNavigation();
  const showToast = useToast();

  const downloadGpx = useAsyncAction(async () => {
    const file = await tripService.exportGpx(trip);
    if (await fileSharer.saveGpxFile(file)) showToast(t('gpxSaved', { fileName: file.fileName }));
  });
  const shareGpx = useAsyncAction(async () =>
    fileSharer.shareGpxFile(await tripService.exportGpx(trip)),
  );
  const saveAsRoute = useAsyncAction(async () => {
    const points = splitTrackAtGaps(await tripService.loadTrack(trip.id)).flat();
    const polyline = encodePolyline(simplifyLine(points, LINE_TOLERANCE_M));
    navigation.navigate('RouteImport', {
      line: { name: getTripName(trip, i18n), mode: trip.mode, polyline },
    });
  });

  return { downloadGpx, shareGpx, saveAsRoute };
}
