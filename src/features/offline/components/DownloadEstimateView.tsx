import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppButton,
  AppText,
  Banner,
  ListRow,
  ListSection,
  SkeletonBlock,
  SkeletonGroup,
} from '@/shared/components';
import { heights, radii } from '@/shared/design/tokens';
import { describeError } from '@/shared/i18n/describeError';
import { formatFileSize } from '@/shared/i18n/format';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { useDownloadEstimate } from '../hooks/useDownloadEstimate';
import { useDownloadService } from '../hooks/useDownloadService';
import type { DownloadEstimate, DownloadTarget } from '../types';

function SizeLabel({ sizeBytes }: { sizeBytes: number }): ReactElement {
  return (
    <AppText variant="metadata" color="textSecondary">
      {formatFileSize(sizeBytes, useLanguage())}
    </AppText>
  );
}

function EstimateRows({ estimate }: { estimate: DownloadEstimate }): ReactElement {
  const { t } = useTranslation('offline');
  const { estimatedBytes, mapSizeBytes, placeCount } = estimate;
  return (
    <ListSection>
      <ListRow
        icon="volume-high"
        title={t('estimate.media')}
        description={t('estimate.placeCount', { count: placeCount })}
        trailing={<SizeLabel sizeBytes={estimatedBytes - mapSizeBytes} />}
      />
      <ListRow
        icon="map-outline"
        title={t('estimate.map')}
        description={t('estimate.mapDescription')}
        trailing={<SizeLabel sizeBytes={mapSizeBytes} />}
      />
    </ListSection>
  );
}

/** Shows what a download holds and how large it is, before the user starts it. */
export function DownloadEstimateView({ target }: { target: DownloadTarget }): ReactElement {
  const { t, i18n } = useTranslation('offline');
  const language = useLanguage();
  const { startDownload } = useDownloadService();
  const { estimate, error, retryEstimate } = useDownloadEstimate(target);

  if (error) {
    return (
      <Banner
        tone="warning"
        title={t('estimate.failed')}
        message={describeError(error, i18n)}
        action={{ label: t('actions.retry'), onPress: retryEstimate }}
      />
    );
  }
  const size =
    estimate && formatFileSize(estimate.estimatedBytes - estimate.downloadedBytes, language);
  return (
    <>
      {estimate ? (
        <EstimateRows estimate={estimate} />
      ) : (
        <SkeletonGroup>
          <SkeletonBlock height={heights.button * 2.4} borderRadius={radii.card} />
        </SkeletonGroup>
      )}
      <AppButton
        label={size ? t('estimate.confirm', { size }) : t('estimate.loading')}
        icon="tray-arrow-down"
        isDisabled={!estimate}
        onPress={() => void startDownload(target)}
      />
    </>
  );
}
