import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionExpiredBanner } from '@/features/sync/ui';
import { Card, Screen, ScreenContent, ScreenHeader } from '@/shared/components';
import type { RootScreenProps } from '@/shared/navigation/screenParams';
import { AccountActions } from '../components/AccountActions';
import { DisplayNameForm } from '../components/DisplayNameForm';
import { ProfileSummary } from '../components/ProfileSummary';
import { useProfile } from '../hooks/useProfile';

export function AccountScreen({ navigation }: RootScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation('account');
  const profile = useProfile();
  return (
    <Screen color="background">
      <ScreenHeader title={t('account.title')} />
      {profile && (
        <ScreenContent>
          <Card>
            <ProfileSummary profile={profile} />
          </Card>
          <SessionExpiredBanner />
          <DisplayNameForm initialName={profile.displayName} />
          <AccountActions onSignedOut={navigation.goBack} />
        </ScreenContent>
      )}
    </Screen>
  );
}
