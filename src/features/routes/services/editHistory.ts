import { shallow } from 'zustand/vanilla/shallow';
import type { TravelMode } from '@/shared/api';
import type { DraftStop } from './legPlanner';

interface EditorContent {
  mode: TravelMode;
  stops: DraftStop[];
}

interface EditHistory {
  current: EditorContent;
  /** Newest first. */
  previous: EditorContent[];
}

export function reduceEditHistory(
  history: EditHistory,
  action: Partial<EditorContent> | 'undo',
): EditHistory {
  if (action === 'undo') {
    const [current = history.current, ...previous] = history.previous;
    return { current, previous };
  }
  const current = { ...history.current, ...action };
  const isUnchanged =
    current.mode === history.current.mode && shallow(current.stops, history.current.stops);
  return isUnchanged ? history : { current, previous: [history.current, ...history.previous] };
}

export function moveStop(stops: DraftStop[], fromIndex: number, toIndex: number): DraftStop[] {
  const movedStops = [...stops];
  movedStops.splice(toIndex, 0, ...movedStops.splice(fromIndex, 1));
  return movedStops;
}
