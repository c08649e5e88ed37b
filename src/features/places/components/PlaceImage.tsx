import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Place } from '@/shared/api';
import { MediaImage } from '@/shared/components';
import { categoryArtwork } from '@/shared/design/artwork';
import { radii } from '@/shared/design/tokens';

interface PlaceImageProps {
  /** A place or a route's stop. */
  place: Pick<Place, 'category' | 'photoPath'> & Partial<Pick<Place, 'status'>>;
  /** The side of a square thumbnail. Without it, the full photo fills `style`. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** The place's photo, or its category's artwork. */
export function PlaceImage({
  place: { category, photoPath, status = 'published' },
  size,
  style,
}: PlaceImageProps): ReactElement {
  const isThumbnail = size !== undefined;
  return (
    <MediaImage
      path={photoPath}
      variant={isThumbnail ? 'thumbnail' : undefined}
      isPrivate={status !== 'published'}
      fallback={categoryArtwork[category]}
      style={[isThumbnail && { width: size, height: size, borderRadius: radii.field }, style]}
    />
  );
}
