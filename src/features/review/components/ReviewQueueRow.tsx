import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/shared/components';
import { useRefresh } from '@/shared/hooks/useRefresh';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { useReviewService } from '../hooks/useReviewService';
import { PendingBadge } from './PendingBadge';

export function ReviewQueueRow(): ReactElement {
  const { t } = useTranslation('review');
  const navigation = useRootNavigation();
  useRefresh(useReviewService().refreshQueue);
  return (
    <ListRow
      icon="clipboard-check-outline"
      title={t('queue.title')}
      trailing={<PendingBadge />}
      hasChevron
      onPress={() => navigation.navigate('ReviewQueue')}
    />
  );
}
