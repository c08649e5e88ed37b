import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { selectAccountId } from '@/shared/api';
import { Banner } from '@/shared/components';
import { useSignInAction } from '@/shared/hooks/useSignInAction';
import { useCoreServices } from '@/shared/services/useCoreServices';

/** Shown while syncing waits for a new sign-in. */
export function SessionExpiredBanner({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { t } = useTranslation('sync');
  const signInAction = useSignInAction();
  const accountId = useStore(useCoreServices().sessionStore, selectAccountId);
  if (accountId === null || !signInAction) return null;
  return (
    <Banner
      tone="warning"
      message={t('notice.sessionExpired')}
      action={signInAction}
      style={style}
    />
  );
}
