import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncItems } from '@/features/sync/ui';
import { Banner } from '@/shared/components';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';

export function RouteSyncBanner({ routeId }: { routeId: string }): ReactElement | null {
  const { t } = useTranslation(['routes', 'errors']);
  const navigation = useRootNavigation();
  const item = useSyncItems().find(({ recordId }) => recordId === routeId);
  if (!item) return null;
  if (item.status !== 'failed')
    return <Banner tone="warning" icon="cloud-upload-outline" message={t('detail.waiting')} />;
  return (
    <Banner
      tone="error"
      title={t('form.saveFailed')}
      message={t(`errors:api.${item.errorCode ?? 'unexpected_response'}`)}
      action={{ label: t('detail.resolve'), onPress: () => navigation.navigate('SyncQueue') }}
    />
  );
}
