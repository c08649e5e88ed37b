import type { ReactElement } from 'react';
import type { RootScreenProps } from '@/shared/navigation/screenParams';
import { RouteActions } from '../components/detail/RouteActions';
import { RouteDetailLayout, type DownloadButtonSlot } from '../components/detail/RouteDetailLayout';
import { RouteManagement } from '../components/detail/RouteManagement';
import { RouteSyncBanner } from '../components/detail/RouteSyncBanner';
import { SharedRouteDetail } from '../components/detail/SharedRouteDetail';
import { MissingRoute } from '../components/MissingRoute';
import { useRouteState } from '../hooks/useRouteState';
import { selectRoute } from '../store/routeStore';

export function RouteDetailScreen({
  route: { params },
  DownloadButton,
}: RootScreenProps<'RouteDetail'> & DownloadButtonSlot): ReactElement {
  const routeState = useRouteState();
  const route = selectRoute(routeState, params.routeId);
  if (!route) return <MissingRoute />;
  if (routeState.sharedRoutes.includes(route))
    return <SharedRouteDetail route={route} DownloadButton={DownloadButton} />;
  return (
    <RouteDetailLayout
      route={route}
      actions={
        <>
          <RouteSyncBanner routeId={route.id} />
          <RouteActions route={route} />
        </>
      }
      footer={<RouteManagement route={route} />}
      DownloadButton={DownloadButton}
    />
  );
}
