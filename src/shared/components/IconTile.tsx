import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../design/icons';
import { useThemeColors } from '../design/theme';
import { heights, radii, tones, type Tone } from '../design/tokens';
import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone: Tone;
  size?: number;
}

export function IconTile({ icon, tone, size = heights.target }: IconTileProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: useThemeColors()[background] },
      ]}
    >
      <Icon name={icon} color={foreground} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
