import fc from 'fast-check';
import { changedKeys, DELETED, SAVED, toFields, withTime } from '@/backup/format/fields';
import { includes, isLive, mergeDocuments } from '@/backup/format/merge';
import { deletionOf, type DocumentEntry, parseManifest } from '@/backup/format/records';
import { pageFileId } from '@/domain/drive-layout';
import { createFakeCrypto } from '../fakes/fake-system';

const crypto = createFakeCrypto();
const [id, pageId, otherId] = [crypto.randomId(), crypto.randomId(), crypto.randomId()];

const PAGE = {
  id: pageId,
  remoteFileId: pageFileId(id, pageId),
  resends: 0,
  width: 1500,
  height: 2000,
  bytes: 600_000,
  sha256: 'a'.repeat(64),
};
const BILL: DocumentEntry = {
  id,
  name: 'Electricity bill',
  type: 'receipt_bill',
  folderId: null,
  amount: 0,
  currency: 'INR',
  primaryDate: '2026-04-01',
  secondaryDate: null,
  deadlineSetOn: null,
  settledAt: null,
  pinnedAt: null,
  needsDetailsSince: null,
  orderId: null,
  referenceNo: null,
  party: null,
  note: '',
  contactId: null,
  contactName: null,
  tags: [],
  createdAt: 1000,
  updatedAt: 2000,
  pages: [PAGE],
};

const manifestWith = (changes: object) => ({
  version: 1,
  exportedAt: 3000,
  documents: [{ ...BILL, ...changes }],
  folders: [],
  tags: [],
});

test('a sound manifest is read as it was written', () => {
  expect(parseManifest(manifestWith({}))?.documents).toEqual([BILL]);
});

test.each([
  ['text that is not JSON', '<html>Log in to use this Wi-Fi</html>'],
  ['an id that is a path', manifestWith({ id: '../../Photos' })],
  ['a page outside pages/', manifestWith({ pages: [{ ...PAGE, remoteFileId: '../Photos' }] })],
  [
    "a page in another document's place",
    manifestWith({ pages: [{ ...PAGE, remoteFileId: pageFileId(otherId, pageId) }] }),
  ],
  ['one page twice', manifestWith({ pages: [PAGE, PAGE] })],
  ['a page too large to hold', manifestWith({ pages: [{ ...PAGE, bytes: 4e9 }] })],
  ['an unknown type', manifestWith({ type: 'recipe' })],
  ['a day that does not exist', manifestWith({ primaryDate: '2026-02-30' })],
  ['an amount below zero', manifestWith({ amount: -5 })],
  ['a time beyond any date', manifestWith({ updatedAt: 9e15 })],
])('a manifest with %s is not accepted', (_, content) => {
  expect(parseManifest(content)).toBeNull();
});

test.each([
  ['a later deletion beats a save', 2001, false],
  ['a save beats a deletion made at the same time', 2000, true],
])('%s', (_, updatedAt, stays) => {
  expect(isLive(mergeDocuments(BILL, deletionOf({ id, updatedAt })))).toBe(stays);
});

const SECOND_PAGE = { ...PAGE, id: otherId, sha256: 'b'.repeat(64) };
const EDITS: Partial<DocumentEntry>[] = [
  { note: 'a' },
  { note: 'b' },
  { amount: 500, secondaryDate: '2026-05-01', settledAt: 7 },
  { type: 'personal', amount: null, primaryDate: null, secondaryDate: '2036-01-01' },
  { type: 'medical', secondaryDate: null },
  { tags: ['tax'] },
  { tags: ['rent', 'tax'] },
  { pages: [SECOND_PAGE, PAGE] },
  { pages: [{ ...PAGE, resends: 1, covers: [{ x: 0, y: 0, width: 1, height: 1 }] }] },
  { pages: [{ ...PAGE, covers: [{ x: 0, y: 0, width: 0.5, height: 0.5 }] }] },
  { colour: 'teal' },
];

// Few distinct times, so that ties are common.
const time = fc.integer({ min: 2001, max: 2004 });
const edited = fc
  .tuple(fc.constantFrom(...EDITS), fc.constantFrom(SAVED, DELETED), time)
  .map(([edit, mark, at]) => {
    const entry = { ...BILL, ...edit };
    return [mark, ...changedKeys(toFields(BILL), toFields(entry))].reduce(
      (each, key) => withTime(each, key, at),
      entry,
    );
  });
const fromVersion1 = fc
  .tuple(fc.constantFrom(...EDITS), time)
  .map(([edit, updatedAt]) => ({ ...BILL, ...edit, updatedAt }));
const version = fc.oneof(
  edited,
  fromVersion1,
  time.map((updatedAt) => deletionOf({ id, updatedAt })),
);
const SEEDED = { seed: 1, numRuns: 1000 };

describe('the merge', () => {
  test('gives the same in either order', () => {
    fc.assert(
      fc.property(version, version, (a, b) => {
        expect(mergeDocuments(a, b)).toEqual(mergeDocuments(b, a));
      }),
      SEEDED,
    );
  });

  test('gives the same however it is grouped', () => {
    fc.assert(
      fc.property(version, version, version, (a, b, c) => {
        expect(mergeDocuments(mergeDocuments(a, b), c)).toEqual(
          mergeDocuments(a, mergeDocuments(b, c)),
        );
      }),
      SEEDED,
    );
  });

  test('has nothing more to take from a version that it has merged', () => {
    fc.assert(
      fc.property(version, version, (a, b) => {
        expect(includes(mergeDocuments(a, b), b)).toBe(true);
      }),
      SEEDED,
    );
  });
});
