import { DriveError } from '@/domain/errors/drive-error';
import { worldForEachTest } from '../support/backup-each-test';
import { beforeNext, pagePath, type Phone } from '../support/backup-world';
import { present } from '../support/test-library';

const world = worldForEachTest();
const TEN_PAGES = Array.from({ length: 10 }, (_, index) => `page ${index + 1}`);
const restoredContents = async () => (await world.restoredPhone()).contents();

let phone: Phone;
let id: string;
beforeEach(async () => {
  phone = await world.phoneWithBackup();
  id = await phone.save({}, TEN_PAGES);
  await phone.backup.backUpNow();
});

describe('ordinary syncs', () => {
  test('come round to every page, and resend one that is gone', async () => {
    world.drive.remove(await pagePath(phone, id, 7));

    for (let sync = 0; sync < 4; sync += 1) await phone.backup.backUpNow();

    expect(await restoredContents()).toEqual(await phone.contents());
  });

  test.each(['pages/', 'manifests/', ''])(
    'put everything back at once when Paperpeti/%s is deleted from the drive',
    async (folder) => {
      await phone.save({}, TEN_PAGES);
      await phone.backup.backUpNow();
      world.drive.remove(folder);

      await phone.backup.backUpNow();

      expect(await restoredContents()).toEqual(await phone.contents());
    },
  );

  test('send pages again that went with their record when the drive was rolled back', async () => {
    const newest = await phone.save();
    await phone.backup.backUpNow();
    world.drive.remove(await pagePath(phone, newest));
    world.drive.remove(present(world.manifestIds().at(-1)));

    await phone.backup.backUpNow();

    expect(await restoredContents()).toEqual(await phone.contents());
  });

  test('check the pages of an edited document before they call it backed up', async () => {
    world.drive.remove(await pagePath(phone, id, 7));
    await phone.edit(id, { note: 'Paid' });

    await phone.backup.backUpNow();

    expect(await restoredContents()).toEqual(await phone.contents());
  });
});

describe('Check backup', () => {
  test('confirms every page', async () => {
    expect(await phone.check()).toEqual({
      pagesChecked: 10,
      pagesResent: 0,
      pagesMissing: 0,
      pagesUnchecked: 0,
      unreadableFiles: 0,
    });
  });

  test('resends the pages that are gone', async () => {
    world.drive.remove(await pagePath(phone, id, 4));
    world.drive.remove(await pagePath(phone, id, 8));

    expect(await phone.check()).toMatchObject({ pagesResent: 2, pagesMissing: 0 });
    expect(await restoredContents()).toEqual(await phone.contents());
  });

  test('replaces a page that is damaged but has kept its size', async () => {
    world.drive.damage(await pagePath(phone, id, 4));

    expect(await phone.check()).toMatchObject({ pagesResent: 1, pagesMissing: 0 });
    expect(await restoredContents()).toEqual(await phone.contents());
  });

  test('keeps a damaged page, and fails its document, when the phone has no better copy', async () => {
    world.drive.damage(await pagePath(phone, id));
    await phone.disk.files.delete(present((await phone.read(id)).pages[0]?.fileName));

    await phone.check();

    expect(world.drive.files('pages/').size).toBe(10);
    expect(await phone.stateOf(id)).toBe('failed');
  });

  test('clears text that was edited out from the drive and from the index', async () => {
    await phone.edit(id, { note: 'PIN 4321' });
    await phone.backup.backUpNow();
    await phone.edit(id, { note: '' });

    await phone.check();

    expect(world.manifestTexts().join()).not.toContain('PIN 4321');
    expect(await phone.everyStoredRow()).not.toContain('PIN 4321');
  });

  test('keeps a damaged copy until its replacement has been read back', async () => {
    const damaged = await pagePath(phone, id);
    world.drive.damage(damaged);
    beforeNext(phone, 'putChunk', () =>
      beforeNext(phone, 'download', async () => world.drive.damage(await pagePath(phone, id))),
    );

    expect(await phone.check()).toMatchObject({ pagesMissing: 1 });
    expect(world.drive.files(damaged).size).toBe(1);
  });

  test('covers the pages of documents that this phone does not have', async () => {
    const other = await world.phoneWithBackup();
    world.drive.remove('pages/');

    expect(await other.check()).toMatchObject({ pagesMissing: 10 });
  });

  test('writes the records again when their manifest has been damaged', async () => {
    world.drive.damage(present(world.manifestIds()[0]));

    await phone.check();

    expect(await restoredContents()).toEqual(await phone.contents());
  });

  test('says when a manifest cannot be read', async () => {
    world.drive.damage(present(world.manifestIds()[0]));

    expect(await phone.check()).toMatchObject({ unreadableFiles: 1 });
  });

  test('counts a page that neither the drive nor this phone holds', async () => {
    world.drive.remove(await pagePath(phone, id));
    const other = await world.restoredPhone();
    await other.turnOnBackup();

    expect(await other.check()).toMatchObject({ pagesChecked: 10, pagesMissing: 1 });
  });

  test("resends a page that another phone's newer version names, and that phone lacks", async () => {
    world.drive.remove(await pagePath(phone, id));
    const other = await world.restoredPhone();
    await other.turnOnBackup();
    await other.edit(id, { note: 'First page missing' });
    await other.backup.backUpNow();

    await phone.check();

    expect(await (await world.restoredPhone()).pagesShown(id)).toEqual(TEN_PAGES);
  });

  test.each(['busy', 'unexpected'] as const)(
    'deletes nothing when downloads fail as %s',
    async (reason) => {
      const before = world.drive.files('pages/');
      phone.drives.beforeCall(({ method, target }) => {
        if (method === 'download' && target?.startsWith('pages/')) throw new DriveError(reason);
      });

      expect(await phone.check()).toMatchObject({ pagesUnchecked: 10 });
      expect(world.drive.files('pages/')).toEqual(before);
    },
  );

  test('keeps to Wi-Fi only', async () => {
    phone.network.switchTo('mobile');

    await expect(phone.check()).rejects.toThrow('needs_wifi');
  });
});

describe('pages left by a phone that was lost just after it recorded their deletion', () => {
  let other: Phone;
  beforeEach(async () => {
    other = await world.restoredPhone();
    await other.turnOnBackup();
    await phone.library.trash.delete([id]);
    phone.drives.afterCall(({ method }) => method === 'putManifest' && phone.life.killAfter());
    await phone.backup.backUpNow();
  });

  test('are deleted by another phone', async () => {
    await other.backup.backUpNow();

    expect(world.drive.files('pages/').size).toBe(0);
  });

  test('are sent again if that phone holds a newer version of the document', async () => {
    other.clock.advance(60_000);
    await other.edit(id, { note: 'Still needed' });

    await other.check();

    expect(world.drive.files('pages/').size).toBe(10);
  });
});
