import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { hasLostToAnotherPhone } from '@/db/backup/figures';
import { worldForEachTest } from '../support/backup-each-test';
import { beforeNext, type Phone } from '../support/backup-world';
import { present } from '../support/test-library';

const world = worldForEachTest();
let phone: Phone;
/** Its clock is an hour ahead, so its edits are the later ones. */
let laterPhone: Phone;
let id: string;

beforeEach(async () => {
  phone = await world.phoneWithBackup();
  id = await phone.save({ name: 'Lease' }, ['front', 'back']);
  await phone.backup.backUpNow();
  laterPhone = await world.restoredPhone();
  await laterPhone.turnOnBackup();
  laterPhone.clock.advance(millisecondsInHour);
});

const hasLost = () => phone.db.read((sql) => hasLostToAnotherPhone(sql, id));

async function syncBoth() {
  await laterPhone.backup.backUpNow();
  await phone.backup.backUpNow();
}

describe("a version that loses to another phone's", () => {
  beforeEach(async () => {
    await phone.edit(id, { note: 'Earlier edit' });
    await laterPhone.edit(id, { note: 'Later edit' });
    await syncBoth();
  });

  test('is never written', () => {
    expect(world.manifestTexts().join()).not.toContain('Earlier edit');
  });

  test('stays as it is on the phone, and is not shown as backed up', async () => {
    expect(await phone.read(id)).toMatchObject({ note: 'Earlier edit', backupState: 'local' });
    expect(await hasLost()).toBe(true);
  });

  test('is counted as changed elsewhere, not as pending', async () => {
    expect(await phone.figures()).toMatchObject({ changedElsewhere: 1, pending: 0 });
  });

  test('gives way at a merge', async () => {
    await phone.restoreAll();

    expect(await phone.read(id)).toMatchObject({ note: 'Later edit', backupState: 'backed_up' });
    expect(await hasLost()).toBe(false);
  });

  test('is still not sent after another edit that is earlier too', async () => {
    await phone.addPage(id, 'annex');

    await phone.backup.backUpNow();

    expect(await phone.stateOf(id)).toBe('local');
    expect(world.drive.files('pages/').size).toBe(2);
  });

  test('wins again with a later edit', async () => {
    phone.clock.advance(2 * millisecondsInHour);
    await phone.edit(id, { note: 'Latest edit' });

    await phone.backup.backUpNow();

    expect(await phone.stateOf(id)).toBe('backed_up');
    expect(await hasLost()).toBe(false);
  });
});

test('a backed up document stops showing so once another phone has changed it', async () => {
  await laterPhone.removeFirstPage(id);

  await syncBoth();

  expect(await phone.stateOf(id)).toBe('local');
});

test('the later edit wins, even after an edit on a phone whose clock was months ahead', async () => {
  laterPhone.clock.advance(360 * millisecondsInDay);
  await laterPhone.edit(id, { note: 'From next year' });
  await syncBoth();
  await phone.restoreAll();
  await phone.edit(id, { note: 'From today' });

  await phone.backup.backUpNow();

  expect(await (await world.restoredPhone()).read(id)).toMatchObject({ note: 'From today' });
});

