import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppButton, ModalSheet } from '@/shared/components';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { useDownload } from '../hooks/useDownloads';
import { useDownloadService } from '../hooks/useDownloadService';
import { getCompletedPercent, isRunning } from '../services/downloadStatus';
import type { Download, DownloadTarget } from '../types';
import { DownloadEstimateView } from './DownloadEstimateView';
import { DownloadProgressRow } from './DownloadProgressRow';

interface DownloadControlsProps {
  download: Download;
  onClose: () => void;
}

function DownloadControls({ download, onClose }: DownloadControlsProps): ReactElement {
  const { t } = useTranslation('offline');
  const { cancelDownload, removeDownload } = useDownloadService();
  const removal = useAsyncAction(() => {
    onClose();
    return removeDownload(download.id);
  });
  return (
    <>
      <DownloadProgressRow download={download} />
      {download.status === 'complete' && <AppButton label={t('actions.done')} onPress={onClose} />}
      {isRunning(download) ? (
        <AppButton
          label={t('actions.cancel')}
          tone="neutral"
          onPress={() => cancelDownload(download.id)}
        />
      ) : (
        <AppButton label={t('actions.remove')} tone="neutral" onPress={removal.runAction} />
      )}
    </>
  );
}

/** For a sticky bar. It opens a sheet with the size, then the progress, of the target's download. */
export function DownloadButton({ target }: { target: DownloadTarget }): ReactElement {
  const { t } = useTranslation('offline');
  const download = useDownload(target);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isComplete = download?.status === 'complete';
  const percent = download && isRunning(download) ? getCompletedPercent(download) : null;
  const idleLabel = t(isComplete ? 'button.complete' : 'button.start');

  function closeSheet(): void {
    setIsSheetOpen(false);
  }

  return (
    <>
      <AppButton
        label={percent === null ? idleLabel : `${percent}%`}
        accessibilityLabel={percent === null ? idleLabel : t('button.progress', { percent })}
        icon={isComplete ? 'check-circle' : 'tray-arrow-down'}
        tone={percent === null ? 'primary' : 'secondary'}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      {isSheetOpen && (
        <ModalSheet title={t('sheet.title')} subtitle={t('sheet.subtitle')} onClose={closeSheet}>
          {download ? (
            <DownloadControls download={download} onClose={closeSheet} />
          ) : (
            <DownloadEstimateView target={target} />
          )}
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { minWidth: 140, maxWidth: '55%' } });
