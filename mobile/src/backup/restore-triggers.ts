import type { StoreApi } from 'zustand/vanilla';
import type { RestoreState } from '@/domain/backup-status';
import type { Unsubscribe } from '@/services/system';
import type { SharedDependencies } from './dependencies';
import { createRetryTimer } from './retry-timer';
import { onSignInChange } from './sign-in-changes';

interface Restorer {
  state: Pick<StoreApi<RestoreState>, 'getState' | 'subscribe'>;
  carryOn: () => Promise<void>;
  interrupt: () => void;
}

const bytesDone = (state: RestoreState) => ('progress' in state ? state.progress.bytesDone : 0);

/** Everything that carries an unfinished restore on without the user asking. */
export function watchForRestore(
  { network, lifecycle, session }: SharedDependencies,
  restorer: Restorer,
): Unsubscribe {
  const carryOn = () => void restorer.carryOn();
  const retryTimer = createRetryTimer(carryOn);

  // A run cannot go on with a connection or a sign-in that has gone.
  function restart() {
    if (restorer.state.getState().phase === 'restoring') restorer.interrupt();
    carryOn();
  }

  const subscriptions = [
    lifecycle.onChange((phase) => phase === 'active' && carryOn()),
    network.onChange(restart),
    onSignInChange(session, restart),
    restorer.state.subscribe((now, before) => {
      if (now.phase === 'interrupted' && now.setback.phase !== 'paused') retryTimer.schedule();
      else if (now.phase !== 'restoring' || bytesDone(now) > bytesDone(before)) retryTimer.reset();
    }),
  ];
  carryOn();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    retryTimer.reset();
    restorer.interrupt();
  };
}
