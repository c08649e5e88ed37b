import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ListRow } from '@/shared/components';
import { useVisibleStore } from '@/shared/hooks/useVisibleStore';
import { formatFileSize } from '@/shared/i18n/format';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { useDownloadService } from '../hooks/useDownloadService';
import { listDownloads } from '../services/downloadStatus';

export function DownloadsRow(): ReactElement {
  const { t } = useTranslation('offline');
  const language = useLanguage();
  const navigation = useRootNavigation();
  const { store, measureSizeBytes } = useDownloadService();
  const sizeBytes = useVisibleStore(store, (state) => measureSizeBytes(listDownloads(state)));
  return (
    <ListRow
      icon="tray-arrow-down"
      title={t('title')}
      trailing={
        sizeBytes > 0 && (
          <AppText variant="metadata" color="textSecondary">
            {formatFileSize(sizeBytes, language)}
          </AppText>
        )
      }
      hasChevron
      onPress={() => navigation.navigate('Downloads')}
    />
  );
}
