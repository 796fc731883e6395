import { pageFileId } from '@/domain/drive-layout';
import { deletionOf, type DocumentEntry, parseManifest } from '@/domain/manifest';
import { compareVersions } from '@/domain/manifest-merge';
import { createFakeCrypto } from '../fakes/fake-system';

const crypto = createFakeCrypto();
const [id, pageId, otherId] = [crypto.randomId(), crypto.randomId(), crypto.randomId()];

const PAGE = {
  id: pageId,
  remoteFileId: pageFileId(id, pageId),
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

const manifestWith = (changes: object) =>
  JSON.stringify({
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
  ['a document with no page', manifestWith({ pages: [] })],
  ['an unknown type', manifestWith({ type: 'recipe' })],
  ['a day that does not exist', manifestWith({ primaryDate: '2026-02-30' })],
  ['an amount below zero', manifestWith({ amount: -5 })],
  ['a time beyond any date', manifestWith({ updatedAt: 9e15 })],
])('a manifest with %s is not accepted', (_, json) => {
  expect(parseManifest(json)).toBeNull();
});

test.each([
  ['a later edit beats an earlier one', { ...BILL, updatedAt: 2001 }, { ...BILL, note: 'z' }],
  ['a later deletion beats an edit', deletionOf({ id, updatedAt: 2001 }), BILL],
  ['an edit beats a deletion made at the same time', BILL, deletionOf(BILL)],
  ['one of two edits made at the same time wins', { ...BILL, note: 'b' }, { ...BILL, note: 'a' }],
])('%s, whichever phone asks', (_, winner, loser) => {
  expect(compareVersions(winner, loser)).toBeGreaterThan(0);
  expect(compareVersions(loser, winner)).toBeLessThan(0);
});

test('records that differ only in their folder are one version', () => {
  expect(compareVersions(BILL, { ...BILL, folderId: otherId })).toBe(0);
});
