import type { Language, Route, RouteStop, TravelMode } from '@/shared/api';
import { getLocalizedName } from '@/shared/i18n/localizedName';
import type { RouteTexts } from '../types';
import { listRouteLegs, type RouteGeometry } from './routeLine';

interface RouteDraft {
  name: string;
  /** The language in which the user saw and edited `name`. */
  language: Language;
  mode: TravelMode;
  stops: RouteStop[];
  geometry: RouteGeometry;
}

/** A route without a name or stops. Saving sets its owner and `updatedAt`. */
export function createEmptyRoute(fields: Pick<Route, 'id' | 'mode' | 'language'>): Route {
  return {
    ...fields,
    ownerId: null,
    isCurated: false,
    name: '',
    description: '',
    translations: {},
    stopIds: [],
    stops: [],
    legs: [],
    startLeg: null,
    endLeg: null,
    distanceM: 0,
    coverPath: null,
    coverCredit: null,
    sourceRouteId: null,
    shareToken: null,
    updatedAt: new Date(0).toISOString(),
  };
}

export function applyDraft(baseRoute: Route, draft: RouteDraft): Route {
  const { mode, stops, geometry } = draft;
  return {
    ...baseRoute,
    ...getRenamedTexts(baseRoute, draft),
    ...geometry,
    mode,
    stops,
    stopIds: stops.map(({ id }) => id),
    distanceM: listRouteLegs(geometry).reduce((sumM, leg) => sumM + leg.distanceM, 0),
  };
}

export function getLocalizedDescription(route: RouteTexts, language: Language): string {
  return route.translations[language]?.description || route.description;
}

/** A renamed route loses its translations, which would go on showing the old name. */
function getRenamedTexts(baseRoute: Route, { name, language }: RouteDraft): RouteTexts | null {
  if (name === getLocalizedName(baseRoute, language)) return null;
  return {
    name,
    language,
    description: getLocalizedDescription(baseRoute, language),
    translations: {},
  };
}
