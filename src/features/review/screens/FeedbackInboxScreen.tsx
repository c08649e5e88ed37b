import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, Screen, ScreenHeader, SegmentedControl } from '@/shared/components';
import { createThemedStyles } from '@/shared/design/theme';
import { spacing } from '@/shared/design/tokens';
import { useRefresh } from '@/shared/hooks/useRefresh';
import { CardList } from '../components/CardList';
import { CuratorGate } from '../components/CuratorGate';
import { FeedbackCard } from '../components/FeedbackCard';
import { LoadPlaceholder } from '../components/LoadPlaceholder';
import { InboxSkeleton } from '../components/Skeletons';
import { useReviewService, useReviewState } from '../hooks/useReviewService';

const FILTERS = ['open', 'resolved'] as const;

type InboxFilter = (typeof FILTERS)[number];

function FeedbackList({ filter }: { filter: InboxFilter }): ReactElement {
  const { t } = useTranslation('review');
  const { refreshFeedback } = useReviewService();
  const refresh = useRefresh(refreshFeedback);
  const feedbackItems = useReviewState((state) => state.feedbackItems)?.filter(
    ({ resolvedAt }) => filter === (resolvedAt === null ? 'open' : 'resolved'),
  );

  if (feedbackItems?.length) {
    return (
      <CardList
        key={filter}
        data={feedbackItems}
        renderItem={({ item }) => <FeedbackCard feedback={item} />}
        refresh={refresh}
        onPullToRefresh={refreshFeedback}
      />
    );
  }
  if (!feedbackItems || refresh.isPending || refresh.error !== undefined) {
    return (
      <LoadPlaceholder
        refresh={refresh}
        errorTitle={t('inbox.errorTitle')}
        skeleton={<InboxSkeleton />}
      />
    );
  }
  return (
    <EmptyState
      illustration="inbox-outline"
      title={t(`inbox.emptyTitle.${filter}`)}
      message={t(`inbox.emptyMessage.${filter}`)}
      secondaryAction={{ label: t('list.refresh'), onPress: refresh.retryRefresh }}
    />
  );
}

function InboxContent(): ReactElement {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const [filter, setFilter] = useState<InboxFilter>('open');
  const options = FILTERS.map((value) => ({ value, label: t(`inbox.filters.${value}`) }));
  return (
    <>
      <View style={styles.filters}>
        <SegmentedControl
          isFullWidth
          label={t('inbox.filterLabel')}
          options={options}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <FeedbackList filter={filter} />
    </>
  );
}

export function FeedbackInboxScreen(): ReactElement {
  const { t } = useTranslation('review');
  return (
    <Screen color="background">
      <ScreenHeader title={t('inbox.title')} />
      <CuratorGate>
        <InboxContent />
      </CuratorGate>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  filters: {
    backgroundColor: colors.surface,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
}));
