import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../design/theme';
import { radii, spacing } from '../design/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isFullWidth?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isFullWidth = false,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={spacing.xs}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isFullWidth && styles.growingSegment,
              isSelected && styles.selectedSegment,
            ]}
          >
            <AppText
              variant="metadataStrong"
              color={isSelected ? 'primaryStrong' : 'textSecondary'}
            >
              {option.label}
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
    maxWidth: '100%',
    backgroundColor: colors.surfaceVariant,
    borderRadius: radii.field,
    padding: spacing.xs,
  },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 40,
    minWidth: 64,
    borderColor: colors.transparent,
    borderRadius: 9,
    borderWidth: 2,
    paddingHorizontal: spacing.sm,
  },
  growingSegment: { flexGrow: 1 },
  selectedSegment: { backgroundColor: colors.surface, borderColor: colors.primary },
}));
