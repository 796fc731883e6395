import { searchDocuments, tallyResults } from '@/db/search';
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
  ['amma’s', "Amma's report", 'Amma report'],
  ['dominos', "Domino's", 'Domino'],
  ['dmart', 'D Mart', 'Old Martin'],
  ['makemytrip', 'Make My Trip', 'My trip'],
  ['lic', 'L.I.C.', 'Dental ICU'],
  ['l.i.c.', 'LIC premium', 'Dental ICU'],
  ['2025-26', 'Fees 2025–26', 'Fees 2024–25'],
  ['80D', 'Section 80 D', 'Rs 380 delivery'],
  ['80D', 'Section 80(D)', 'Rs 80 delivery'],
  ['80-D', 'Section 80D', 'Rs 380 delivery'],
  ['80(D)', 'Section 80 D', 'Rs 80 delivery'],
  ['e-bill', 'E-bills', 'Phone bill'],
  ['a/c', 'AC service', 'Washing machine'],
  ['l.i.c.', 'L.I.C', 'Car policy'],
  ['H-12', 'MH-12', 'March 12'],
  ['2025-26', 'Fees 2025/26', 'Call 9820252611'],
  ['402-5518-7730', 'OD40255187730', 'OD40255187731'],
  ['₹1,00,000', 'Loan of 100000', 'Order 4041000007'],
  ['₹500', 'Paid Rs500/-', 'Gave ₹5,000 in 500032'],
  ['form16', 'Form 16', 'Platform 16'],
  ['2025', 'Rent 2025', 'Flat 20 25 Park Road'],
  ['2025', 'Rent 2025', 'Flat 20/25, or 20,25 or 20.25'],
  ['1/4', 'Plot 1/4', 'Plot 14'],
  ['25000', 'Deposit of 25,000', 'Deposit of 2,500'],
  ['1,25,000', 'Deposit of 125000', 'Deposit of 25000'],
  ['25,0', 'Deposit of 25,000', 'Deposit of 26,000'],
  ['₹500', 'Advance of Rs 500', 'Order 715003'],
  ['हिन', 'हिन्दी', 'हिसाब'],
  ['tv', 'Smart TV', 'Smart phone'],
  [' bill  gas ', 'Gas bill', 'Water bill'],
])('searching %j finds %j and not %j', async (text, found, other) => {
  const papers = await libraryOf({ name: found }, { name: other });

  expect(await papers.find({ text })).toEqual([found]);
});

test.each(
  [
    ['हिन्दी', 'हिंदी'],
    ['बॅंक', 'बँक'],
    ['ஶ்ரீ', 'ஸ்ரீ'],
    ['पम्प', 'पंप'],
    ['डॉक्टर', 'डाक्टर'],
    ['ബിൽ', 'ബി\u0d32\u0d4d\u200d'],
  ].flatMap((pair) => [pair, [...pair].reverse()]),
)('%s is found by its other spelling, %s', async (name, text) => {
  const papers = await libraryOf({ name }, { name: 'Other' });

  expect(await papers.find({ text })).toEqual([name]);
});

test.each<[string, Partial<DocumentForm>, Partial<DocumentForm>]>([
  ['2340', { amount: '2340.50' }, { amount: '12340' }],
  ['₹2,340.50', { amount: '2340.50' }, { amount: '2340.75' }],
  ['Rs. 2340', { amount: '2340.50' }, { amount: '23400' }],
  ['$120', { amount: '120', currency: 'USD' }, { amount: '120' }],
  ['2026', { primaryDate: '2026-03-14' }, { primaryDate: '2025-03-14' }],
  ['march', { primaryDate: '2026-03-14' }, { primaryDate: '2026-04-03' }],
  ['mar', { secondaryDate: '2026-03-14' }, { secondaryDate: '2026-05-14' }],
  ['14/03/2026', { primaryDate: '2026-03-14' }, { primaryDate: '2026-03-15' }],
  ['4.3.26', { primaryDate: '2026-03-04' }, { primaryDate: '2026-04-03' }],
  ['2026-03-04', { primaryDate: '2026-03-04' }, { primaryDate: '2026-04-03' }],
  ['03/2026', { primaryDate: '2026-03-14' }, { primaryDate: '2025-03-14' }],
  ['14th March', { primaryDate: '2026-03-14' }, { primaryDate: '2026-03-15' }],
  [
    'march 2026',
    { primaryDate: '2026-03-14' },
    { primaryDate: '2025-03-14', secondaryDate: '2026-09-14' },
  ],
  ['wanted warranty', { type: 'warranty_invoice' }, { note: 'wanted' }],
])('searching %j finds a document with %j and not one with %j', async (text, wanted, other) => {
  const papers = await libraryOf({ name: 'Wanted', ...wanted }, { name: 'Other', ...other });

  expect(await papers.find({ text })).toEqual(['Wanted']);
});

test.each(['warr', '234', '202', 'marc', '14'])(
  'searching %j does not find part of a type, an amount or a date',
  async (text) => {
    const papers = await libraryOf({
      name: 'Fridge',
      type: 'warranty_invoice',
      amount: '2340',
      primaryDate: '2026-03-14',
    });

    expect(await papers.find({ text })).toEqual([]);
  },
);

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

test.each([{ folderId: UNFILED.id }, { text: 'unfiled' }])(
  '%j finds the documents that have no folder',
  async (query) => {
    const papers = await libraryOf({ name: 'Loose' });
    await papers.save({
      name: 'Filed',
      folderId: (await papers.library.filing.createFolder('Home')).id,
    });

    expect(await papers.find(query)).toEqual(['Loose']);
  },
);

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

async function reasonsFor(text: string, fields: Partial<DocumentForm>) {
  const { db } = await libraryOf({ name: 'Fridge', ...fields });
  const [row] = await db.read((sql) => searchDocuments(sql, { ...EVERYTHING, text }));
  return row?.reasons;
}

test.each<[string, Partial<DocumentForm>, string, string]>([
  ['fridge kitchen', { tags: ['gift', 'kitchen'] }, 'Tag', 'kitchen'],
  ['unfiled', {}, 'Folder', 'Unfiled'],
  ['warranty', { type: 'warranty_invoice' }, 'Type', 'Warranty/invoice'],
  ['july', { secondaryDate: '2026-07-01' }, 'Due date', '1 Jul 2026'],
  ['od447', { type: 'delivery', orderId: 'OD-447' }, 'Order ID', 'OD-447'],
  ['kaveri', { note: 'Bought at the sale near Kaveri bridge' }, 'Note', '…sale near Kaveri bridge'],
])('a match for %j in %j says where it was found', async (text, fields, label, value) => {
  expect(await reasonsFor(text, fields)).toEqual([{ label, value }]);
});

test('a match that its row shows needs no reason', async () => {
  expect(await reasonsFor('fridge 500', { amount: '500', note: 'fridge for 500' })).toBeUndefined();
});
