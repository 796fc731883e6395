import { readTarget, replaceTarget, type Target } from '@/db/backup/target';
import type { Database } from '@/db/database';
import type { PageStore } from '@/documents/page-store';
import { DriveError } from '@/domain/errors/drive-error';
import type { Accounts } from '@/services/accounts';
import type { CloudDrive, Drives } from '@/services/cloud-drive';
import type { PageFiles } from '@/services/storage';
import type { Clock, Crypto, Network } from '@/services/system';
import type { SessionStore } from '@/store/session-store';
import type { SettingsStore } from '@/store/settings-store';
import { recordPause, throwIfPaused } from '../policy';
import { withRetries } from './retries';

/** What this phone's side of a sync or a restore works with. */
export interface PhoneServices {
  db: Database;
  files: PageFiles;
  pageStore: PageStore;
  clock: Clock;
  crypto: Crypto;
}

export interface DriveRun extends PhoneServices {
  drive: CloudDrive;
  identity: { targetId: string; email: string; host: string; username: string };
  /** Pages on their way, by file id. They outlive the run, so a drop or a pause repeats no byte. */
  buffers: Map<string, DownloadBuffer>;
}

export interface DownloadBuffer {
  bytes: Uint8Array;
  held: number;
}

interface Dependencies {
  phone: PhoneServices;
  settings: SettingsStore;
  session: SessionStore;
  accounts: Pick<Accounts, 'getDriveLink'>;
  drives: Pick<Drives, 'open'>;
  network: Network;
}

export type DriveConnector = ReturnType<typeof createDriveConnector>;

export const targetIdOf = (target: Target) =>
  `${target.cloudAccountEmailHash}/${target.remoteFolderId}`;

/** The only way to the drive. What the user agreed to ends here when the account or the drive changes. */
export function createDriveConnector({
  phone,
  settings,
  session,
  accounts,
  drives,
  network,
}: Dependencies) {
  const { db, clock, crypto } = phone;
  const buffers: DriveRun['buffers'] = new Map();
  const hashOf = (email: string) => crypto.sha256(new TextEncoder().encode(email));

  async function changeTarget(target: Target | null, { tellsUser = true } = {}): Promise<void> {
    const { backupEnabled, backupStoppedByChange } = settings.getState();
    // Off first, so that a kill cannot leave backup on for a drive that nobody agreed to.
    await settings.update({
      backupEnabled: false,
      lastBackupAt: null,
      backupStoppedByChange: backupStoppedByChange || (tellsUser && backupEnabled),
    });
    await db.write('backup', (sql) => replaceTarget(sql, target));
    buffers.clear();
  }

  /** Needs no network, so it also holds for an account that has no drive. */
  async function leaveOtherAccount(): Promise<void> {
    const { email } = session.getState();
    const target = await db.read(readTarget);
    if (email && target && target.cloudAccountEmailHash !== (await hashOf(email)))
      await changeTarget(null);
  }

  async function connect(signal: AbortSignal, mayGoOn: () => Promise<boolean>): Promise<DriveRun> {
    const drive = withRetries(
      drives.open(() => accounts.getDriveLink(), signal),
      clock,
      async () => {
        if (signal.aborted) throw new DriveError('aborted');
        if ((await network.connection()) === 'none') throw new DriveError('offline');
        if (!(await mayGoOn())) throw new DriveError('aborted');
      },
    );

    const { id: remoteFolderId, ...owner } = await drive.signIn();
    const email = session.getState().email ?? '';
    const target = { remoteFolderId, cloudAccountEmailHash: await hashOf(email) };
    const known = await db.read(readTarget);
    if (!known || targetIdOf(known) !== targetIdOf(target))
      await changeTarget(target, { tellsUser: known !== null });
    return {
      ...phone,
      drive,
      buffers,
      identity: { ...owner, email, targetId: targetIdOf(target) },
    };
  }

  async function pauseAndRethrow(error: unknown): Promise<never> {
    // If it cannot be stored, the next run meets the same refusal.
    await db.write('backup', (sql) => recordPause(sql, error, clock.now())).catch(() => null);
    throw error;
  }

  return {
    disconnect: () => changeTarget(null, { tellsUser: false }),

    /** Signs in and does the work, unless the drive is paused. `mayGoOn` is asked before every request. */
    async use<Result>(
      signal: AbortSignal,
      work: (run: DriveRun) => Promise<Result>,
      mayGoOn = async () => true,
    ): Promise<Result> {
      await leaveOtherAccount();
      const run = await connect(signal, mayGoOn).catch(pauseAndRethrow);
      // Signing in sends nothing to the drive, and ends the pause if it finds another.
      await db.read((sql) => throwIfPaused(sql, clock.now()));
      return work(run).catch(pauseAndRethrow);
    },
  };
}
