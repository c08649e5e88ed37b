import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen, ScreenHeader, SkeletonBlock, SkeletonRows } from '@/shared/components';
import { useRefresh } from '@/shared/hooks/useRefresh';
import type { RootScreenProps } from '@/shared/navigation/screenParams';
import type { DownloadButtonSlot } from '../components/detail/RouteDetailLayout';
import { SharedRouteDetail } from '../components/detail/SharedRouteDetail';
import { MissingRoute } from '../components/MissingRoute';
import { useRouteService } from '../hooks/useRouteService';
import { useRouteState } from '../hooks/useRouteState';
import { isInvalidLinkError } from '../services/routeSharing';
import { selectSharedRoute } from '../store/routeStore';

export function SharedRouteScreen({
  route: { params },
  DownloadButton,
}: RootScreenProps<'SharedRoute'> & DownloadButtonSlot): ReactElement {
  const { t } = useTranslation('routes');
  const { shareToken } = params;
  const { refreshSharedRoute } = useRouteService();
  const refresh = useRefresh(
    useCallback(() => refreshSharedRoute(shareToken), [refreshSharedRoute, shareToken]),
  );
  const route = selectSharedRoute(useRouteState(), shareToken);

  if (route)
    return <SharedRouteDetail key={route.id} route={route} DownloadButton={DownloadButton} />;
  if (!refresh.isPending && isInvalidLinkError(refresh.error)) return <MissingRoute isLink />;
  return (
    <Screen>
      <ScreenHeader title={t('shared.title')} />
      {refresh.isPending ? (
        <>
          <SkeletonBlock height={220} borderRadius={0} />
          <SkeletonRows rowCount={3} />
        </>
      ) : (
        <ErrorState
          title={t('shared.loadFailed')}
          error={refresh.error}
          onRetry={refresh.retryRefresh}
        />
      )}
    </Screen>
  );
}
