import { createHash } from 'node:crypto';
import { createApp } from '@/create-app';
import { THUMBNAIL_FORMAT } from '@/domain/image';
import type { Services } from '@/services';
import type { ConnectAccounts } from '@/services/accounts';
import type { Drives } from '@/services/cloud-drive';
import type { ImageCompressor } from '@/services/photos';
import type { Network } from '@/services/system';
import type { FakeDisk } from '../fakes/fake-disk';
import { createKillSwitch } from './backup-kill-switch';
import { backupShortcuts } from './backup-shortcuts';
import { createFakeServices } from './test-phone';

/** Takes any bytes for an image and leaves them as they are, so that a test can choose a page's bytes. */
const keepingBytes = (disk: FakeDisk): Pick<ImageCompressor, 'toJpeg'> => ({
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

/** The whole app on real SQLite, with no screens. It can be killed at any point. */
export function createBackupPhone<PhoneDrives extends Drives>(outside: Outside<PhoneDrives>) {
  const fakes = createFakeServices(outside.seed);
  const { disk, sql } = fakes;
  const services = {
    ...fakes,
    crypto: {
      ...fakes.crypto,
      sha256: async (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex'),
    },
    compressor: { ...fakes.compressor, ...keepingBytes(disk) },
    connectAccounts: outside.connectAccounts,
    drives: outside.connectDrives(fakes.network),
  };

  function launch() {
    const life = createKillSwitch();
    const mortal: Services = {
      ...services,
      openSql: async () => life.guard(await sql.openSql()),
      files: { ...life.guard(disk.files), uri: (name) => disk.files.uri(name) },
      preferences: life.guard(services.preferences),
      drives: {
        ...services.drives,
        open: (getLink, signal) => life.guard(services.drives.open(getLink, signal)),
      },
    };
    const app = { ...services, ...createApp(mortal), life };
    return { ...app, ...backupShortcuts(app) };
  }

  const stops: (() => void)[] = [];

  function kill() {
    phone.life.killAfter();
    stops.splice(0).forEach((stop) => stop());
  }

  const phone = {
    ...launch(),

    /** From here on, backup and restore run by themselves, as they do in the open app. */
    start() {
      stops.push(phone.backup.start());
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
