import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '@/shared/components';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { useCoreServices } from '@/shared/services/useCoreServices';

/** Shown while syncing waits for a new sign-in. */
export function SessionExpiredBanner({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { t } = useTranslation(['sync', 'common']);
  const navigation = useRootNavigation();
  const isSessionExpired = useStore(
    useCoreServices().sessionStore,
    ({ profile, sessionToken }) => profile !== null && sessionToken === null,
  );
  if (!isSessionExpired) return null;
  return (
    <Banner
      tone="warning"
      message={t('notice.sessionExpired')}
      action={{ label: t('common:actions.signIn'), onPress: () => navigation.navigate('SignIn') }}
      style={style}
    />
  );
}
