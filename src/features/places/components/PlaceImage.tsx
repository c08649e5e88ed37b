import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Place } from '@/shared/api';
import { MediaImage } from '@/shared/components';
import { categoryArtwork } from '@/shared/design/artwork';
import { radii } from '@/shared/design/tokens';
import { UnsentPhoto } from './UnsentPhoto';

interface PlaceImageProps {
  /** A place or a route's stop. */
  place: Pick<Place, 'category' | 'photoPath'> & Partial<Pick<Place, 'id' | 'status'>>;
  /** The side of a square thumbnail. Without it, the full photo fills `style`. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** The place's photo, or its category's artwork. */
export function PlaceImage({
  place: { id, category, photoPath, status = 'published' },
  size,
  style,
}: PlaceImageProps): ReactElement {
  const isThumbnail = size !== undefined;
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        isThumbnail && { width: size, height: size, borderRadius: radii.field },
        style,
      ]}
    >
      <MediaImage
        path={photoPath}
        variant={isThumbnail ? 'thumbnail' : undefined}
        isPrivate={status !== 'published'}
        fallback={categoryArtwork[category]}
        style={StyleSheet.absoluteFill}
      />
      {status === 'pending' && id !== undefined && <UnsentPhoto placeId={id} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
