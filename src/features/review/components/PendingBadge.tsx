import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/shared/components';
import { useReviewState } from '../hooks/useReviewService';

export function PendingBadge(): ReactElement | null {
  const { t } = useTranslation('review');
  const pendingCount = useReviewState((state) => state.pendingPlaces?.length);
  if (!pendingCount) return null;
  return <Badge tone="warning" label={t('queue.pendingCount', { count: pendingCount })} />;
}
