import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Route } from '@/shared/api';
import { IconButton } from '@/shared/components';
import { heights, spacing } from '@/shared/design/tokens';
import { getLocalizedName } from '@/shared/i18n/localizedName';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { AppMap } from '@/shared/map';
import { useRouteOverlays } from '../../hooks/useRouteOverlays';
import { decodeRouteLine } from '../../services/routeLine';
import { MapModal } from '../MapModal';
import { createFramingCamera } from '../routeCamera';

const CARD_OVERLAP = spacing.xxl;
const WINDOW_HEIGHT_FRACTION = 0.38;
const CONTROL_CLEARANCE = heights.target + spacing.lg + spacing.xl;

/** The map at the top of a route's detail. The card that follows it overlaps its lower edge. */
export function RouteHero({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation('routes');
  const name = getLocalizedName(route, useLanguage());
  const { top, bottom } = useSafeAreaInsets();
  const height = top + useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const [isExpanded, setIsExpanded] = useState(false);
  const overlays = useRouteOverlays(route, route.stops);
  const cameras = useMemo(() => {
    const points = [...decodeRouteLine(route), ...route.stops];
    const padding = {
      top: top + spacing.xxl,
      bottom: CARD_OVERLAP + heights.target,
      left: CONTROL_CLEARANCE,
      right: CONTROL_CLEARANCE,
    };
    return {
      preview: createFramingCamera(points, padding),
      expanded: createFramingCamera(points, { bottom: bottom + heights.button }),
    };
  }, [route, top, bottom]);

  return (
    <>
      <AppMap
        overlays={overlays}
        camera={cameras.preview}
        isInteractive={false}
        hasStatusBarShade
        attributionStyle={styles.attribution}
        style={[styles.preview, { height }]}
      >
        <IconButton
          icon="arrow-expand"
          variant="floating"
          label={t('detail.expandMap')}
          onPress={() => setIsExpanded(true)}
          style={[styles.expandButton, { top: top + spacing.xs }]}
        />
      </AppMap>
      {isExpanded && (
        <MapModal title={name} onClose={() => setIsExpanded(false)}>
          <AppMap
            overlays={overlays}
            camera={cameras.expanded}
            attributionStyle={{ bottom: bottom + spacing.sm }}
            style={styles.expanded}
          />
        </MapModal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { marginBottom: -CARD_OVERLAP },
  attribution: { bottom: CARD_OVERLAP + spacing.xs, left: spacing.lg },
  expandButton: { position: 'absolute', right: spacing.lg },
  expanded: { flex: 1 },
});
