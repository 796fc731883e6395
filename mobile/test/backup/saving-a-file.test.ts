import { unzipSync } from 'fflate';
import { planFiles } from '@/backup/file/write';
import { countUnprotected } from '@/db/backup/files';
import { saveFile, saveFiles } from '../support/backup-files';
import { nextPhase } from '../support/backup-shortcuts';
import { worldForEachTest } from '../support/backup-each-test';
import type { Phone } from '../support/backup-world';
import { present } from '../support/test-library';

const world = worldForEachTest();
let phone: Phone;
beforeEach(async () => {
  phone = await world.newPhone();
});

const state = () => phone.fileSaver.state.getState();
const savedJpegs = async () =>
  Object.keys(unzipSync(await saveFile(phone)))
    .filter((path) => path.endsWith('.jpg'))
    .sort();

test("pages are JPEGs under the user's own folder and document names", async () => {
  const folder = await phone.library.filing.createFolder('घर');
  await phone.save({ name: 'बिजली बिल', folderId: folder.id }, ['front', 'back']);
  await phone.save({ name: 'Passport' });

  expect(await savedJpegs()).toEqual([
    'Documents/Unfiled/Passport.jpg',
    'Documents/घर/बिजली बिल (1).jpg',
    'Documents/घर/बिजली बिल (2).jpg',
  ]);
});

test.each([
  ['Rent: 1/4?', 'Rent- 1-4-'],
  ['../../etc', 'etc'],
  ['Ltd.', 'Ltd'],
  ['CON', 'CON_'],
  ['aux.old', 'aux_.old'],
])('a document named %j is saved as %j, which Windows accepts', async (name, saved) => {
  await phone.save({ name });

  expect(await savedJpegs()).toEqual([`Documents/Unfiled/${saved}.jpg`]);
});

test('no two pages share a path, even on a computer that ignores case', async () => {
  await phone.save({ name: 'Bill' }, ['one', 'two']);
  for (const name of ['Bill', 'bill', 'Bill 2', 'Bill (1)', 'Bill?', 'Bill*'])
    await phone.save({ name });

  expect(new Set((await savedJpegs()).map((path) => path.toLowerCase())).size).toBe(8);
});

test('nothing of a document in Recently deleted is in the file', async () => {
  await phone.save();
  await phone.library.trash.delete([await phone.save({ name: 'Biopsy' }, ['Biopsy'])]);

  expect(Buffer.from(await saveFile(phone)).includes('Biopsy')).toBe(false);
});

test('a saved document counts as protected, and never as backed up', async () => {
  const id = await phone.save();

  await saveFile(phone);

  expect([await phone.db.read(countUnprotected), await phone.stateOf(id)]).toEqual([0, 'local']);
});

test('a file that was shared counts only once the user says that it was kept', async () => {
  await phone.save();
  void phone.fileSaver.share();
  await nextPhase(phone.fileSaver.state, 'shared');

  await phone.fileSaver.cancel();

  expect(await phone.db.read(countUnprotected)).toBe(1);
});

test('a library of more than 500 MB is planned as several files', async () => {
  for (let count = 0; count < 11; count += 1) await phone.save();
  await phone.db.write('library', (sql) => sql.exec('UPDATE pages SET bytes = 50000000'));

  expect((await planFiles({ ...phone, ...phone.library })).map(({ bytes }) => bytes)).toEqual([
    450e6, 100e6,
  ]);
});

test('a page that is damaged on the phone is left out, and counted', async () => {
  const id = await phone.save({}, ['front', 'back']);
  await phone.disk.files.write(
    present((await phone.read(id)).pages[0]?.fileName),
    new Uint8Array(9),
  );

  await saveFile(phone);

  expect(state()).toMatchObject({ phase: 'done', pagesLeftOut: 1 });
});

test('a phone with no room is told how much to free', async () => {
  await phone.save();
  phone.disk.setFreeBytes(1000);

  await saveFiles(phone);

  expect(state()).toMatchObject({ failure: { code: 'no_room_to_save' } });
});

test('saving into a folder leaves no copy on the phone', async () => {
  await phone.save();

  await saveFile(phone);

  expect(phone.archives.listCache()).toEqual([]);
});

test('Cancel leaves no file anywhere', async () => {
  await phone.save();
  void phone.fileSaver.saveToFolder();
  await nextPhase(phone.fileSaver.state, 'saving');

  await phone.fileSaver.cancel();

  expect([...phone.archives.listCache(), ...phone.archives.folder.keys()]).toEqual([]);
});
