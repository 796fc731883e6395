import { writeDocument } from '@/db/documents';
import { DriveError, type DriveErrorCode } from '@/domain/errors/drive-error';
import type { DriveCall } from '../fakes/fake-drives';
import { readRecordsByHand } from '../support/backup-by-hand';
import { worldForEachTest } from '../support/backup-each-test';
import { pagePath, type Phone, recordCalls } from '../support/backup-world';
import { present } from '../support/test-library';

const world = worldForEachTest();
let phone: Phone;
let id: string;
beforeEach(async () => {
  phone = await world.phoneWithBackup();
  id = await phone.save({ name: 'Stuck' });
  await phone.backup.backUpNow();
});

/** Returns a function that frees the file again. */
const jam = (method: DriveCall['method'], path: string, reason: DriveErrorCode = 'busy') =>
  phone.drives.beforeCall((call) => {
    if (call.method === method && call.target?.startsWith(path)) throw new DriveError(reason);
  });

async function backUpAnother() {
  const another = await phone.save({ name: 'Another' });
  await phone.backup.backUpNow();
  return phone.stateOf(another);
}

describe('a page that the drive will not delete', () => {
  test.each(['busy', 'refused', 'read_only'] as const)(
    '(%s) holds up no other document, and is reported',
    async (reason) => {
      jam('delete', await pagePath(phone, id), reason);
      await phone.library.trash.delete([id]);

      expect(await backUpAnother()).toBe('backed_up');
      expect(phone.status()).toMatchObject({ code: 'not_all_deleted' });
    },
  );

  test('is deleted once the drive lets it go', async () => {
    const free = jam('delete', await pagePath(phone, id));
    await phone.library.trash.delete([id]);
    await phone.backup.backUpNow();
    free();

    await phone.backup.runInBackground();

    expect(world.drive.files('pages/').size).toBe(0);
  });
});

describe('a page whose folder the drive will not list', () => {
  beforeEach(async () => {
    const path = await pagePath(phone, id);
    jam('hasPage', path, 'unexpected');
    jam('download', path, 'unexpected');
  });

  test('holds up no other document', async () => {
    expect(await backUpAnother()).toBe('backed_up');
  });

  test('keeps only its own document queued after an edit', async () => {
    await phone.edit(id, { note: 'Paid' });

    expect([await backUpAnother(), await phone.stateOf(id)]).toEqual(['backed_up', 'queued']);
    expect(phone.status().phase).toBe('error');
  });

  test('does not pass Check backup', async () => {
    expect(await phone.check()).toMatchObject({ pagesUnchecked: 1 });
  });
});

describe('a manifest that the drive will not delete', () => {
  let free: () => void;
  beforeEach(async () => {
    const other = await world.phoneWithBackup();
    await other.save({ name: 'Theirs' });
    await other.backup.backUpNow();
    const documents = readRecordsByHand(world.drive);
    const both = { ...world.firstManifest(), documents };
    world.manifestIds().forEach((fileId) => world.drive.remove(fileId));
    free = jam('delete', (await world.putManifest(both)).fileId);
    await phone.library.trash.delete([id]);
    await phone.backup.backUpNow();
  });

  test('is not rewritten at every retry', async () => {
    const calls = recordCalls(phone);

    await phone.backup.backUpNow();

    expect(calls).not.toContain('putManifest');
  });

  test('is rewritten before it is deleted, if its replacement has gone meanwhile', async () => {
    world.drive.remove(present(world.manifestIds().at(-1)));
    free();

    await phone.backup.backUpNow();

    expect(await (await world.restoredPhone()).find()).toEqual(['Theirs']);
  });
});

test('a document that no manifest can hold fails alone', async () => {
  const unfit = { ...(await phone.read(id)), primaryDate: '10000-01-01' };
  await phone.db.write('library', (sql) =>
    writeDocument(sql, unfit, () => phone.crypto.randomId()),
  );

  expect([await backUpAnother(), await phone.stateOf(id)]).toEqual(['backed_up', 'failed']);
});

test('a document saved while the clock stood before 1970 is backed up', async () => {
  phone.clock.setTo(-19_800_000);

  expect(await backUpAnother()).toBe('backed_up');
});
