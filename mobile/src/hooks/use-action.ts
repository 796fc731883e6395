import { NavigationContext } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { errorMessage, hasCode } from '@/domain/errors/user-error';
import { useApp } from './use-app';

/** Calls back when the user has gone to mend a failure's cause, or the cause has passed. */
function useOnOutdated(failure: unknown, callback: () => void): void {
  const { lifecycle, network } = useApp().services;
  // Sheets, dialogs and the lock lie outside the navigator.
  const navigation = useContext(NavigationContext);
  const outdate = useEffectEvent(callback);

  useEffect(() => {
    if (!failure) return;
    const isMendedOutside = hasCode(failure, 'no_biometrics', 'storage_full', 'out_of_memory');
    const subscriptions = [
      navigation?.addListener('blur', () => outdate()),
      lifecycle.onChange((phase) => phase === 'background' && isMendedOutside && outdate()),
      network.onChange((link) => link !== 'none' && hasCode(failure, 'offline') && outdate()),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
  }, [failure, navigation, lifecycle, network]);
}

/**
 * Work started by a tap. A tap while it runs is ignored, and a failure comes back as words to show.
 * Call `clearError` when the user changes what the failure was about.
 */
export function useAttempt<Input = void>(
  work: (input: Input) => Promise<unknown>,
  onError?: (message: string) => void,
) {
  // `busy` reaches the screen a render later, too late to stop a double tap.
  const running = useRef(false);
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (input: Input) => work(input),
    onError: (failure) => onError?.(errorMessage(failure)),
    onSettled: () => {
      running.current = false;
    },
  });
  useOnOutdated(error, reset);

  const run = (input: Input) => {
    if (running.current) return;
    running.current = true;
    mutate(input);
  };
  const clearError = () => {
    if (error) reset();
  };
  return { run, busy: isPending, error: error ? errorMessage(error) : undefined, clearError };
}

/** An attempt whose failure shows as a toast, for controls with no place of their own for an error. */
export function useAction<Input = void>(work: (input: Input) => Promise<unknown>) {
  return useAttempt(work, useApp().toasts.show);
}
