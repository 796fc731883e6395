import { millisecondsInMinute } from 'date-fns/constants';
import { isDeletion, pagesOf } from '@/backup/format/records';
import { liveFolderId } from '@/db/folders';
import { parsePageFileId } from '@/domain/drive-layout';
import { hashPageByHand, hashPagesOf, readRecordsByHand } from '../support/backup-by-hand';
import { playHistory } from '../support/backup-history';
import { createLedger, fieldsOf, type Ledger } from '../support/backup-ledger';
import { actAtRandom } from '../support/backup-user-actions';
import { createWorld, OWNER, type Phone, recordCalls, type World } from '../support/backup-world';
import { seededRandom } from '../support/seeded-random';
import { present } from '../support/test-library';

const FIRST_SEED = Number(process.env.BACKUP_FIRST_SEED ?? 1);
const SEEDS = Array.from(
  { length: Number(process.env.BACKUP_HISTORIES ?? 20) },
  (_, index) => FIRST_SEED + index,
);

/** Gains each recorded page that nobody gave up, and whose last whole copy a phone then deletes. */
function watchDeletions({ drive }: World, ledger: Ledger): string[] {
  const { folder } = drive.server;
  const deleted: string[] = [];
  folder.remove = async (path) => {
    const id = parsePageFileId(path.replace(/\/$/, ''))?.documentId;
    if (!id) return drive.remove(path);
    const before = hashPagesOf(drive, id);
    drive.remove(path);
    const after = hashPagesOf(drive, id);
    const recorded = readRecordsByHand(drive)
      .flatMap(pagesOf)
      .map(({ sha256 }) => sha256);
    deleted.push(
      ...before.filter(
        (hash) => recorded.includes(hash) && !after.includes(hash) && !ledger.wasGivenUp(id, hash),
      ),
    );
  };
  return deleted;
}

/** The household puts right whatever stopped backup, and each phone then syncs on a sound link. */
async function settle(phones: Phone[]) {
  for (const phone of phones) {
    phone.clock.advance(millisecondsInMinute);
    await phone.accounts.signIn(OWNER);
    await phone.restorer.dismiss();
    await phone.turnOnBackup();
    if (!(await phone.stats()).isAccepted) await phone.restoreAll();
    await phone.backup.retryFailed();
  }
  for (const phone of phones) await phone.check();
  for (const phone of [...phones, ...phones]) await phone.backup.backUpNow();
}

async function findLostEdits(ledger: Ledger, phone: Phone) {
  const records = await phone.records();
  const lost = [];
  for (const { id, field } of ledger.edits) {
    const fields = fieldsOf(records.find((record) => record.id === id));
    let allowed = ledger.allowedValues(id, field);
    let value = fields.get(field);

    if (field === 'exists') [value, ...allowed] = [value, ...allowed].map(Boolean);
    else if (!fields.get('exists')) continue;
    if (field.startsWith('receipt_bill') && fields.get('type') !== 'receipt_bill') continue;
    if (field === 'folderId') {
      const shownIn = async (chosen: unknown) =>
        (await phone.db.read((sql) =>
          liveFolderId(sql, typeof chosen === 'string' ? chosen : null),
        )) ?? undefined;
      allowed = await Promise.all(allowed.map(shownIn));
    }
    if (!allowed.includes(value)) lost.push({ id, field, value, allowed });
  }
  return lost;
}

async function playOnThreePhones(seed: number) {
  const world = createWorld();
  const random = seededRandom(seed);
  const ledger = createLedger();
  const goodPagesDeleted = watchDeletions(world, ledger);

  const first = await world.phoneWithBackup();
  await ledger.record(first, () => first.save({}, ['front', 'back']).then(() => null));
  await first.backup.backUpNow();
  const phones = [first, await world.syncedPhone(), await world.syncedPhone()];

  const act = (phone: Phone) =>
    ledger.record(phone, (records) => actAtRandom(phone, records, random));
  await playHistory({ world, phones, random, steps: 250, act });
  await settle(phones);
  const calls = phones.map(recordCalls);
  for (const phone of phones) await phone.backup.backUpNow();

  const newPhone = await world.restoredPhone();
  const show = async (phone: Phone) => ({
    documents: await phone.contents(),
    folders: await phone.folderNames(),
  });
  const outcome = {
    goodPagesDeleted,
    lostEdits: await findLostEdits(ledger, newPhone),
    bytesOnOtherDrive: world.otherDrive.bytesReceived(),
    onPhones: await Promise.all(phones.map(show)),
    restored: await show(newPhone),
    lastWrites: calls.flat().filter((method) => /put|start|delete/.test(method)),
    idsWithDetails: readRecordsByHand(world.drive)
      .filter((record) => !isDeletion(record))
      .map(({ id }) => id),
  };
  world.dispose();
  return outcome;
}

describe.each(SEEDS)('on three phones, in history %i,', (seed) => {
  let outcome: Awaited<ReturnType<typeof playOnThreePhones>>;
  beforeAll(async () => {
    outcome = await playOnThreePhones(seed);
  });

  test('no edit is lost, except to a later one of the same field', () => {
    expect(outcome.lostEdits).toEqual([]);
  });

  test('no good page is deleted from the drive', () => {
    expect(outcome.goodPagesDeleted).toEqual([]);
  });

  test('no byte reaches a drive that was not agreed to', () => {
    expect(outcome.bytesOnOtherDrive).toBe(0);
  });

  test('all phones end alike, and like one that restores', () => {
    expect(outcome.onPhones).toEqual([outcome.restored, outcome.restored, outcome.restored]);
  });

  test('the phones stop writing once they are in step', () => {
    expect(outcome.lastWrites).toEqual([]);
  });

  test('the drive keeps no details of deleted documents', () => {
    expect(new Set(outcome.idsWithDetails)).toEqual(
      new Set(outcome.restored.documents.map(({ id }) => id)),
    );
  });
});

async function expectBackedUpToBeWhole({ drive }: World, phone: Phone) {
  const onDrive = readRecordsByHand(drive);
  for (const { backupState, deletedAt, folderId, pages, ...details } of await phone.records()) {
    if (backupState !== 'backed_up' || deletedAt !== null) continue;
    const latest = present(onDrive.find(({ id }) => id === details.id));
    const images = pagesOf(latest).map((page) => hashPageByHand(drive, present(page.remoteFileId)));
    expect({ ...latest, images }).toMatchObject({
      ...details,
      images: pages.map((page) => page.sha256),
    });
  }
}

test.each(SEEDS)(
  'on one phone, what shows as backed up is whole at every instant (%i)',
  async (seed) => {
    const world = createWorld();
    const random = seededRandom(seed);
    const phone = await world.phoneWithBackup();
    await phone.save();
    await phone.backup.backUpNow();

    async function act() {
      if (random.integer(1, 30) > 1)
        return void (await actAtRandom(phone, await phone.records(), random));
      await phone.relaunch();
      await phone.library.wipe();
    }
    const afterEachStep = () => expectBackedUpToBeWhole(world, phone);
    await playHistory({ world, phones: [phone], random, steps: 150, act, afterEachStep });
    await settle([phone]);

    expect(await (await world.restoredPhone()).contents()).toEqual(await phone.contents());
    world.dispose();
  },
);
