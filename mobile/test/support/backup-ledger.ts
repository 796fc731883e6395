import type { Phone } from './backup-world';

export type Ledger = ReturnType<typeof createLedger>;
type Content = Awaited<ReturnType<Phone['contentOf']>>;

/** What makes a version the one it is: not its folder's name, nor which of its images are at hand. */
export function essenceOf({ folder, pages, ...fields }: Content) {
  return { ...fields, pages: pages.map(({ image, ...page }) => page) };
}

/** Every version that a user made on any phone. Its content is null if it is a deletion. */
export function createLedger() {
  const versions: { id: string; updatedAt: number; content: unknown }[] = [];
  return {
    async note(phone: Phone, action: () => Promise<unknown>) {
      const before = new Map((await phone.records()).map(({ id, updatedAt }) => [id, updatedAt]));
      await action();
      for (const record of await phone.records()) {
        const { id, updatedAt, deletedAt } = record;
        if (updatedAt === before.get(id)) continue;
        const content = essenceOf(await phone.contentOf(record));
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
