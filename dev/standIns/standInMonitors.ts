import type { AppStateMonitor, NetworkMonitor } from '@/platform';
import { createListenerSet } from '@/platform/listenerSet';

export interface StandInAppStateMonitor extends AppStateMonitor {
  /** False locks the screen. */
  setForeground(isForeground: boolean): void;
}

export interface StandInNetworkMonitor extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
  setMetered(isMetered: boolean): void;
}

export function createStandInAppStateMonitor({ isHeadless = false } = {}): StandInAppStateMonitor {
  const { addListener, notifyListeners } = createListenerSet();
  const state = { isForeground: !isHeadless, isHeadless };
  return {
    addListener,
    isForeground: () => state.isForeground,
    isHeadless: () => state.isHeadless,
    setForeground(isForeground) {
      if (isForeground === state.isForeground) return;
      state.isForeground = isForeground;
      state.isHeadless = false;
      notifyListeners();
    },
  };
}

export function createStandInNetworkMonitor({
  isOnline = true,
  isMetered = false,
} = {}): StandInNetworkMonitor {
  const { addListener, notifyListeners } = createListenerSet();
  const state = { isOnline, isMetered };

  function updateState(key: keyof typeof state, value: boolean): void {
    if (state[key] === value) return;
    state[key] = value;
    notifyListeners();
  }

  return {
    addListener,
    isOnline: () => state.isOnline,
    isMetered: () => state.isMetered,
    setOnline: (value) => updateState('isOnline', value),
    setMetered: (value) => updateState('isMetered', value),
  };
}
