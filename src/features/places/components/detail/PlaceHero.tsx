import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Place } from '@/shared/api';
import { AppText } from '@/shared/components';
import { createThemedStyles } from '@/shared/design/theme';
import { spacing } from '@/shared/design/tokens';
import { PlaceImage } from '../PlaceImage';

export function useHeroHeight(): number {
  return Math.min(236, useWindowDimensions().height * 0.28);
}

export function PlaceHero({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation('places');
  const styles = useStyles();
  return (
    <View>
      <PlaceImage place={place} style={{ height: useHeroHeight() }} />
      {Boolean(place.photoPath && place.photoCredit) && (
        <View style={styles.creditRow}>
          <AppText
            variant="caption"
            color="white"
            maxFontSizeMultiplier={1.3}
            style={styles.credit}
          >
            {t('detail.photoCredit', { credit: place.photoCredit })}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  creditRow: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    alignItems: 'flex-end',
  },
  credit: {
    maxWidth: '100%',
    backgroundColor: `${colors.photoShade}CC`,
    borderRadius: 6,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
}));
