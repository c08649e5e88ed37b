import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppButton, AppText, Icon, IconTile, ProgressBar } from '@/shared/components';
import { fontFamilies, heights, spacing } from '@/shared/design/tokens';
import { formatFileSize, formatNumber } from '@/shared/i18n/format';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { useDownloadService } from '../hooks/useDownloadService';
import { getCompletedPercent, isRunning } from '../services/downloadStatus';
import type { Download } from '../types';

const BYTES_PER_MEGABYTE = 1_000_000;

const APPEARANCES = {
  planning: { icon: 'tray-arrow-down', tone: 'secondary', action: null },
  downloading: { icon: 'tray-arrow-down', tone: 'secondary', action: null },
  complete: { icon: 'tray-arrow-down', tone: 'primary', action: null },
  awaitingConsent: { icon: 'signal-cellular-2', tone: 'warning', action: 'useMobileData' },
  offline: { icon: 'cloud-off-outline', tone: 'warning', action: null },
  storageFull: { icon: 'alert-circle-outline', tone: 'error', action: 'retry' },
  failed: { icon: 'alert-outline', tone: 'warning', action: 'retry' },
  cancelled: { icon: 'pause', tone: 'neutral', action: 'resume' },
} as const;

function getPhase({ status, interruption }: Download): keyof typeof APPEARANCES {
  return status === 'interrupted' ? (interruption ?? 'failed') : status;
}

function ProgressIndicator({ download }: { download: Download }): ReactElement | null {
  if (download.status === 'complete') return <Icon name="check-circle" size={28} color="primary" />;
  if (download.status !== 'downloading') return null;
  return (
    <AppText variant="label" color="secondary" style={styles.percent}>
      {getCompletedPercent(download)}%
    </AppText>
  );
}

interface DownloadProgressRowProps {
  download: Download;
  /** Replaces the heading, which by default names the download's state. */
  title?: string;
  /** Replaces the percentage and the check mark. */
  trailing?: ReactNode;
}

/** A download's state, with the button that continues it when it has stopped. */
export function DownloadProgressRow({
  download,
  title,
  trailing,
}: DownloadProgressRowProps): ReactElement {
  const { t } = useTranslation('offline');
  const language = useLanguage();
  const { resumeDownload } = useDownloadService();
  const { id, clipCount, cachedClipCount, downloadedBytes, estimatedBytes } = download;
  const phase = getPhase(download);
  const { icon, tone, action } = APPEARANCES[phase];
  const heading = title ?? t(`phases.${phase}.title`);
  const hasNoClips = clipCount === 0 && (phase === 'downloading' || phase === 'complete');
  const detailKey = hasNoClips
    ? (`phases.${phase}.detailWithoutClips` as const)
    : (`phases.${phase}.detail` as const);
  const detail = t(detailKey, {
    clips: t('clipCount', { count: clipCount }),
    clipProgress: t('clipProgress', { cachedClipCount, count: clipCount }),
    downloadedMegabytes: formatNumber(downloadedBytes / BYTES_PER_MEGABYTE, language, 1),
    totalMegabytes: formatNumber(estimatedBytes / BYTES_PER_MEGABYTE, language, 1),
    downloadedSize: formatFileSize(downloadedBytes, language),
    totalSize: formatFileSize(estimatedBytes, language),
    missingSize: formatFileSize(estimatedBytes - downloadedBytes, language),
  });

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <View accessible style={styles.text}>
          <AppText variant="label" numberOfLines={2} aria-live="polite">
            {heading}
          </AppText>
          <AppText variant="metadata" color="textSecondary">
            {detail}
          </AppText>
        </View>
        {trailing ?? <ProgressIndicator download={download} />}
      </View>
      {isRunning(download) && (
        <View style={styles.indented}>
          <ProgressBar fraction={getCompletedPercent(download) / 100} label={heading} />
        </View>
      )}
      {action && (
        <AppButton
          label={t(`actions.${action}`)}
          tone="secondary"
          size="small"
          onPress={() => void resumeDownload(id, { isMeteredAllowed: action === 'useMobileData' })}
          style={styles.indented}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  percent: { fontFamily: fontFamilies.mono },
  indented: { marginLeft: heights.target + spacing.md },
});
