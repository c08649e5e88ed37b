import { useState, type ReactElement } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { moveStop } from '../../services/editHistory';
import type { DraftStop } from '../../services/legPlanner';
import { EditorStopRow } from './EditorStopRow';

interface EditorStopListProps {
  stops: DraftStop[];
  onChange: (stops: DraftStop[]) => void;
  /** The scroll view that follows a drag past its edge. */
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
}

/** A loop may have the same place as its first and last stop. */
function getStopKey({ stop, baseIndex }: DraftStop): string {
  return `${stop.id}-${baseIndex}`;
}

export function EditorStopList({
  stops,
  onChange,
  scrollViewRef,
}: EditorStopListProps): ReactElement {
  const [selectedStop, setSelectedStop] = useState<DraftStop | null>(null);
  const [draggedKey, setDraggedKey] = useState<string | null>(null);
  return (
    <Sortable.Grid
      customHandle
      columns={1}
      data={stops}
      keyExtractor={getStopKey}
      scrollableRef={scrollViewRef}
      overDrag="vertical"
      activeItemScale={1.02}
      inactiveItemOpacity={1}
      dragActivationDelay={0}
      enableActiveItemSnap={false}
      itemEntering={null}
      itemExiting={null}
      onDragStart={({ key }) => setDraggedKey(key)}
      onDragEnd={({ data }) => {
        setDraggedKey(null);
        onChange(data);
      }}
      renderItem={({ item, index }) => (
        <EditorStopRow
          stop={item.stop}
          index={index}
          isLast={index === stops.length - 1}
          isSelected={item === selectedStop}
          isDragged={getStopKey(item) === draggedKey}
          onPress={() => setSelectedStop(item === selectedStop ? null : item)}
          onMove={(toIndex) => onChange(moveStop(stops, index, toIndex))}
          onRemove={() => onChange(stops.filter((stop) => stop !== item))}
        />
      )}
    />
  );
}
