import { editDocuments, retypeDocuments } from '@/db/document-edits';
import { readDocuments } from '@/db/documents';
import { refreshSearchText } from '@/db/search-text';
import { readTypeGroups } from '@/db/type-groups';
import type { DocumentRecord } from '@/domain/document';
import type { Person } from '@/domain/document-form';
import type { DocumentType } from '@/domain/document-types';
import { listLossesOfAll } from '@/domain/type-change';
import type { Sql } from '@/services/sql';
import type { LibraryDependencies } from './dependencies';

interface PersonGroup extends Pick<DocumentRecord, 'contactId' | 'contactName'> {
  ids: string[];
}

async function groupByPerson(sql: Sql, ids: string[]): Promise<PersonGroup[]> {
  const groups = new Map<string, PersonGroup>();
  for (const { id, contactId, contactName } of await readDocuments(sql, ids)) {
    const key = JSON.stringify([contactId, contactName]);
    const group = groups.get(key) ?? { ids: [], contactId, contactName };
    group.ids.push(id);
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** The type or the person of many documents at once. */
export function createBulkEdits({ db, clock }: LibraryDependencies) {
  async function setPeople(sql: Sql, groups: PersonGroup[]): Promise<void> {
    for (const { ids, ...person } of groups) {
      await editDocuments(sql, ids, clock.now(), person);
      await refreshSearchText(sql, ids);
    }
  }

  return {
    /** The labels of the details that `changeType` would clear. */
    async listLosses(ids: string[], type: DocumentType): Promise<string[]> {
      const groups = await db.read((sql) => readTypeGroups(sql, ids));
      return listLossesOfAll(
        groups.map(({ example }) => example),
        type,
      );
    },

    changeType: (ids: string[], type: DocumentType) =>
      db.write('library', async (sql) => {
        for (const group of await readTypeGroups(sql, ids)) {
          if (group.example.type !== type) await retypeDocuments(sql, group, type, clock.now());
        }
      }),

    /** Returns a function that gives each document its earlier person again. */
    changePerson: (ids: string[], { contactId, contactName }: Person) =>
      db.write('library', async (sql) => {
        const before = await groupByPerson(sql, ids);
        await setPeople(sql, [{ ids, contactId, contactName: contactName || null }]);
        return () => db.write('library', (later) => setPeople(later, before));
      }),
  };
}
