import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppButton, AppText, Card, IconButton, IconTile } from '@/shared/components';
import type { IconName } from '@/shared/design/icons';
import { spacing } from '@/shared/design/tokens';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { useSyncQueue } from '../hooks/useSyncQueue';
import type { SyncItem, SyncKind } from '../types';
import { SyncStatusBadge } from './SyncStatusBadge';

const KIND_ICONS: Record<SyncKind, IconName> = {
  saveTrip: 'flag-variant-outline',
  deleteTrip: 'flag-variant-off-outline',
  saveRoute: 'map-marker-path',
  deleteRoute: 'map-marker-remove-outline',
  submitPlace: 'map-marker-plus-outline',
  sendFeedback: 'message-text-outline',
  updateProfile: 'account-outline',
};

interface SyncItemCardProps {
  item: SyncItem;
  onDiscard: () => void;
}

function RefusalDetails({ item: { kind, recordId, errorCode } }: { item: SyncItem }): ReactElement {
  const { t } = useTranslation(['sync', 'common', 'errors']);
  const navigation = useRootNavigation();
  const syncQueue = useSyncQueue();
  const retry = useAsyncAction(() => syncQueue.retryItem(recordId));
  const editorOpeners: Partial<Record<SyncKind, () => void>> = {
    saveRoute: () => navigation.navigate('RouteEditor', { routeId: recordId }),
    submitPlace: () => navigation.navigate('AddPlace', { placeId: recordId }),
    sendFeedback: () => navigation.navigate('Feedback', { feedbackId: recordId }),
    updateProfile: () => navigation.navigate('Account'),
  };
  const openEditor = editorOpeners[kind];
  return (
    <>
      <AppText variant="metadata">{t(`errors:api.${errorCode ?? 'unexpected_response'}`)}</AppText>
      <View style={styles.actions}>
        {openEditor && (
          <AppButton
            label={t('common:actions.edit')}
            icon="pencil-outline"
            tone="primary"
            size="small"
            onPress={openEditor}
            style={styles.action}
          />
        )}
        <AppButton
          label={t('resubmit')}
          icon="refresh"
          tone="neutral"
          size="small"
          onPress={retry.runAction}
          style={styles.action}
        />
      </View>
    </>
  );
}

export function SyncItemCard({ item, onDiscard }: SyncItemCardProps): ReactElement {
  const { t } = useTranslation('sync');
  const { kind, label, recordId, status } = item;
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon={KIND_ICONS[kind]} tone={status === 'failed' ? 'error' : 'neutral'} />
        <View style={styles.text}>
          <AppText variant="metadata" color="textSecondary">
            {t(`kinds.${kind}`)}
          </AppText>
          <AppText variant="label" numberOfLines={2} style={styles.label}>
            {label}
          </AppText>
          <SyncStatusBadge recordId={recordId} />
        </View>
        <IconButton
          icon="trash-can-outline"
          color="textSecondary"
          label={t('discard.label', { name: label })}
          isDisabled={status === 'sending'}
          onPress={onDiscard}
        />
      </View>
      {status === 'failed' && <RefusalDetails item={item} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  summary: { flexDirection: 'row' },
  text: { flex: 1, alignItems: 'flex-start', marginLeft: spacing.md },
  label: { alignSelf: 'stretch', marginBottom: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
