import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import {
  AppText,
  Banner,
  ConfirmSheet,
  EmptyState,
  OfflineBanner,
  Screen,
  ScreenHeader,
} from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { useCoreServices } from '@/shared/services/useCoreServices';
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

function QueueNotice(): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const navigation = useRootNavigation();
  const isOnline = useIsOnline();
  const isSessionExpired = useStore(
    useCoreServices().sessionStore,
    ({ profile, sessionToken }) => profile !== null && sessionToken === null,
  );
  if (!isOnline) return <OfflineBanner message={t('notice.offline')} />;
  if (isSessionExpired) {
    const action = {
      label: t('common:actions.signIn'),
      onPress: () => navigation.navigate('SignIn'),
    };
    return <Banner tone="warning" message={t('notice.sessionExpired')} action={action} />;
  }
  return (
    <AppText variant="metadata" color="textSecondary">
      {t('notice.automatic')}
    </AppText>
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
          ListHeaderComponent={QueueNotice}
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

const styles = StyleSheet.create({ list: { gap: spacing.md, padding: spacing.lg } });
