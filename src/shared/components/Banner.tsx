import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '../design/icons';
import { useThemeColors } from '../design/theme';
import { heights, radii, spacing, tones } from '../design/tokens';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { ButtonAction } from './AppButton';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const DEFAULT_ICONS = {
  warning: 'alert-outline',
  error: 'alert-circle-outline',
  secondary: 'information-outline',
  primary: 'check-circle-outline',
} as const;

interface BannerProps {
  tone: keyof typeof DEFAULT_ICONS;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: Omit<ButtonAction, 'icon'>;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  tone,
  title,
  message,
  icon = DEFAULT_ICONS[tone],
  action,
  style,
}: BannerProps): ReactElement {
  const colors = useThemeColors();
  const { foreground, background } = tones[tone];
  useAnnouncement(tone === 'error' || tone === 'warning' ? (message ?? title) : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} color={foreground} size={22} />
      <View style={styles.content}>
        <View accessible role="alert" style={styles.text}>
          {title !== undefined && (
            <AppText variant="label" color={foreground}>
              {title}
            </AppText>
          )}
          {message !== undefined && (
            <AppText variant="metadata" color={foreground}>
              {message}
            </AppText>
          )}
        </View>
        {action && (
          <Touchable
            onPress={action.onPress}
            style={[styles.action, { borderColor: colors[foreground] }]}
          >
            <AppText variant="label" color={foreground}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    borderRadius: radii.card,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  content: { flex: 1, gap: spacing.sm },
  text: { gap: 2 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: heights.target,
    borderRadius: radii.field,
    borderWidth: 1,
    paddingHorizontal: spacing.lg,
  },
});
