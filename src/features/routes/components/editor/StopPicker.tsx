import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { createSelectedPinOverlay, PlaceRow, usePlaceOverlays } from '@/features/places/ui';
import type { MapCamera, MapOverlay, MapViewport } from '@/platform';
import type { Place, RouteStop } from '@/shared/api';
import { AppButton, Banner, SearchField, StickyBar } from '@/shared/components';
import { createFloatingStyle, createThemedStyles } from '@/shared/design/theme';
import { radii, spacing } from '@/shared/design/tokens';
import { AppMap } from '@/shared/map';
import { MAX_STOP_COUNT } from '../../services/routeRules';
import { MapModal } from '../MapModal';
import { PlaceSearchResults } from './PlaceSearchResults';

const SEARCH_RESULT_ZOOM = 15;

interface StopPickerProps {
  stops: RouteStop[];
  routeOverlays: MapOverlay[];
  initialCamera: MapCamera;
  onAdd: (place: Place) => void;
  onClose: () => void;
}

export function StopPicker({
  stops,
  routeOverlays,
  initialCamera,
  onAdd,
  onClose,
}: StopPickerProps): ReactElement {
  const { t } = useTranslation(['routes', 'common']);
  const styles = useStyles();
  const [camera, setCamera] = useState(initialCamera);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [query, setQuery] = useState('');
  const [selectedPlace, setSelectedPlace] = useState<Place | null>(null);
  const hiddenPlaceIds = useMemo(() => stops.map(({ id }) => id), [stops]);
  const selectedPinOverlay = useMemo(
    () => createSelectedPinOverlay(selectedPlace),
    [selectedPlace],
  );
  const pins = usePlaceOverlays({
    viewport,
    hiddenPlaceIds,
    onPlacePress: setSelectedPlace,
    onClusterPress: setCamera,
  });

  function selectSearchResult(place: Place): void {
    Keyboard.dismiss();
    setQuery('');
    setSelectedPlace(place);
    setCamera({ center: place, zoom: SEARCH_RESULT_ZOOM });
  }

  function addPlace(place: Place): void {
    onAdd(place);
    setSelectedPlace(null);
    if (stops.length + 1 >= MAX_STOP_COUNT) onClose();
  }

  const isAlreadyStop = stops.some(({ id }) => id === selectedPlace?.id);
  return (
    <MapModal title={t('picker.title')} onClose={onClose}>
      <SearchField
        value={query}
        placeholder={t('picker.search')}
        clearLabel={t('list.clearSearch')}
        onChange={setQuery}
        style={styles.search}
      />
      <AppMap
        overlays={[...routeOverlays, ...pins.overlays, selectedPinOverlay]}
        camera={camera}
        onViewportChange={setViewport}
        onMapPress={() => setSelectedPlace(null)}
        style={styles.map}
      >
        {pins.isIncomplete && (
          <Banner
            tone="warning"
            icon="cloud-off-outline"
            title={t('import.incomplete.title')}
            action={{ label: t('common:actions.retry'), onPress: pins.reloadPlaces }}
            style={styles.banner}
          />
        )}
        {selectedPlace && (
          <View style={styles.placeCard}>
            <PlaceRow place={selectedPlace} style={styles.placeRow} />
            <AppButton
              label={t(isAlreadyStop ? 'picker.added' : 'picker.add')}
              icon={isAlreadyStop ? 'check' : 'plus'}
              size="small"
              isDisabled={isAlreadyStop}
              onPress={() => addPlace(selectedPlace)}
            />
          </View>
        )}
        {query.trim() !== '' && (
          <View style={[StyleSheet.absoluteFill, styles.results]}>
            <PlaceSearchResults
              query={query}
              near={viewport?.center ?? null}
              onSelect={selectSearchResult}
            />
          </View>
        )}
      </AppMap>
      <StickyBar
        note={`${t('stopCount', { count: stops.length })}\n${t('picker.hint')}`}
        action={{
          label: t('picker.done'),
          tone: selectedPlace ? 'neutral' : 'filled',
          onPress: onClose,
        }}
      />
    </MapModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  map: { flex: 1 },
  banner: { position: 'absolute', top: spacing.md, left: spacing.lg, right: spacing.lg },
  placeCard: {
    ...createFloatingStyle(colors),
    position: 'absolute',
    bottom: 40,
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  placeRow: { paddingHorizontal: 0, paddingVertical: 0 },
  results: { backgroundColor: colors.surface },
}));
