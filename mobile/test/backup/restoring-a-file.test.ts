import { unzipSync, type Unzipped, zipSync } from 'fflate';
import { LARGEST_PAGE_BYTES } from '@/backup/format/records';
import { listAwaitedFiles } from '@/db/backup/files';
import { countOnlyOnPhone } from '@/db/upkeep';
import { manifestFileId } from '@/domain/drive-layout';
import { restoreFile, saveFile, saveFiles } from '../support/backup-files';
import { actAtRandom } from '../support/backup-user-actions';
import { worldForEachTest } from '../support/backup-each-test';
import { type Phone, recordCalls } from '../support/backup-world';
import { seededRandom } from '../support/seeded-random';
import { present } from '../support/test-library';

const world = worldForEachTest();
let oldPhone: Phone;
let phone: Phone;
beforeEach(async () => {
  oldPhone = await world.newPhone();
  phone = await world.newPhone();
});

const utf8 = (text: string) => new Uint8Array(Buffer.from(text));

test.each(Array.from({ length: 10 }, (_, index) => index + 1))(
  'a random library comes back whole (%i)',
  async (seed) => {
    const random = seededRandom(seed);
    for (let step = 0; step < 40; step += 1)
      await actAtRandom(oldPhone, await oldPhone.records(), random);
    await oldPhone.save({ name: 'आधार: "front"/back' }, ['same', 'same']);

    await restoreFile(phone, await saveFile(oldPhone));

    expect([await phone.contents(), await phone.folderNames()]).toEqual([
      await oldPhone.contents(),
      await oldPhone.folderNames(),
    ]);
  },
);

test('a document with a page that a newer file lacks still counts as on this phone alone', async () => {
  const id = await oldPhone.save();
  await restoreFile(phone, await saveFile(oldPhone));
  await phone.addPage(id, 'annex');
  oldPhone.clock.advance(60_000);
  await oldPhone.edit(id, { name: 'Lease' });

  await restoreFile(phone, await saveFile(oldPhone));

  expect(await phone.db.read(countOnlyOnPhone)).toBe(1);
});

test('an older file undoes no later edit', async () => {
  const id = await phone.save({}, ['front', 'back']);
  const file = await saveFile(phone);
  await phone.edit(id, { note: 'Paid' });
  await phone.removeFirstPage(id);
  const before = await phone.contents();

  await restoreFile(phone, file);

  expect(await phone.contents()).toEqual(before);
});

test("a document that was erased since is offered, and comes back on the user's word", async () => {
  const id = await phone.save({}, ['front']);
  const file = await saveFile(phone);
  await phone.library.trash.delete([id]);
  await phone.library.trash.erase([id]);
  expect(await restoreFile(phone, file)).toMatchObject({ result: { leftOut: [{ id }] } });

  await phone.fileRestorer.bringBack([id]);

  expect(await phone.pagesShown(id)).toEqual(['front']);
});

test("a file leaves the drive and the other documents' states alone", async () => {
  await phone.turnOnBackup();
  const own = await phone.save();
  await phone.backup.backUpNow();
  await oldPhone.restoreAll();
  const theirs = await oldPhone.save();
  const calls = recordCalls(phone);

  await restoreFile(phone, await saveFile(oldPhone));

  expect([await phone.stateOf(own), await phone.stateOf(theirs), ...calls]).toEqual([
    'backed_up',
    'local',
  ]);
});

test('a document that another phone has deleted since is offered too', async () => {
  await oldPhone.turnOnBackup();
  const id = await oldPhone.save();
  const file = await saveFile(oldPhone);
  await oldPhone.library.trash.delete([id]);
  await oldPhone.backup.backUpNow();
  await phone.turnOnBackup();

  expect(await restoreFile(phone, file)).toMatchObject({ result: { leftOut: [{ id }] } });
});

test('the copy of the file is removed afterwards', async () => {
  await oldPhone.save();

  await restoreFile(phone, await saveFile(oldPhone));

  expect(phone.archives.listCache()).toEqual([]);
});

describe('a set of three files', () => {
  let files: Uint8Array[];
  beforeEach(async () => {
    for (const fill of [1, 2, 3]) await oldPhone.saveImage(new Uint8Array(10_000_000).fill(fill));
    // A phone that is short of room makes smaller files.
    oldPhone.disk.setFreeBytes(50_000_000);
    files = await saveFiles(oldPhone);
  });
  const awaited = async () => (await phone.db.read(listAwaitedFiles)).map(({ number }) => number);

  test('restores in any order, twice over', async () => {
    for (const index of [2, 0, 2, 1, 0]) await restoreFile(phone, present(files[index]));

    expect(await phone.contents()).toEqual(await oldPhone.contents());
    expect(await awaited()).toEqual([]);
  });

  test('says which have not been restored', async () => {
    await restoreFile(phone, present(files[1]));

    expect(await awaited()).toEqual([1, 3]);
  });
});

