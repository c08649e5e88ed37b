import type { Unsubscribe } from '../types';

export interface AppStateMonitor {
  isForeground(): boolean;
  /** True in an Android runtime that the location task started and that has never been visible. */
  isHeadless(): boolean;
  addListener(listener: () => void): Unsubscribe;
}
