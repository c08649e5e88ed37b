import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRequireSignIn } from '@/features/account/ui';
import { IconButton } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';

interface MapButtonsProps {
  onAddPlacePress: () => void;
  /** Omit it while location is unavailable. */
  onLocatePress?: () => void;
}

/** Fills the free height between the header and the main actions, and lets touches through. */
export function MapButtons({ onAddPlacePress, onLocatePress }: MapButtonsProps): ReactElement {
  const { t } = useTranslation(['map', 'places']);
  const requireSignIn = useRequireSignIn();
  return (
    <View style={styles.column}>
      <IconButton
        icon="map-marker-plus-outline"
        variant="floating"
        label={t('places:add.title')}
        onPress={() => requireSignIn(onAddPlacePress)}
      />
      {onLocatePress && (
        <IconButton
          icon="crosshairs-gps"
          variant="floating"
          color="secondary"
          label={t('locate')}
          onPress={onLocatePress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
});
