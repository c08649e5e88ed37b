import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequireSignIn } from '@/features/account/ui';
import { ListRow, ListSection, ModalSheet } from '@/shared/components';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';

export function NewRouteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('routes');
  const navigation = useRootNavigation();
  const requireSignIn = useRequireSignIn();

  function openEditor(): void {
    onClose();
    requireSignIn(() => navigation.navigate('RouteEditor'));
  }

  function openImport(): void {
    onClose();
    navigation.navigate('RouteImport');
  }

  return (
    <ModalSheet title={t('list.create')} onClose={onClose}>
      <ListSection>
        <ListRow
          icon="map-marker-plus-outline"
          title={t('list.plan')}
          description={t('list.planHint')}
          hasChevron
          onPress={openEditor}
        />
        <ListRow
          icon="tray-arrow-up"
          title={t('list.import')}
          description={t('list.importHint')}
          hasChevron
          onPress={openImport}
        />
      </ListSection>
    </ModalSheet>
  );
}
