import { useState, type ReactElement } from 'react';
import { useSettings } from '@/features/settings/ui';
import { useLanguage } from '@/shared/i18n/useLanguage';
import type { RootScreenProps } from '@/shared/navigation/screenParams';
import { useCoreServices } from '@/shared/services/useCoreServices';
import { RouteEditorForm } from '../components/editor/RouteEditorForm';
import { MissingRoute } from '../components/MissingRoute';
import { useRouteService } from '../hooks/useRouteService';
import { createRouteCopy } from '../services/routeConstructors';
import { createEmptyRoute } from '../services/routeDraft';

export function RouteEditorScreen({
  route: { params },
}: RootScreenProps<'RouteEditor'>): ReactElement {
  const { findRoute } = useRouteService();
  const { generateUuid } = useCoreServices().adapters;
  const language = useLanguage();
  const mode = useSettings((settings) => settings.defaultMode);

  // Read once, so that a refresh cannot replace what the user is editing.
  const [baseRoute] = useState(() => {
    if (params?.routeId) return findRoute(params.routeId);
    if (!params?.sourceRouteId) return createEmptyRoute({ id: generateUuid(), mode, language });
    const sourceRoute = findRoute(params.sourceRouteId);
    return sourceRoute && createRouteCopy(sourceRoute, generateUuid());
  });

  return baseRoute ? (
    <RouteEditorForm baseRoute={baseRoute} isNew={!params?.routeId} />
  ) : (
    <MissingRoute />
  );
}
