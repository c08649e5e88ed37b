import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { zCreateFeedbackRequest } from '@/shared/api';
import {
  AppText,
  Banner,
  FormTextField,
  OfflineBanner,
  Screen,
  ScreenContent,
  ScreenHeader,
  StickyBar,
  UnsavedChangesGuard,
  useToast,
} from '@/shared/components';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { describeError } from '@/shared/i18n/describeError';
import type { RootScreenProps } from '@/shared/navigation/screenParams';
import { useCoreServices } from '@/shared/services/useCoreServices';
import { LinkedPlaceField } from '../components/LinkedPlaceField';
import { useFeedbackService } from '../hooks/useFeedbackService';

const textSchema = zCreateFeedbackRequest.shape.text;
const formSchema = z.object({ text: z.string().trim().pipe(textSchema) });

export function FeedbackScreen({ navigation, route }: RootScreenProps<'Feedback'>): ReactElement {
  const { t, i18n } = useTranslation('feedback');
  const { adapters } = useCoreServices();
  const feedbackService = useFeedbackService();
  const showToast = useToast();
  const [id] = useState(() => route.params?.feedbackId ?? adapters.generateUuid());
  const [unsentFeedback] = useState(() => feedbackService.findUnsentFeedback(id));
  const [placeId, setPlaceId] = useState(unsentFeedback?.placeId ?? route.params?.placeId ?? null);
  const [error, setError] = useState<unknown>(null);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { text: unsentFeedback?.text ?? '' },
    resolver: zodResolver(formSchema, {
      error: (issue) => t(issue.code === 'too_big' ? 'textTooLong' : 'textRequired'),
    }),
  });

  const submission = useAsyncAction<[]>(
    handleSubmit(async ({ text }) => {
      setError(null);
      const status = await feedbackService.sendFeedback({ id, text, placeId });
      showToast(t(status === 'synced' ? 'sent' : 'queued'));
      if (navigation.isFocused()) navigation.goBack();
    }),
    setError,
  );

  return (
    <Screen>
      <ScreenHeader title={t('title')} leading="close" />
      <ScreenContent>
        <AppText color="textSecondary">{t('introduction')}</AppText>
        <OfflineBanner message={t('offline')} />
        {error !== null && (
          <Banner tone="error" title={t('failed')} message={describeError(error, i18n)} />
        )}
        <LinkedPlaceField placeId={placeId} onChange={setPlaceId} />
        <FormTextField
          control={control}
          name="text"
          label={t('text')}
          minLineCount={7}
          characterLimit={textSchema.maxLength ?? undefined}
        />
      </ScreenContent>
      <StickyBar
        action={{
          label: t('send'),
          isLoading: submission.isPending,
          onPress: submission.runAction,
        }}
      />
      <UnsavedChangesGuard hasUnsavedChanges={formState.isDirty && !submission.isPending} />
    </Screen>
  );
}
