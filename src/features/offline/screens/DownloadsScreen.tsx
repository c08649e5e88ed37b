import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, ConfirmSheet, EmptyState, Screen, ScreenHeader } from '@/shared/components';
import { artwork } from '@/shared/design/artwork';
import { spacing } from '@/shared/design/tokens';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { formatFileSize } from '@/shared/i18n/format';
import { getLocalizedName } from '@/shared/i18n/localizedName';
import { useLanguage } from '@/shared/i18n/useLanguage';
import type { RootScreenProps } from '@/shared/navigation/screenParams';
import {
  AreaDownloadsCard,
  RouteDownloadCard,
  type RemovalRequest,
} from '../components/DownloadCards';
import { useDownloads } from '../hooks/useDownloads';
import { useDownloadService } from '../hooks/useDownloadService';

export function DownloadsScreen({ navigation }: RootScreenProps<'Downloads'>): ReactElement {
  const { t } = useTranslation('offline');
  const language = useLanguage();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const { measureSizeBytes, removeDownload } = useDownloadService();
  const downloads = useDownloads();
  const areas = downloads.filter(({ source }) => source.kind !== 'line');
  const routes = downloads.flatMap((download) =>
    download.source.kind === 'line'
      ? { download, name: getLocalizedName(download.source, language) }
      : [],
  );
  const hasAreas = measureSizeBytes(areas) > 0;
  const [removalRequest, setRemovalRequest] = useState<RemovalRequest | null>(null);
  const removal = useAsyncAction(async (downloadIds: string[]) => {
    try {
      for (const downloadId of downloadIds) await removeDownload(downloadId);
    } finally {
      setRemovalRequest(null);
    }
  });

  return (
    <Screen color="background">
      <ScreenHeader title={t('title')} />
      {routes.length === 0 && !hasAreas ? (
        <EmptyState
          illustration={artwork.emptyOffline}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('empty.action'),
            icon: 'map-marker-path',
            onPress: () => navigation.popTo('Tabs', { screen: 'Routes' }),
          }}
        />
      ) : (
        <FlatList
          data={routes}
          keyExtractor={({ download }) => download.id}
          renderItem={({ item }) => <RouteDownloadCard {...item} onRemove={setRemovalRequest} />}
          contentContainerStyle={[styles.list, { paddingBottom }]}
          ListHeaderComponent={
            <View accessible style={styles.total}>
              <AppText variant="headline">
                {formatFileSize(measureSizeBytes(downloads), language)}
              </AppText>
              <AppText variant="metadata" color="textSecondary">
                {t('totalCaption')}
              </AppText>
            </View>
          }
          ListFooterComponent={
            hasAreas ? <AreaDownloadsCard areas={areas} onRemove={setRemovalRequest} /> : undefined
          }
        />
      )}
      {removalRequest && (
        <ConfirmSheet
          title={t('removal.title')}
          message={t('removal.message', { name: removalRequest.name })}
          confirmAction={{
            label: t('actions.remove'),
            tone: 'error',
            isLoading: removal.isPending,
            onPress: () => removal.runAction(removalRequest.downloadIds),
          }}
          onCancel={() => setRemovalRequest(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, padding: spacing.lg },
  total: { paddingBottom: spacing.xs },
});
