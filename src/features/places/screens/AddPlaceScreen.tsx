import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  FormTextField,
  Screen,
  ScreenHeader,
  StickyBar,
  UnsavedChangesGuard,
} from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import type { RootScreenProps } from '@/shared/navigation/screenParams';
import { useCoreServices } from '@/shared/services/useCoreServices';
import { DraftPhotoField } from '../components/add/DraftPhotoField';
import { LocationCard } from '../components/add/LocationCard';
import { RefusalBanner } from '../components/add/RefusalBanner';
import { CategoryTiles } from '../components/CategoryTiles';
import { useAddPlaceForm } from '../hooks/useAddPlaceForm';
import { useOwnPlace } from '../hooks/useOwnPlace';
import { useSubmitPlace } from '../hooks/useSubmitPlace';
import { MAX_DESCRIPTION_LENGTH } from '../services/placeForm';

export function AddPlaceScreen({ route: { params } }: RootScreenProps<'AddPlace'>): ReactElement {
  const { t } = useTranslation('places');
  const { adapters, locationService } = useCoreServices();
  const isOnline = useIsOnline();
  const reopenedPlace = useOwnPlace(params?.placeId);
  const [placeId] = useState(() => reopenedPlace?.place.id ?? adapters.generateUuid());
  const form = useAddPlaceForm(
    params?.point ?? locationService.store.getState().position,
    reopenedPlace,
  );
  const { refusal, isSubmitting, submitForm } = useSubmitPlace(form, placeId, reopenedPlace);
  const { control, formState } = form;

  return (
    <Screen>
      <ScreenHeader title={t('add.title')} leading="close" />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <LocationCard form={form} hasChosenPoint={Boolean(params?.point ?? reopenedPlace)} />
        <FormTextField control={control} name="name" label={t('form.name')} returnKeyType="done" />
        <Controller
          control={control}
          name="category"
          render={({ field, fieldState }) => (
            <CategoryTiles
              value={field.value}
              onChange={field.onChange}
              errorMessage={fieldState.error?.message}
            />
          )}
        />
        <View style={styles.descriptionRow}>
          <FormTextField
            control={control}
            name="description"
            label={t('form.description')}
            minLineCount={3}
            characterLimit={MAX_DESCRIPTION_LENGTH}
            style={styles.description}
          />
          <View style={styles.photo}>
            <DraftPhotoField form={form} placeId={placeId} />
          </View>
        </View>
      </ScrollView>
      {refusal && <RefusalBanner refusal={refusal} />}
      <StickyBar
        note={t(isOnline ? 'add.note' : 'add.offlineNote')}
        action={{
          label: t(refusal?.code === 'possible_duplicate' ? 'add.submitAnyway' : 'add.submit'),
          isLoading: isSubmitting,
          onPress: submitForm,
        }}
      />
      <UnsavedChangesGuard hasUnsavedChanges={formState.isDirty && !isSubmitting} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  descriptionRow: { flexDirection: 'row', gap: spacing.sm },
  description: { flex: 1 },
  // An outlined text field reserves this space above its border for the label.
  photo: { paddingTop: 6 },
});
