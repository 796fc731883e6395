import { adoptTarget, isCurrentTarget } from '@/db/backup/target';
import { DriveError } from '@/domain/errors/drive-error';
import type { CloudDrive } from '@/services/cloud-drive';
import type { SharedDependencies } from './dependencies';
import { persistentDrive } from './persistent-drive';

/** What each step of a sync or a restore works with. */
export interface DriveRun extends Pick<SharedDependencies, 'db' | 'files' | 'clock' | 'crypto'> {
  drive: CloudDrive;
}

/** Signs in to the linked drive for one run. `mayGoOn` is asked before every request. */
export async function connect(
  dependencies: SharedDependencies,
  signal: AbortSignal,
  mayGoOn = async () => true,
): Promise<DriveRun> {
  const { db, files, clock, crypto, drives, accounts, session, network, settings } = dependencies;

  const drive = persistentDrive(
    drives.open(() => accounts.getDriveLink(), signal),
    async () => {
      if (signal.aborted) throw new DriveError('aborted');
      const isConnected = (await network.connection()) !== 'none';
      if (!isConnected || !(await mayGoOn())) throw new DriveError('offline');
    },
  );

  const { id: remoteFolderId } = await drive.signIn();
  const email = new TextEncoder().encode(session.getState().email ?? '');
  const target = { remoteFolderId, cloudAccountEmailHash: await crypto.sha256(email) };
  if (!(await db.read((sql) => isCurrentTarget(sql, target)))) {
    // Off first, so that a kill cannot leave backup on for a drive that nobody agreed to.
    await settings.update({ backupEnabled: false, lastBackupAt: null });
    await db.write('backup', (sql) => adoptTarget(sql, target));
  }
  return { db, files, clock, crypto, drive };
}
