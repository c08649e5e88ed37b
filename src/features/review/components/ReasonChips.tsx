import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Language } from '@/shared/api';
import { AppText, Touchable } from '@/shared/components';
import { createThemedStyles } from '@/shared/design/theme';
import { heights, radii, spacing } from '@/shared/design/tokens';

const REASON_KEYS = [
  'duplicate',
  'notSight',
  'notFound',
  'private',
  'incomplete',
  'unsuitable',
] as const;

interface ReasonChipsProps {
  /** The contributor's language, in which a chip writes its reason. */
  language: Language;
  value: string;
  onChange: (reason: string) => void;
}

export function ReasonChips({ language, value, onChange }: ReasonChipsProps): ReactElement {
  const { t } = useTranslation('review');
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('reason.presets')} style={styles.group}>
      {REASON_KEYS.map((key) => {
        const reason = t(`reason.texts.${key}`, { lng: language });
        const isSelected = reason === value;
        return (
          <Touchable
            key={key}
            role="radio"
            aria-checked={isSelected}
            hitSlop={(heights.target - heights.chip) / 2}
            onPress={() => onChange(reason)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <AppText variant="chip" color={isSelected ? 'surface' : 'text'}>
              {t(`reason.labels.${key}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.md,
    paddingVertical: 6,
  },
  chip: {
    justifyContent: 'center',
    minHeight: heights.chip,
    backgroundColor: colors.surfaceVariant,
    borderRadius: radii.pill,
    paddingHorizontal: 14,
  },
  selectedChip: { backgroundColor: colors.text },
}));
