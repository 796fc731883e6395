import { tallyResults } from '@/db/search';
import type { DocumentForm } from '@/domain/document-form';
import { UNFILED } from '@/domain/folder';
import { type DocumentQuery, EVERYTHING } from '@/domain/search';
import { createTestLibrary } from '../support/test-library';

async function libraryOf(...forms: Partial<DocumentForm>[]) {
  const papers = createTestLibrary();
  for (const form of forms) await papers.save(form);
  const tally = (query: Partial<DocumentQuery>) =>
    papers.db.read((sql) => tallyResults(sql, { ...EVERYTHING, ...query }));
  return { ...papers, tally };
}

test.each([
  ['decathlon', 'Décathlon', 'Marathon'],
  ['DÉCATH', 'decathlon', 'Marathon'],
  ['बिल', 'बिजली बिल', 'बाल'],
  ['जरूरी', 'ज़रूरी काग़ज़', 'जरा'],
  ['२०२६', 'Rent 2026', 'Rent 2025'],
  ['जांच', 'खून की जाँच', 'खून की रिपोर्ट'],
  ['ਜਮੀਨ', 'ਜ਼ਮੀਨ', 'ਮਕਾਨ'],
  ['123456789012', 'Aadhaar 1234 5678 9012', 'Aadhaar 1234 5678'],
  ['MH12AB1234', 'RC MH-12 AB 1234', 'RC MH-12 AB 9999'],
  ['mh-12 ab', 'RC MH12AB1234', 'RC KA12AB1234'],
  ['#tax', 'Road tax', 'Road toll'],
  ['100%', '100% cotton', '1000 cotton'],
  ['a_b', 'file a_b', 'file axb'],
  ['"', 'TV 43"', 'TV 43'],
  ['amma’s', "Amma's report", 'Ammas report'],
  ['tv', 'Smart TV', 'Smart phone'],
  [' bill  gas ', 'Gas bill', 'Water bill'],
])('searching %j finds %j and not %j', async (text, found, other) => {
  const papers = await libraryOf({ name: found }, { name: other });

  expect(await papers.find({ text })).toEqual([found]);
});

test.each<[string, Partial<DocumentForm>]>([
  ['tag', { tags: ['kaveri'] }],
  ['note', { note: 'Bought near\nKaveri bridge' }],
  ['merchant', { party: 'Kaveri Stores' }],
  ['order ID', { type: 'delivery', orderId: 'KAVERI-12' }],
  ['reference', { type: 'ticket', referenceNo: 'KAVERI-12' }],
  ['person', { contactName: 'Kaveri' }],
])('a document is found by its %s', async (_, fields) => {
  const papers = await libraryOf({ name: 'Wanted', ...fields }, { name: 'Other' });

  expect(await papers.find({ text: 'kaveri' })).toEqual(['Wanted']);
});

test('the type filter finds only that type', async () => {
  const papers = await libraryOf({ name: 'Train', type: 'ticket' }, { name: 'Rent' });

  expect(await papers.find({ type: 'ticket' })).toEqual(['Train']);
});

test('an amount range of 0 to 0 finds the document of 0, and not the one with no amount', async () => {
  const papers = await libraryOf({ name: 'Free', amount: '0' }, { name: 'Blank' });

  expect(await papers.find({ minAmount: 0, maxAmount: 0 })).toEqual(['Free']);
});

test('a date range includes both of its ends', async () => {
  const days = ['2026-03-31', '2026-04-01', '2026-04-30', '2026-05-01'];
  const papers = await libraryOf(...days.map((day) => ({ name: day, primaryDate: day })));

  expect(await papers.find({ from: '2026-04-01', to: '2026-04-30' })).toEqual([
    '2026-04-30',
    '2026-04-01',
  ]);
});

test('Unfiled holds the documents that have no folder', async () => {
  const papers = await libraryOf({ name: 'Loose' });
  await papers.save({
    name: 'Filed',
    folderId: (await papers.library.filing.createFolder('Home')).id,
  });

  expect(await papers.find({ folderId: UNFILED.id })).toEqual(['Loose']);
});

test('results are totalled in each currency', async () => {
  const papers = await libraryOf(
    { amount: '0.10' },
    { amount: '0.20' },
    { amount: '5', currency: 'USD' },
    { currency: 'EUR' },
  );

  expect(await papers.tally({})).toEqual({
    count: 4,
    leftOut: 0,
    totals: [
      { currency: 'INR', amount: 30 },
      { currency: 'USD', amount: 500 },
    ],
  });
});

test('a document counts as left out only when a missing date or amount is all that excludes it', async () => {
  const papers = await libraryOf(
    { name: 'Tax, in range', amount: '50', primaryDate: '2026-05-01' },
    { name: 'Tax, no date', amount: '50' },
    { name: 'Tax, no amount', primaryDate: '2026-05-01' },
    { name: 'Tax, no date and too small', amount: '1' },
    { name: 'Something else' },
  );

  expect(await papers.tally({ text: 'tax', minAmount: 1000, from: '2026-04-01' })).toMatchObject({
    count: 1,
    leftOut: 2,
  });
});
