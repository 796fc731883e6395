import { str as crc32 } from 'crc-32';
import stableStringify from 'fast-json-stable-stringify';
import type { Area } from '@/domain/document';
import { type DocumentType, TYPE_FIELDS } from '@/domain/document-types';
import { type DocumentEntry, NOT_UPLOADED, type PageEntry } from './records';

/** A document as the parts that merge apart from each other. Each has a key, a value and a time. */
export type Fields = Map<string, unknown>;

/** Times with no value: the last save in the form or Recover, and the last deletion. */
export const SAVED = 'saved';
export const DELETED = 'deleted';
/** The time of every field that has none of its own, absent tags and pages included. */
export const OTHERS = 'others';

const DEADLINE_STATE = ['deadlineSetOn', 'settledAt'];
const TYPE_DEPENDENT = new Set([
  ...Object.values(TYPE_FIELDS).flatMap((fields) => fields.map(({ key }) => key)),
  ...DEADLINE_STATE,
]);

/** A record that was never edited, or is from version 1, has no field times. */
export function timeOf({ fieldTimes, updatedAt }: DocumentEntry, key: string): number {
  return fieldTimes?.[key] ?? fieldTimes?.[OTHERS] ?? updatedAt;
}

export function withTime(entry: DocumentEntry, key: string, time: number): DocumentEntry {
  return {
    ...entry,
    updatedAt: Math.max(entry.updatedAt, time),
    fieldTimes: { [OTHERS]: entry.updatedAt, ...entry.fieldTimes, [key]: time },
  };
}

/**
 * A field that the type gives meaning to is keyed by that meaning. So when one phone changes the
 * type, another's due date never turns into an expiry date.
 */
export function fieldKey(type: DocumentType, name: string): string {
  if (DEADLINE_STATE.includes(name)) return `${type}:${name}`;
  const field = TYPE_FIELDS[type].find(({ key }) => key === name);
  return field ? `detail:${field.meaning}` : name;
}

/** A key outlives its value, and a removed tag's name must not. */
export const tagKey = (name: string) => `tag:${crc32(name) >>> 0}`;

export const pageKey = (id: string, property?: string) =>
  property ? `page:${id}:${property}` : `page:${id}`;

/** Like tags, covers merge one by one, so that neither of two phones takes off the other's. */
export const coverKey = (pageId: string, cover: Area) =>
  pageKey(pageId, `cover:${crc32(stableStringify(cover)) >>> 0}`);

export const isCoverKey = (key: string) => key.split(':')[2] === 'cover';

/** True for a page's position or covers once the page itself has gone. */
export function isOrphan(key: string, fields: Fields): boolean {
  const [kind, id = '', property] = key.split(':');
  return kind === 'page' && property !== undefined && !fields.get(pageKey(id));
}

export function toFields(entry: DocumentEntry): Fields {
  const { id, updatedAt, fieldTimes, tags, pages, ...values } = entry;
  const fields: Fields = new Map(tags.map((tag) => [tagKey(tag), tag]));
  for (const [name, value] of Object.entries(values)) fields.set(fieldKey(entry.type, name), value);

  pages.forEach((page, position) => {
    const {
      id,
      width,
      height,
      bytes,
      sha256,
      remoteFileId,
      resends,
      covers = [],
      ...editable
    } = page;
    fields.set(pageKey(id), { width, height, bytes, sha256 });
    for (const cover of covers) fields.set(coverKey(id, cover), cover);
    for (const [name, value] of Object.entries({ position, ...editable })) {
      fields.set(pageKey(id, name), value);
    }
  });
  return fields;
}

function pagesFrom(fields: Fields): PageEntry[] {
  const pages = new Map<string, { id: string; covers?: unknown[] }>();
  for (const [key, value] of fields) {
    const [kind, id = '', property] = key.split(':');
    if (kind !== 'page' || isOrphan(key, fields)) continue;
    const page = pages.get(id) ?? { id, ...NOT_UPLOADED };
    if (isCoverKey(key)) page.covers = [...(page.covers ?? []), value].sort(compareValues);
    else Object.assign(page, property ? { [property]: value } : value);
    pages.set(id, page);
  }
  return ([...pages.values()] as (PageEntry & { position: number })[])
    .sort((a, b) => a.position - b.position || compareValues(a.id, b.id))
    .map(({ position, ...page }, index) => (position === index ? page : { ...page, position }));
}

/** A value that means nothing under the document's type stays in the record, under its key. */
export function fromFields(
  fields: Fields,
  { id, updatedAt, fieldTimes }: Pick<DocumentEntry, 'id' | 'updatedAt' | 'fieldTimes'>,
): DocumentEntry {
  const type = fields.get('type') as DocumentType;
  const values: Record<string, unknown> = {};
  const tags: unknown[] = [];
  for (const [key, value] of fields) {
    const [kind, name] = key.split(':');
    if (kind === 'tag') tags.push(value);
    else if (name === undefined || (kind !== 'page' && value !== null)) values[key] = value;
  }

  for (const name of TYPE_DEPENDENT) {
    const key = fieldKey(type, name);
    delete values[key];
    values[name] = fields.get(key) ?? null;
  }
  const pages = pagesFrom(fields);
  return { id, ...values, tags: tags.sort(), updatedAt, fieldTimes, pages } as DocumentEntry;
}

/** An order that every phone agrees on, in which any value comes after none. */
export function compareValues(a: unknown, b: unknown): number {
  if (a === b) return 0;
  const textOf = (value: unknown) =>
    value === null || value === undefined ? '' : stableStringify(value);
  const [textOfA, textOfB] = [textOf(a), textOf(b)];
  return Number(textOfA > textOfB) - Number(textOfA < textOfB);
}

/** A blank field that a new type brings in counts too, so that no older value shows through it. */
export function changedKeys(before: Fields, after: Fields): string[] {
  return [...new Set([...before.keys(), ...after.keys()])].filter(
    (key) => !before.has(key) || compareValues(before.get(key), after.get(key)) !== 0,
  );
}
