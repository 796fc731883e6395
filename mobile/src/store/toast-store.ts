import { createStore } from 'zustand/vanilla';

interface Toast {
  message: string;
  undo?: () => Promise<unknown>;
}

interface ToastState {
  toast: Toast | null;
  /** The height of all the bars at the bottom of the screen. */
  raisedBy: number;
}

export function createToastStore() {
  const { setState, ...store } = createStore<ToastState>(() => ({ toast: null, raisedBy: 0 }));
  const move = (height: number) => setState(({ raisedBy }) => ({ raisedBy: raisedBy + height }));
  return {
    ...store,
    show: (message: string, undo?: Toast['undo']) => setState({ toast: { message, undo } }),
    hide: () => setState({ toast: null }),

    /** Makes room for a bar, until the function that it returns is called. */
    raise(height: number): () => void {
      move(height);
      return () => move(-height);
    },
  };
}
