import { useMemo, useReducer } from 'react';
import type { Control } from 'react-hook-form';
import type { Place, Route, TravelMode } from '@/shared/api';
import { getLocalizedName } from '@/shared/i18n/localizedName';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { reduceEditHistory } from '../services/editHistory';
import { createLegPlanner, type DraftStop } from '../services/legPlanner';
import { toRouteStop } from '../services/routeConstructors';
import { applyDraft } from '../services/routeDraft';
import type { RouteGeometry } from '../services/routeLine';
import { useNameForm } from './useNameForm';

interface RouteEditor {
  control: Control<{ name: string }>;
  mode: TravelMode;
  stops: DraftStop[];
  geometry: RouteGeometry;
  canUndo: boolean;
  hasChanges: boolean;
  setMode: (mode: TravelMode) => void;
  setStops: (stops: DraftStop[]) => void;
  addStop: (place: Place) => void;
  undoChange: () => void;
  /** Calls `onValid` with the edited route if its name is valid. */
  submitRoute: (onValid: (route: Route) => void) => void;
}

export function useRouteEditor(baseRoute: Route): RouteEditor {
  const language = useLanguage();
  const { control, formState, handleSubmit } = useNameForm(getLocalizedName(baseRoute, language));
  const [{ current, previous }, dispatch] = useReducer(reduceEditHistory, {
    current: {
      mode: baseRoute.mode,
      stops: baseRoute.stops.map((stop, baseIndex) => ({ stop, baseIndex })),
    },
    previous: [],
  });
  const { mode, stops } = current;
  const legPlanner = useMemo(() => createLegPlanner(baseRoute), [baseRoute]);
  const geometry = useMemo(() => legPlanner.planLegs(stops), [legPlanner, stops]);

  return {
    control,
    mode,
    stops,
    geometry,
    canUndo: previous.length > 0,
    hasChanges: formState.isDirty || previous.length > 0,
    setMode: (newMode) => dispatch({ mode: newMode }),
    setStops: (newStops) => dispatch({ stops: newStops }),
    addStop: (place) => dispatch({ stops: legPlanner.insertStop(stops, toRouteStop(place)) }),
    undoChange: () => dispatch('undo'),
    submitRoute(onValid) {
      const draft = { language, mode, geometry, stops: stops.map(({ stop }) => stop) };
      void handleSubmit(({ name }) => onValid(applyDraft(baseRoute, { ...draft, name })))();
    },
  };
}
