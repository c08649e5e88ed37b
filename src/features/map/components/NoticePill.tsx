import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '@/shared/components';
import type { IconName } from '@/shared/design/icons';
import { createThemedStyles, FLOATING_SHADOW } from '@/shared/design/theme';
import { heights, radii, spacing } from '@/shared/design/tokens';

interface NoticePillProps {
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A warning that can last for days, so it covers less of the map than a banner. */
export function NoticePill({ icon, message, action }: NoticePillProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Icon name={icon} size={20} color="warning" />
      <AppText
        role="alert"
        aria-live="polite"
        variant="metadataStrong"
        color="warning"
        maxFontSizeMultiplier={1.4}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText
            variant="metadataStrong"
            color="warning"
            maxFontSizeMultiplier={1.4}
            style={styles.actionLabel}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    backgroundColor: colors.warningContainer,
    borderRadius: radii.field,
    boxShadow: FLOATING_SHADOW,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minHeight: heights.target,
    minWidth: heights.target,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
