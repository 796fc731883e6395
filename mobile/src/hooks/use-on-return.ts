import { useEffect, useEffectEvent } from 'react';
import { useApp } from './use-app';

/** Calls back each time that the user comes back to the app. */
export function useOnReturn(callback: () => void): void {
  const { lifecycle } = useApp().services;
  const onReturn = useEffectEvent(callback);
  useEffect(
    () =>
      lifecycle.onChange((phase) => {
        if (phase === 'active') onReturn();
      }),
    [lifecycle],
  );
}
