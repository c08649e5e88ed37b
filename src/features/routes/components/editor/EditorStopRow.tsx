import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Sortable from 'react-native-sortables';
import type { RouteStop } from '@/shared/api';
import { AppText, Icon, IconButton, Touchable } from '@/shared/components';
import { createThemedStyles } from '@/shared/design/theme';
import { heights, radii, spacing } from '@/shared/design/tokens';
import { useStopTexts } from '../../hooks/useStopTexts';
import { StopNumber } from '../StopNumber';

interface EditorStopRowProps {
  stop: RouteStop;
  index: number;
  isLast: boolean;
  /** A selected row shows move buttons, the alternative to dragging. */
  isSelected: boolean;
  isDragged: boolean;
  onPress: () => void;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
}

export function EditorStopRow({
  stop,
  index,
  isLast,
  isSelected,
  isDragged,
  onPress,
  onMove,
  onRemove,
}: EditorStopRowProps): ReactElement {
  const { t } = useTranslation(['routes', 'common']);
  const styles = useStyles();
  const { name, detail } = useStopTexts(stop, t(`common:categories.${stop.category}`));

  function moveToIndex(toIndex: number): void {
    onMove(toIndex);
    AccessibilityInfo.announceForAccessibility(
      t('editor.stopLabel', { number: toIndex + 1, name }),
    );
  }

  return (
    <View
      style={[
        styles.row,
        index === 0 && styles.firstRow,
        isLast && styles.lastRow,
        (isSelected || isDragged) && styles.activeRow,
      ]}
    >
      <Sortable.Handle style={styles.handle}>
        <Icon name="drag-horizontal-variant" color="textSecondary" />
      </Sortable.Handle>
      <Touchable
        aria-label={`${t('editor.stopLabel', { number: index + 1, name })}, ${detail}`}
        aria-expanded={isSelected}
        accessibilityHint={t('editor.stopHint')}
        onPress={onPress}
        style={styles.content}
      >
        <StopNumber index={index} isFilled={stop.isAvailable} />
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="metadata" color="textSecondary">
            {detail}
          </AppText>
        </View>
      </Touchable>
      {isSelected ? (
        <>
          <IconButton
            icon="arrow-up"
            color="secondary"
            label={t('editor.moveUp', { name })}
            isDisabled={index === 0}
            onPress={() => moveToIndex(index - 1)}
          />
          <IconButton
            icon="arrow-down"
            color="secondary"
            label={t('editor.moveDown', { name })}
            isDisabled={isLast}
            onPress={() => moveToIndex(index + 1)}
          />
        </>
      ) : (
        <IconButton
          icon="minus-circle-outline"
          color="textSecondary"
          label={t('editor.removeStop', { name })}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderTopColor: colors.surface,
    borderWidth: 1,
  },
  firstRow: {
    borderTopColor: colors.divider,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  activeRow: {
    borderColor: colors.primary,
    borderTopColor: colors.primary,
    borderRadius: radii.card,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  handle: {
    width: heights.target,
    height: heights.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
}));
