import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoPicker } from '@/features/places/ui';
import { AppText, FormTextField, MediaImage } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { useCoreServices } from '@/shared/services/useCoreServices';
import type { PlaceForm } from '../../hooks/usePlaceEditor';
import { createLocalFile } from '../../services/fileUpload';
import type { LocalFile } from '../../types';

interface PhotoFieldsProps {
  form: PlaceForm;
  /** The server sends the saved photo only with a session. */
  isPrivate: boolean;
}

export function PhotoFields({
  form: { control, setValue },
  isPrivate,
}: PhotoFieldsProps): ReactElement {
  const { t } = useTranslation('review');
  const { generateUuid } = useCoreServices().adapters;
  const { value: photoPath, onChange: setPhotoPath } = useController({
    control,
    name: 'photoPath',
  }).field;
  const { value: newPhoto, onChange: setNewPhoto } = useController({
    control,
    name: 'newPhoto',
  }).field;
  const hasPhoto = Boolean(newPhoto ?? photoPath);
  const image = newPhoto ? (
    <Image source={{ uri: newPhoto.uri }} style={StyleSheet.absoluteFill} />
  ) : (
    <MediaImage
      path={photoPath}
      variant="thumbnail"
      isPrivate={isPrivate}
      style={StyleSheet.absoluteFill}
    />
  );

  /** The credit names the previous photo's author, so it goes with that photo. */
  function replacePhoto(photo: LocalFile | null): void {
    setNewPhoto(photo);
    setPhotoPath(null);
    setValue('photoCredit', '', { shouldDirty: true });
  }

  return (
    <View style={styles.row}>
      <PhotoPicker
        preview={hasPhoto ? image : null}
        onPick={(file) => replacePhoto(createLocalFile(file, generateUuid()))}
        onRemove={() => replacePhoto(null)}
      />
      <View style={styles.details}>
        {hasPhoto && (
          <FormTextField control={control} name="photoCredit" label={t('editor.photoCredit')} />
        )}
        <AppText variant="metadata" color="textSecondary">
          {t(hasPhoto ? 'editor.photoCreditHint' : 'editor.noPhoto')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, gap: spacing.xs },
});
