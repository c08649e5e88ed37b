import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState } from '@/shared/components';
import type { RefreshState } from '@/shared/hooks/useRefresh';
import { useSignInAction } from '@/shared/hooks/useSignInAction';

interface LoadPlaceholderProps {
  refresh: RefreshState;
  errorTitle: string;
  skeleton: ReactElement;
}

/** Stands in for content that has never loaded. */
export function LoadPlaceholder({
  refresh,
  errorTitle,
  skeleton,
}: LoadPlaceholderProps): ReactElement {
  const { t } = useTranslation('errors');
  const signInAction = useSignInAction();
  if (refresh.isPending || refresh.error === undefined) return skeleton;
  if (!signInAction) {
    return <ErrorState title={errorTitle} error={refresh.error} onRetry={refresh.retryRefresh} />;
  }
  return (
    <EmptyState
      illustration="account-clock-outline"
      title={errorTitle}
      message={t('api.unauthenticated')}
      action={signInAction}
    />
  );
}
