import type { Manifest } from '@/backup/format/records';
import { selectValues } from '@/db/select';
import { MANIFESTS_FOLDER, pageFolder } from '@/domain/drive-layout';
import { createFakeAccounts } from '../fakes/fake-accounts';
import { createFakeDrive } from '../fakes/fake-drive';
import { createFakeDrives, type DriveCall } from '../fakes/fake-drives';
import { createBackupPhone } from './backup-phone';
import { makeUpLogin } from './logins';
import { seededRandom } from './seeded-random';
import { present } from './test-library';

export const OWNER = makeUpLogin('owner');
export const STRANGER = makeUpLogin('stranger');

export type World = ReturnType<typeof createWorld>;
export type Phone = Awaited<ReturnType<World['newPhone']>>;

/** One user, with an account, a linked drive and any number of phones, and a stranger who has the other drive. */
export function createWorld() {
  const server = createFakeAccounts();
  const drive = createFakeDrive();
  const otherDrive = createFakeDrive('https://nas.example.com/dav/');
  const phones: { dispose: () => void }[] = [];

  /** Empty, free and signed in. */
  async function newPhone() {
    const phone = createBackupPhone({
      seed: phones.length + 1,
      connectAccounts: server.connect,
      connectDrives: (network) => createFakeDrives([drive, otherDrive], network),
    });
    await phone.db.open();
    if (phones.length === 0) {
      await phone.accounts.register(STRANGER);
      await phone.accounts.setDriveLink(otherDrive.link);
      await phone.accounts.register(OWNER);
      await phone.accounts.setDriveLink(drive.link);
    } else {
      await phone.accounts.signIn(OWNER);
    }
    phones.push(phone);
    return phone;
  }

  /** The drive as something other than these phones reaches it. */
  async function openDrive() {
    const direct = createFakeDrives([drive]).open(async () => drive.link);
    await direct.signIn();
    return direct;
  }

  const manifests = () => drive.files(MANIFESTS_FOLDER);
  const manifestTexts = () =>
    [...manifests().values()].map((bytes) => new TextDecoder().decode(bytes));

  return {
    server,
    drive,
    otherDrive,
    newPhone,
    manifestIds: () => [...manifests().keys()],
    manifestTexts,
    firstManifest: () => JSON.parse(present(manifestTexts()[0])) as Manifest,
    openDrive,
    putManifest: async (content: unknown) =>
      (await openDrive()).putManifest(JSON.stringify(content)),
    dispose: () => phones.forEach((phone) => phone.dispose()),

    async phoneWithBackup() {
      const phone = await newPhone();
      await phone.turnOnBackup();
      return phone;
    },

    /** One more phone in the household: it has restored, and backs up too. */
    async syncedPhone() {
      const phone = await newPhone();
      await phone.restoreAll();
      await phone.turnOnBackup();
      return phone;
    },

    /** A new phone that has restored whatever the drive holds. */
    async restoredPhone() {
      const phone = await newPhone();
      await phone.restoreAll();
      return phone;
    },
  };
}

/** A list that grows with each call that the phone makes to a drive from now on. */
export function recordCalls(phone: Phone): DriveCall['method'][] {
  const methods: DriveCall['method'][] = [];
  phone.drives.beforeCall(({ method }) => methods.push(method));
  return methods;
}

/** Does something once, just before the phone's next call of that kind reaches the drive. */
export function beforeNext(phone: Phone, method: DriveCall['method'], action: () => unknown): void {
  const remove = phone.drives.beforeCall((call) => {
    if (call.method !== method) return;
    remove();
    return action();
  });
}

/** Where a document's page is on the drive. */
export async function pagePath(phone: Phone, id: string, index = 0): Promise<string> {
  const query = `SELECT coalesce(remote_file_id, upload_file_id) AS value FROM pages
    WHERE document_id = ? AND position = ?`;
  const [fileId] = await phone.db.read((sql) => selectValues(sql, query, [id, index]));
  return pageFolder(present(fileId)).slice(0, -1);
}

export const SCAN_BYTES = 50_000;

/** Documents of one page each, named "Scan 1", "Scan 2" and so on, oldest first. */
export async function backUpScans(phone: Phone, count: number): Promise<void> {
  const random = seededRandom(1);
  for (let number = 1; number <= count; number += 1) {
    await phone.saveImage(random.bytes(SCAN_BYTES), `Scan ${number}`);
  }
  await phone.backup.backUpNow();
}
