import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountActions, AccountCard, useProfile } from '@/features/account/ui';
import { DownloadsRow } from '@/features/offline/ui';
import { FeedbackInboxRow, ReviewQueueRow } from '@/features/review/ui';
import { SettingsScreen } from '@/features/settings/ui';
import { SyncQueueRow } from '@/features/sync/ui';
import { ListRow, ListSection } from '@/shared/components';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';

export function SettingsTab(): ReactElement {
  const { t } = useTranslation(['settings', 'feedback']);
  const { navigate } = useRootNavigation();
  const profile = useProfile();
  const header = (
    <>
      <AccountCard />
      {profile?.role === 'curator' && (
        <ListSection>
          <ReviewQueueRow />
          <FeedbackInboxRow />
        </ListSection>
      )}
    </>
  );
  return (
    <SettingsScreen header={header}>
      <ListSection title={t('sections.data')}>
        <DownloadsRow />
        <SyncQueueRow />
      </ListSection>
      <ListSection title={t('sections.contribute')}>
        {profile && (
          <ListRow
            icon="map-marker-multiple-outline"
            title={t('myPlaces')}
            hasChevron
            onPress={() => navigate('MyPlaces')}
          />
        )}
        <ListRow
          icon="message-text-outline"
          title={t('feedback:title')}
          hasChevron
          onPress={() => navigate('Feedback')}
        />
      </ListSection>
      <ListSection>
        <ListRow
          icon="information-outline"
          title={t('about.title')}
          hasChevron
          onPress={() => navigate('About')}
        />
      </ListSection>
      <AccountActions />
    </SettingsScreen>
  );
}
