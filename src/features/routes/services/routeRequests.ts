import {
  zRoute,
  type ApiClient,
  type CreateRouteRequest,
  type Route,
  type RouteLeg,
  type RouteLegInput,
  type UpdateRouteRequest,
} from '@/shared/api';

export function postRoute(
  apiClient: ApiClient,
  route: Route,
  sourceShareToken: string | null,
): Promise<Route> {
  const { id, sourceRouteId } = route;
  const body: CreateRouteRequest = { ...toRouteFields(route), id, sourceRouteId, sourceShareToken };
  return apiClient.fetchJson({ method: 'POST', path: '/routes', body }, zRoute);
}

/** Rejects with `route_conflict` when the server's version is no longer `updatedAt`. */
export function putRoute(apiClient: ApiClient, route: Route, updatedAt: string): Promise<Route> {
  const body: UpdateRouteRequest = { ...toRouteFields(route), updatedAt };
  return apiClient.fetchJson({ method: 'PUT', path: `/routes/${route.id}`, body }, zRoute);
}

function toRouteFields(route: Route): Omit<UpdateRouteRequest, 'updatedAt'> {
  const { name, description, language, translations, mode, stopIds, isCurated } = route;
  return {
    name,
    description,
    language,
    translations,
    mode,
    stopIds,
    isCurated,
    legs: route.legs.map(toLegInput),
    startLeg: toLegInput(route.startLeg),
    endLeg: toLegInput(route.endLeg),
  };
}

/** The server keeps a null leg whose stops and mode are unchanged, and routes any other. */
function toLegInput(leg: RouteLeg | null): RouteLegInput | null {
  return leg?.source === 'imported' ? { polyline: leg.polyline } : null;
}
