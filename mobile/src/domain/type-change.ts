import type { DocumentRecord } from './document';
import { changeType, type DocumentForm } from './document-form';
import {
  carriesOver,
  type DocumentType,
  fieldOf,
  TYPE_FIELDS,
  type TypeField,
} from './document-types';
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

export type TypeDependentKey = TypeField['key'] | 'deadlineSetOn' | 'settledAt';

/** What `type` has and `other` lacks. No deadline means the same under two, so none stays paid. */
export function keysOnlyIn(type: DocumentType, other: DocumentType): TypeDependentKey[] {
  const keys = TYPE_FIELDS[type].map(({ key }) => key);
  return [...keys.filter((key) => !carriesOver(key, type, other)), 'deadlineSetOn', 'settledAt'];
}
