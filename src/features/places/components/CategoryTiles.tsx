import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { zPlaceCategory, type PlaceCategory } from '@/shared/api';
import { AppText, Icon, Touchable } from '@/shared/components';
import { categoryArtwork } from '@/shared/design/artwork';
import { createThemedStyles } from '@/shared/design/theme';
import { radii, spacing } from '@/shared/design/tokens';
import { FieldError } from './FieldError';

/** Below this window width, divided by the font scale, four labels do not fit in one row. */
const MIN_SINGLE_ROW_WIDTH = 350;

interface CategoryTilesProps {
  value: PlaceCategory | null;
  onChange: (category: PlaceCategory) => void;
  errorMessage?: string;
}

export function CategoryTiles({ value, onChange, errorMessage }: CategoryTilesProps): ReactElement {
  const { t } = useTranslation(['places', 'common']);
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < MIN_SINGLE_ROW_WIDTH ? '40%' : '20%';
  return (
    <View style={styles.field}>
      <AppText variant="label">{t('form.category')}</AppText>
      <FieldError message={errorMessage} />
      <View role="radiogroup" aria-label={t('form.category')} style={styles.tiles}>
        {zPlaceCategory.options.map((category) => {
          const isSelected = category === value;
          return (
            <Touchable
              key={category}
              role="radio"
              aria-label={t(`common:categories.${category}`)}
              aria-checked={isSelected}
              onPress={() => onChange(category)}
              style={[styles.tile, isSelected && styles.selectedTile, { flexBasis }]}
            >
              <Image aria-hidden source={categoryArtwork[category]} style={styles.artwork} />
              <AppText
                variant="chip"
                color={isSelected ? 'primaryStrong' : 'text'}
                isCentered
                style={styles.label}
              >
                {t(`common:categories.${category}`)}
              </AppText>
              <View
                style={[
                  StyleSheet.absoluteFill,
                  styles.border,
                  isSelected && styles.selectedBorder,
                ]}
              />
              {isSelected && (
                <View style={styles.check}>
                  <Icon name="check" size={16} color="onPrimary" />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, borderRadius: radii.field, overflow: 'hidden' },
  selectedTile: { backgroundColor: colors.primaryContainer },
  artwork: { height: 58 },
  label: { paddingVertical: 6 },
  border: { borderColor: colors.divider, borderRadius: radii.field, borderWidth: 1 },
  selectedBorder: { borderColor: colors.primary, borderWidth: 3 },
  check: {
    position: 'absolute',
    top: 6,
    right: 6,
    backgroundColor: colors.primary,
    borderRadius: radii.pill,
    padding: 2,
  },
}));
