import type { DocumentRecord } from './document';
import { changeType, type DocumentForm } from './document-form';
import { carriesOver, type DocumentType, fieldOf, TYPE_FIELDS } from './document-types';
import { type Original, originalOf } from './draft';
import { DATE_RULES } from './upcoming';

/** The labels of all that saving the form would clear, because its type has no place for it. */
export function listLosses(form: DocumentForm, saved: Original | null): string[] {
  const labels = form.hiddenValues.map(({ type, key }) => fieldOf(type, key)?.label());
  if (saved?.settled && saved.form.type !== form.type) {
    labels.push(DATE_RULES[saved.form.type]?.done?.state());
  }
  return labels.filter((label) => label !== undefined);
}

export function listLossesOfAll(records: DocumentRecord[], type: DocumentType): string[] {
  const losses = records
    .map(originalOf)
    .flatMap((saved) => listLosses(changeType(saved.form, type), saved));
  return [...new Set(losses)];
}

/** The document under another type. No deadline means the same under two, so none stays paid. */
export function convertRecord(record: DocumentRecord, type: DocumentType): DocumentRecord {
  const converted = { ...record, type, deadlineSetOn: null, settledAt: null };
  for (const { key } of [...TYPE_FIELDS[record.type], ...TYPE_FIELDS[type]]) {
    if (!carriesOver(key, record.type, type)) converted[key] = null;
  }
  return converted;
}
