import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/shared/components';
import { createThemedStyles } from '@/shared/design/theme';
import { radii } from '@/shared/design/tokens';

interface StopNumberProps {
  /** Zero-based. Null draws an empty circle. */
  index: number | null;
  isFilled: boolean;
}

export function StopNumber({ index, isFilled }: StopNumberProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isFilled ? styles.filled : styles.hollow]}>
      {index !== null && (
        <AppText
          variant="metadataStrong"
          color={isFilled ? 'surface' : 'textSecondary'}
          maxFontSizeMultiplier={1.2}
        >
          {index + 1}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.primaryStrong },
  hollow: { backgroundColor: colors.surface, borderColor: colors.outline, borderWidth: 2 },
}));
