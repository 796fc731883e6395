import { AppState, type AppStateStatus } from 'react-native';
import type { AppPhase, Lifecycle } from '@/services/system';

function toPhase(status: AppStateStatus): AppPhase {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createLifecycle(): Lifecycle {
  return {
    phase: () => toPhase(AppState.currentState),

    onChange(listener) {
      const subscription = AppState.addEventListener('change', (status) =>
        listener(toPhase(status)),
      );
      return () => subscription.remove();
    },
  };
}
