import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { errorMessage } from '@/domain/errors/user-error';
import { useApp } from './use-app';

/** Work started by a tap. A tap while it runs is ignored, and a failure comes back as words to show. */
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

  const run = (input: Input) => {
    if (running.current) return;
    running.current = true;
    mutate(input);
  };
  return {
    run,
    busy: isPending,
    error: error ? errorMessage(error) : undefined,
    clearError: reset,
  };
}

/** An attempt whose failure shows as a toast, for controls with no place of their own for an error. */
export function useAction<Input = void>(work: (input: Input) => Promise<unknown>) {
  return useAttempt(work, useApp().toasts.show);
}
