import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCoreServices } from '@/shared/services/useCoreServices';
import { logRejection } from '@/shared/utils/errors';
import { useOwnPlace } from '../hooks/useOwnPlace';

/** Fills its parent with the photo of a submission that is still in the sync queue. */
export function UnsentPhoto({ placeId }: { placeId: string }): ReactElement | null {
  const { fileStore } = useCoreServices().adapters;
  const filePath = useOwnPlace(placeId)?.submission?.photo?.filePath;
  const [uri, setUri] = useState<string>();

  useEffect(() => {
    if (filePath)
      logRejection(`Resolving filePath=${filePath}`, fileStore.getFileUri(filePath).then(setUri));
  }, [fileStore, filePath]);

  return filePath && uri ? <Image source={{ uri }} style={StyleSheet.absoluteFill} /> : null;
}
