import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { IconName } from '../design/icons';
import { heights, spacing } from '../design/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface ListRowProps {
  icon: IconName;
  title: string;
  description?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Set it on a row that opens another screen. */
  hasChevron?: boolean;
  isDestructive?: boolean;
}

export function ListRow({
  icon,
  title,
  description,
  trailing,
  onPress,
  hasChevron,
  isDestructive,
}: ListRowProps): ReactElement {
  const content = (
    <View style={styles.row}>
      <View style={styles.wrappingContent}>
        <View style={styles.label}>
          <Icon name={icon} size={22} color={isDestructive ? 'error' : 'textSecondary'} />
          <View style={styles.text}>
            <AppText variant="row" color={isDestructive ? 'error' : 'text'}>
              {title}
            </AppText>
            {description !== undefined && (
              <AppText variant="metadata" color="textSecondary">
                {description}
              </AppText>
            )}
          </View>
        </View>
        {trailing}
      </View>
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </View>
  );
  if (!onPress) return content;
  return (
    <TouchableRipple role="button" onPress={() => onPress()}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: heights.button,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  // On a narrow screen or with a large font, the trailing control moves below the label.
  wrappingContent: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  label: {
    flexGrow: 1,
    flexBasis: 108,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
