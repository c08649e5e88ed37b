import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { Place } from '@/shared/api';
import { AppButton, Banner, FormTextField, ModalSheet, StickyBar } from '@/shared/components';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { describeError } from '@/shared/i18n/describeError';
import { useReviewService } from '../hooks/useReviewService';
import { createReasonFormSchema, MAX_REASON_LENGTH } from '../services/reviewForms';
import { ReasonChips } from './ReasonChips';

/** Rejects a pending place or unpublishes a published one. Closing the sheet keeps the reason. */
export function RejectButton({ place }: { place: Place }): ReactElement {
  const { t, i18n } = useTranslation('review');
  const { rejectPlace } = useReviewService();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [error, setError] = useState<unknown>();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createReasonFormSchema(i18n)),
    defaultValues: { reason: '' },
  });
  const decision = place.status === 'published' ? 'unpublish' : 'reject';

  async function sendRejection({ reason }: { reason: string }): Promise<void> {
    setError(undefined);
    await rejectPlace(place.id, reason);
    AccessibilityInfo.announceForAccessibility(t(`${decision}.done`, { name: place.name }));
  }

  /** Reopens the sheet if it was closed while the request was pending. */
  function showError(requestError: unknown): void {
    setError(requestError);
    setIsSheetOpen(true);
  }

  const { runAction, isPending } = useAsyncAction(handleSubmit(sendRejection), showError);
  const confirmAction = {
    label: t(`${decision}.confirm`),
    tone: 'error',
    isLoading: isPending,
    onPress: runAction,
  } as const;

  return (
    <>
      <AppButton
        label={t(`${decision}.open`)}
        icon={decision === 'reject' ? 'close' : 'eye-off-outline'}
        tone="error"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ModalSheet
          title={t(`${decision}.title`)}
          subtitle={place.name}
          onClose={() => setIsSheetOpen(false)}
          footer={<StickyBar action={confirmAction} />}
        >
          {error !== undefined && <Banner tone="error" message={describeError(error, i18n)} />}
          <Controller
            control={control}
            name="reason"
            render={({ field }) => (
              <ReasonChips
                language={place.language}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <FormTextField
            control={control}
            name="reason"
            label={t(`reason.label.${place.language}`)}
            minLineCount={3}
            characterLimit={MAX_REASON_LENGTH}
          />
        </ModalSheet>
      )}
    </>
  );
}
