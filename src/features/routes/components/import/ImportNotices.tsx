import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/components';
import type { ImportSelection } from '../../hooks/useImportSelection';
import { MAX_STOP_COUNT, MIN_STOP_COUNT } from '../../services/routeRules';

interface ImportNoticesProps {
  selection: ImportSelection;
  isGuest: boolean;
}

export function ImportNotices({ selection, isGuest }: ImportNoticesProps): ReactElement | null {
  const { t } = useTranslation(['routes', 'common']);
  const { places, selectedPlaces } = selection;
  if (selection.isLoading) return null;
  if (selection.isIncomplete) {
    const action = { label: t('common:actions.retry'), onPress: selection.reloadPlaces };
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        title={t('import.incomplete.title')}
        message={t('import.incomplete.message')}
        action={action}
      />
    );
  }
  if (places.length < MIN_STOP_COUNT) {
    return (
      <Banner
        tone="secondary"
        title={t('import.tooFewPlaces.title')}
        message={t('import.tooFewPlaces.message')}
      />
    );
  }
  if (selectedPlaces.length < MIN_STOP_COUNT) {
    return (
      <Banner tone="secondary" message={t('import.tooFewSelected', { min: MIN_STOP_COUNT })} />
    );
  }
  return (
    <>
      {isGuest && <Banner tone="secondary" message={t('import.guest')} />}
      {selectedPlaces.length === MAX_STOP_COUNT && (
        <Banner tone="secondary" message={t('import.full', { max: MAX_STOP_COUNT })} />
      )}
    </>
  );
}
