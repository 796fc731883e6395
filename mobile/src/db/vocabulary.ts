import { type KnownWord, SHORTEST_STEM, toKnownWord } from '@/domain/close-words';
import { vocabularyOf } from '@/domain/search-text';
import type { Sql } from '@/services/sql';
import { selectValues } from './select';

/** Takes documents' spaced text before and after a change. A trigger deletes the words left unused. */
export async function updateVocabulary(
  sql: Sql,
  changes: { before: string; after: string }[],
): Promise<void> {
  const gains = new Map<string, number>();
  for (const { before, after } of changes) {
    for (const word of vocabularyOf(before)) gains.set(word, (gains.get(word) ?? 0) - 1);
    for (const word of vocabularyOf(after)) gains.set(word, (gains.get(word) ?? 0) + 1);
  }
  const rows = [...gains]
    .filter(([, gain]) => gain !== 0)
    .map(([word, gain]) => ({ ...toKnownWord(word), gain }));
  if (rows.length === 0) return;
  await sql.run(
    `INSERT INTO vocabulary (word, sound, consonants, uses)
     SELECT value ->> 'word', value ->> 'sound', value ->> 'consonants', value ->> 'gain'
     FROM json_each(?) WHERE true
     ON CONFLICT (word) DO UPDATE SET uses = uses + excluded.uses`,
    [JSON.stringify(rows)],
  );
}

/**
 * The words worth comparing with a typed one, which keeps most of them off the JavaScript thread:
 * those that may share its stem, and those with about as many consonants and the same first or last
 * one, since slips seldom strike both ends.
 */
export async function listWordsNear(sql: Sql, typed: KnownWord): Promise<KnownWord[]> {
  const [json = '[]'] = await selectValues(
    sql,
    `SELECT json_group_array(json_object('word', word, 'sound', sound, 'consonants', consonants)) AS value
     FROM vocabulary
     WHERE (abs(length(consonants) - length(?1)) <= 1
         AND (unicode(consonants) IS unicode(?1) OR substr(consonants, -1) = substr(?1, -1)))
       OR substr(consonants, 1, ?2) = substr(?1, 1, ?2)`,
    [typed.consonants, SHORTEST_STEM.consonants],
  );
  return JSON.parse(json) as KnownWord[];
}
