import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundSchedule } from '@/services/system';

const TASK_NAME = 'backup';
const MINUTES_BETWEEN_RUNS = 15;

/**
 * Call this at the top level of the entry file. The system wakes the app without any screen,
 * and drops a task that is not defined by then.
 */
export function defineBackgroundBackup(run: () => Promise<unknown>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await run();
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
}

export function createBackgroundSchedule(): BackgroundSchedule {
  return {
    async setEnabled(enabled) {
      if ((await getStatusAsync()) === BackgroundTaskStatus.Restricted) return;
      if (enabled) await registerTaskAsync(TASK_NAME, { minimumInterval: MINUTES_BETWEEN_RUNS });
      else await unregisterTaskAsync(TASK_NAME);
    },
  };
}
