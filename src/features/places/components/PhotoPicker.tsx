import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { CameraPermissionError, type PhotoSource, type PickedFile } from '@/platform';
import { AppButton, AppText, Banner, Icon, ModalSheet, Touchable } from '@/shared/components';
import { createThemedStyles } from '@/shared/design/theme';
import { radii, spacing } from '@/shared/design/tokens';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { describeError } from '@/shared/i18n/describeError';
import { useCoreServices } from '@/shared/services/useCoreServices';
import { logRejection } from '@/shared/utils/errors';

interface PhotoPickerProps {
  /** The current photo as an image with the style `StyleSheet.absoluteFill`, or null. */
  preview: ReactNode;
  onPick: (file: PickedFile) => void;
  onRemove: () => void;
}

/** A tile that offers the camera and the photo library. */
export function PhotoPicker({ preview, ...handlers }: PhotoPickerProps): ReactElement {
  const { t } = useTranslation('places');
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t(preview ? 'photo.change' : 'photo.add')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.tile}
      >
        {preview ? (
          <>
            {preview}
            <View style={styles.editBadge}>
              <Icon name="pencil-outline" size={16} />
            </View>
          </>
        ) : (
          <>
            <Icon name="camera-plus-outline" />
            <AppText variant="metadataStrong">{t('photo.label')}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t('photo.optional')}
            </AppText>
          </>
        )}
      </Touchable>
      {isSheetOpen && (
        <PhotoSourceSheet {...handlers} preview={preview} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function PhotoSourceSheet({
  preview,
  onPick,
  onRemove,
  onClose,
}: PhotoPickerProps & { onClose: () => void }): ReactElement {
  const { t, i18n } = useTranslation(['places', 'common']);
  const { filePicker } = useCoreServices().adapters;
  const [error, setError] = useState<unknown>(null);
  // The sheet stays open meanwhile: iOS cannot present the picker over a modal that is closing.
  const { runAction: pickPhoto } = useAsyncAction(async (source: PhotoSource) => {
    const file = await filePicker.pickPhoto(source);
    if (!file) return;
    onPick(file);
    onClose();
  }, setError);
  const settingsAction = {
    label: t('common:actions.openSettings'),
    onPress: () => logRejection('Opening the settings', Linking.openSettings()),
  };

  function removePhoto(): void {
    onRemove();
    onClose();
  }

  return (
    <ModalSheet title={t(preview ? 'photo.change' : 'photo.add')} onClose={onClose}>
      {error !== null && (
        <Banner
          tone="error"
          message={describeError(error, i18n)}
          action={error instanceof CameraPermissionError ? settingsAction : undefined}
        />
      )}
      <AppButton
        label={t('photo.camera')}
        icon="camera-outline"
        onPress={() => pickPhoto('camera')}
      />
      <AppButton
        label={t('photo.library')}
        icon="image-outline"
        tone="neutral"
        onPress={() => pickPhoto('library')}
      />
      {Boolean(preview) && (
        <AppButton
          label={t('photo.remove')}
          icon="trash-can-outline"
          tone="error"
          onPress={removePhoto}
        />
      )}
    </ModalSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 88,
    minHeight: 104,
    backgroundColor: colors.surfaceVariant,
    borderRadius: radii.field,
    overflow: 'hidden',
    padding: spacing.sm,
  },
  editBadge: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    backgroundColor: colors.surface,
    borderRadius: radii.pill,
    padding: 6,
  },
}));
