import { DriveError } from '@/domain/errors/drive-error';
import { worldForEachTest } from '../support/backup-each-test';
import {
  backUpScans,
  beforeNext,
  type Phone,
  recordCalls,
  SCAN_BYTES,
} from '../support/backup-world';
import { nextPhase } from '../support/backup-shortcuts';
import { present } from '../support/test-library';

const world = worldForEachTest();
let oldPhone: Phone;
let phone: Phone;
beforeEach(async () => {
  oldPhone = await world.phoneWithBackup();
  phone = await world.newPhone();
});

const state = () => phone.restorer.state.getState();

describe('previewing a backup', () => {
  test('shows its count, size and date', async () => {
    await backUpScans(oldPhone, 2);

    await phone.restorer.preview();

    expect(state()).toEqual({
      phase: 'found',
      preview: {
        documents: 2,
        bytes: 2 * SCAN_BYTES,
        backedUpAt: oldPhone.clock.now(),
        bytesToDownload: 2 * SCAN_BYTES,
        bytesShort: 0,
        hasLocalData: false,
      },
    });
  });

  test('says when the phone has documents to merge with', async () => {
    await backUpScans(oldPhone, 1);
    await phone.save();

    await phone.restorer.preview();

    expect(state()).toMatchObject({ preview: { hasLocalData: true } });
  });

  test('finds none on a drive that holds no manifest', async () => {
    await phone.restorer.preview();

    expect(state()).toEqual({ phase: 'no_backup' });
  });

  test.each([
    ['a locked manifest', 'download', 'busy'],
    ['a Wi-Fi login page', 'findManifest', 'unexpected'],
  ] as const)('takes %s for an error, not for an empty drive', async (_, method, reason) => {
    await backUpScans(oldPhone, 1);
    beforeNext(phone, method, () => Promise.reject(new DriveError(reason)));

    await phone.restorer.preview();

    expect(state()).toMatchObject({ phase: 'preview_failed', failure: { phase: 'error' } });
  });

  test('takes manifests that are all damaged for an error, not for an empty drive', async () => {
    await backUpScans(oldPhone, 1);
    world.drive.damage(present(world.manifestIds()[0]));

    await phone.restorer.preview();

    expect(state()).toMatchObject({ phase: 'preview_failed', failure: { phase: 'error' } });
  });

  test('asks for a drive when none is linked', async () => {
    await phone.accounts.removeDriveLink();

    await phone.restorer.preview();

    expect(state()).toMatchObject({ failure: { phase: 'paused', code: 'not_linked' } });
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
    await backUpScans(oldPhone, 2);
    const calls = recordCalls(phone);

    await phone.restoreAll();

    expect(new Set(calls)).toEqual(new Set(['signIn', 'findManifest', 'download']));
  });

  test('leaves nothing to upload again', async () => {
    await backUpScans(oldPhone, 2);
    await phone.restoreAll();
    await phone.turnOnBackup();
    const before = world.drive.bytesReceived();

    await phone.backup.backUpNow();

    expect(world.drive.bytesReceived()).toBe(before);
  });

  test('does not begin on a phone with too little space', async () => {
    await backUpScans(oldPhone, 2);
    phone.disk.setFreeBytes(SCAN_BYTES);

    await expect(phone.restoreAll()).rejects.toThrow('no_room');
    expect(await phone.find()).toEqual([]);
  });

  test('leaves no half document when the phone fills up part-way', async () => {
    await oldPhone.save({}, ['front', 'back']);
    await oldPhone.backup.backUpNow();
    await phone.restorer.preview();
    beforeNext(phone, 'download', () => phone.disk.setFreeBytes(60));

    await expect(phone.restoreAll()).rejects.toThrow('storage_full');
    expect(await phone.find()).toEqual([]);
    expect(await phone.disk.files.list()).toEqual([]);
  });

  test('stops a backup that is under way, and lets it carry on afterwards', async () => {
    await backUpScans(oldPhone, 1);
    const id = await phone.save();
    await phone.turnOnBackup();
    await phone.restorer.preview();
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
  await backUpScans(oldPhone, 1);
  let refusal: unknown;
  beforeNext(phone, 'download', async () => {
    refusal = await phone.turnOnBackup().catch((error: unknown) => error);
  });

  await phone.restoreAll();

  expect(String(refusal)).toContain('A restore is under way');
});
