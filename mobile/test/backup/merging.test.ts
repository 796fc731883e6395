import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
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
  id = await phone.save({ name: 'Lease', tags: ['flat'] }, ['front', 'back']);
  await phone.backup.backUpNow();
  laterPhone = await world.syncedPhone();
  laterPhone.clock.advance(millisecondsInHour);
});

async function syncBoth() {
  for (const each of [laterPhone, phone, laterPhone]) await each.backup.backUpNow();
}

describe('a phone that turned backup on without restoring', () => {
  let newPhone: Phone;
  beforeEach(async () => {
    newPhone = await world.phoneWithBackup();
    await newPhone.backup.backUpNow();
  });

  test('is told how many documents wait, and is sent none', async () => {
    expect(await newPhone.stats()).toMatchObject({ incoming: 1, isAccepted: false });
    expect(await newPhone.find()).toEqual([]);
  });

  test('is not asked again once it has merged', async () => {
    await newPhone.restoreAll();
    await phone.save({ name: 'Later' });
    await phone.backup.backUpNow();

    await newPhone.backup.backUpNow();

    expect(await newPhone.find()).toEqual(['Later', 'Lease']);
  });
});

describe.each(['deleted', 'erased'])('a document that was %s while backup was off', (how) => {
  beforeEach(async () => {
    await phone.backup.turnOff();
    await phone.library.trash.delete([id]);
    if (how === 'erased') await phone.library.trash.erase([id]);
  });

  test('is left out of a merge, which names it', async () => {
    expect(await phone.restoreAll()).toMatchObject({
      restored: 0,
      leftOut: [{ id, name: 'Lease' }],
    });
  });

  test('comes back for good when the user asks for it', async () => {
    await phone.restoreAll();

    await phone.restorer.bringBack([id]);
    await phone.turnOnBackup();
    await syncBoth();

    expect(await phone.find()).toEqual(['Lease']);
    expect(await (await world.restoredPhone()).pagesShown(id)).toEqual(['front', 'back']);
  });
});

describe('a merge', () => {
  test('keeps the documents that only this phone has', async () => {
    await laterPhone.save({ name: 'Theirs' });
    await laterPhone.backup.backUpNow();
    await phone.save({ name: 'Mine' });

    await phone.restoreAll();

    expect(await phone.find()).toEqual(['Theirs', 'Mine', 'Lease']);
  });

  test('gives a document that was deleted elsewhere its full time in Recently deleted', async () => {
    await laterPhone.library.trash.delete([id]);
    await laterPhone.backup.backUpNow();
    phone.clock.advance(60 * millisecondsInDay);

    const result = await phone.restoreAll();
    await phone.library.trash.eraseExpired();

    expect(result.movedToRecentlyDeleted).toBe(1);
    expect(await phone.recentlyDeleted()).toMatchObject([{ id }]);
  });

  test('keeps in Recently deleted a page that a later record of version 1 lacks', async () => {
    await phone.addPage(id, 'only here');
    const { documents, ...rest } = world.firstManifest();
    const later = documents.map((each) => ({ ...each, updatedAt: laterPhone.clock.now() }));
    await world.putManifest({ ...rest, version: 1, documents: later });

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
    await laterPhone.backup.backUpNow();
    await phone.restoreAll();
    await laterPhone.library.filing.renameFolder(folder.id, 'Home');
    await syncBoth();

    await phone.restoreAll();

    expect(await phone.find({ text: 'home' })).toEqual(['Lease']);
  });

  test('does not undo an edit made while the document was downloading', async () => {
    await laterPhone.addPage(id, 'annex');
    await laterPhone.backup.backUpNow();
    await phone.restorer.preview();
    phone.clock.advance(2 * millisecondsInHour);
    beforeNext(phone, 'download', () => phone.edit(id, { note: 'Latest edit' }));

    await phone.restoreAll();

    expect(await phone.read(id)).toMatchObject({ note: 'Latest edit' });
  });

  test('that is resumed also takes what changed while it was stopped', async () => {
    await laterPhone.edit(id, { note: 'First edit' });
    await laterPhone.saveImage(new Uint8Array(100));
    await laterPhone.backup.backUpNow();
    await phone.restorer.preview();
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
