import { isDeletion, pagesOf, versionOf } from '@/domain/manifest';
import { hashPageByHand, readRecordsByHand } from '../support/backup-by-hand';
import { worldForEachTest } from '../support/backup-each-test';
import { playHistory } from '../support/backup-history';
import { createLedger, essenceOf, type Ledger } from '../support/backup-ledger';
import { actAtRandom } from '../support/backup-user-actions';
import { type Phone, recordCalls } from '../support/backup-world';
import { seededRandom } from '../support/seeded-random';

const HISTORIES = Number(process.env.BACKUP_HISTORIES ?? 10);
const SEEDS = Array.from({ length: HISTORIES }, (_, index) => index + 1);

const world = worldForEachTest();

async function expectBackedUpToBeWhole(phone: Phone) {
  const onDrive = readRecordsByHand(world.drive);
  for (const record of await phone.records()) {
    if (record.backupState !== 'backed_up') continue;
    const latest = onDrive.find(({ id }) => id === record.id) ?? null;
    expect({ ...latest, folderId: null }).toEqual({ ...versionOf(record), folderId: null });
    expect(pagesOf(latest).map((page) => hashPageByHand(world.drive, page))).toEqual(
      pagesOf(latest).map((page) => page.sha256),
    );
  }
}

const inAnyCase = async (phone: Phone) =>
  (await phone.contents()).map((each) => ({ ...each, folder: each.folder?.toLowerCase() }));

test.each(SEEDS)(
  'on one phone, what shows as backed up is whole at every instant (%i)',
  async (seed) => {
    const random = seededRandom(seed);
    const phone = await world.phoneWithBackup();

    async function act() {
      if (random.integer(1, 30) > 1) return actAtRandom(phone, random);
      await phone.relaunch();
      await phone.library.wipe();
      void phone.backup.turnOn().catch(() => null);
    }
    const afterEachStep = () => expectBackedUpToBeWhole(phone);
    await playHistory({ world, phones: [phone], random, steps: 150, act, afterEachStep });
    await phone.backup.turnOn();
    await phone.backup.retryFailed();

    const restored = await inAnyCase(await world.restoredPhone());
    expect(restored).toEqual(expect.arrayContaining(await inAnyCase(phone)));
  },
);

async function expectNewestOfEverything(ledger: Ledger, phones: Phone[]) {
  const restored = await (await world.restoredPhone()).contents();
  const detailsOnDrive = readRecordsByHand(world.drive).filter((record) => !isDeletion(record));

  for (const id of ledger.ids()) {
    const content = restored.find((each) => each.id === id);
    expect(ledger.newestOf(id)).toContainEqual(content ? essenceOf(content) : null);
    if (content) continue;
    expect(detailsOnDrive.filter((record) => record.id === id)).toEqual([]);
    expect([...world.drive.files(`pages/${id}`).keys()]).toEqual([]);
  }

  // A page may be missing only if the user has removed it from every phone that had its image.
  const onPhones = (await Promise.all(phones.map((phone) => phone.contents()))).flat();
  const held = onPhones.flatMap(({ pages }) =>
    pages.filter(({ image }) => image).map(({ id }) => id),
  );
  const missing = restored.flatMap(({ pages }) =>
    pages.filter((page) => page.image !== page.sha256),
  );
  expect(missing.filter(({ id }) => held.includes(id))).toEqual([]);
}

async function expectQuiet(phones: Phone[]) {
  const calls = phones.map(recordCalls);
  for (const phone of phones) await phone.backup.backUpNow();
  expect(calls.flat().filter((method) => /put|start|delete/.test(method))).toEqual([]);
}

test.each(SEEDS)('two phones settle, and a third restores the newest of all (%i)', async (seed) => {
  const random = seededRandom(seed);
  const ledger = createLedger();
  const [first, second] = [await world.phoneWithBackup(), await world.phoneWithBackup()];
  const phones = [first, second];
  await ledger.note(first, () => first.save({}, ['front', 'back']));
  await first.backup.backUpNow();
  await second.restoreAll();

  const act = (phone: Phone) => ledger.note(phone, () => actAtRandom(phone, random));
  await playHistory({ world, phones, random, steps: 250, act });
  for (const phone of phones) await phone.backup.retryFailed();
  for (const phone of phones) await phone.backup.checkBackup();

  await expectQuiet(phones);
  await expectNewestOfEverything(ledger, phones);
  for (const phone of phones) await phone.restoreAll();
  expect(await inAnyCase(first)).toEqual(await inAnyCase(second));
});
