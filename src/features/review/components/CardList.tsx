import type { ReactElement, Ref } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/shared/design/tokens';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import type { RefreshState } from '@/shared/hooks/useRefresh';
import { StaleListBanner } from './StaleListBanner';

type CardListProps<Item> = Pick<
  FlatListProps<Item>,
  'data' | 'renderItem' | 'onScrollToIndexFailed'
> & {
  refresh: RefreshState;
  onPullToRefresh: () => Promise<void>;
  ref?: Ref<FlatList<Item>>;
};

export function CardList<Item extends { id: string }>({
  refresh,
  onPullToRefresh,
  ...listProps
}: CardListProps<Item>): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const { runAction, isPending } = useAsyncAction(onPullToRefresh);
  const isStale = refresh.error !== undefined;
  return (
    <FlatList
      {...listProps}
      keyExtractor={({ id }) => id}
      // Also applies to the sheets that the cards open, whose touches pass through this list.
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={isStale ? <StaleListBanner refresh={refresh} /> : undefined}
      refreshing={isPending}
      onRefresh={isStale ? refresh.retryRefresh : runAction}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm, padding: spacing.lg } });
