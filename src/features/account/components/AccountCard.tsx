import type { ReactElement } from 'react';
import { SessionExpiredBanner } from '@/features/sync/ui';
import { Card, Touchable } from '@/shared/components';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { useProfile } from '../hooks/useProfile';
import { ProfileSummary } from './ProfileSummary';

export function AccountCard(): ReactElement {
  const navigation = useRootNavigation();
  const profile = useProfile();
  return (
    <>
      <Card>
        <Touchable onPress={() => navigation.navigate(profile ? 'Account' : 'SignIn')}>
          <ProfileSummary profile={profile} hasChevron />
        </Touchable>
      </Card>
      <SessionExpiredBanner />
    </>
  );
}
