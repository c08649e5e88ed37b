import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequireSignIn } from '@/features/account/ui';
import type { Route } from '@/shared/api';
import { AppButton, Banner } from '@/shared/components';
import { useCoreServices } from '@/shared/services/useCoreServices';
import { useRouteSave } from '../../hooks/useRouteSave';
import { createRouteCopy } from '../../services/routeConstructors';
import { RouteDetailLayout, type DownloadButtonSlot } from './RouteDetailLayout';

/** The read-only detail of a route that was opened from a link. */
export function SharedRouteDetail({
  route,
  DownloadButton,
}: DownloadButtonSlot & { route: Route }): ReactElement {
  const { t } = useTranslation('routes');
  const requireSignIn = useRequireSignIn();
  const [copyId] = useState(useCoreServices().adapters.generateUuid);
  const { saveRoute, isSaving, errorMessage } = useRouteSave();
  const actions = (
    <>
      <AppButton
        label={t('shared.copy')}
        icon="content-copy"
        tone="primary"
        size="small"
        isLoading={isSaving}
        onPress={() => requireSignIn(() => saveRoute(createRouteCopy(route, copyId)))}
      />
      {errorMessage !== null && <Banner tone="error" message={errorMessage} />}
    </>
  );
  return <RouteDetailLayout route={route} actions={actions} DownloadButton={DownloadButton} />;
}
