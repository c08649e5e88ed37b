import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LatLon } from '@/platform';
import { Icon } from '@/shared/components';
import { measureBearingDeg } from '@/shared/geo';

interface DirectionArrowProps {
  from: LatLon;
  to: LatLon;
  size: number;
}

/** Points from `from` to `to` as on the map, where north is up. */
export function DirectionArrow({ from, to, size }: DirectionArrowProps): ReactElement {
  return (
    <View style={{ transform: [{ rotate: `${Math.round(measureBearingDeg(from, to))}deg` }] }}>
      <Icon name="navigation" size={size} color="secondary" />
    </View>
  );
}
