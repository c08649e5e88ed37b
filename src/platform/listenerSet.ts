import type { Unsubscribe } from './types';

interface ListenerSet<Event> {
  addListener(listener: (event: Event) => void): Unsubscribe;
  notifyListeners(event: Event): void;
  getListenerCount(): number;
}

export function createListenerSet<Event = void>(): ListenerSet<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    notifyListeners: (event) => listeners.forEach((listener) => listener(event)),
    getListenerCount: () => listeners.size,
  };
}
