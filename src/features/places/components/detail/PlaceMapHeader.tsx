import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Place } from '@/shared/api';
import { Icon, Touchable } from '@/shared/components';
import { createFloatingStyle, createThemedStyles } from '@/shared/design/theme';
import { radii, spacing } from '@/shared/design/tokens';
import { AppMap } from '@/shared/map';
import { createSelectedPinOverlay, SELECTED_PIN_HEIGHT } from '../placeOverlays';

const COLLAPSED_HEIGHT = 76;
const EXPANDED_HEIGHT_FRACTION = 0.4;
const PLACE_ZOOM = 16;

/** The strip of map behind the detail panel. A press enlarges it. */
export function PlaceMapHeader({ place }: { place: Place | null }): ReactElement {
  const { t } = useTranslation('places');
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top;
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleHeight = isExpanded ? windowHeight * EXPANDED_HEIGHT_FRACTION : COLLAPSED_HEIGHT;
  const overlays = useMemo(() => [createSelectedPinOverlay(place)], [place]);
  const camera = useMemo(() => {
    const padding = {
      top: topInset + SELECTED_PIN_HEIGHT,
      // Keeps the pin clear of the attribution.
      right: windowWidth * 0.4,
      bottom: radii.sheet + spacing.xl,
      left: 0,
    };
    return place && { center: { lat: place.lat, lon: place.lon }, zoom: PLACE_ZOOM, padding };
  }, [place, topInset, windowWidth]);

  return (
    <View style={[styles.header, { height: topInset + visibleHeight + radii.sheet }]}>
      {camera && (
        <AppMap
          camera={camera}
          overlays={overlays}
          isInteractive={false}
          hasStatusBarShade
          attributionStyle={styles.attribution}
          style={StyleSheet.absoluteFill}
        >
          <Touchable
            aria-label={t(isExpanded ? 'detail.collapseMap' : 'detail.expandMap')}
            onPress={() => setIsExpanded(!isExpanded)}
            style={[StyleSheet.absoluteFill, styles.button, { paddingTop: topInset + spacing.sm }]}
          >
            <View style={styles.icon}>
              <Icon name={isExpanded ? 'arrow-collapse' : 'arrow-expand'} size={16} />
            </View>
          </Touchable>
        </AppMap>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The map continues behind the panel's rounded corners.
  header: { backgroundColor: colors.mapEarth, marginBottom: -radii.sheet },
  button: { alignItems: 'flex-end', paddingRight: spacing.xl },
  icon: { ...createFloatingStyle(colors), borderRadius: radii.pill, padding: 7 },
  attribution: { alignItems: 'flex-end', right: spacing.lg, bottom: radii.sheet + 2 },
}));
