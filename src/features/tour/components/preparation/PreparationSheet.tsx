import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { DownloadProgressRow } from '@/features/offline/ui';
import { useSettings } from '@/features/settings/ui';
import {
  Banner,
  Card,
  KeepScreenAwake,
  SheetLayout,
  StickyBar,
  SwitchRow,
} from '@/shared/components';
import { formatKilometres } from '@/shared/i18n/format';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { useLocationAccess, usePosition } from '@/shared/location/usePosition';
import { useStartReadiness } from '../../hooks/useStartReadiness';
import { useTourDownload } from '../../hooks/useTourDownload';
import { useTourStart } from '../../hooks/useTourStart';
import type { TourOptions, TourPlan } from '../../types';
import { getTourTitle } from '../../services/tourTitle';
import { AccessNotices } from './AccessNotices';
import { LocationCheck } from './LocationCheck';
import { MissingVoiceNotice } from './MissingVoiceNotice';
import { SoundCheck } from './SoundCheck';

interface PreparationSheetProps extends Pick<TourPlan, 'route' | 'guideLine'> {
  onClose: () => void;
}

export function PreparationSheet({
  route,
  guideLine,
  onClose,
}: PreparationSheetProps): ReactElement {
  const { t, i18n } = useTranslation('tour', { keyPrefix: 'preparation' });
  const language = useLanguage();
  const access = useLocationAccess();
  const position = usePosition();
  const defaultMode = useSettings((settings) => settings.defaultMode);
  const [isStopsOnly, setIsStopsOnly] = useState(false);

  const mode = route?.mode ?? guideLine?.mode ?? defaultMode;
  const options: TourOptions = route
    ? { kind: 'route', route, isStopsOnly }
    : { kind: 'freeRide', mode, guideLine: guideLine ?? undefined };
  const download = useTourDownload(options, position);
  const readiness = useStartReadiness(download);
  const { requestStart, isScheduled, isStarting } = useTourStart(options, readiness);

  const detail = route ? formatKilometres(route.distanceM, language) : i18n.t(`modes.${mode}`);
  const startAction = {
    label: t(`start.${readiness}`),
    icon: 'play',
    isDisabled: access.foreground === 'denied' || !access.isServiceEnabled,
    isLoading: isStarting || (isScheduled && readiness === 'waiting'),
    onPress: requestStart,
  } as const;

  return (
    <SheetLayout
      title={t(`title.${mode}`)}
      subtitle={`${getTourTitle({ route, guideLine }, i18n)} · ${detail}`}
      onClose={onClose}
      footer={<StickyBar action={startAction} />}
    >
      <View>
        {download && (
          <>
            <DownloadProgressRow download={download} />
            <Divider bold />
          </>
        )}
        <LocationCheck position={position} />
        <Divider bold />
        <SoundCheck />
      </View>
      {readiness === 'noPlaces' && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title={t('noPlaces.title')}
          message={t('noPlaces.message')}
        />
      )}
      {isScheduled && readiness !== 'noPlaces' && (
        <>
          <Banner tone="secondary" icon="timer-sand" message={t('scheduled')} />
          <KeepScreenAwake />
        </>
      )}
      <AccessNotices />
      <MissingVoiceNotice />
      {route && (
        <Card>
          <SwitchRow
            icon="map-marker-path"
            title={t('stopsOnly.title')}
            description={t('stopsOnly.description')}
            value={isStopsOnly}
            onChange={setIsStopsOnly}
          />
        </Card>
      )}
    </SheetLayout>
  );
}
