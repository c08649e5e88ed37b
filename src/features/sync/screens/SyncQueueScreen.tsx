import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AppText,
  ConfirmSheet,
  EmptyState,
  OfflineBanner,
  Screen,
  ScreenHeader,
} from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { SessionExpiredBanner } from '../components/SessionExpiredBanner';
import { SyncItemCard } from '../components/SyncItemCard';
import { useSyncItems } from '../hooks/useSyncItems';
import { useSyncQueue } from '../hooks/useSyncQueue';
import type { SyncItem } from '../types';

function sortFailedFirst(items: SyncItem[]): SyncItem[] {
  return [
    ...items.filter(({ status }) => status === 'failed'),
    ...items.filter(({ status }) => status !== 'failed'),
  ];
}

function QueueNotices(): ReactElement {
  const { t } = useTranslation('sync');
  return (
    <View style={styles.notices}>
      <OfflineBanner />
      <SessionExpiredBanner />
      <AppText variant="metadata" color="textSecondary">
        {t('notice.automatic')}
      </AppText>
    </View>
  );
}

export function SyncQueueScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const syncQueue = useSyncQueue();
  const items = useSyncItems();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const [selectedRecordId, setSelectedRecordId] = useState<string | null>(null);
  const selectedItem = items.find(({ recordId }) => recordId === selectedRecordId);
  const discard = useAsyncAction((recordId: string) => {
    setSelectedRecordId(null);
    return syncQueue.discardItem(recordId);
  });

  return (
    <Screen color="background">
      <ScreenHeader title={t('title')} />
      {items.length === 0 ? (
        <EmptyState
          illustration="cloud-check-outline"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      ) : (
        <FlatList
          data={sortFailedFirst(items)}
          keyExtractor={({ recordId }) => recordId}
          ListHeaderComponent={QueueNotices}
          renderItem={({ item }) => (
            <SyncItemCard item={item} onDiscard={() => setSelectedRecordId(item.recordId)} />
          )}
          contentContainerStyle={[styles.list, { paddingBottom }]}
        />
      )}
      {selectedItem && (
        <ConfirmSheet
          title={t('discard.title')}
          message={t(`discard.messages.${selectedItem.kind}`)}
          confirmAction={{
            label: t('discard.confirm'),
            tone: 'error',
            onPress: () => discard.runAction(selectedItem.recordId),
          }}
          onCancel={() => setSelectedRecordId(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.md },
  list: { gap: spacing.md, padding: spacing.lg },
});
