import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '@/features/account/ui';
import { Banner } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { useTrips } from '../hooks/useTrips';
import { useTripService } from '../hooks/useTripService';

/** Tells a signed-in user about guest trips, which the list does not show. */
export function GuestTripsNotice(): ReactElement | null {
  const { t } = useTranslation('trips');
  const count = useTrips((state) => state.guestTrips.length);
  const adoption = useAsyncAction(useTripService().adoptGuestTrips);
  if (useProfile() === null || count === 0) return null;
  return (
    <Banner
      tone="secondary"
      icon="cellphone"
      message={t('guestTrips.message', { count })}
      action={{ label: t('guestTrips.upload'), onPress: adoption.runAction }}
      style={styles.notice}
    />
  );
}

export function SignInNotice(): ReactElement | null {
  const { t } = useTranslation(['trips', 'common']);
  const navigation = useRootNavigation();
  if (useProfile() !== null) return null;
  return (
    <Banner
      tone="secondary"
      icon="cloud-upload-outline"
      message={t('signInHint')}
      action={{ label: t('common:actions.signIn'), onPress: () => navigation.navigate('SignIn') }}
      style={styles.notice}
    />
  );
}

export function RefreshFailureNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation(['trips', 'common']);
  return (
    <Banner
      tone="warning"
      message={t('refreshFailed')}
      action={{ label: t('common:actions.retry'), onPress: onRetry }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginTop: spacing.lg } });
