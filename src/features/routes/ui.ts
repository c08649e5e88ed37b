export { createRouteLineOverlays } from './components/routeOverlays';
export { RouteServiceContext, useRouteService } from './hooks/useRouteService';
export { RouteDetailScreen } from './screens/RouteDetailScreen';
export { RouteEditorScreen } from './screens/RouteEditorScreen';
export { RouteImportScreen } from './screens/RouteImportScreen';
export { RoutesScreen } from './screens/RoutesScreen';
export { SharedRouteScreen } from './screens/SharedRouteScreen';
