import type { StoreApi } from 'zustand/vanilla';
import { queueEdits } from '@/db/backup/queue';
import { hasTarget } from '@/db/backup/target';
import type { BackupStatus } from '@/domain/backup-status';
import type { Unsubscribe } from '@/services/system';
import type { Settings } from '@/store/settings-store';
import type { BackupDependencies } from './dependencies';
import { createRetryTimer } from './retry-timer';
import { onSignInChange } from './sign-in-changes';

interface Engine {
  status: Pick<StoreApi<BackupStatus>, 'subscribe'>;
  syncIfDue: () => Promise<void>;
  linkChanged: () => Promise<void>;
  interrupt: () => void;
}

const bytesLeft = (status: BackupStatus) =>
  status.phase === 'running' ? status.bytesTotal - status.bytesDone : 0;

/** Everything that sets off a sync without the user asking for one. */
export function watchForBackup(dependencies: BackupDependencies, engine: Engine): Unsubscribe {
  const { db, settings, session, network, lifecycle, backgroundSchedule, clock } = dependencies;
  const isOn = () => settings.getState().backupEnabled;
  const sync = () => void engine.syncIfDue();
  const retryTimer = createRetryTimer(sync);

  // A request on a connection that has gone would hang, or carry on over mobile data.
  function restart() {
    engine.interrupt();
    sync();
  }

  // The system may refuse, and backup still runs whenever the app is open.
  const keepScheduleInStep = () => void backgroundSchedule.setEnabled(isOn()).catch(() => null);

  function onSave() {
    // A run may be busy for minutes, and the document should show as queued at once.
    // The sync queues it too, and reports the failure if there is one.
    db.write('backup', (sql) => queueEdits(sql, clock.now())).catch(() => null);
    sync();
  }

  async function onSignIn() {
    if (await db.read(hasTarget)) await engine.linkChanged();
  }

  function onSettings(now: Settings, before: Settings) {
    const isSwitched = now.backupEnabled !== before.backupEnabled;
    const isPremiumChanged =
      now.entitlement?.isPremium !== before.entitlement?.isPremium ||
      now.entitlement?.expiresAt !== before.entitlement?.expiresAt;

    if (isSwitched) keepScheduleInStep();
    if (now.wifiOnly !== before.wifiOnly) restart();
    else if (isSwitched || isPremiumChanged) sync();
  }

  function onStatus(now: BackupStatus, before: BackupStatus) {
    if (now.phase === 'offline' || now.phase === 'error') retryTimer.schedule();
    else if (now.phase !== 'running' || bytesLeft(now) < bytesLeft(before)) retryTimer.reset();
  }

  const subscriptions = [
    db.onWrite((topic) => topic === 'library' && isOn() && onSave()),
    lifecycle.onChange((phase) => phase === 'active' && sync()),
    network.onChange(() => isOn() && restart()),
    settings.subscribe(onSettings),
    onSignInChange(session, () => void onSignIn().catch(() => null)),
    engine.status.subscribe(onStatus),
  ];
  keepScheduleInStep();
  sync();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    retryTimer.reset();
  };
}
