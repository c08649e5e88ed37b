import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, Screen, ScreenHeader } from '@/shared/components';
import { artwork } from '@/shared/design/artwork';
import { spacing } from '@/shared/design/tokens';
import { useRefresh } from '@/shared/hooks/useRefresh';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { CuratorGate } from '../components/CuratorGate';
import { PendingBadge } from '../components/PendingBadge';
import { LastDecisionBar } from '../components/queue/LastDecisionBar';
import { QueueList } from '../components/queue/QueueList';
import { LoadPlaceholder } from '../components/LoadPlaceholder';
import { QueueSkeleton } from '../components/Skeletons';
import { useReviewService, useReviewState } from '../hooks/useReviewService';

function QueueContent(): ReactElement {
  const { t } = useTranslation('review');
  const navigation = useRootNavigation();
  const places = useReviewState((state) => state.pendingPlaces);
  const refresh = useRefresh(useReviewService().refreshQueue);

  if (places?.length) return <QueueList places={places} refresh={refresh} />;
  if (!places || refresh.isPending || refresh.error !== undefined) {
    return (
      <LoadPlaceholder
        refresh={refresh}
        errorTitle={t('queue.errorTitle')}
        skeleton={<QueueSkeleton />}
      />
    );
  }
  return (
    <EmptyState
      illustration={artwork.emptyRoutes}
      title={t('queue.emptyTitle')}
      message={t('queue.emptyMessage')}
      action={{
        label: t('queue.readFeedback'),
        icon: 'inbox-outline',
        onPress: () => navigation.navigate('FeedbackInbox'),
      }}
      secondaryAction={{ label: t('list.refresh'), onPress: refresh.retryRefresh }}
    />
  );
}

export function ReviewQueueScreen(): ReactElement {
  const { t } = useTranslation('review');
  return (
    <Screen color="background">
      <ScreenHeader
        title={t('queue.title')}
        trailing={
          <View style={styles.badge}>
            <PendingBadge />
          </View>
        }
      />
      <LastDecisionBar />
      <CuratorGate>
        <QueueContent />
      </CuratorGate>
    </Screen>
  );
}

const styles = StyleSheet.create({ badge: { marginRight: spacing.md } });
