import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { MediaReference, MediaSource } from '../media/mediaCache';
import { useCoreServices } from '../services/useCoreServices';
import { logRejection } from '../utils/errors';

interface MediaImageProps extends Omit<MediaReference, 'path'> {
  path: string | null;
  /** Artwork shown without a photo, while it loads and when it cannot be loaded. */
  fallback?: number;
  style?: StyleProp<ViewStyle>;
}

/** A decorative photo from the media cache or the server, cropped to the given size. */
export function MediaImage({
  path,
  variant,
  isPrivate,
  fallback,
  style,
}: MediaImageProps): ReactElement {
  const { mediaCache } = useCoreServices();
  const [resolved, setResolved] = useState<{ path: string; source: MediaSource }>();

  useEffect(() => {
    if (path === null) return;
    let isCurrent = true;
    const resolution = mediaCache.resolveSource({ path, variant, isPrivate }).then((source) => {
      if (isCurrent) setResolved({ path, source });
    });
    logRejection(`Resolving media path=${path}`, resolution);
    return () => {
      isCurrent = false;
    };
  }, [mediaCache, path, variant, isPrivate]);

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {fallback !== undefined && <Image source={fallback} style={StyleSheet.absoluteFill} />}
      {resolved?.path === path && (
        <Image source={resolved.source} recyclingKey={path} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
