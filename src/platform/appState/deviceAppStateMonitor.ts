import { AppState, Platform } from 'react-native';
import { createListenerSet } from '../listenerSet';
import type { AppStateMonitor } from './AppStateMonitor';

export function createDeviceAppStateMonitor(): AppStateMonitor {
  const { addListener, notifyListeners } = createListenerSet();
  // iOS reports `inactive` while a system prompt covers an app that is still on screen.
  let isForeground = AppState.currentState !== 'background';
  let isHeadless = Platform.OS === 'android' && !isForeground;

  AppState.addEventListener('change', (state) => {
    if ((state !== 'background') === isForeground) return;
    isForeground = !isForeground;
    isHeadless = false;
    notifyListeners();
  });

  return { addListener, isForeground: () => isForeground, isHeadless: () => isHeadless };
}
