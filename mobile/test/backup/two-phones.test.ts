import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { setCovers } from '@/db/document-edits';
import { changeType, formOf } from '@/domain/document-form';
import type { DocumentType } from '@/domain/document-types';
import { DriveError } from '@/domain/errors/drive-error';
import { worldForEachTest } from '../support/backup-each-test';
import { pagePath, type Phone } from '../support/backup-world';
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

const onBoth = () => Promise.all([phone.read(id), laterPhone.read(id)]);
const pagesOnBoth = () => Promise.all([phone.pagesShown(id), laterPhone.pagesShown(id)]);
const twice = <Value>(value: Value) => [value, value];

const FILING: [string, () => Promise<unknown>, object][] = [
  [
    'Paid',
    () => laterPhone.library.filing.setSettled(id, true),
    { settledAt: expect.any(Number) as number },
  ],
  [
    'a move',
    async () =>
      laterPhone.library.filing.move(
        [id],
        (await laterPhone.library.filing.createFolder('Home')).id,
      ),
    { folderId: expect.any(String) as string },
  ],
  [
    "a tag's new name",
    () => laterPhone.library.tagging.rename('flat', 'house'),
    { tags: ['house'] },
  ],
];

test.each(FILING)(
  'an amount and a page from one phone survive %s on the other',
  async (_, file, filed) => {
    await phone.edit(id, { amount: '9000' });
    await phone.addPage(id, 'annex');
    await phone.backup.backUpNow();
    await file();

    await syncBoth();

    expect(await onBoth()).toMatchObject(
      twice({ ...filed, amount: 900_000, backupState: 'backed_up' }),
    );
    expect(await pagesOnBoth()).toEqual(twice(['front', 'back', 'annex']));
  },
);

test.each(FILING)(
  'a deleted document stays deleted after %s on the other phone',
  async (_, file) => {
    await phone.library.trash.delete([id]);
    await file();

    await syncBoth();

    expect([await phone.find(), await laterPhone.find()]).toEqual([[], []]);
  },
);

test('a later edit in the form brings a deleted document back, with its pages', async () => {
  await phone.library.trash.delete([id]);
  await phone.library.trash.erase([id]);
  await phone.backup.backUpNow();
  await laterPhone.edit(id, { note: 'Still needed' });

  await syncBoth();

  expect(await pagesOnBoth()).toEqual(twice(['front', 'back']));
});

test('a document that both phones recover has each page once', async () => {
  await phone.library.trash.delete([id]);
  await syncBoth();
  await phone.library.trash.recover([id]);
  await laterPhone.library.trash.recover([id]);

  await syncBoth();

  expect(await pagesOnBoth()).toEqual(twice(['front', 'back']));
  expect(world.drive.files('pages/').size).toBe(2);
});

test('of two edits of one field, the later wins', async () => {
  await laterPhone.edit(id, { note: 'Later' });
  await phone.edit(id, { note: 'Earlier' });

  await syncBoth();

  expect(await onBoth()).toMatchObject(twice({ note: 'Later' }));
});

test('an edit wins over one that it has seen, even from a phone whose clock was months ahead', async () => {
  laterPhone.clock.advance(360 * millisecondsInDay);
  await laterPhone.edit(id, { note: 'From next year' });
  await syncBoth();
  await phone.edit(id, { note: 'From today' });

  await syncBoth();

  expect(await onBoth()).toMatchObject(twice({ note: 'From today' }));
});

test("both phones' new pages stay, even past the form's limit", async () => {
  for (let count = 0; count < 5; count += 1) {
    await phone.addPage(id, `mine ${count}`);
    await laterPhone.addPage(id, `theirs ${count}`);
  }

  await syncBoth();

  expect(await phone.pagesShown(id)).toHaveLength(12);
  expect(await laterPhone.pagesShown(id)).toEqual(await phone.pagesShown(id));
});

test('a page that one phone removes stays removed when the other adds one', async () => {
  await phone.removeFirstPage(id);
  await laterPhone.addPage(id, 'annex');

  await syncBoth();

  expect(await pagesOnBoth()).toEqual(twice(['back', 'annex']));
});