test('a file restores after a computer has renamed its pages and zipped it again in a folder', async () => {
  await oldPhone.save({ name: 'बिजली बिल' }, ['front', 'back!']);
  const entries = Object.entries(unzipSync(await saveFile(oldPhone)));
  const moved = entries.map(([path, bytes]) => [
    `My papers/${path.replace('बिजली', '??')}`.replaceAll('/', '\\'),
    bytes,
  ]);

  await restoreFile(phone, zipSync(Object.fromEntries(moved) as Unzipped));

  expect(await phone.contents()).toEqual(await oldPhone.contents());
});

test("a ZIP of a drive's folder restores, pages in parts too", async () => {
  await oldPhone.turnOnBackup();
  await oldPhone.save();
  await oldPhone.saveImage(seededRandom(1).bytes(1_100_000));
  await oldPhone.backup.backUpNow();

  await restoreFile(
    phone,
    zipSync({ Paperpeti: Object.fromEntries(world.drive.files()) }, { level: 0 }),
  );

  expect(await phone.contents()).toEqual(await oldPhone.contents());
});

describe('a file', () => {
  let file: Uint8Array;
  beforeEach(async () => {
    await oldPhone.save({ name: 'Older' }, ['older page']);
    await oldPhone.save({ name: 'Newer' }, ['newer page']);
    file = await saveFile(oldPhone);
  });

  const withEntry = (path: string, bytes: Uint8Array) =>
    zipSync({ ...unzipSync(file), [path]: bytes });
  const olderPageAt = () => Buffer.from(file).indexOf('older page');
  const pagesRestored = async () =>
    (await phone.contents()).flatMap(({ pages }) => pages.filter(({ image }) => image)).length;

  /** Changes what the directory says that the last entry unpacks to. */
  function claiming(size: number, zip: Uint8Array) {
    const bytes = Buffer.from(zip);
    bytes.writeUInt32LE(size, bytes.lastIndexOf('PK\x01\x02') + 24);
    return bytes;
  }

  test.each<[string, string, () => Uint8Array | Promise<Uint8Array>]>([
    ['a photo', 'file_foreign', () => seededRandom(1).bytes(5000)],
    ['empty', 'file_foreign', () => new Uint8Array()],
    ["another app's ZIP", 'file_foreign', () => zipSync({ 'notes.txt': utf8('Hello') })],
    ['a ZIP of our files', 'file_nested', () => zipSync({ 'Paperpeti-2026-1-of-2.zip': file })],
    ['cut at its start', 'file_cut', () => file.slice(0, 100)],
    [
      'from a newer app',
      'newer_backup',
      async () =>
        withEntry(
          manifestFileId(0, await phone.crypto.sha256(utf8('{"version":3}'))),
          utf8('{"version":3}'),
        ),
    ],
  ])('that is %s is refused as %s', async (_, code, make) => {
    expect(await restoreFile(phone, await make())).toMatchObject({
      phase: 'preview_failed',
      failure: { code },
    });
    expect(phone.archives.listCache()).toEqual([]);
  });

  test.each<[string, string, number, () => Uint8Array]>([
    ['a cut in its last page', 'file_cut', 1, () => file.slice(0, olderPageAt())],
    [
      'a path that climbs out',
      'file_unsafe_path',
      2,
      () => withEntry('../../settings', utf8('{}')),
    ],
    [
      'an entry larger than any page',
      'file_entry_too_large',
      2,
      () => claiming(LARGEST_PAGE_BYTES + 1, withEntry('big.jpg', new Uint8Array(9000))),
    ],
  ])('with %s names it, and brings back what is sound', async (_, code, pages, make) => {
    expect(await restoreFile(phone, make())).toMatchObject({ result: { faults: [code] } });
    expect(await pagesRestored()).toBe(pages);
  });

  test('with a page that unpacks to more than it says is stopped, and named', async () => {
    const { 'Documents/Unfiled/Older.jpg': page, ...others } = unzipSync(file);
    const bomb = claiming(
      present(page).length,
      zipSync({ ...others, 'Older.jpg': new Uint8Array(2_000_000) }),
    );

    expect(await restoreFile(phone, bomb)).toMatchObject({
      result: { faults: ['file_entry_damaged'], incomplete: [{ name: 'Older' }] },
    });
  });

  test('with a wrong hash names the page, which a sound copy then fills', async () => {
    const damaged = file.slice().fill(0, olderPageAt(), olderPageAt() + 1);
    expect(await restoreFile(phone, damaged)).toMatchObject({
      result: { incomplete: [{ name: 'Older', missingPages: [1] }] },
    });

    await restoreFile(phone, file);

    expect(await pagesRestored()).toBe(2);
  });

  test('is not blamed when the system clears its copy', async () => {
    phone.archives.willPick(file);
    await phone.fileRestorer.choose();
    phone.archives.clearCache();

    await phone.fileRestorer.restore();

    expect(phone.fileRestorer.state.getState()).toMatchObject({
      failure: { code: 'file_unreadable' },
    });
  });

  test('does not begin on a phone with no room', async () => {
    phone.disk.setFreeBytes(1000);

    expect(await restoreFile(phone, file)).toMatchObject({ failure: { code: 'no_room' } });
  });
});
