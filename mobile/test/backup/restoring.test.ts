import { DriveError } from '@/domain/drive-error';
import { nextPhase } from '../support/backup-shortcuts';
import {
  beforeNext,
  createWorld,
  type Phone,
  recordCalls,
  type World,
} from '../support/backup-world';
import { seededRandom } from '../support/seeded-random';
import { present } from '../support/test-library';

let world: World;
let oldPhone: Phone;
let phone: Phone;
beforeEach(async () => {
  world = createWorld();
  oldPhone = await world.phoneWithBackup();
  phone = await world.newPhone();
});
afterEach(() => world.dispose());

const PAGE_BYTES = 50_000;
const state = () => phone.restorer.state.getState();

/** Named "Scan 1", "Scan 2" and so on, oldest first. */
async function backUpScans(count: number) {
  const random = seededRandom(1);
  for (let number = 1; number <= count; number += 1) {
    await oldPhone.saveImage(random.bytes(PAGE_BYTES), `Scan ${number}`);
  }
  await oldPhone.backup.backUpNow();
}

describe('looking for a backup', () => {
  test('shows its count, size and date', async () => {
    await backUpScans(2);

    await phone.restorer.look();

    expect(state()).toEqual({
      phase: 'found',
      preview: {
        documents: 2,
        bytes: 2 * PAGE_BYTES,
        backedUpAt: oldPhone.clock.now(),
        bytesToDownload: 2 * PAGE_BYTES,
        bytesShort: 0,
        hasLocalData: false,
      },
    });
  });

  test('says when the phone has documents to merge with', async () => {
    await backUpScans(1);
    await phone.save();

    await phone.restorer.look();

    expect(state()).toMatchObject({ preview: { hasLocalData: true } });
  });

  test('finds none on a drive that holds no manifest', async () => {
    await phone.restorer.look();

    expect(state()).toEqual({ phase: 'no_backup' });
  });

  test.each([
    ['a locked manifest', 'download', 'busy'],
    ['a Wi-Fi login page', 'findManifest', 'unexpected'],
  ] as const)('takes %s for an error, not for an empty drive', async (_, method, reason) => {
    await backUpScans(1);
    beforeNext(phone, method, () => Promise.reject(new DriveError(reason)));

    await phone.restorer.look();

    expect(state()).toMatchObject({ phase: 'look_failed', setback: { phase: 'error' } });
  });

  test('takes manifests that are all damaged for an error, not for an empty drive', async () => {
    await backUpScans(1);
    world.drive.damage(present(world.manifestIds()[0]));

    await phone.restorer.look();

    expect(state()).toMatchObject({ phase: 'look_failed', setback: { phase: 'error' } });
  });

  test('asks for a drive when none is linked', async () => {
    await phone.accounts.removeDriveLink();

    await phone.restorer.look();

    expect(state()).toMatchObject({ setback: { phase: 'paused', reason: 'not_linked' } });
  });
});

describe('a restore', () => {
  test('brings back every field, folder, tag and image, free and on mobile data', async () => {
    const folder = await oldPhone.library.filing.createFolder('घर');
    const id = await oldPhone.save(
      {
        name: 'बिजली बिल 🧾',
        folderId: folder.id,
        amount: '1,23,456.50',
        primaryDate: '2026-04-01',
        secondaryDate: '2026-07-15',
        party: 'Tata "Power"',
        note: 'Two lines\nof note',
        contactId: '17',
        contactName: 'Ravi',
        tags: ['tax', '２０２６', '🏠'],
      },
      ['front', 'back'],
    );
    await oldPhone.library.filing.setSettled(id, true);
    await oldPhone.save({ type: 'ticket', referenceNo: 'PNR 4412' });
    await oldPhone.backup.backUpNow();
    phone.network.switchTo('mobile');

    await phone.restoreAll();

    expect(await phone.contents()).toEqual(await oldPhone.contents());
  });

  test('brings back an empty folder', async () => {
    await oldPhone.library.filing.createFolder('Car');
    await oldPhone.backup.backUpNow();

    await phone.restoreAll();

    expect(await phone.folderNames()).toEqual(['Car']);
  });

  test.each<[string, (id: string, folderId: string) => Promise<void>]>([
    ['a note', (id) => oldPhone.edit(id, { note: 'Paid' })],
    ["a folder's name", (_, folderId) => oldPhone.library.filing.renameFolder(folderId, 'Home')],
    ["a tag's name", () => oldPhone.library.tagging.rename('tax', 'gst')],
    [
      'the order of pages',
      (id) => oldPhone.editPages(id, (first) => oldPhone.library.draftPages.move(id, first, 1)),
    ],
  ])('shows a change to only %s', async (_, change) => {
    const folder = await oldPhone.library.filing.createFolder('Bills');
    const id = await oldPhone.save({ folderId: folder.id, tags: ['tax'] }, ['front', 'back']);
    await oldPhone.backup.backUpNow();
    await change(id, folder.id);
    await oldPhone.backup.backUpNow();

    await phone.restoreAll();

    expect(await phone.contents()).toEqual(await oldPhone.contents());
  });

  test('only reads the drive', async () => {
    await backUpScans(2);
    const calls = recordCalls(phone);

    await phone.restoreAll();

    expect(new Set(calls)).toEqual(new Set(['signIn', 'findManifest', 'download']));
  });

  test('leaves nothing to upload again', async () => {
    await backUpScans(2);
    await phone.restoreAll();
    await phone.turnOnBackup();
    const before = world.drive.bytesReceived();

    await phone.backup.backUpNow();

    expect(world.drive.bytesReceived()).toBe(before);
  });

  test('does not begin on a phone with too little space', async () => {
    await backUpScans(2);
    phone.disk.setFreeBytes(PAGE_BYTES);

    await expect(phone.restoreAll()).rejects.toThrow(/Free 20.1 MB on this phone/);
    expect(await phone.find()).toEqual([]);
  });

  test('leaves no half document when the phone fills up part-way', async () => {
    await oldPhone.save({}, ['front', 'back']);
    await oldPhone.backup.backUpNow();
    await phone.restorer.look();
    beforeNext(phone, 'download', () => phone.disk.setFreeBytes(60));

    await expect(phone.restoreAll()).rejects.toThrow('storage is full');
    expect(await phone.find()).toEqual([]);
    expect(await phone.disk.files.list()).toEqual([]);
  });

  test('stops a backup that is under way, and lets it carry on afterwards', async () => {
    await backUpScans(1);
    const id = await phone.save();
    await phone.turnOnBackup();
    beforeNext(phone, 'startUpload', () => {
      void phone.restorer.restore();
      return nextPhase(phone.restorer.state, 'restoring');
    });
    phone.start();

    await nextPhase(phone.restorer.state, 'done');
    const afterRestore = await phone.stateOf(id);
    await nextPhase(phone.backup.status, 'idle');

    expect([afterRestore, await phone.stateOf(id)]).toEqual(['queued', 'backed_up']);
  });
});