test("both phones' new tags stay", async () => {
  await phone.edit(id, { tags: ['flat', 'rent'] });
  await laterPhone.edit(id, { tags: ['tax'] });

  await syncBoth();

  expect(await onBoth()).toMatchObject(twice({ tags: ['rent', 'tax'] }));
});

test('a covered area stays on its page when the other phone reorders the pages', async () => {
  const covers = [{ x: 0.1, y: 0.2, width: 0.3, height: 0.05 }];
  const page = present((await phone.read(id)).pages[0]);
  await phone.db.write('library', (sql) =>
    setCovers(sql, { documentId: id, page }, covers, phone.clock.now()),
  );
  await laterPhone.editPages(id, (first) => laterPhone.library.draftPages.move(id, first, 1));

  await syncBoth();

  expect(await onBoth()).toMatchObject(twice({ pages: [{}, { id: page.id, covers }] }));
});

test("deleting a folder does not undo the other phone's move out of it", async () => {
  const { filing } = phone.library;
  const [old, home] = [await filing.createFolder('Old'), await filing.createFolder('Home')];
  await filing.move([id], old.id);
  await syncBoth();
  await filing.move([id], home.id);
  await laterPhone.library.filing.deleteFolder(old.id);

  await syncBoth();

  expect(await onBoth()).toMatchObject(twice({ folderId: home.id }));
});

test.each<[DocumentType, object]>([
  ['warranty_invoice', { amount: 50_000, party: null, secondaryDate: null, settledAt: null }],
  ['medical', { amount: 50_000, party: 'Chemist', secondaryDate: null, settledAt: null }],
  ['personal', { amount: null, party: null, secondaryDate: null, settledAt: null }],
])(
  "a bill that one phone makes a %s shows only those of the other's edits that mean the same",
  async (type, shown) => {
    await phone.edit(id, changeType(formOf(await phone.read(id)), type));
    await laterPhone.edit(id, { amount: '500', party: 'Chemist', secondaryDate: '2026-07-01' });
    await laterPhone.library.filing.setSettled(id, true);

    await syncBoth();

    expect(await onBoth()).toMatchObject(twice({ type, ...shown, backupState: 'backed_up' }));
  },
);

test("a later app's field is carried through an edit on this one", async () => {
  const { documents, ...rest } = world.firstManifest();
  await world.putManifest({
    ...rest,
    documents: documents.map((each) => ({ ...each, colour: 'teal' })),
  });
  await phone.backup.backUpNow();
  world.drive.remove('manifests/');
  await phone.edit(id, { note: 'Renewed' });

  await phone.backup.backUpNow();

  expect(world.firstManifest().documents).toMatchObject([{ note: 'Renewed', colour: 'teal' }]);
});

test("one phone's new documents reach the other by themselves", async () => {
  for (let day = 1; day <= 21; day += 1) {
    await laterPhone.save({ name: `Day ${day}` });
    await laterPhone.backup.backUpNow();
  }
  phone.clock.advance(millisecondsInHour);

  await phone.backup.runInBackground();

  expect(await phone.contents()).toEqual(await laterPhone.contents());
});

const setAsidePages = async () => phone.pagesShown(present((await phone.recentlyDeleted())[0]).id);

test('when each phone removes the page that the other kept, that page waits in Recently deleted', async () => {
  await phone.editPages(id, (first) => phone.library.draftPages.move(id, first, 1));
  await phone.removeFirstPage(id);
  await laterPhone.removeFirstPage(id);

  await syncBoth();

  expect(await setAsidePages()).toEqual(['front']);
});

describe('a page that the other phone has replaced', () => {
  let newPage: string;
  beforeEach(async () => {
    await laterPhone.addPage(id, 'sharper');
    await laterPhone.removeFirstPage(id);
    await laterPhone.backup.backUpNow();
    newPage = await pagePath(laterPhone, id, 1);
  });

  test('stays while the drive will not serve its replacement', async () => {
    phone.drives.beforeCall(({ target }) => {
      if (target?.startsWith(newPage)) throw new DriveError('busy');
    });

    await phone.backup.backUpNow();

    expect(await phone.pagesShown(id)).toEqual(['front', 'back']);
  });

  test('waits in Recently deleted if the drive has lost its replacement', async () => {
    world.drive.remove(newPage);

    await phone.backup.backUpNow();

    expect(await setAsidePages()).toEqual(['front', 'back']);
  });
});
