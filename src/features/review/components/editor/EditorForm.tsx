import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { CategoryTiles } from '@/features/places/ui';
import type { Place } from '@/shared/api';
import { StickyBar, UnsavedChangesGuard } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { usePlaceEditor } from '../../hooks/usePlaceEditor';
import { AudioSection } from '../audio/AudioSection';
import { ErrorBanner } from '../ErrorBanner';
import { LocationFields } from './LocationFields';
import { PhotoFields } from './PhotoFields';
import { PublicationSection } from './PublicationSection';
import { TextFields } from './TextFields';

export function EditorForm({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation('review');
  const isOnline = useIsOnline();
  const { form, hasAudioDraft, hasUnsavedChanges, isSaving, saveError, submitForm } =
    usePlaceEditor(place);
  const noteKey = hasAudioDraft ? 'audioDraft' : place.status;
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <LocationFields form={form} placeId={place.id} />
        <TextFields form={form} />
        <Controller
          control={form.control}
          name="category"
          render={({ field }) => <CategoryTiles value={field.value} onChange={field.onChange} />}
        />
        <PhotoFields form={form} isPrivate={place.status !== 'published'} />
        <Divider bold />
        <AudioSection place={place} />
        {place.status !== 'pending' && <PublicationSection place={place} />}
      </ScrollView>
      <ErrorBanner title={t('editor.saveFailed')} error={saveError} style={styles.error} />
      <StickyBar
        note={t(`editor.note.${isOnline ? noteKey : 'offline'}`)}
        action={{
          label: t('editor.save'),
          isLoading: isSaving,
          isDisabled: hasAudioDraft,
          onPress: submitForm,
        }}
      />
      <UnsavedChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: 0 },
  error: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
