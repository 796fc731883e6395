import type { DocumentRecord } from '@/domain/document';
import type { Phone } from './backup-world';

export type Ledger = ReturnType<typeof createLedger>;

const DEADLINE = 'receipt_bill deadline';
const PAID = 'receipt_bill paid';

/** What an action set on purpose, even where that left the value as it was. */
export interface Intent {
  ids: string[];
  fields: string[];
}

export interface Edit {
  phone: Phone;
  id: string;
  field: string;
  value: unknown;
  at: number;
  /** The due date that its phone showed. */
  deadline: string | undefined;
  /** Its phone has erased the document, perhaps before any other heard of the edit. */
  mayBeGone: boolean;
}

/** A document as the separate things that a user can change. A blank one is left out. */
export function fieldsOf(record: DocumentRecord | undefined): Map<string, unknown> {
  if (!record) return new Map();
  const { name, type, amount, party, note, folderId, pinnedAt } = record;
  const fields: [string, unknown][] = [
    ...Object.entries({ name, type, amount, party, note, folderId, pinnedAt }),
    ['exists', record.deletedAt === null],
    [`${type} deadline`, record.secondaryDate],
    [`${type} paid`, record.settledAt],
    ...record.tags.map((tag): [string, unknown] => [`tag ${tag}`, true]),
    ...record.pages.map((page): [string, unknown] => [`page ${page.sha256}`, true]),
  ];
  return new Map(fields.filter(([, value]) => value !== null));
}

/** Every edit that a user made on any phone, worked out from what the library showed before and after. */
export function createLedger() {
  const edits: Edit[] = [];

  /** Paid belongs to one date, so a date that follows that one overrules it too. */
  function isPaidForOldDate({ id, field, deadline }: Edit): boolean {
    const dates = edits.filter((edit) => edit.id === id && edit.field === DEADLINE);
    const since = deadline
      ? Math.min(...dates.filter(({ value }) => value === deadline).map(({ at }) => at))
      : -Infinity;
    return field === PAID && dates.some(({ at, value }) => at >= since && value !== deadline);
  }

  return {
    edits,

    async record(phone: Phone, action: (before: DocumentRecord[]) => Promise<Intent | null>) {
      const before = await phone.records();
      const intent = await action(before);
      const after = await phone.records();

      for (const record of after) {
        const { id, updatedAt: at } = record;
        const previous = before.find((each) => each.id === id);
        if (previous?.updatedAt === at) continue;
        const [old, now] = [fieldsOf(previous), fieldsOf(record)];
        const changed = [...old.keys(), ...now.keys()].filter(
          (field) => old.get(field) !== now.get(field),
        );
        if (changed.includes(DEADLINE)) changed.push(PAID);
        const deadline = record.secondaryDate ?? undefined;
        for (const field of new Set([
          ...changed,
          ...(intent?.ids.includes(id) ? intent.fields : []),
        ])) {
          edits.push({ phone, id, field, value: now.get(field), at, deadline, mayBeGone: false });
        }
      }
      for (const edit of edits) {
        edit.mayBeGone ||= edit.phone === phone && !after.some(({ id }) => id === edit.id);
      }
    },

    /** The values of the edits that no later edit of the same field has overruled. */
    allowedValues(id: string, field: string): unknown[] {
      const own = edits.filter((edit) => edit.id === id && edit.field === field);
      const latest = Math.max(...own.filter((edit) => !edit.mayBeGone).map(({ at }) => at));
      const values = own
        .filter(({ at }) => at >= latest)
        .flatMap((edit) => (isPaidForOldDate(edit) ? [edit.value, undefined] : [edit.value]));
      return latest === -Infinity ? [...values, undefined] : values;
    },

    /** Whether a user has ever removed the page, or deleted its document. */
    wasGivenUp: (id: string, sha256: string) =>
      edits.some(
        (edit) =>
          edit.id === id && !edit.value && ['exists', `page ${sha256}`].includes(edit.field),
      ),
  };
}
