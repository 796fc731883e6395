import { turnedClockwise } from '@/domain/adjustment';
import { DriveError, type DriveErrorCode } from '@/domain/errors/drive-error';
import { worldForEachTest } from '../support/backup-each-test';
import { beforeNext, pagePath, type Phone, recordCalls } from '../support/backup-world';
import { present } from '../support/test-library';

const world = worldForEachTest();
let oldPhone: Phone;
let phone: Phone;
let id: string;
let lostPath: string;

beforeEach(async () => {
  oldPhone = await world.phoneWithBackup();
  phone = await world.newPhone();
  for (const name of ['Deed', 'Will', 'Lease']) {
    id = await oldPhone.save(
      { name },
      Array.from({ length: 10 }, (_, index) => `${name} ${index + 1}`),
    );
  }
  await oldPhone.backup.backUpNow();
  lostPath = await pagePath(oldPhone, id);
});

const refuseLostPage = (reason: DriveErrorCode) =>
  phone.drives.beforeCall(({ target }) => {
    if (target?.startsWith(lostPath)) throw new DriveError(reason);
  });

test.each<[string, () => unknown]>([
  ['missing', () => world.drive.remove(lostPath)],
  ['damaged', () => world.drive.damage(lostPath)],
])('when 1 of 30 pages is %s, 29 come back and the loss is named', async (_, lose) => {
  lose();

  const result = await phone.restoreAll();

  const pages = (await phone.contents()).flatMap((each) => each.pages);
  expect(pages.filter((page) => page.image === page.sha256)).toHaveLength(29);
  expect(result.incomplete).toEqual([{ id, name: 'Lease', missingPages: [1] }]);
});

describe.each(['busy', 'unexpected'] as const)('a page that the drive answers as %s', (code) => {
  let stopRefusing: () => void;
  beforeEach(async () => {
    stopRefusing = refuseLostPage(code);
    await phone.restorer.preview();
    for (let run = 0; run < 5; run += 1) await phone.restorer.restore();
  });

  test('interrupts the restore, and never counts as missing', async () => {
    expect(phone.restorer.state.getState()).toMatchObject({
      phase: 'interrupted',
      failure: { code },
    });
    expect(await phone.stats()).toMatchObject({ lostPages: 0 });
  });

  test('holds up no other page', async () => {
    const pages = (await phone.contents()).flatMap((each) => each.pages);
    expect(pages.filter((page) => page.image)).toHaveLength(29);
  });

  test('comes once the drive serves it', async () => {
    stopRefusing();

    expect(await phone.restoreAll()).toMatchObject({ restored: 3, incomplete: [] });
  });
});

test('a page that is really missing is counted until another phone has sent it again', async () => {
  world.drive.remove(lostPath);
  await phone.restoreAll();
  await phone.turnOnBackup();
  const before = await phone.stats();

  await oldPhone.check();
  await phone.backup.backUpNow();

  expect([before.lostPages, (await phone.stats()).lostPages]).toEqual([1, 0]);
});

test('a Wi-Fi login page that appears part-way does not pass for missing pages', async () => {
  await phone.restorer.preview();
  beforeNext(phone, 'download', () => world.drive.refuse('unexpected'));

  await phone.restorer.restore();

  expect(phone.restorer.state.getState().phase).toBe('interrupted');
  expect(await phone.find()).toEqual([]);
});

test('a page that another phone removes during the restore leads to the newer record', async () => {
  await phone.restorer.preview();
  beforeNext(phone, 'download', async () => {
    await oldPhone.removeFirstPage(id);
    await oldPhone.backup.backUpNow();
  });

  await phone.restoreAll();

  expect(await phone.contents()).toEqual(await oldPhone.contents());
});

test('a missing page keeps its place through an edit, and a later restore fills it', async () => {
  world.drive.remove(lostPath);
  await phone.restoreAll();
  await oldPhone.check();
  await phone.turnOnBackup();
  await phone.edit(id, { note: 'First page missing' });
  await phone.backup.backUpNow();

  await phone.restoreAll();

  expect(await phone.pagesShown(id)).toEqual(await oldPhone.pagesShown(id));
  expect(await phone.read(id)).toMatchObject({ note: 'First page missing' });
});

test('a merge keeps an image that the drive has lost, and the next sync sends it back', async () => {
  await phone.restoreAll();
  await oldPhone.edit(id, { note: 'Renewed' });
  await oldPhone.backup.backUpNow();
  world.drive.remove(lostPath);
  await phone.restoreAll();
  await phone.turnOnBackup();

  await phone.backup.backUpNow();

  expect(await (await world.restoredPhone()).contents()).toEqual(await oldPhone.contents());
});

test('a restore brings back an image whose file has gone from the phone', async () => {
  const before = await oldPhone.contents();
  await oldPhone.disk.files.delete(present((await oldPhone.read(id)).pages[0]?.fileName));

  await oldPhone.restoreAll();

  expect(await oldPhone.contents()).toEqual(before);
});

test('many documents with missing pages cost one more listing, not one each', async () => {
  world.drive.remove('pages/');
  await phone.restorer.preview();
  const calls = recordCalls(phone);

  await phone.restorer.restore();

  expect(calls.filter((method) => method === 'findManifest')).toHaveLength(2);
});

test('a page that a restore has put back can be turned', async () => {
  await oldPhone.disk.files.delete(present((await oldPhone.read(id)).pages[0]?.fileName));
  await oldPhone.restoreAll();

  await oldPhone.editPages(id, () =>
    oldPhone.scanner.adjustAllPages(id, ({ adjustment }) => turnedClockwise(adjustment)),
  );

  expect((await oldPhone.read(id)).pages[0]).toMatchObject({ width: 2000, height: 1500 });
});