describe('a merge', () => {
  test('keeps the documents that only this phone has', async () => {
    await laterPhone.save({ name: 'Theirs' });
    await syncBoth();
    await phone.save({ name: 'Mine' });

    await phone.restoreAll();

    expect(await phone.find()).toEqual(['Theirs', 'Mine', 'Lease']);
  });

  test.each(['deleted', 'erased'])('does not bring back a document %s offline', async (how) => {
    await phone.library.trash.delete([id]);
    if (how === 'erased') await phone.library.trash.erase([id]);

    await phone.restoreAll();

    expect(await phone.find()).toEqual([]);
  });

  test('gives a document that was deleted elsewhere its full time in Recently deleted', async () => {
    await laterPhone.library.trash.delete([id]);
    await syncBoth();
    phone.clock.advance(60 * millisecondsInDay);

    const result = await phone.restoreAll();
    await phone.library.trash.eraseExpired();

    expect(result.movedToRecentlyDeleted).toBe(1);
    expect(await phone.recentlyDeleted()).toMatchObject([{ id }]);
  });

  test('keeps in Recently deleted a version whose pages the newer one lacks', async () => {
    await phone.addPage(id, 'only here');
    await laterPhone.edit(id, { note: 'Later edit' });
    await syncBoth();

    await phone.restoreAll();

    const [setAside] = await phone.recentlyDeleted();
    expect(await phone.pagesShown(id)).toEqual(['front', 'back']);
    expect(await phone.pagesShown(present(setAside).id)).toEqual(['front', 'back', 'only here']);
  });

  test('files a document again in a deleted folder that another phone has brought back', async () => {
    const folder = await phone.library.filing.createFolder('Bills');
    await phone.backup.backUpNow();
    await laterPhone.restoreAll();
    await laterPhone.library.filing.move([id], folder.id);
    await phone.library.filing.deleteFolder(folder.id);
    await syncBoth();
    await phone.restoreAll();
    await laterPhone.library.filing.renameFolder(folder.id, 'Home');
    await syncBoth();

    await phone.restoreAll();

    expect(await phone.find({ text: 'home' })).toEqual(['Lease']);
  });

  test('does not undo an edit made while the document was downloading', async () => {
    await laterPhone.addPage(id, 'annex');
    await syncBoth();
    phone.clock.advance(2 * millisecondsInHour);
    beforeNext(phone, 'download', () => phone.edit(id, { note: 'Latest edit' }));

    await phone.restoreAll();

    expect(await phone.read(id)).toMatchObject({ note: 'Latest edit' });
  });

  test('that is resumed also takes what changed while it was stopped', async () => {
    await laterPhone.edit(id, { note: 'First edit' });
    await laterPhone.saveImage(new Uint8Array(100));
    await syncBoth();
    beforeNext(phone, 'download', () => Promise.reject(new Error('Stopped')));
    await phone.restorer.restore();
    await laterPhone.edit(id, { note: 'Second edit' });
    await laterPhone.backup.backUpNow();

    await phone.restoreAll();

    expect(await phone.read(id)).toMatchObject({ note: 'Second edit' });
  });

  test("ignores a record that claims another document's page", async () => {
    const before = await phone.contents();
    const forged = JSON.stringify(world.firstManifest()).replaceAll(id, phone.crypto.randomId());
    await world.putManifest(JSON.parse(forged));

    await phone.restoreAll();

    expect(await phone.contents()).toEqual(before);
  });
});

describe('when two phones each made the tag tax and the folder Bills, a merge', () => {
  let folderId: string;
  beforeEach(async () => {
    folderId = (await phone.library.filing.createFolder('Bills')).id;
    const theirs = await laterPhone.library.filing.createFolder('bills');
    await phone.save({ name: 'Mine', folderId, tags: ['tax'] });
    await laterPhone.save({ name: 'Theirs', folderId: theirs.id, tags: ['tax'] });
    await syncBoth();
    await phone.restoreAll();
  });

  test('leaves one of each, with all the documents', async () => {
    expect(await phone.folderNames()).toEqual(['Bills']);
    expect(await phone.find({ folderId, tags: ['tax'] })).toEqual(['Theirs', 'Mine']);
  });

  test('changes no time, so neither phone has anything to send', async () => {
    const before = world.manifestIds();

    await laterPhone.restoreAll();
    await syncBoth();

    expect(world.manifestIds()).toEqual(before);
  });

  test('makes a folder whose new name reaches all its documents on the drive', async () => {
    await phone.library.filing.renameFolder(folderId, 'Utilities');

    await phone.backup.backUpNow();

    const restored = await world.restoredPhone();
    expect(await restored.folderNames()).toEqual(['Utilities']);
    expect(await restored.find({ text: 'utilities' })).toEqual(['Theirs', 'Mine']);
  });

  test('on the other phone then finds them by the new name only', async () => {
    await laterPhone.restoreAll();
    await phone.library.filing.renameFolder(folderId, 'Utilities');
    await phone.backup.backUpNow();

    await laterPhone.restoreAll();

    expect(await laterPhone.find({ text: 'utilities' })).toEqual(['Theirs', 'Mine']);
    expect(await laterPhone.find({ text: 'bills' })).toEqual([]);
  });
});
