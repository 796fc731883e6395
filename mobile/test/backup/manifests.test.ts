import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { MANIFEST_BYTES } from '@/backup/format/packing';
import { readRecordsByHand } from '../support/backup-by-hand';
import { worldForEachTest } from '../support/backup-each-test';
import { beforeNext, type Phone, recordCalls } from '../support/backup-world';
import { present } from '../support/test-library';

const world = worldForEachTest();
let phone: Phone;
beforeEach(async () => {
  phone = await world.phoneWithBackup();
});

const restoredNames = async () => (await world.restoredPhone()).find();

async function backUpOneByOne(count: number) {
  for (let number = 1; number <= count; number += 1) {
    await phone.save({ name: `Bill ${number}` });
    await phone.backup.backUpNow();
  }
}

test('many records are shared among files of at most 64 KB, each with its folders and tags', async () => {
  const folder = await phone.library.filing.createFolder('Bills');
  await phone.backup.backUpNow();
  const fields = { folderId: folder.id, tags: ['tax'], note: 'बिल'.repeat(600) };
  for (let count = 0; count < 15; count += 1) await phone.save(fields);

  await phone.backup.backUpNow();

  const carried = { folders: [{ name: 'Bills' }], tags: ['tax'] };
  const texts = world.manifestTexts().slice(1);
  expect(texts.map((text): unknown => JSON.parse(text))).toMatchObject([carried, carried]);
  expect(Math.max(...texts.map((text) => Buffer.byteLength(text)))).toBeLessThan(MANIFEST_BYTES);
});

test('a phone downloads each manifest once', async () => {
  await backUpOneByOne(2);
  const other = await world.newPhone();
  const calls = recordCalls(other);

  await other.turnOnBackup();
  await other.backup.backUpNow();
  await other.relaunch();
  await other.restorer.preview();

  expect(calls.filter((method) => method === 'download')).toHaveLength(2);
});

test('a manifest that vanishes while it is being read means listing again', async () => {
  await backUpOneByOne(1);
  const other = await world.newPhone();
  beforeNext(other, 'download', async () => {
    await world.putManifest(world.firstManifest());
    world.drive.remove(present(world.manifestIds()[0]));
  });

  await other.restoreAll();

  expect(await other.find()).toEqual(['Bill 1']);
});

test('a backup from a newer app is refused, and nothing is written or deleted', async () => {
  const id = await phone.save();
  await phone.backup.backUpNow();
  await world.putManifest({ version: 3 });
  await phone.library.trash.delete([id]);
  await phone.save();
  const before = world.drive.files();

  await phone.backup.backUpNow();

  expect(phone.status()).toMatchObject({ code: 'newer_backup' });
  expect(world.drive.files()).toEqual(before);
});

test('a file that is no manifest is left alone, and counted in the result of a restore', async () => {
  const { fileId } = await world.putManifest({ version: 1, documents: 'none' });
  await backUpOneByOne(1);
  phone.clock.advance(2 * millisecondsInDay);
  await phone.backup.backUpNow();

  const result = await (await world.newPhone()).restoreAll();

  expect(result).toMatchObject({ restored: 1, unreadableFiles: 1 });
  expect(world.manifestIds()).toContain(fileId);
});

test('a manifest that was cut and sent again is not reported as a loss', async () => {
  beforeNext(phone, 'putManifest', () => world.drive.dropAfter(100));
  await backUpOneByOne(1);

  const result = await (await world.newPhone()).restoreAll();

  expect(world.manifestIds()).toHaveLength(2);
  expect(result.unreadableFiles).toBe(0);
});

describe('a file that fails its hash', () => {
  let fileId: string;
  beforeEach(async () => {
    await backUpOneByOne(1);
    ({ fileId } = await world.putManifest({ ...world.firstManifest(), exportedAt: 1 }));
    world.drive.damage(fileId);
    await phone.backup.backUpNow();
  });

  test.each([
    ['is kept for a day', 23, true],
    ['is deleted when it still fails a day later', 24, false],
  ])('%s', async (_, hours, isKept) => {
    phone.clock.advance(hours * millisecondsInHour);

    await phone.backup.backUpNow();

    expect(world.manifestIds().includes(fileId)).toBe(isKept);
  });

  test('is kept when it has come right by then', async () => {
    // The same damage again undoes it.
    world.drive.damage(fileId);
    phone.clock.advance(millisecondsInDay);

    await phone.backup.backUpNow();

    expect(world.manifestIds()).toContain(fileId);
  });

  test('is kept while the drive garbles other files too', async () => {
    world.drive.damage(present(world.manifestIds()[0]));
    phone.clock.advance(millisecondsInDay);

    await phone.backup.backUpNow();

    expect(world.manifestIds()).toContain(fileId);
  });
});

describe('compaction', () => {
  test('makes one file of a pile of small ones', async () => {
    await backUpOneByOne(20);

    expect(world.manifestIds()).toHaveLength(1);
    expect(await restoredNames()).toHaveLength(20);
  });

  test('leaves out the versions that lost', async () => {
    const id = await phone.save();
    for (let edit = 1; edit <= 20; edit += 1) {
      await phone.edit(id, { note: `Edit ${edit}` });
      await phone.backup.backUpNow();
    }

    expect(readRecordsByHand(world.drive)).toMatchObject([{ note: 'Edit 20' }]);
  });

  test('keeps the old files when the new one does not read back', async () => {
    await backUpOneByOne(19);
    phone.drives.afterCall(({ method, target }) => {
      const isRewrite = method === 'putManifest' && target?.includes('Bill 19');
      if (isRewrite) world.drive.damage(present(world.manifestIds().at(-1)));
    });

    await backUpOneByOne(1);

    expect(await restoredNames()).toHaveLength(20);
  });

  test('keeps a record that another file holds too, since that file may be going as well', async () => {
    await phone.save({ name: 'Kept' });
    const deleted = await phone.save({ name: 'Deleted' });
    await phone.backup.backUpNow();
    const { documents, ...rest } = world.firstManifest();
    const copy = await world.putManifest({
      ...rest,
      documents: documents.filter(({ id }) => id !== deleted),
    });
    await phone.library.trash.delete([deleted]);

    await phone.backup.backUpNow();
    world.drive.remove(copy.fileId);

    expect(await restoredNames()).toEqual(['Kept']);
  });
});
