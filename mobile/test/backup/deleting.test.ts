import { millisecondsInDay } from 'date-fns/constants';
import { DriveError } from '@/domain/errors/drive-error';
import { readRecordsByHand } from '../support/backup-by-hand';
import { worldForEachTest } from '../support/backup-each-test';
import { beforeNext, pagePath, type Phone, recordCalls } from '../support/backup-world';

const world = worldForEachTest();
let phone: Phone;
beforeEach(async () => {
  phone = await world.phoneWithBackup();
});

const pagesOnDrive = () => world.drive.files('pages/').size;
const restoredNames = async () => (await world.restoredPhone()).find();

async function backUp(name: string, pages?: string[]) {
  const id = await phone.save({ name }, pages);
  await phone.backup.backUpNow();
  return id;
}

describe('a deleted document', () => {
  test.each([
    ['waits in Recently deleted', false],
    ['is erased before the next sync', true],
  ])('that %s leaves only an id and a time on the drive', async (_, isErased) => {
    const id = await backUp('Biopsy report');
    await phone.library.trash.delete([id]);
    const { updatedAt } = await phone.read(id);
    if (isErased) await phone.library.trash.erase([id]);

    await phone.backup.backUpNow();

    expect(readRecordsByHand(world.drive)).toEqual([{ id, updatedAt, deleted: true }]);
    expect(pagesOnDrive()).toBe(0);
  });

  test('takes nothing from the documents that shared its manifest', async () => {
    await phone.save({ name: 'Kept' });
    await phone.library.trash.delete([await backUp('Deleted')]);

    await phone.backup.backUpNow();

    expect(await restoredNames()).toEqual(['Kept']);
  });

  test('is deleted from the drive even if it never showed as backed up', async () => {
    const id = await phone.save();
    const stopKilling = phone.drives.afterCall(
      ({ method }) => method === 'putManifest' && phone.relaunch(),
    );
    await phone.backup.backUpNow();
    stopKilling();
    await phone.library.trash.delete([id]);

    await phone.backup.backUpNow();

    expect(await restoredNames()).toEqual([]);
  });

  test('leaves nothing behind when it is deleted while its first page is starting', async () => {
    const id = await phone.save({ name: 'Biopsy report' });
    beforeNext(phone, 'startUpload', () => phone.library.trash.delete([id]));

    await phone.backup.backUpNow();

    expect(pagesOnDrive()).toBe(0);
    expect(world.manifestTexts().join()).not.toContain('Biopsy');
  });

  test('makes room on a full drive before the next page is sent', async () => {
    await phone.library.trash.delete([await backUp('Old')]);
    phone.drives.beforeCall(({ method }) => {
      if (method === 'putChunk' && pagesOnDrive() > 0) throw new DriveError('full');
    });

    await backUp('New');

    expect(await restoredNames()).toEqual(['New']);
  });

  test('makes room on a drive that is too full even to record its deletion', async () => {
    await phone.library.trash.delete([await backUp('Old')]);
    phone.drives.beforeCall(({ method }) => {
      if (method === 'putManifest' && pagesOnDrive() > 0) throw new DriveError('full');
    });

    await phone.backup.backUpNow();

    expect([phone.status().phase, pagesOnDrive()]).toEqual(['idle', 0]);
  });

  test('that is recovered before the next sync is not sent again', async () => {
    const id = await backUp('Passport');
    await phone.library.trash.delete([id]);
    await phone.library.trash.recover([id]);
    const calls = recordCalls(phone);

    await phone.backup.backUpNow();

    expect(calls).not.toContain('putChunk');
  });

  test('that is recovered outlives a late request to delete its pages', async () => {
    const id = await backUp('Passport', ['front']);
    const oldPath = await pagePath(phone, id);
    await phone.library.trash.delete([id]);
    await phone.backup.backUpNow();
    await phone.library.trash.recover([id]);
    await phone.backup.backUpNow();

    world.drive.remove(oldPath);

    expect(await (await world.restoredPhone()).pagesShown(id)).toEqual(['front']);
  });

  test('that is erased during a sync keeps its record until its deletion is written', async () => {
    const id = await backUp('Passport');
    beforeNext(phone, 'putChunk', async () => {
      await phone.library.trash.delete([id]);
      await phone.library.trash.erase([id]);
    });
    const isRecorded: boolean[] = [];
    phone.drives.afterCall(() => isRecorded.push(world.manifestTexts().join().includes(id)));

    await backUp('Rent receipt');

    expect(isRecorded).not.toContain(false);
  });

  test('once erased leaves no details on the phone, even while backup is off', async () => {
    const id = await backUp('Biopsy report');
    await phone.backup.turnOff();
    await phone.library.trash.delete([id]);

    await phone.library.trash.erase([id]);

    expect(await phone.everyStoredRow()).not.toContain('Biopsy');
  });

  test('once erased does not come back into the index with an old manifest', async () => {
    const id = await backUp('Biopsy report');
    await phone.library.trash.delete([id]);
    await phone.library.trash.erase([id]);
    await world.putManifest(world.firstManifest());

    await phone.restorer.preview();

    expect(await phone.everyStoredRow()).not.toContain('Biopsy');
  });
});

