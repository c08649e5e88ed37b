import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/shared/components';
import { useSyncStatus } from '../hooks/useSyncItems';

const APPEARANCES = {
  waiting: { tone: 'warning', icon: 'cloud-upload-outline' },
  sending: { tone: 'secondary', icon: 'sync' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
  synced: { tone: 'primary', icon: 'cloud-check-outline' },
} as const;

interface SyncStatusBadgeProps {
  recordId: string;
  isHiddenWhenSynced?: boolean;
}

export function SyncStatusBadge({
  recordId,
  isHiddenWhenSynced,
}: SyncStatusBadgeProps): ReactElement | null {
  const { t } = useTranslation('sync');
  const status = useSyncStatus(recordId) ?? 'synced';
  if (status === 'synced' && isHiddenWhenSynced) return null;
  return <Badge {...APPEARANCES[status]} label={t(`status.${status}`)} />;
}
