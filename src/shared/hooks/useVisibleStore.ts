import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import { useCoreServices } from '../services/useCoreServices';

/** True while the calling screen is focused and the app is in the foreground. */
export function useIsVisible(): boolean {
  const { appStateMonitor } = useCoreServices().adapters;
  const isForeground = useSyncExternalStore(
    appStateMonitor.addListener,
    appStateMonitor.isForeground,
  );
  return useIsFocused() && isForeground;
}

/** Like zustand's `useStore`, but a change causes no render while the screen is not visible. */
export function useVisibleStore<State, Selection>(
  store: StoreApi<State>,
  selector: (state: State) => Selection,
): Selection {
  const isVisible = useIsVisible();
  const subscribe = useCallback(
    (listener: () => void) => (isVisible ? store.subscribe(listener) : () => undefined),
    [store, isVisible],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
