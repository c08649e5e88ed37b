import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Badge, ListRow } from '@/shared/components';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { useSyncItems } from '../hooks/useSyncItems';

function QueueSummary(): ReactElement {
  const { t } = useTranslation('sync');
  const items = useSyncItems();
  if (items.some(({ status }) => status === 'failed')) {
    return <Badge tone="error" label={t('status.failed')} />;
  }
  if (items.length > 0) {
    return <Badge tone="warning" label={t('waitingCount', { count: items.length })} />;
  }
  return (
    <AppText variant="metadata" color="textSecondary">
      {t('upToDate')}
    </AppText>
  );
}

export function SyncQueueRow(): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useRootNavigation();
  return (
    <ListRow
      icon="sync"
      title={t('title')}
      trailing={<QueueSummary />}
      hasChevron
      onPress={() => navigation.navigate('SyncQueue')}
    />
  );
}