describe('a removed page', () => {
  let id: string;
  beforeEach(async () => {
    id = await backUp('Lease', ['front', 'back']);
  });

  test('leaves the drive at the next sync', async () => {
    await phone.removeFirstPage(id);

    await phone.backup.backUpNow();

    expect(pagesOnDrive()).toBe(1);
  });

  test('stays until its removal is in a manifest', async () => {
    await phone.removeFirstPage(id);
    world.drive.refuse('full');

    await phone.backup.backUpNow();

    expect(pagesOnDrive()).toBe(2);
  });
});

test("a deleted folder's name leaves the drive", async () => {
  const folder = await phone.library.filing.createFolder('Divorce');
  await phone.save({ folderId: folder.id });
  await phone.backup.backUpNow();
  await phone.library.filing.deleteFolder(folder.id);

  await phone.backup.backUpNow();

  expect(world.manifestTexts().join()).not.toContain('Divorce');
});

test.each<[string, object, object]>([
  ['a number that was edited out of a note', { note: 'Aadhaar 4321' }, { note: '' }],
  ['a tag that was taken off', { tags: ['aadhaar 4321'] }, { tags: [] }],
])('%s leaves the drive and the phone within a week', async (_, before, after) => {
  const id = await phone.save(before);
  await phone.backup.backUpNow();
  await phone.edit(id, after);

  for (let day = 0; day < 7; day += 1) {
    await phone.edit(id, { name: `Day ${day}` });
    await phone.backup.runInBackground();
    phone.clock.advance(millisecondsInDay);
  }

  expect(world.manifestTexts().join() + (await phone.everyStoredRow())).not.toMatch(/aadhaar/i);
});

describe('an empty phone never empties the drive', () => {
  beforeEach(async () => {
    for (const name of ['One', 'Two', 'Three']) await backUp(name);
  });

  test('after "Delete all local data" and turning backup on again', async () => {
    await phone.backup.holdDuring(() =>
      Promise.all([phone.library.wipe(), phone.settings.clear()]),
    );
    await phone.turnOnBackup();

    await phone.check();

    expect(await (await world.newPhone()).restoreAll()).toMatchObject({
      restored: 3,
      incomplete: [],
    });
  });

  test('when a new phone skips Restore and saves a document', async () => {
    const newPhone = await world.phoneWithBackup();
    newPhone.clock.advance(60_000);
    await newPhone.save({ name: 'Four' });

    await newPhone.backup.backUpNow();

    expect(await restoredNames()).toEqual(['Four', 'Three', 'Two', 'One']);
  });
});
