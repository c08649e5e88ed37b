import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Place } from '@/shared/api';
import { useToast } from '@/shared/components';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { createPlaceFormSchema, getFormValues, selectChangedValues } from '../services/reviewForms';
import type { PlaceFormValues } from '../types';
import { useAudioDraft, useReviewService } from './useReviewService';

export type PlaceForm = UseFormReturn<PlaceFormValues>;

interface PlaceEditor {
  form: PlaceForm;
  hasAudioDraft: boolean;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  saveError: unknown;
  submitForm: () => void;
}

/** Saves the changed fields only, then closes the screen. */
export function usePlaceEditor(place: Place): PlaceEditor {
  const { t, i18n } = useTranslation('review');
  const navigation = useRootNavigation();
  const showToast = useToast();
  const { updatePlace } = useReviewService();
  const hasAudioDraft = useAudioDraft(place.id) !== undefined;
  const [saveError, setSaveError] = useState<unknown>();
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm<PlaceFormValues>({
    resolver: zodResolver(createPlaceFormSchema(i18n)),
    defaultValues: getFormValues(place),
  });
  const { isDirty, defaultValues } = form.formState;

  async function saveValues(values: PlaceFormValues): Promise<void> {
    setSaveError(undefined);
    await updatePlace(place.id, selectChangedValues(values, defaultValues));
    showToast(t('editor.saved'));
    setIsSaved(true);
  }

  const { runAction, isPending } = useAsyncAction(form.handleSubmit(saveValues), setSaveError);

  const resetPristineForm = useEffectEvent((newerPlace: Place) => {
    if (!isDirty) form.reset(getFormValues(newerPlace));
  });
  useEffect(() => resetPristineForm(place), [place]);

  // Runs after the render that turns the unsaved changes guard off.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return {
    form,
    hasAudioDraft,
    hasUnsavedChanges: (isDirty || hasAudioDraft) && !isSaved,
    isSaving: isPending,
    saveError,
    submitForm: runAction,
  };
}
