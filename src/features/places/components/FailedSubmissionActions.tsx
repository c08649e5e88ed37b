import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSyncQueue } from '@/features/sync/ui';
import type { Place } from '@/shared/api';
import { AppButton, ConfirmSheet } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';

export function FailedSubmissionActions({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation('places');
  const navigation = useRootNavigation();
  const syncQueue = useSyncQueue();
  const [isConfirming, setIsConfirming] = useState(false);
  const { runAction: discardPlace } = useAsyncAction(() => syncQueue.discardItem(place.id));
  return (
    <View style={styles.actions}>
      <AppButton
        label={t('own.editAndResend')}
        tone="primary"
        size="small"
        onPress={() => navigation.navigate('AddPlace', { placeId: place.id })}
        style={styles.action}
      />
      <AppButton
        label={t('own.discard')}
        tone="error"
        size="small"
        onPress={() => setIsConfirming(true)}
        style={styles.action}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('own.discardTitle')}
          message={t('own.discardMessage', { name: place.name })}
          confirmAction={{ label: t('own.discardConfirm'), tone: 'error', onPress: discardPlace }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.md,
    paddingTop: 0,
  },
  action: { flexGrow: 1 },
});
