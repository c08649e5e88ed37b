import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { zPlaceCategory, type PlaceCategory } from '@/shared/api';
import { AppText, Icon, Touchable } from '@/shared/components';
import { categoryIcons } from '@/shared/design/icons';
import { createFloatingStyle, createThemedStyles, useThemeColors } from '@/shared/design/theme';
import { heights, radii, spacing } from '@/shared/design/tokens';

interface CategoryChipsProps {
  value: PlaceCategory[];
  onChange: (categories: PlaceCategory[]) => void;
}

export function CategoryChips({ value, onChange }: CategoryChipsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useThemeColors();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {zPlaceCategory.options.map((category) => {
        const isSelected = value.includes(category);
        const selectedStyle = { backgroundColor: colors[category], borderColor: colors[category] };
        return (
          <Touchable
            key={category}
            role="checkbox"
            aria-label={t(`categories.${category}`)}
            aria-checked={isSelected}
            hitSlop={(heights.target - heights.chip) / 2}
            onPress={() =>
              onChange(
                isSelected ? value.filter((other) => other !== category) : [...value, category],
              )
            }
            style={[styles.chip, isSelected && selectedStyle]}
          >
            <Icon
              name={categoryIcons[category]}
              size={16}
              color={isSelected ? 'surface' : category}
            />
            <AppText
              variant="chip"
              color={isSelected ? 'surface' : 'text'}
              maxFontSizeMultiplier={1.6}
            >
              {t(`categories.${category}`)}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: {
    flexGrow: 1,
    gap: 5,
    paddingHorizontal: spacing.lg,
    paddingTop: 10,
    paddingBottom: spacing.md,
  },
  chip: {
    ...createFloatingStyle(colors),
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    height: heights.chip,
    borderRadius: radii.pill,
    paddingHorizontal: 6,
  },
}));
