import { useState, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapCamera, MapOverlay } from '@/platform';
import { IconButton } from '../components';
import { spacing } from '../design/tokens';
import { AppMap } from './AppMap';

/** The height of the strip at the bottom of a `MapHero` that the following card covers. */
export const HERO_CARD_OVERLAP = spacing.xxl;

interface MapHeroProps {
  overlays: MapOverlay[];
  camera: MapCamera;
  height: number;
  expandLabel: string;
  expandButtonStyle?: StyleProp<ViewStyle>;
  renderExpandedMap: (onClose: () => void) => ReactElement;
}

/** The static map at the top of a detail screen, with a button that opens an interactive one. */
export function MapHero({
  overlays,
  camera,
  height,
  expandLabel,
  expandButtonStyle,
  renderExpandedMap,
}: MapHeroProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <AppMap
        overlays={overlays}
        camera={camera}
        isInteractive={false}
        hasStatusBarShade
        attributionStyle={styles.attribution}
        style={[styles.map, { height }]}
      >
        <IconButton
          icon="arrow-expand"
          variant="floating"
          label={expandLabel}
          onPress={() => setIsExpanded(true)}
          style={[styles.expandButton, { top: top + spacing.xs }, expandButtonStyle]}
        />
      </AppMap>
      {isExpanded && renderExpandedMap(() => setIsExpanded(false))}
    </>
  );
}

const styles = StyleSheet.create({
  map: { marginBottom: -HERO_CARD_OVERLAP },
  attribution: { bottom: HERO_CARD_OVERLAP + spacing.xs, left: spacing.lg },
  expandButton: { position: 'absolute', right: spacing.lg },
});
