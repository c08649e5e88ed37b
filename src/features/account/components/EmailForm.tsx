import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppButton, FormTextField } from '@/shared/components';

interface EmailFormProps {
  initialEmail: string;
  isSubmitting: boolean;
  onSubmit: (email: string) => void;
}

export function EmailForm({ initialEmail, isSubmitting, onSubmit }: EmailFormProps): ReactElement {
  const { t } = useTranslation('account');
  const { control, handleSubmit } = useForm({
    defaultValues: { email: initialEmail },
    resolver: zodResolver(
      z.object({
        email: z
          .string()
          .trim()
          .pipe(z.email(t('signIn.emailInvalid'))),
      }),
    ),
  });
  const submitForm = handleSubmit(({ email }) => onSubmit(email));

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label={t('signIn.email')}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={() => void submitForm()}
      />
      <AppButton
        label={t('signIn.sendLink')}
        isLoading={isSubmitting}
        onPress={() => void submitForm()}
      />
    </>
  );
}
