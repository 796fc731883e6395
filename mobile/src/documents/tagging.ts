import { LIMITS } from '@/constants/limits';
import { markRetagged } from '@/db/document-edits';
import {
  attachTags,
  countDocumentsWithMoreTagsThan,
  detachTags,
  listTaggedDocuments,
} from '@/db/tags';
import { UserError } from '@/domain/errors/user-error';
import { singleTagSchema, tagListSchema } from '@/domain/tags';
import { parseOrThrow } from '@/domain/validation';
import type { Sql } from '@/services/sql';
import type { Unsubscribe } from '@/services/system';
import type { LibraryDependencies } from './dependencies';

interface TagChanges {
  add: string[];
  remove: string[];
}

type RenameListener = (name: string, newName: string) => void;

export function createTagging({ db, clock, crypto }: LibraryDependencies) {
  const renameListeners = new Set<RenameListener>();

  async function retag(sql: Sql, ids: string[], { add, remove }: TagChanges): Promise<void> {
    const now = clock.now();
    const lostTags = await detachTags(sql, ids, remove);
    const added = parseOrThrow(tagListSchema, add);
    await attachTags(sql, ids, added, {
      now,
      randomId: () => crypto.randomId(),
    });

    const overfull = await countDocumentsWithMoreTagsThan(sql, ids, LIMITS.tagsPerDocument);
    if (overfull > 0) {
      throw new UserError('too_many_tags', { documents: overfull });
    }
    await markRetagged(sql, add.length > 0 ? ids : lostTags, [...added, ...remove], now);
  }

  /** The changes that would take these back, which differ from one document to the next. */
  async function listReversals(sql: Sql, ids: string[], { add, remove }: TagChanges) {
    const reversals: (TagChanges & { ids: string[] })[] = [];
    for (const name of new Set([...add, ...remove])) {
      const tagged = new Set(await listTaggedDocuments(sql, name));
      reversals.push(
        add.includes(name)
          ? { ids: ids.filter((id) => !tagged.has(id)), add: [], remove: [name] }
          : { ids: ids.filter((id) => tagged.has(id)), add: [name], remove: [] },
      );
    }
    return reversals.filter((reversal) => reversal.ids.length > 0);
  }

  async function replaceEverywhere(sql: Sql, name: string, add: string[]): Promise<void> {
    await retag(sql, await listTaggedDocuments(sql, name), { add, remove: [name] });
  }

  return {
    /** Returns a function that gives each document the tags that it had. */
    change: (documentIds: string[], changes: TagChanges) =>
      db.write('library', async (sql) => {
        const reversals = await listReversals(sql, documentIds, changes);
        await retag(sql, documentIds, changes);
        return () =>
          db.write('library', async (laterSql) => {
            for (const reversal of reversals) await retag(laterSql, reversal.ids, reversal);
          });
      }),

    /** Renaming onto another tag's name makes the two one. */
    async rename(name: string, typedName: string): Promise<void> {
      const newName = parseOrThrow(singleTagSchema, typedName);
      if (newName === name) return;
      const merged = await db.write('library', async (sql) => {
        const others = await listTaggedDocuments(sql, newName);
        await replaceEverywhere(sql, name, [newName]);
        return others.length > 0;
      });
      if (!merged) renameListeners.forEach((listener) => listener(name, newName));
    },

    /** Not called for a merge, after which the new name stands for more documents. */
    onRename(listener: RenameListener): Unsubscribe {
      renameListeners.add(listener);
      return () => renameListeners.delete(listener);
    },

    delete: (name: string) => db.write('library', (sql) => replaceEverywhere(sql, name, [])),
  };
}
