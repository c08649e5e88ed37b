export { RouteServiceContext, useRouteService } from './hooks/useRouteService';
export { createRouteLineOverlays } from './components/routeOverlays';
