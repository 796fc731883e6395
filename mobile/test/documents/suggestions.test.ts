import { suggestByName, suggestByParty } from '@/db/suggestions';
import { blankForm, type DocumentForm } from '@/domain/document-form';
import { fillFromEarlier } from '@/domain/prefill';
import { createTestLibrary } from '../support/test-library';

const VISIT = {
  name: 'Dentist',
  type: 'medical',
  party: 'Apollo',
  tags: ['claim'],
  contactName: 'Amma',
} satisfies Partial<DocumentForm>;

async function fillFromVisit(typed: Partial<DocumentForm>) {
  const papers = createTestLibrary();
  const id = await papers.save({ ...VISIT, amount: '800', primaryDate: '2026-05-01' });
  return fillFromEarlier({ ...blankForm('INR'), ...typed }, await papers.read(id));
}

test.each([
  ['e', []],
  ['el', ['Electricity bill']],
  [' BI', ['Electricity bill']],
  ['बि', ['बिजली']],
  ['%l', []],
])('typing %j offers the names %j', async (typed, names) => {
  const papers = createTestLibrary();
  for (const name of ['Electricity bill', 'Hotel', 'बिजली']) await papers.save({ name });

  const offered = await papers.db.read((sql) => suggestByName(sql, typed));

  expect(offered.map(({ name }) => name)).toEqual(names);
});

test('a name used many times is offered once, as it was last used', async () => {
  const papers = createTestLibrary();
  for (const party of ['First', 'Second', 'Latest']) await papers.save({ name: 'Rent', party });

  expect(await papers.db.read((sql) => suggestByName(sql, 're'))).toMatchObject([
    { party: 'Latest' },
  ]);
});

test('names that the app made up, and those of deleted documents, are not offered', async () => {
  const papers = createTestLibrary();
  await papers.library.drafts.saveForLater(await papers.startDraft());
  await papers.library.trash.delete([await papers.save({ name: 'Scooter' })]);

  expect(await papers.db.read((sql) => suggestByName(sql, 'sc'))).toEqual([]);
});

test('a provider is offered as a merchant, and a venue is not', async () => {
  const papers = createTestLibrary();
  await papers.save(VISIT);
  await papers.save({ type: 'ticket', party: 'Apsara Theatre' });

  const offered = await papers.db.read((sql) => suggestByParty(sql, 'receipt_bill', 'ap'));

  expect(offered).toMatchObject([{ party: 'Apollo' }]);
});

test('a suggestion fills the empty details, but never an amount or a date', async () => {
  expect(await fillFromVisit({ name: 'Dentist' })).toMatchObject({
    ...VISIT,
    amount: '',
    primaryDate: null,
  });
});

test('a suggestion leaves what the user has chosen', async () => {
  const chosen = {
    type: 'receipt_bill' as const,
    party: 'Clove',
    tags: ['teeth'],
    contactName: 'Ravi',
  };

  expect(await fillFromVisit({ ...chosen, typeChosen: true })).toMatchObject(chosen);
});

test('a suggestion does not change the type where that would hide a typed value', async () => {
  expect(await fillFromVisit({ secondaryDate: '2026-07-01' })).toMatchObject({
    type: 'receipt_bill',
  });
});
