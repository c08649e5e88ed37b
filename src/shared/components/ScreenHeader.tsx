import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../design/theme';
import { heights, spacing } from '../design/tokens';
import { useRootNavigation } from '../navigation/useRootNavigation';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  /** `none` is the large title of a tab. */
  leading?: 'back' | 'close' | 'none';
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  leading = 'back',
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const isTab = leading === 'none';
  return (
    <View style={[!isTab && styles.surface, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={[styles.row, isTab && styles.tabRow]}>
        {!isTab && (
          <IconButton
            icon={leading === 'back' ? 'arrow-left' : 'close'}
            label={t(`actions.${leading}`)}
            onPress={navigation.goBack}
          />
        )}
        <AppText
          role="heading"
          variant={isTab ? 'headline' : 'title'}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        {trailing}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: { backgroundColor: colors.surface },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: heights.button,
    paddingHorizontal: spacing.xs,
  },
  tabRow: { paddingLeft: spacing.lg },
  title: { flex: 1 },
}));
