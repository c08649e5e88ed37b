import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '@/shared/components';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import type { RefreshState } from '@/shared/hooks/useRefresh';
import { ErrorBanner } from './ErrorBanner';

/** Explains why a loaded list may be out of date. */
export function StaleListBanner({ refresh }: { refresh: RefreshState }): ReactElement {
  const { t } = useTranslation('review');
  if (!useIsOnline()) return <OfflineBanner message={t('list.offline')} />;
  return (
    <ErrorBanner title={t('list.stale')} error={refresh.error} onRetry={refresh.retryRefresh} />
  );
}
