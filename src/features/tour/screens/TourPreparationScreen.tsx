import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouteService } from '@/features/routes/ui';
import { AppButton, AppText, SheetLayout } from '@/shared/components';
import type { RootScreenProps } from '@/shared/navigation/screenParams';
import { PreparationSheet } from '../components/preparation/PreparationSheet';
import { useIsTourActive } from '../hooks/useActiveTour';

export function TourPreparationScreen({
  navigation,
  route: { params },
}: RootScreenProps<'TourPreparation'>): ReactElement {
  const { t } = useTranslation('tour');
  const routeService = useRouteService();
  // Read once: the tour that this screen starts must not change what it shows while it closes.
  const [wasTourActive] = useState(useIsTourActive());
  const [route] = useState(() => (params?.routeId ? routeService.findRoute(params.routeId) : null));

  if (wasTourActive) {
    return (
      <SheetLayout title={t('alreadyActive.title')} onClose={navigation.goBack}>
        <AppText color="textSecondary">{t('alreadyActive.message')}</AppText>
        <AppButton
          label={t('backToTour')}
          icon="navigation"
          onPress={() => navigation.popTo('ActiveTour')}
        />
      </SheetLayout>
    );
  }
  if (route === undefined) {
    return (
      <SheetLayout title={t('missingRoute.title')} onClose={navigation.goBack}>
        <AppText color="textSecondary">{t('missingRoute.message')}</AppText>
      </SheetLayout>
    );
  }
  return (
    <PreparationSheet
      route={route}
      guideLine={params?.guideLine ?? null}
      onClose={navigation.goBack}
    />
  );
}
