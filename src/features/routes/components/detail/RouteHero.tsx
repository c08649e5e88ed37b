import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Route } from '@/shared/api';
import { heights, spacing } from '@/shared/design/tokens';
import { getLocalizedName } from '@/shared/i18n/localizedName';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { AppMap, HERO_CARD_OVERLAP, MapHero } from '@/shared/map';
import { useRouteOverlays } from '../../hooks/useRouteOverlays';
import { decodeRouteLine } from '../../services/routeLine';
import { MapModal } from '../MapModal';
import { createFramingCamera } from '../routeCamera';

const WINDOW_HEIGHT_FRACTION = 0.38;
const CONTROL_CLEARANCE = heights.target + spacing.lg + spacing.xl;

export function RouteHero({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation('routes');
  const name = getLocalizedName(route, useLanguage());
  const { top, bottom } = useSafeAreaInsets();
  const height = top + useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const overlays = useRouteOverlays(route, route.stops);
  const cameras = useMemo(() => {
    const points = [...decodeRouteLine(route), ...route.stops];
    const padding = {
      top: top + spacing.xxl,
      bottom: HERO_CARD_OVERLAP + heights.target,
      left: CONTROL_CLEARANCE,
      right: CONTROL_CLEARANCE,
    };
    return {
      preview: createFramingCamera(points, padding),
      expanded: createFramingCamera(points, { bottom: bottom + heights.button }),
    };
  }, [route, top, bottom]);

  function renderExpandedMap(onClose: () => void): ReactElement {
    return (
      <MapModal title={name} onClose={onClose}>
        <AppMap
          overlays={overlays}
          camera={cameras.expanded}
          attributionStyle={{ bottom: bottom + spacing.sm }}
          style={styles.expanded}
        />
      </MapModal>
    );
  }

  return (
    <MapHero
      overlays={overlays}
      camera={cameras.preview}
      height={height}
      expandLabel={t('detail.expandMap')}
      renderExpandedMap={renderExpandedMap}
    />
  );
}

const styles = StyleSheet.create({
  expanded: { flex: 1 },
});
