import { PAGES_FOLDER } from '@/domain/drive-layout';
import { createFakeAccounts } from '../fakes/fake-accounts';
import { fakeImage, readFakeImage } from '../fakes/fake-compressor';
import { createFakeDrive, type FakeDrive } from '../fakes/fake-drive';
import { createFakeDrives } from '../fakes/fake-drives';
import { createBackupPhone } from '../support/backup-phone';
import type { Phone } from '../support/backup-world';
import { makeUpLogin } from '../support/logins';
import { present } from '../support/test-library';
import { loadDrive, loadLibrary, readFixture } from './fixtures';

// The fixtures hold a hash of this email.
const LOGIN = makeUpLogin('asha');
const AN_HOUR = 3_600_000;

const phones: Phone[] = [];
afterEach(() => phones.splice(0).forEach((phone) => phone.dispose()));

const bytesOf = (...pages: string[]) =>
  pages.reduce((sum, page) => sum + fakeImage(page).length, 0);

/** Returns a function that gives the bytes of pages that have travelled since. */
function meterPages({ server }: FakeDrive) {
  const writes = jest.spyOn(server.folder, 'write').mock;
  const reads = jest.spyOn(server.folder, 'read').mock;
  const isPage = ([file]: [string, unknown]) => file.startsWith(PAGES_FOLDER);
  return () => ({
    sent: writes.calls.filter(isPage).reduce((sum, [, bytes]) => sum + bytes.length, 0),
    fetched: reads.calls.filter(isPage).reduce((sum, [, { size, from }]) => sum + size - from, 0),
  });
}

/** The phone and its drive once the app is updated and opened, and its user has signed in again. */
async function afterUpdating(fixture: string) {
  const folder = `1.0-unfinished/${fixture}`;
  const server = createFakeAccounts();
  const drive = createFakeDrive();

  function newPhone(seed: number) {
    const phone = createBackupPhone({
      seed,
      connectAccounts: server.connect,
      connectDrives: (network) => createFakeDrives([drive], network),
    });
    phone.clock.advance(AN_HOUR);
    phones.push(phone);
    return phone;
  }

  const emptyPhone = newPhone(3);
  await emptyPhone.db.open();
  await emptyPhone.accounts.register(LOGIN);
  await emptyPhone.accounts.setDriveLink(drive.link);
  await loadDrive(folder, drive);

  const phone = newPhone(4);
  const tokens = { accessToken: 'old', refreshToken: 'old' };
  await loadLibrary(folder, phone);
  await phone.secrets.set('session', JSON.stringify({ email: LOGIN.email, tokens }));
  await phone.preferences.set('settings', readFixture(`${folder}/settings.json`).toString());
  const readMeter = meterPages(drive);

  await phone.settings.load();
  phone.start();
  await phone.backup.runInBackground();
  await phone.session.getState().load();
  await phone.accounts.signIn(LOGIN);
  await phone.backup.runInBackground();

  return {
    phone,
    pageBytes: readMeter(),
    pagesOnDrive: () =>
      [...drive.files(PAGES_FOLDER).values()].map((bytes) => readFakeImage(bytes).shows),
    restoreElsewhere: () => emptyPhone.restoreAll().then(() => emptyPhone),
  };
}

/** What each document's pages show, by its name. */
async function libraryOf(phone: Phone) {
  const library: Record<string, unknown> = {};
  for (const { id, name } of await phone.contents()) library[name] = await phone.pagesShown(id);
  return library;
}

const RENT_AND_LEASE = { Rent: ['rent'], Lease: ['lease'] };
const LAST_PART_BYTES = 100;

describe.each([
  ['part-of-a-page-sent', RENT_AND_LEASE, { sent: LAST_PART_BYTES }],
  ['pages-sent-without-a-record', { Lease: ['front', 'back'] }, {}],
  ['half-restored', { ...RENT_AND_LEASE, Deed: ['deed'] }, { fetched: bytesOf('lease', 'deed') }],
  ['paused-as-full', RENT_AND_LEASE, { sent: bytesOf('lease') }],
  ['deletions-waiting', { Rent: ['rent'] }, {}],
  ['joined-folder', RENT_AND_LEASE, { sent: bytesOf('lease') }],
])('a phone that version 1.0 left as %s', (fixture, library, bytesLeft) => {
  test('finishes by itself, with everything on the phone and in the backup', async () => {
    const { phone, restoreElsewhere } = await afterUpdating(fixture);

    expect(await libraryOf(phone)).toEqual(library);
    expect(await libraryOf(await restoreElsewhere())).toEqual(library);
  });

  test('sends and fetches no byte of a page again', async () => {
    const { pageBytes } = await afterUpdating(fixture);

    expect(pageBytes).toEqual({ sent: 0, fetched: 0, ...bytesLeft });
  });
});

test('pages that were removed, deleted or erased under version 1.0 leave the drive', async () => {
  const { pagesOnDrive } = await afterUpdating('deletions-waiting');

  expect(pagesOnDrive()).toEqual(['rent']);
});

test('what version 1.0 left in Recently deleted can be recovered, and is backed up again', async () => {
  const { phone, restoreElsewhere } = await afterUpdating('deletions-waiting');

  await phone.library.trash.recoverAll();
  await phone.backup.backUpNow();

  expect(await libraryOf(await restoreElsewhere())).toEqual({ ...RENT_AND_LEASE, Deed: ['deed'] });
});

test('folders that version 1.0 joined are renamed as one', async () => {
  const { phone, restoreElsewhere } = await afterUpdating('joined-folder');
  const { folderId } = present((await phone.records())[0]);

  await phone.library.filing.renameFolder(present(folderId), 'Flat');
  await phone.backup.backUpNow();

  const restored = await (await restoreElsewhere()).contents();
  expect(restored.map(({ folder }) => folder)).toEqual(['Flat', 'Flat']);
});

describe("a version that lost to another phone's under version 1.0", () => {
  test('stays as it is until the user merges', async () => {
    const { phone } = await afterUpdating('lost-to-another-phone');

    expect(await libraryOf(phone)).toEqual({ Rent: ['rent', 'added here'] });
  });

  // Version 1.0 kept no time for each field, so the newer version wins whole.
  test('goes to Recently deleted in a merge, with the page that only it has', async () => {
    const { phone } = await afterUpdating('lost-to-another-phone');

    await phone.restoreAll();

    const { id } = present((await phone.recentlyDeleted())[0]);
    expect(await libraryOf(phone)).toEqual({ 'June rent': ['rent'] });
    expect(await phone.pagesShown(id)).toEqual(['rent', 'added here']);
  });
});
