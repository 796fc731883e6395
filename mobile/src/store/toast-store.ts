import { createStore } from 'zustand/vanilla';

interface Toast {
  message: string;
  undo?: () => Promise<unknown>;
}

interface ToastState {
  toast: Toast | null;
  /** The height of all the bars at the bottom of the screen. */
  raisedBy: number;
  /** The height of the tallest toast so far. It never shrinks, or a list would jump as a toast goes. */
  tallest: number;
}

export function createToastStore() {
  const { setState, ...store } = createStore<ToastState>(() => ({
    toast: null,
    raisedBy: 0,
    tallest: 0,
  }));
  const move = (height: number) => setState(({ raisedBy }) => ({ raisedBy: raisedBy + height }));
  return {
    ...store,
    show: (message: string, undo?: Toast['undo']) => setState({ toast: { message, undo } }),
    hide: () => setState({ toast: null }),
    noteHeight: (height: number) =>
      setState(({ tallest }) => ({ tallest: Math.max(tallest, height) })),

    /** Makes room for a bar, until the function that it returns is called. */
    raise(height: number): () => void {
      move(height);
      return () => move(-height);
    },
  };
}
