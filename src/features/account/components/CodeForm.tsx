import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppButton, FormTextField } from '@/shared/components';

interface CodeFormProps {
  isSubmitting: boolean;
  onSubmit: (code: string) => void;
}

export function CodeForm({ isSubmitting, onSubmit }: CodeFormProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const codeSchema = z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, t('signIn.codeInvalid'));
  const { control, handleSubmit } = useForm({
    defaultValues: { code: '' },
    resolver: zodResolver(z.object({ code: codeSchema })),
  });
  const submitForm = handleSubmit(({ code }) => onSubmit(code));

  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label={t('signIn.code')}
        autoComplete="one-time-code"
        inputMode="numeric"
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
      <AppButton
        label={t('common:actions.signIn')}
        isLoading={isSubmitting}
        onPress={() => void submitForm()}
      />
    </>
  );
}
