import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScreenHeader } from '@/shared/components';
import { artwork } from '@/shared/design/artwork';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';

export function MissingRoute({ isLink = false }: { isLink?: boolean }): ReactElement {
  const { t } = useTranslation('routes');
  const navigation = useRootNavigation();
  const textKey = isLink ? 'shared.revoked' : 'detail.missing';
  return (
    <Screen color="background">
      <ScreenHeader title={t(isLink ? 'shared.title' : 'detail.title')} />
      <EmptyState
        illustration={artwork.emptyRoutes}
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
        action={{
          label: t('detail.browse'),
          icon: 'map-marker-path',
          onPress: () => navigation.popTo('Tabs', { screen: 'Routes', params: { tab: 'curated' } }),
        }}
      />
    </Screen>
  );
}
