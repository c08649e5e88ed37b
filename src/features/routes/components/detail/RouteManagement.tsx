import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/features/account/ui';
import type { Route } from '@/shared/api';
import { ConfirmSheet, ListRow, ListSection, useToast } from '@/shared/components';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { useRouteService } from '../../hooks/useRouteService';
import { PublishSheet } from './PublishSheet';

/** Delete for an own route, and publish or withdraw for a curator. */
export function RouteManagement({ route }: { route: Route }): ReactElement | null {
  const { t } = useTranslation('routes');
  const navigation = useRootNavigation();
  const routeService = useRouteService();
  const showToast = useToast();
  const isCurator = useProfile()?.role === 'curator';
  const [openSheet, setOpenSheet] = useState<'publish' | 'withdraw' | 'delete' | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  const actions = {
    delete: useAsyncAction(async () => {
      closeSheet();
      // Leaving first keeps the screen from showing the route as missing.
      navigation.goBack();
      await routeService.deleteRoute(route.id);
      showToast(t('delete.done'));
    }),
    withdraw: useAsyncAction(async () => {
      await routeService.withdrawRoute(route.id).finally(closeSheet);
      showToast(t('withdraw.done'));
    }),
  };

  if (route.isCurated && !isCurator) return null;
  const curation = route.isCurated ? 'withdraw' : 'publish';
  return (
    <>
      <ListSection>
        {isCurator && (
          <ListRow
            icon={route.isCurated ? 'earth-off' : 'earth'}
            title={t(`${curation}.action`)}
            onPress={() => setOpenSheet(curation)}
          />
        )}
        {!route.isCurated && (
          <ListRow
            icon="trash-can-outline"
            title={t('delete.action')}
            isDestructive
            onPress={() => setOpenSheet('delete')}
          />
        )}
      </ListSection>
      {openSheet === 'publish' && <PublishSheet route={route} onClose={closeSheet} />}
      {(openSheet === 'withdraw' || openSheet === 'delete') && (
        <ConfirmSheet
          title={t(`${openSheet}.title`)}
          message={t(`${openSheet}.message`)}
          confirmAction={{
            label: t(`${openSheet}.action`),
            tone: 'error',
            isLoading: actions[openSheet].isPending,
            onPress: actions[openSheet].runAction,
          }}
          onCancel={closeSheet}
        />
      )}
    </>
  );
}
