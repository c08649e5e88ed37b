import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createSelectedPinOverlay, PlaceImage, usePlaceOverlays } from '@/features/places/ui';
import type { MapViewport } from '@/platform';
import type { Place } from '@/shared/api';
import { Touchable } from '@/shared/components';
import { createThemedStyles } from '@/shared/design/theme';
import { radii, spacing } from '@/shared/design/tokens';
import { AppMap } from '@/shared/map';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';

const MAP_ZOOM = 15;
/** Leaves room above the point for the pin. */
const MAP_PADDING = { top: spacing.xxxl, right: 0, bottom: 0, left: 0 };
const MAP_PADDING_BESIDE_PHOTO = { ...MAP_PADDING, right: 104 };

/** The pin among published places, and the photo. A press shows the place as users will see it. */
export const SubmissionMedia = memo(function SubmissionMedia({
  place,
}: {
  place: Place;
}): ReactElement {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const navigation = useRootNavigation();
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const { overlays } = usePlaceOverlays({ viewport });
  const { lat, lon, photoPath } = place;
  const padding = photoPath === null ? MAP_PADDING : MAP_PADDING_BESIDE_PHOTO;
  const camera = useMemo(
    () => ({ center: { lat, lon }, zoom: MAP_ZOOM, padding }),
    [lat, lon, padding],
  );
  const pinOverlay = useMemo(() => createSelectedPinOverlay(place), [place]);
  return (
    <Touchable
      aria-label={t('queue.openPreview')}
      onPress={() => navigation.push('PlaceDetail', { placeId: place.id })}
    >
      <AppMap
        camera={camera}
        overlays={[...overlays, pinOverlay]}
        isInteractive={false}
        onViewportChange={setViewport}
        style={styles.map}
      />
      {photoPath !== null && <PlaceImage place={place} style={styles.photo} />}
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  map: { height: 128, borderRadius: radii.field, pointerEvents: 'none' },
  photo: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: '35%',
    height: 90,
    borderColor: colors.surface,
    borderRadius: radii.field,
    borderWidth: 2,
  },
}));
