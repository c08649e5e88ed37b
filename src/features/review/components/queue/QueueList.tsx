import { useRef, type ReactElement } from 'react';
import type { FlatList } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Place } from '@/shared/api';
import { spacing } from '@/shared/design/tokens';
import type { RefreshState } from '@/shared/hooks/useRefresh';
import { useQueueSelection } from '../../hooks/useQueueSelection';
import { useReviewService } from '../../hooks/useReviewService';
import { CardList } from '../CardList';
import { PlaceReview } from './PlaceReview';
import { QueueCard } from './QueueCard';

export function QueueList({
  places,
  refresh,
}: {
  places: Place[];
  refresh: RefreshState;
}): ReactElement {
  const { refreshQueue } = useReviewService();
  const { expandedIndex, isDecisionLocked, toggleCard } = useQueueSelection(places);
  const animated = !useReducedMotion();
  const listRef = useRef<FlatList<Place>>(null);
  const scrolledPlaceIdRef = useRef(places[0]?.id);

  /** Scrolls once for each expanded card, not whenever its content changes size. */
  function scrollToCard(item: Place): void {
    if (scrolledPlaceIdRef.current === item.id) return;
    scrolledPlaceIdRef.current = item.id;
    // The list receives the card's new offset in the same batch of layout events.
    requestAnimationFrame(() =>
      listRef.current?.scrollToItem({ item, animated, viewOffset: spacing.sm }),
    );
  }

  return (
    <CardList
      ref={listRef}
      data={places}
      refresh={refresh}
      onPullToRefresh={refreshQueue}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated })
      }
      renderItem={({ item, index }) => (
        <QueueCard place={item} onToggle={toggleCard}>
          {index === expandedIndex ? (
            <PlaceReview
              place={item}
              isDecisionLocked={isDecisionLocked}
              onLayout={() => scrollToCard(item)}
            />
          ) : null}
        </QueueCard>
      )}
    />
  );
}
