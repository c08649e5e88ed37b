import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Polygon, Polyline } from 'react-native-svg';
import { AppText } from '@/shared/components';
import { useThemeColors } from '@/shared/design/theme';
import { spacing } from '@/shared/design/tokens';
import { formatKilometres, formatNumber, formatQuantity } from '@/shared/i18n/format';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { createElevationProfile } from '../services/elevationProfile';
import type { TrackPoint } from '../types';
import { SectionHeading } from './SectionHeading';

const CHART_WIDTH = 300;
const CHART_HEIGHT = 88;
const AXIS_STEP_M = 10;
/** A narrower range would draw GPS noise on flat ground as hills. */
const MIN_AXIS_RANGE_M = 50;

interface ElevationChartProps {
  points: TrackPoint[];
  /** The trip's own figure, which excludes GPS drift while standing. */
  distanceM: number;
}

export const ElevationChart = memo(function ElevationChart({
  points,
  distanceM,
}: ElevationChartProps): ReactElement | null {
  const { t } = useTranslation('trips');
  const language = useLanguage();
  const colors = useThemeColors();
  const profile = createElevationProfile(points);
  if (!profile) return null;

  const { chartPoints, minElevationM, maxElevationM, ascentM, descentM } = profile;
  const axisMinM = (Math.round(minElevationM / AXIS_STEP_M) - 1) * AXIS_STEP_M;
  const axisMaxM = Math.max(
    axisMinM + MIN_AXIS_RANGE_M,
    (Math.round(maxElevationM / AXIS_STEP_M) + 1) * AXIS_STEP_M,
  );
  const line = chartPoints
    .map(({ distanceFraction, elevationM }) => [
      distanceFraction * CHART_WIDTH,
      (CHART_HEIGHT * (axisMaxM - elevationM)) / (axisMaxM - axisMinM),
    ])
    .join(' ');

  function formatMetres(valueM: number): string {
    return formatQuantity({ value: formatNumber(valueM, language), unit: 'm' });
  }

  return (
    <View style={styles.section}>
      <SectionHeading
        title={t('elevation.title')}
        detail={t('elevation.totals', {
          ascent: formatMetres(ascentM),
          descent: formatMetres(descentM),
        })}
      />
      <View
        accessible
        role="img"
        aria-label={t('elevation.label', {
          min: formatMetres(minElevationM),
          max: formatMetres(maxElevationM),
        })}
        style={styles.chart}
      >
        <View style={styles.elevationAxis}>
          <AppText variant="caption" color="textSecondary">
            {formatMetres(axisMaxM)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatMetres(axisMinM)}
          </AppText>
        </View>
        <View style={styles.plot}>
          <Svg
            width="100%"
            height={CHART_HEIGHT}
            viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`}
            preserveAspectRatio="none"
          >
            {[0.5, CHART_HEIGHT / 2].map((y) => (
              <Line key={y} x1={0} x2={CHART_WIDTH} y1={y} y2={y} stroke={colors.divider} />
            ))}
            <Polygon
              points={`0,${CHART_HEIGHT} ${line} ${CHART_WIDTH},${CHART_HEIGHT}`}
              fill={colors.secondaryContainer}
            />
            <Polyline
              points={line}
              fill="none"
              stroke={colors.secondary}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          </Svg>
          <View style={styles.distanceAxis}>
            {[0, 0.5, 1].map((fraction) => (
              <AppText key={fraction} variant="caption" color="textSecondary">
                {formatKilometres(distanceM * fraction, language)}
              </AppText>
            ))}
          </View>
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  chart: { flexDirection: 'row', gap: spacing.sm },
  elevationAxis: { height: CHART_HEIGHT, justifyContent: 'space-between' },
  plot: { flex: 1, gap: spacing.xs },
  distanceAxis: { flexDirection: 'row', justifyContent: 'space-between' },
});
