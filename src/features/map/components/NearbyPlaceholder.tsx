import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, SkeletonRows } from '@/shared/components';
import { isWithinBounds, POLAND_BOUNDS } from '@/shared/geo';
import type { NearbyState } from '../hooks/useNearbyPlaces';
import { ListMessage } from './ListMessage';

interface NearbyPlaceholderProps {
  nearby: NearbyState;
  isFiltered: boolean;
}

export function NearbyPlaceholder({
  nearby: { origin, status, retryRefresh },
  isFiltered,
}: NearbyPlaceholderProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  if (origin && !isWithinBounds(origin, POLAND_BOUNDS)) {
    return (
      <ListMessage
        icon="earth"
        title={t('nearby.abroadTitle')}
        message={t('nearby.abroadMessage')}
      />
    );
  }
  if (status === 'locating' || status === 'loading') return <SkeletonRows rowCount={6} />;
  if (status === 'unavailable') {
    return (
      <ListMessage
        icon="cloud-off-outline"
        title={t('nearby.unavailableTitle')}
        message={t('nearby.unavailableMessage')}
        trailing={
          <IconButton
            icon="refresh"
            variant="secondary"
            label={t('common:actions.retry')}
            onPress={retryRefresh}
          />
        }
      />
    );
  }
  return (
    <ListMessage
      icon="map-search-outline"
      title={t('nearby.emptyTitle')}
      message={t(isFiltered ? 'nearby.filteredMessage' : 'nearby.emptyMessage')}
    />
  );
}
