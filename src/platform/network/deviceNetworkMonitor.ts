import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import { createListenerSet } from '../listenerSet';
import type { NetworkMonitor } from './NetworkMonitor';

export function createDeviceNetworkMonitor(): NetworkMonitor {
  const { addListener, notifyListeners } = createListenerSet();
  // Assumed until the system reports, so that no request waits for the report.
  let current = { isOnline: true, isMetered: true };
  let hasReport = false;

  function updateState({ isConnected, type }: NetworkState): void {
    const isOnline = isConnected !== false;
    // A VPN hides the underlying connection, so only Wi-Fi and Ethernet count as unmetered.
    const isMetered = type !== NetworkStateType.WIFI && type !== NetworkStateType.ETHERNET;
    hasReport = true;
    if (isOnline === current.isOnline && isMetered === current.isMetered) return;
    current = { isOnline, isMetered };
    notifyListeners();
  }

  addNetworkStateListener(updateState);
  getNetworkStateAsync().then((state) => {
    if (!hasReport) updateState(state);
  }, console.warn);

  return { addListener, isOnline: () => current.isOnline, isMetered: () => current.isMetered };
}
