import { createHash } from 'node:crypto';
import { createBackupEngine } from '@/backup/backup-engine';
import { createRestorer } from '@/backup/restorer';
import { createDatabase } from '@/db/database';
import { createLibrary } from '@/documents/library';
import { THUMBNAIL_FORMAT } from '@/domain/image';
import type { ConnectAccounts } from '@/services/accounts';
import type { Drives } from '@/services/cloud-drive';
import type { ImageCompressor } from '@/services/photos';
import type { Crypto, Network } from '@/services/system';
import { createPremium } from '@/store/premium';
import { createSessionStore } from '@/store/session-store';
import { createSettingsStore } from '@/store/settings-store';
import { createFakeBilling } from '../fakes/fake-billing';
import { createFakeDisk, type FakeDisk } from '../fakes/fake-disk';
import { createFakeKeyValueStorage } from '../fakes/fake-key-value-storage';
import {
  createFakeBackgroundSchedule,
  createFakeClock,
  createFakeCrypto,
  createFakeLifecycle,
  createFakeNetwork,
} from '../fakes/fake-system';
import { createKillSwitch } from './backup-kill-switch';
import { backupShortcuts } from './backup-shortcuts';
import { createNodeSql } from './node-sql';

/** Takes any bytes for an image and leaves them as they are, so that a test can choose a page's bytes. */
const keepingBytes = (disk: FakeDisk): ImageCompressor => ({
  toJpeg: async (uri, format) => ({
    width: 1500,
    height: 2000,
    bytes: disk.readUri(uri).subarray(0, format === THUMBNAIL_FORMAT ? 1 : undefined),
  }),
});

interface Outside<PhoneDrives> {
  seed: number;
  connectAccounts: ConnectAccounts;
  connectDrives: (network: Network) => PhoneDrives;
}

/** A phone with the library, backup and restore on real SQLite, and no screens. */
export function createBackupPhone<PhoneDrives extends Drives>(outside: Outside<PhoneDrives>) {
  const clock = createFakeClock();
  const network = createFakeNetwork();
  const disk = createFakeDisk(clock);
  const drives = outside.connectDrives(network);
  const billing = createFakeBilling(clock);
  const crypto: Crypto = {
    ...createFakeCrypto(outside.seed),
    sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
  };
  const system = {
    clock,
    crypto,
    network,
    lifecycle: createFakeLifecycle(),
    backgroundSchedule: createFakeBackgroundSchedule(),
  };
  const sql = createNodeSql();
  const preferences = createFakeKeyValueStorage();
  const secrets = createFakeKeyValueStorage();

  function launch() {
    const life = createKillSwitch();
    const db = createDatabase(async () => life.guard(await sql.openSql()));
    const files = { ...life.guard(disk.files), uri: (name: string) => disk.files.uri(name) };
    const settings = createSettingsStore(life.guard(preferences));
    const session = createSessionStore(secrets);
    const library = createLibrary(db, {
      ...system,
      ...disk,
      files,
      compressor: keepingBytes(disk),
    });
    const parts = {
      ...system,
      db,
      files,
      settings,
      session,
      library,
      accounts: outside.connectAccounts(session.getState()),
      premium: createPremium({ billing, settings, clock }),
    };
    const open: Drives['open'] = (getLink, signal) => life.guard(drives.open(getLink, signal));
    const backup = createBackupEngine({ ...parts, drives: { open } });
    const restorer = createRestorer({ ...parts, ...library, drives: { open }, backup });
    const app = { ...parts, disk, life, backup, restorer };
    return { ...app, ...backupShortcuts(app) };
  }

  const stops: (() => void)[] = [];

  function kill() {
    phone.life.killAfter();
    stops.splice(0).forEach((stop) => stop());
  }

  const phone = {
    ...launch(),
    drives,
    billing,

    /** From here on, backup and restore run by themselves, as they do in the open app. */
    start() {
      stops.push(phone.backup.start(), phone.restorer.start());
    },

    /** Kills the app wherever it is, and launches it again on what it had stored. */
    async relaunch(): Promise<void> {
      kill();
      // SQLite drops a transaction that a kill leaves open. It refuses when there is none.
      await (await sql.openSql()).exec('ROLLBACK').catch(() => null);
      Object.assign(phone, launch());
      await phone.settings.load();
    },

    dispose() {
      kill();
      sql.dispose();
    },
  };
  return phone;
}
