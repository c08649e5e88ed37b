import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Route } from '@/shared/api';
import { useToast } from '@/shared/components';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { describeError } from '@/shared/i18n/describeError';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { useRouteService } from './useRouteService';

interface RouteSave {
  saveRoute: (route: Route) => void;
  isSaving: boolean;
  isSaved: boolean;
  errorMessage: string | null;
}

/** Saves a route and replaces the calling screen with its detail. A refusal keeps the screen. */
export function useRouteSave(existingRoute?: Route): RouteSave {
  const { t, i18n } = useTranslation('routes');
  const routeService = useRouteService();
  const navigation = useRootNavigation();
  const showToast = useToast();
  const [editedVersion, setEditedVersion] = useState(existingRoute);
  const [savedRouteId, setSavedRouteId] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function saveRoute(route: Route): Promise<void> {
    setErrorMessage(null);
    const { routeId, attempt } = await routeService.saveRoute(route, editedVersion);
    const isConflictCopy = routeId !== route.id;
    if (attempt.status === 'failed' && !isConflictCopy) {
      // The refused version is stored on the phone, so the next save edits that one.
      setEditedVersion(route);
      throw attempt.error;
    }
    if (isConflictCopy) showToast(t('saved.asCopy'));
    else showToast(t(attempt.status === 'synced' ? 'saved.synced' : 'saved.waiting'));
    setSavedRouteId(routeId);
  }

  const { runAction, isPending } = useAsyncAction(saveRoute, (error) =>
    setErrorMessage(describeError(error, i18n)),
  );

  // Navigating after the render lets the form release its unsaved changes guard first.
  const existingRouteId = existingRoute?.id;
  useEffect(() => {
    if (savedRouteId === null) return;
    if (savedRouteId === existingRouteId) navigation.goBack();
    else navigation.replace('RouteDetail', { routeId: savedRouteId });
  }, [savedRouteId, existingRouteId, navigation]);

  return {
    saveRoute: runAction,
    isSaving: isPending,
    isSaved: savedRouteId !== null,
    errorMessage,
  };
}
