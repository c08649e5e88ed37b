import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, ConfirmSheet, IconButton, useToast } from '@/shared/components';
import { createThemedStyles } from '@/shared/design/theme';
import { spacing } from '@/shared/design/tokens';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { useTripService } from '../hooks/useTripService';
import { getTripName } from '../services/tripSummary';
import type { LocalTrip } from '../types';

interface TripDetailBarProps {
  trip: LocalTrip;
  isSummary: boolean;
  /** Once the map has scrolled away, the bar gets a background and the trip's name. */
  isOpaque: boolean;
  onClose: () => void;
}

export function TripDetailBar({
  trip,
  isSummary,
  isOpaque,
  onClose,
}: TripDetailBarProps): ReactElement {
  const { t, i18n } = useTranslation(['trips', 'common']);
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + spacing.xs;
  const tripService = useTripService();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const variant = isOpaque ? 'plain' : 'floating';
  const deletion = useAsyncAction(async () => {
    setIsConfirming(false);
    await tripService.deleteTrip(trip);
    onClose();
    showToast(t('deletion.done'));
  });

  return (
    <View
      pointerEvents={isOpaque ? 'auto' : 'box-none'}
      style={[styles.bar, isOpaque && styles.opaqueBar, { paddingTop }]}
    >
      <IconButton
        icon={isSummary ? 'close' : 'arrow-left'}
        variant={variant}
        label={t(isSummary ? 'common:actions.close' : 'common:actions.back')}
        onPress={onClose}
      />
      {isOpaque && (
        <AppText variant="section" numberOfLines={1} style={styles.title}>
          {getTripName(trip, i18n)}
        </AppText>
      )}
      <IconButton
        icon="trash-can-outline"
        variant={variant}
        label={t('deletion.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('deletion.title')}
          message={t(trip.ownerId === null ? 'deletion.guestMessage' : 'deletion.accountMessage')}
          confirmAction={{
            label: t('common:actions.delete'),
            tone: 'error',
            onPress: deletion.runAction,
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  opaqueBar: {
    backgroundColor: colors.surface,
    borderBottomColor: colors.divider,
    borderBottomWidth: 1,
  },
  title: { flex: 1, marginHorizontal: spacing.md },
}));