test('turning backup on during a restore is refused at once, with the reason', async () => {
  await backUpScans(1);
  let refusal: unknown;
  beforeNext(phone, 'download', async () => {
    refusal = await phone.turnOnBackup().catch((error: unknown) => error);
  });

  await phone.restoreAll();

  expect(String(refusal)).toContain('A restore is under way');
});

describe('a restore that loses its connection', () => {
  beforeEach(async () => {
    await backUpScans(10);
    await phone.restorer.look();
    world.drive.dropAfter(5.5 * PAGE_BYTES, () => phone.network.switchTo('none'));
  });

  test('has brought the newest documents first, ready to use', async () => {
    await phone.restorer.restore();

    expect(state()).toMatchObject({ phase: 'interrupted', setback: { phase: 'offline' } });
    expect(await phone.find()).toEqual(['Scan 10', 'Scan 9', 'Scan 8', 'Scan 7', 'Scan 6']);
  });

  test('has told the lists about each of them', async () => {
    let shown = Promise.resolve<string[]>([]);
    phone.db.onWrite((topic) => {
      if (topic === 'library') shown = phone.find();
    });

    await phone.restorer.restore();

    expect(await shown).toHaveLength(5);
  });

  test('carries on by itself, and downloads no byte twice', async () => {
    const before = world.drive.bytesSent();
    await phone.restorer.restore();
    phone.start();

    phone.network.switchTo('mobile');
    await nextPhase(phone.restorer.state, 'done');

    expect(world.drive.bytesSent() - before).toBe(10 * PAGE_BYTES);
  });

  test('carries on by itself after the app is killed, and counts all that it brought', async () => {
    await phone.restorer.restore();
    await phone.relaunch();
    phone.network.switchTo('wifi');

    phone.start();

    expect(await nextPhase(phone.restorer.state, 'done')).toMatchObject({
      result: { restored: 10 },
    });
    expect(await phone.contents()).toEqual(await oldPhone.contents());
  });

  test('ends if another drive is linked meanwhile', async () => {
    await phone.restorer.restore();
    await phone.accounts.setDriveLink(world.otherDrive.link);
    phone.network.switchTo('wifi');

    await phone.restorer.restore();

    expect(state()).toEqual({ phase: 'idle' });
  });
});

describe('a paused restore', () => {
  beforeEach(async () => {
    await backUpScans(5);
    await phone.restorer.look();
    beforeNext(phone, 'download', () => void phone.restorer.pause());
    void phone.restorer.restore();
    await nextPhase(phone.restorer.state, 'paused');
  });

  test('is still paused after the app is killed', async () => {
    await phone.relaunch();

    phone.start();

    expect(await nextPhase(phone.restorer.state, 'paused')).toMatchObject({
      progress: { documentsTotal: 5, bytesTotal: 5 * PAGE_BYTES },
    });
  });

  test('finishes when resumed', async () => {
    await phone.restoreAll();

    expect(await phone.find()).toHaveLength(5);
  });

  test('that is dismissed makes way for a new look', async () => {
    await phone.restorer.dismiss();
    await phone.restorer.look();

    expect(state().phase).toBe('found');
  });
});
