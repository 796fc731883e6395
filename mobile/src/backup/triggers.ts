// Everything that starts a sync, or carries a restore on, without the user asking.
import { millisecondsInMinute } from 'date-fns/constants';
import { queueChanges } from '@/db/backup/states';
import type { Database } from '@/db/database';
import type { BackupStatus, RestoreState } from '@/domain/backup-status';
import type {
  BackgroundSchedule,
  Clock,
  Lifecycle,
  Network,
  Unsubscribe,
  WakeLock,
} from '@/services/system';
import type { SessionStore } from '@/store/session-store';
import type { Settings, SettingsStore } from '@/store/settings-store';
import { type BackupEngine, IDLE_SYNC_GAP_MS } from './engine';
import type { Restorer } from './pull/restorer';

const FIRST_RETRY_MS = 5000;
// iOS allows a background task a few minutes, and gives no warning before it ends one.
const BACKGROUND_LIMIT_MS = 2 * millisecondsInMinute;
// A smaller transfer is over before the screen times out, or loses little by waiting.
const BYTES_TO_STAY_AWAKE_FOR = 1_000_000;

interface Dependencies {
  db: Database;
  backup: BackupEngine;
  restorer: Restorer;
  settings: SettingsStore;
  session: SessionStore;
  network: Network;
  lifecycle: Lifecycle;
  clock: Clock;
  backgroundSchedule: BackgroundSchedule;
  wakeLock: WakeLock;
}

/** Waits twice as long before each retry, until it is reset. */
function createBackoff(retry: () => void) {
  let waitMs = FIRST_RETRY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;

  return {
    schedule(afterMs?: number) {
      clearTimeout(timer);
      timer = setTimeout(retry, afterMs ?? waitMs);
      waitMs = afterMs ? FIRST_RETRY_MS : Math.min(waitMs * 2, IDLE_SYNC_GAP_MS);
    },
    reset() {
      clearTimeout(timer);
      waitMs = FIRST_RETRY_MS;
    },
  };
}

// A sync's first figure is what earlier ones sent, so it is no gain.
const bytesSynced = (status: BackupStatus) =>
  'bytesDone' in status && status.bytesTotal > 0 ? status.bytesDone : NaN;
const bytesRestored = (state: RestoreState) => ('progress' in state ? state.progress.bytesDone : 0);

export function createBackupTriggers(dependencies: Dependencies) {
  const { db, backup, restorer, settings, session, network, lifecycle } = dependencies;
  const isOn = () => settings.getState().backupEnabled;
  const sync = () => void backup.syncIfDue();
  const carryOn = () => void restorer.carryOn();
  const syncBackoff = createBackoff(sync);
  const restoreBackoff = createBackoff(carryOn);
  let isScheduled: boolean | undefined;
  let isStarted = false;

  function keepSystemInStep() {
    const status = backup.status.getState();
    const { phase } = restorer.state.getState();
    const isLongSync = 'bytesTotal' in status && status.bytesTotal >= BYTES_TO_STAY_AWAKE_FOR;
    dependencies.wakeLock.setHeld(
      'backup',
      phase === 'restoring' || status.phase === 'checking' || isLongSync,
    );

    const needsSchedule = isOn() || phase === 'restoring' || phase === 'interrupted';
    if (needsSchedule === isScheduled) return;
    isScheduled = needsSchedule;
    // The system may refuse, and backup still runs whenever the app is open.
    dependencies.backgroundSchedule.setEnabled(needsSchedule).catch(() => null);
  }

  function onSave() {
    // A sync may be busy for minutes, and the document should show as queued at once.
    // The sync queues it too, and reports the failure if there is one.
    db.write('backup', (sql) => queueChanges(sql, dependencies.clock.now())).catch(() => null);
    // A pull announces what it brings, and its sync goes on to push in any case.
    if (backup.status.getState().phase !== 'receiving') sync();
  }

  // A request on a connection that has gone would hang, or carry on over mobile data.
  function restartSync() {
    if (isOn()) backup.abort();
    sync();
  }

  function restartRestore() {
    if (restorer.state.getState().phase === 'restoring') restorer.abort();
    carryOn();
  }

  function onSettings(now: Settings, before: Settings) {
    const isPremiumChanged =
      now.entitlement?.isPremium !== before.entitlement?.isPremium ||
      now.entitlement?.expiresAt !== before.entitlement?.expiresAt;

    keepSystemInStep();
    if (now.wifiOnly !== before.wifiOnly) restartSync();
    else if (now.backupEnabled !== before.backupEnabled || isPremiumChanged) sync();
  }

  // A retry during a pause costs nothing: the policy turns it away before any request.
  function onStatus(now: BackupStatus, before: BackupStatus) {
    keepSystemInStep();
    if ('code' in now) syncBackoff.schedule();
    else if (now.phase === 'idle') syncBackoff.schedule(IDLE_SYNC_GAP_MS);
    else if (bytesSynced(now) > bytesSynced(before)) syncBackoff.reset();
  }

  function onRestoreState(now: RestoreState, before: RestoreState) {
    keepSystemInStep();
    if (now.phase === 'interrupted') restoreBackoff.schedule();
    else if (now.phase !== 'restoring' || bytesRestored(now) > bytesRestored(before))
      restoreBackoff.reset();

    const wasHoldingSync = before.phase === 'restoring' || before.phase === 'previewing';
    if (wasHoldingSync && now.phase !== before.phase) sync();
  }

  return {
    /** Watches until the function that it returns is called. */
    start(): Unsubscribe {
      const subscriptions = [
        db.onWrite((topic) => topic === 'library' && isOn() && onSave()),
        lifecycle.onChange((phase) => {
          if (phase !== 'active') return;
          carryOn();
          sync();
        }),
        network.onChange(restartRestore),
        network.onChange(restartSync),
        settings.subscribe(onSettings),
        // The first reading of the stored sign-in is no change.
        session.subscribe((now, before) => {
          const isChanged = now.status !== before.status || now.email !== before.email;
          if (!isChanged || before.status === 'unknown') return;
          void backup.linkChanged();
          restartRestore();
        }),
        backup.status.subscribe(onStatus),
        restorer.state.subscribe(onRestoreState),
      ];
      isStarted = true;
      keepSystemInStep();
      carryOn();
      sync();

      return () => {
        isStarted = false;
        subscriptions.forEach((unsubscribe) => unsubscribe());
        syncBackoff.reset();
        restoreBackoff.reset();
        backup.abort();
        restorer.abort();
      };
    },

    /** For the system's background task, which may run with no screen and nothing loaded. */
    async runInBackground(): Promise<void> {
      let hasTime = true;
      const deadline = setTimeout(() => {
        if (isStarted && lifecycle.phase() === 'active') return;
        hasTime = false;
        restorer.abort();
        backup.abort();
      }, BACKGROUND_LIMIT_MS);
      try {
        await settings.load();
        await restorer.carryOn();
        if (hasTime) await backup.syncIfDue();
      } finally {
        clearTimeout(deadline);
      }
    },
  };
}
