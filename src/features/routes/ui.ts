export { RouteServiceContext, useRouteService } from './hooks/useRouteService';
