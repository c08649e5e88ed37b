import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/shared/api';
import { Banner } from '@/shared/components';
import { describeError } from '@/shared/i18n/describeError';

export function SignInErrorBanner({ error }: { error: unknown }): ReactElement | null {
  const { t, i18n } = useTranslation('account');
  if (error === null) return null;
  if (hasErrorCode(error, 'account_scheduled_for_deletion')) {
    return (
      <Banner tone="warning" icon="account-remove-outline" message={describeError(error, i18n)} />
    );
  }
  return <Banner tone="error" title={t('signIn.failed')} message={describeError(error, i18n)} />;
}
