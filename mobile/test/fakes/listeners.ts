import type { Unsubscribe } from '@/services/system';

export function createListeners<Event>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    add: (listener: (event: Event) => void): Unsubscribe => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (event: Event) => listeners.forEach((listener) => listener(event)),
  };
}
