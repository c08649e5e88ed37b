import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/features/account/ui';
import { EmptyState } from '@/shared/components';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { useSignInAction } from '@/shared/hooks/useSignInAction';

/** Mounts `children` only for a curator, so that nobody else sends their requests. */
export function CuratorGate({ children }: { children: ReactElement }): ReactElement {
  const { t } = useTranslation('review');
  const navigation = useRootNavigation();
  const profile = useProfile();
  const signInAction = useSignInAction();
  if (profile?.role === 'curator') return children;
  return (
    <EmptyState
      illustration="shield-account-outline"
      title={t('access.title')}
      message={t(profile ? 'access.userMessage' : 'access.guestMessage')}
      action={signInAction ?? { label: t('access.goBack'), onPress: navigation.goBack }}
    />
  );
}
