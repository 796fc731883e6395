import { isDeletion, pagesOf, versionOf } from '@/domain/manifest';
import { hashPageByHand, readRecordsByHand } from '../support/backup-by-hand';
import { playHistory } from '../support/backup-history';
import { actAtRandom } from '../support/backup-user-actions';
import { createWorld, type Phone, recordCalls, type World } from '../support/backup-world';
import { seededRandom } from '../support/seeded-random';

const HISTORIES = Number(process.env.BACKUP_HISTORIES ?? 10);
const SEEDS = Array.from({ length: HISTORIES }, (_, index) => index + 1);

let world: World;
beforeEach(() => {
  world = createWorld();
});
afterEach(() => world.dispose());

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
    }
    const afterEachStep = () => expectBackedUpToBeWhole(phone);
    await playHistory({ world, phones: [phone], random, steps: 150, act, afterEachStep });
    await phone.backup.retryFailed();

    const restored = await inAnyCase(await world.restoredPhone());
    expect(restored).toEqual(expect.arrayContaining(await inAnyCase(phone)));
  },
);

/** Every version that a user made on any phone. Its content is null if it is a deletion. */
function createLedger() {
  const versions: { id: string; updatedAt: number; content: unknown }[] = [];
  return {
    async note(phone: Phone, action: () => Promise<unknown>) {
      const before = new Map((await phone.records()).map(({ id, updatedAt }) => [id, updatedAt]));
      await action();
      for (const record of await phone.records()) {
        const { id, updatedAt, deletedAt } = record;
        if (updatedAt === before.get(id)) continue;
        const content = { ...(await phone.contentOf(record)), folder: null };
        versions.push({ id, updatedAt, content: deletedAt === null ? content : null });
      }
    },
    ids: () => new Set(versions.map(({ id }) => id)),
    /** More than one when two phones made a version in the same millisecond. */
    newestOf(id: string) {
      const own = versions.filter((version) => version.id === id);
      const latest = Math.max(...own.map(({ updatedAt }) => updatedAt));
      return own.filter(({ updatedAt }) => updatedAt === latest).map(({ content }) => content);
    },
  };
}

test.each(SEEDS)(
  'two phones settle, and a third restores the newest of everything (%i)',
  async (seed) => {
    const random = seededRandom(seed);
    const ledger = createLedger();
    const phones = [await world.phoneWithBackup(), await world.phoneWithBackup()];
    for (const phone of phones) {
      await ledger.note(phone, () => phone.save({}, ['front', 'back']));
      await phone.backup.backUpNow();
    }
    for (const phone of phones) await phone.restoreAll();

    const act = (phone: Phone) => ledger.note(phone, () => actAtRandom(phone, random));
    await playHistory({ world, phones, random, steps: 300, act });
    for (const phone of phones) await phone.backup.retryFailed();
    for (const phone of phones) await phone.backup.checkBackup();

    const laterCalls = phones.map(recordCalls);
    for (const phone of phones) await phone.backup.backUpNow();
    expect(laterCalls.flat().filter((method) => /put|start|delete/.test(method))).toEqual([]);

    const restored = await (await world.restoredPhone()).contents();
    const detailsOnDrive = readRecordsByHand(world.drive).filter((record) => !isDeletion(record));
    for (const id of ledger.ids()) {
      const content = restored.find((each) => each.id === id);
      expect(ledger.newestOf(id)).toContainEqual(content ? { ...content, folder: null } : null);
      if (content) continue;
      expect(detailsOnDrive.filter((record) => record.id === id)).toEqual([]);
      expect([...world.drive.files(`pages/${id}`).keys()]).toEqual([]);
    }

    for (const phone of phones) await phone.restoreAll();
    const third = await inAnyCase(await world.restoredPhone());
    for (const phone of phones) expect(await inAnyCase(phone)).toEqual(third);
  },
);
