import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useCoreServices } from '@/shared/services/useCoreServices';
import type { AddPlaceForm } from '../../hooks/useAddPlaceForm';
import { PhotoPicker } from '../PhotoPicker';
import { UnsentPhoto } from '../UnsentPhoto';

export function DraftPhotoField({
  form,
  placeId,
}: {
  form: AddPlaceForm;
  placeId: string;
}): ReactElement {
  const { generateUuid } = useCoreServices().adapters;
  const { value: photo, onChange } = useController({ control: form.control, name: 'photo' }).field;
  const image = photo?.uri ? (
    <Image source={{ uri: photo.uri }} style={StyleSheet.absoluteFill} />
  ) : (
    <UnsentPhoto placeId={placeId} />
  );
  return (
    <PhotoPicker
      preview={photo && image}
      onPick={({ uri }) => onChange({ id: generateUuid(), uri })}
      onRemove={() => onChange(null)}
    />
  );
}
