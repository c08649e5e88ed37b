import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components';
import { useThemeColors } from '@/shared/design/theme';
import { heights, spacing } from '@/shared/design/tokens';
import { formatDistance } from '@/shared/i18n/format';
import { useSettings } from '../hooks/useSettings';
import { useUpdateSettings } from '../hooks/useUpdateSettings';
import {
  BIKE_TRIGGER_RADIUS_M,
  getTriggerRadiusM,
  MAX_TRIGGER_RADIUS_M,
  MIN_TRIGGER_RADIUS_M,
  WALK_TRIGGER_RADIUS_M,
} from '../services/triggerRadius';
import { ChoiceRow } from './ChoiceRow';

const RADIUS_STEP_M = 10;

export function TriggerRadiusSetting(): ReactElement {
  const { t } = useTranslation('settings');
  const { triggerRadiusM, defaultMode } = useSettings((settings) => settings);
  const updateSettings = useUpdateSettings();
  return (
    <View>
      <ChoiceRow
        icon="radar"
        title={t('triggerRadius.title')}
        values={['auto', 'custom'] as const}
        getLabel={(choice) => t(`triggerRadius.${choice}`)}
        value={triggerRadiusM === null ? 'auto' : 'custom'}
        onChange={(choice) =>
          updateSettings({
            triggerRadiusM:
              choice === 'auto' ? null : getTriggerRadiusM(defaultMode, triggerRadiusM),
          })
        }
      />
      <View style={styles.details}>
        {triggerRadiusM !== null && <RadiusSlider radiusM={triggerRadiusM} />}
        <AppText variant="metadata" color="textSecondary">
          {t('triggerRadius.autoHint', {
            walkM: WALK_TRIGGER_RADIUS_M,
            bikeM: BIKE_TRIGGER_RADIUS_M,
          })}
        </AppText>
      </View>
    </View>
  );
}

function RadiusSlider({ radiusM }: { radiusM: number }): ReactElement {
  const { t } = useTranslation('settings');
  const colors = useThemeColors();
  const language = useSettings((settings) => settings.language);
  const updateSettings = useUpdateSettings();
  // A drag is stored and synced once, at its end. A screen reader changes the value without a drag.
  const [draggedRadiusM, setDraggedRadiusM] = useState<number | null>(null);

  function commitRadius(triggerRadiusM: number): void {
    setDraggedRadiusM(null);
    updateSettings({ triggerRadiusM: Math.round(triggerRadiusM) });
  }

  return (
    <>
      <AppText variant="metadataStrong">
        {t('triggerRadius.current', {
          distance: formatDistance(draggedRadiusM ?? radiusM, language),
        })}
      </AppText>
      <View style={styles.sliderRow}>
        <AppText variant="caption" color="textSecondary">
          {formatDistance(MIN_TRIGGER_RADIUS_M, language)}
        </AppText>
        <Slider
          accessibilityLabel={t('triggerRadius.title')}
          minimumValue={MIN_TRIGGER_RADIUS_M}
          maximumValue={MAX_TRIGGER_RADIUS_M}
          step={RADIUS_STEP_M}
          value={radiusM}
          onSlidingStart={setDraggedRadiusM}
          onValueChange={draggedRadiusM === null ? commitRadius : setDraggedRadiusM}
          onSlidingComplete={commitRadius}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <AppText variant="caption" color="textSecondary">
          {formatDistance(MAX_TRIGGER_RADIUS_M, language)}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  sliderRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  slider: { flex: 1, height: heights.target },
});
