import { useSyncExternalStore } from 'react';
import { useCoreServices } from '../services/useCoreServices';

export function useIsOnline(): boolean {
  const { networkMonitor } = useCoreServices().adapters;
  return useSyncExternalStore(networkMonitor.addListener, networkMonitor.isOnline);
}
