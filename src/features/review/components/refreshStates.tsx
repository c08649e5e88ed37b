import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, OfflineBanner } from '@/shared/components';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import type { RefreshState } from '@/shared/hooks/useRefresh';
import { useSignInAction } from '@/shared/hooks/useSignInAction';
import { ErrorBanner } from './ErrorBanner';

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

/** Explains why a loaded list may be out of date. */
export function StaleListBanner({ refresh }: { refresh: RefreshState }): ReactElement {
  const { t } = useTranslation('review');
  if (!useIsOnline()) return <OfflineBanner message={t('list.offline')} />;
  return (
    <ErrorBanner title={t('list.stale')} error={refresh.error} onRetry={refresh.retryRefresh} />
  );
}
