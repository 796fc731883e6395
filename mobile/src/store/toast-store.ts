import { createStore } from 'zustand/vanilla';

interface Toast {
  message: string;
  undo?: () => Promise<unknown>;
}

export function createToastStore() {
  const { setState, ...store } = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  return {
    ...store,
    show: (message: string, undo?: Toast['undo']) => setState({ toast: { message, undo } }),
    hide: () => setState({ toast: null }),
  };
}
