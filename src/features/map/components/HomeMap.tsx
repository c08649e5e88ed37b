import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LatLon, MapViewport } from '@/platform';
import { usePlaceOverlays } from '@/features/places/ui';
import type { Place, PlaceCategory } from '@/shared/api';
import { spacing } from '@/shared/design/tokens';
import { isLocationAvailable } from '@/shared/location/location.service';
import { useLocationAccess } from '@/shared/location/usePosition';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { useCoreServices } from '@/shared/services/useCoreServices';
import { useMapCamera } from '../hooks/useMapCamera';
import { useMapLayout } from '../hooks/useMapLayout';
import { getLocationStatus } from '../services/locationStatus';
import { getNewPlacePoint } from '../services/newPlacePoint';
import { CategoryChips } from './CategoryChips';
import { LocationPrompt } from './LocationPrompt';
import { MainActions } from './MainActions';
import { MapButtons } from './MapButtons';
import { MapNotices } from './MapNotices';
import { NearbySheet } from './NearbySheet';
import { PositionMap } from './PositionMap';
import { SearchLayer } from './SearchLayer';

export function HomeMap({ focusPoint }: { focusPoint?: LatLon }): ReactElement {
  const navigation = useRootNavigation();
  const { locationService } = useCoreServices();
  const access = useLocationAccess();
  const locationStatus = getLocationStatus(access);
  const hasLocation = isLocationAvailable(access);
  const isLocationBlocked = !hasLocation && locationStatus !== 'notRequested';
  const layout = useMapLayout(isLocationBlocked);
  const { camera, moveCamera, showPoint, startFollowing, stopFollowing } = useMapCamera(
    layout.cameraPadding,
    focusPoint,
  );
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [categories, setCategories] = useState<PlaceCategory[]>([]);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [isSheetExpanded, setIsSheetExpanded] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const isMapCovered = hasLocation && isSheetExpanded;

  const openPlace = useCallback(
    ({ id }: Place) => navigation.navigate('PlaceDetail', { placeId: id }),
    [navigation],
  );
  const { overlays, isIncomplete, reloadPlaces } = usePlaceOverlays({
    viewport,
    categories,
    hasPendingPins: true,
    onPlacePress: openPlace,
    onClusterPress: moveCamera,
  });

  function handleViewportChange(nextViewport: MapViewport): void {
    setViewport(nextViewport);
    if (nextViewport.isUserGesture) stopFollowing();
  }

  function openSearchResult(place: Place): void {
    setIsSheetExpanded(false);
    showPoint(place);
    openPlace(place);
  }

  function openAddPlace(): void {
    const point = getNewPlacePoint(viewport, locationService.store.getState().position);
    navigation.navigate('AddPlace', point && { point });
  }

  return (
    <View style={styles.fill}>
      <SearchLayer
        isOpen={isSearchOpen}
        onOpenChange={setIsSearchOpen}
        onPlacePress={openSearchResult}
      />
      {/* Without collapsable={false}, toggling aria-hidden re-attaches the native map. */}
      <View collapsable={false} aria-hidden={isSearchOpen} style={styles.fill}>
        <PositionMap
          camera={camera}
          overlays={overlays}
          onViewportChange={handleViewportChange}
          hasStatusBarShade
          attributionStyle={[
            styles.attribution,
            isMapCovered ? { top: layout.headerHeight } : { bottom: footerHeight },
          ]}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.controls, { paddingTop: layout.searchHeight }]}>
          <CategoryChips value={categories} onChange={setCategories} />
          {!isMapCovered && (
            <MapNotices
              locationStatus={locationStatus}
              hasLoadFailed={isIncomplete}
              onRetry={reloadPlaces}
            />
          )}
          <MapButtons
            onAddPlacePress={openAddPlace}
            onLocatePress={hasLocation ? startFollowing : undefined}
          />
          <View
            aria-hidden={isMapCovered}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, hasLocation && { paddingBottom: layout.collapsedSheetHeight }]}
          >
            <MainActions isLocationBlocked={isLocationBlocked} />
            {locationStatus === 'notRequested' && <LocationPrompt />}
          </View>
        </View>
        {hasLocation && (
          <NearbySheet
            categories={categories}
            collapsedHeight={layout.collapsedSheetHeight}
            topInset={layout.headerHeight + spacing.xxl}
            isExpanded={isSheetExpanded}
            onExpandedChange={setIsSheetExpanded}
            onPlacePress={openPlace}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { flex: 1, pointerEvents: 'box-none' },
  footer: { flexShrink: 1, pointerEvents: 'box-none' },
  attribution: { left: spacing.lg, right: 72 },
});
