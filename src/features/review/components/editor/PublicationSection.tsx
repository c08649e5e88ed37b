import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import type { Place } from '@/shared/api';
import { AppButton, AppText, Banner } from '@/shared/components';
import { usePublishPlace } from '../../hooks/usePublishPlace';
import { RejectButton } from '../RejectButton';

export function PublicationSection({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation('review');
  const { runAction: publishPlace, isPending } = usePublishPlace(place);
  if (place.status === 'published') {
    return (
      <>
        <Divider bold />
        <AppText variant="metadata" color="textSecondary">
          {t('unpublish.effect')}
        </AppText>
        <RejectButton place={place} />
      </>
    );
  }
  return (
    <>
      <Banner
        tone="warning"
        icon="eye-off-outline"
        title={t('unpublish.status')}
        message={place.rejectReason ?? undefined}
      />
      <AppButton
        label={t('publish.action')}
        icon="eye-outline"
        tone="primary"
        isLoading={isPending}
        onPress={publishPlace}
      />
    </>
  );
}
