import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { zUpdateProfileRequest } from '@/shared/api';
import {
  AppButton,
  AppText,
  Card,
  FormTextField,
  UnsavedChangesGuard,
  useToast,
} from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { useAccountService } from '../hooks/useAccountService';

const formSchema = z.object({
  displayName: z.string().trim().pipe(zUpdateProfileRequest.shape.displayName.unwrap()),
});

export function DisplayNameForm({ initialName }: { initialName: string }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const accountService = useAccountService();
  const showToast = useToast();
  const { control, handleSubmit, reset, formState } = useForm({
    defaultValues: { displayName: initialName },
    resolver: zodResolver(formSchema, { error: () => t('account.displayNameInvalid') }),
  });

  const { runAction: saveName } = useAsyncAction<[]>(
    handleSubmit(async (values) => {
      await accountService.updateDisplayName(values.displayName);
      reset(values);
      showToast(t('account.displayNameSaved'));
    }),
  );

  return (
    <Card style={styles.card}>
      <FormTextField
        control={control}
        name="displayName"
        label={t('account.displayName')}
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={() => saveName()}
      />
      <AppText variant="metadata" color="textSecondary">
        {t('account.displayNameHint')}
      </AppText>
      <AppButton
        label={t('common:actions.save')}
        size="small"
        isDisabled={!formState.isDirty}
        onPress={saveName}
      />
      <UnsavedChangesGuard hasUnsavedChanges={formState.isDirty} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md, padding: spacing.lg } });
