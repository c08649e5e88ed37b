import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapViewProps } from '@/platform';
import { useThemeColors, useThemeName } from '../design/theme';
import { durationsMs } from '../design/tokens';
import { useCoreServices } from '../services/useCoreServices';
import { MapAttribution } from './MapAttribution';
import { mapImages } from './mapImages';
import { useMapStyle } from './useMapStyle';

interface AppMapProps extends Pick<
  MapViewProps,
  'overlays' | 'camera' | 'onViewportChange' | 'onGestureStart' | 'onMapPress'
> {
  isInteractive?: boolean;
  /** Set it on a map that reaches under the status bar. */
  hasStatusBarShade?: boolean;
  /** Moves the attribution from the bottom left corner when other content covers that. */
  attributionStyle?: StyleProp<ViewStyle>;
  style?: StyleProp<ViewStyle>;
  /** Absolutely positioned controls. */
  children?: ReactNode;
}

export function AppMap({
  isInteractive = true,
  hasStatusBarShade = false,
  attributionStyle,
  style,
  children,
  ...mapViewProps
}: AppMapProps): ReactElement {
  const { MapView } = useCoreServices().adapters;
  const { mapEarth } = useThemeColors();
  const mapStyle = useMapStyle();
  const images = mapImages[useThemeName()];
  const cameraDurationMs = useReducedMotion() ? 0 : durationsMs.camera;
  return (
    <View style={[styles.container, { backgroundColor: mapEarth }, style]}>
      <MapView
        {...mapViewProps}
        mapStyle={mapStyle}
        images={images}
        cameraDurationMs={cameraDurationMs}
        isInteractive={isInteractive}
      />
      {hasStatusBarShade && (
        <LinearGradient colors={[`${mapEarth}F2`, `${mapEarth}00`]} style={styles.statusBarShade} />
      )}
      <MapAttribution mapStyle={mapStyle} style={attributionStyle} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  statusBarShade: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 64,
    pointerEvents: 'none',
  },
});
