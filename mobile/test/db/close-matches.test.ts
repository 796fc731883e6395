import { findCloseMatches } from '@/db/close-matches';
import { searchIds, tallyResults } from '@/db/search';
import type { DocumentForm } from '@/domain/document-form';
import { type DocumentQuery, EVERYTHING } from '@/domain/search';
import { createTestLibrary } from '../support/test-library';

async function libraryOf(...forms: Partial<DocumentForm>[]) {
  const papers = createTestLibrary();
  for (const form of forms) await papers.save(form);
  async function findClose(query: Partial<DocumentQuery>) {
    const rows = await papers.db.read((sql) => findCloseMatches(sql, { ...EVERYTHING, ...query }));
    return rows.map(({ name }) => name);
  }
  return { ...papers, findClose };
}

test.each([
  ['aadhar', 'Aadhaar'],
  ['license', 'licence'],
  ['frige', 'Fridge'],
  ['electricty bills', 'Electricity bill'],
  ['pasprot', 'Passport'],
  ['policies', 'Policy'],
  ['laxmi', 'Lakshmi'],
  ['bijli', 'बिजली'],
  ['kiraya', 'किराया'],
  ['आधार', 'Aadhaar'],
  ['bidyut', 'বিদ্যুৎ'],
  ['bhadu', 'ભાડું'],
  ['zameen', 'ਜ਼ਮੀਨ'],
  ['oushadha', 'ଔଷଧ'],
  ['vadagai', 'வாடகை'],
  ['adde', 'అద్దె'],
  ['baadige', 'ಬಾಡಿಗೆ'],
  ['vaidyuthi', 'വൈദ്യുതി'],
  ['janam patri', 'जन्मपत्री'],
  ['pramanpatra', 'प्रमाण पत्र'],
  ['marundhu', 'மருந்துகள்'],
  ['ஆதார்', 'आधार'],
])('%s is a close match for %s', async (text, name) => {
  const papers = await libraryOf({ name }, { name: 'Scooter' });

  expect(await papers.findClose({ text })).toEqual([name]);
});

test.each([
  ['80c', '80D'],
  ['pen', 'PAN'],
  ['tent', 'Rent'],
  ['password', 'Passbook'],
  ['🙂🙂', 'Aa'],
])('%s is not a close match for %s', async (text, name) => {
  const papers = await libraryOf({ name });

  expect(await papers.findClose({ text })).toEqual([]);
});

test("a slip in a type's name is a close match", async () => {
  const papers = await libraryOf(
    { name: 'Fridge', type: 'warranty_invoice' },
    { name: 'Fridge repair' },
  );

  expect(await papers.findClose({ text: 'fridge waranty' })).toEqual(['Fridge']);
});

test('a match is not listed again as a close one', async () => {
  const papers = await libraryOf({ name: 'Aadhar', note: 'Aadhaar' }, { name: 'आधार' });

  expect(await papers.findClose({ text: 'aadhar' })).toEqual(['आधार']);
});

test('the nearer spelling comes first, and then the word in a name', async () => {
  const papers = await libraryOf(
    { name: 'Prescription' },
    { name: 'Chemist', note: 'prescription' },
    { name: 'Proscription' },
  );

  expect(await papers.findClose({ text: 'prescripton' })).toEqual([
    'Prescription',
    'Chemist',
    'Proscription',
  ]);
});

test('close matches obey the filters', async () => {
  const papers = await libraryOf({ name: 'Aadhaar', type: 'personal' }, { name: 'Aadhaar fee' });

  expect(await papers.findClose({ text: 'aadhar', type: 'personal' })).toEqual(['Aadhaar']);
});

test('a close match is in no count, total or export', async () => {
  const { db } = await libraryOf({ name: 'Fridge', amount: '26490' });
  const query = { ...EVERYTHING, text: 'frige' };

  expect(await db.read((sql) => tallyResults(sql, query))).toMatchObject({ count: 0, totals: [] });
  expect(await db.read((sql) => searchIds(sql, query))).toEqual([]);
});
