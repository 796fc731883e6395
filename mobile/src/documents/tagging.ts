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
import type { LibraryDependencies } from './dependencies';

interface TagChanges {
  add: string[];
  remove: string[];
}

export function createTagging({ db, clock, crypto }: LibraryDependencies) {
  async function retag(sql: Sql, ids: string[], { add, remove }: TagChanges): Promise<void> {
    const now = clock.now();
    const lostTags = await detachTags(sql, ids, remove);
    await attachTags(sql, ids, parseOrThrow(tagListSchema, add), {
      now,
      randomId: () => crypto.randomId(),
    });

    const overfull = await countDocumentsWithMoreTagsThan(sql, ids, LIMITS.tagsPerDocument);
    if (overfull > 0) {
      throw new UserError('too_many_tags', { documents: overfull });
    }
    await markRetagged(sql, add.length > 0 ? ids : lostTags, now);
  }

  const replaceEverywhere = (name: string, add: string[]) =>
    db.write('library', async (sql) =>
      retag(sql, await listTaggedDocuments(sql, name), { add, remove: [name] }),
    );

  return {
    change: (documentIds: string[], changes: TagChanges) =>
      db.write('library', (sql) => retag(sql, documentIds, changes)),

    /** Renaming onto another tag's name makes the two one. */
    async rename(name: string, typedName: string): Promise<void> {
      const newName = parseOrThrow(singleTagSchema, typedName);
      if (newName !== name) await replaceEverywhere(name, [newName]);
    },

    delete: (name: string) => replaceEverywhere(name, []),
  };
}
