import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppButton, AppText } from '@/shared/components';
import { heights, spacing } from '@/shared/design/tokens';
import { MAX_STOP_COUNT, MIN_STOP_COUNT } from '../../services/routeRules';

interface StopListHeaderProps {
  stopCount: number;
  onReverse: () => void;
}

export function StopListHeader({ stopCount, onReverse }: StopListHeaderProps): ReactElement {
  const { t } = useTranslation('routes');
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText role="heading" aria-live="polite" variant="section">
          {t('stopCount', { count: stopCount })}
        </AppText>
        <AppText variant="metadata" color="textSecondary">
          {t('editor.limits', { min: MIN_STOP_COUNT, max: MAX_STOP_COUNT })}
        </AppText>
      </View>
      {stopCount > 1 && (
        <AppButton
          label={t('editor.reverse')}
          icon="swap-vertical"
          tone="link"
          size="small"
          onPress={onReverse}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: heights.target,
    marginVertical: -spacing.sm,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  button: { paddingRight: 0 },
});
