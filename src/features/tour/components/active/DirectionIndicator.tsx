import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { IconTile } from '@/shared/components';
import { durationsMs } from '@/shared/design/tokens';
import { normalizeAngleDeg } from '@/shared/geo';

interface DirectionIndicatorProps {
  /** Clockwise from straight ahead. */
  directionDeg: number;
  size: number;
}

function getDirectionName(directionDeg: number): 'ahead' | 'behind' | 'left' | 'right' {
  const angleDeg = normalizeAngleDeg(directionDeg);
  if (Math.abs(angleDeg) <= 45) return 'ahead';
  if (Math.abs(angleDeg) >= 135) return 'behind';
  return angleDeg > 0 ? 'right' : 'left';
}

export function DirectionIndicator({ directionDeg, size }: DirectionIndicatorProps): ReactElement {
  const { t } = useTranslation('tour');
  const rotationDeg = useSharedValue(directionDeg);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotationDeg.get()}deg` }],
  }));

  useEffect(() => {
    const shortestTurnDeg = normalizeAngleDeg(directionDeg - rotationDeg.get());
    rotationDeg.set(
      withTiming(rotationDeg.get() + shortestTurnDeg, { duration: durationsMs.arrow }),
    );
  }, [directionDeg, rotationDeg]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t(`directions.${getDirectionName(directionDeg)}`)}
      style={rotationStyle}
    >
      <IconTile icon="navigation" tone="primary" size={size} />
    </Animated.View>
  );
}
