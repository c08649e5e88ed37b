import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Place } from '@/shared/api';
import { Banner } from '@/shared/components';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { useOwnPlace } from '../../hooks/useOwnPlace';

/** Explains why a place is not public. */
export function PlaceStatusBanner({ place }: { place: Place }): ReactElement | null {
  const { t } = useTranslation(['places', 'errors']);
  const navigation = useRootNavigation();
  const ownPlace = useOwnPlace(place.id);
  const submission = ownPlace?.submission;

  if (submission?.status === 'failed') {
    return (
      <Banner
        tone="error"
        title={t('detail.failedTitle')}
        message={t(`errors:api.${submission.errorCode ?? 'unexpected_response'}`)}
        action={{
          label: t('own.editAndResend'),
          onPress: () => navigation.navigate('AddPlace', { placeId: place.id }),
        }}
      />
    );
  }
  if (submission) {
    return (
      <Banner
        tone="warning"
        icon="cloud-upload-outline"
        title={t('detail.unsentTitle')}
        message={t('detail.unsentMessage')}
      />
    );
  }
  if (place.status === 'pending') {
    return (
      <Banner
        tone="secondary"
        icon="clock-outline"
        title={t('detail.pendingTitle')}
        message={ownPlace && t('detail.pendingMessage')}
      />
    );
  }
  if (place.status === 'rejected') {
    return (
      <Banner tone="error" title={t('status.rejected')} message={place.rejectReason ?? undefined} />
    );
  }
  return null;
}
