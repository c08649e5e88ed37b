import type { Unsubscribe } from '../types';

export interface NetworkMonitor {
  isOnline(): boolean;
  /** True on mobile data. */
  isMetered(): boolean;
  addListener(listener: () => void): Unsubscribe;
}
