import { listOverdue, readUpcomingForHome } from '@/db/upcoming';
import { shiftDays } from '@/domain/day';
import type { DocumentForm } from '@/domain/document-form';
import { createTestLibrary } from '../support/test-library';

const TODAY = '2026-06-15';
const inDays = (days: number) => shiftDays(TODAY, days);

function createPapers() {
  const papers = createTestLibrary();
  const names = (items: { name: string }[]) => items.map(({ name }) => name);
  return {
    ...papers,
    onHome: async () =>
      names((await papers.db.read((sql) => readUpcomingForHome(sql, TODAY))).next),
    overdueOn: async (day: string) => names(await papers.db.read((sql) => listOverdue(sql, day))),
  };
}

test('Home shows the next three dates, the nearest first', async () => {
  const papers = createPapers();
  await papers.save({ name: 'Warranty', type: 'warranty_invoice', secondaryDate: inDays(9) });
  await papers.save({ name: 'Bill', secondaryDate: inDays(5) });
  await papers.save({ name: 'Ticket', type: 'ticket', primaryDate: inDays(0) });
  await papers.save({ name: 'Passport', type: 'personal', secondaryDate: inDays(7) });

  expect(await papers.onHome()).toEqual(['Ticket', 'Bill', 'Passport']);
});

test.each<[DocumentForm['type'], number]>([
  ['receipt_bill', 30],
  ['personal', 90],
])('Home looks ahead for a %s by %i days and no more', async (type, days) => {
  const papers = createPapers();
  await papers.save({ name: 'Inside', type, secondaryDate: inDays(days) });
  await papers.save({ name: 'Outside', type, secondaryDate: inDays(days + 1) });

  expect(await papers.onHome()).toEqual(['Inside']);
});

test('bills and IDs stay as overdue, while tickets and warranties drop off', async () => {
  const papers = createPapers();
  await papers.save({ name: 'Bill', secondaryDate: inDays(1) });
  await papers.save({ name: 'Passport', type: 'personal', secondaryDate: inDays(2) });
  await papers.save({ name: 'Warranty', type: 'warranty_invoice', secondaryDate: inDays(1) });
  await papers.save({ name: 'Ticket', type: 'ticket', primaryDate: inDays(1) });

  expect(await papers.overdueOn(inDays(400))).toEqual(['Bill', 'Passport']);
});

test('Home names overdue bills first, and keeps a place for the next date', async () => {
  const papers = createPapers();
  await papers.save({ name: 'Next', secondaryDate: inDays(1) });
  for (const days of [1, 2, 3])
    await papers.save({ name: `${days} late`, secondaryDate: inDays(-days) });

  expect(await papers.onHome()).toEqual(['3 late', '2 late', 'Next']);
});

test.each<[string, Partial<DocumentForm>, boolean]>([
  ['a bill entered a day late', { secondaryDate: inDays(-1) }, true],
  ['one marked as already paid', { secondaryDate: inDays(-1), alreadySettled: true }, false],
  ['a bill from last year', { secondaryDate: inDays(-365) }, false],
  ['one marked as not paid', { secondaryDate: inDays(-365), alreadySettled: false }, true],
  ['an ID that expired last year', { type: 'personal', secondaryDate: inDays(-365) }, true],
])('whether %s is overdue', async (_, fields, overdue) => {
  const papers = createPapers();

  await papers.save(fields);

  expect(await papers.overdueOn(TODAY)).toHaveLength(overdue ? 1 : 0);
});

test('an overdue bill whose date is corrected to another past day stays overdue', async () => {
  const papers = createPapers();
  const id = await papers.save({ name: 'Bill', secondaryDate: inDays(-1) });

  await papers.edit(id, { secondaryDate: inDays(-60) });

  expect(await papers.overdueOn(TODAY)).toEqual(['Bill']);
});

test('a paid bill whose date is corrected to a past day stays paid', async () => {
  const papers = createPapers();
  const id = await papers.save({ secondaryDate: inDays(-1) });
  await papers.library.filing.setSettled(id, true);

  await papers.edit(id, { secondaryDate: inDays(-2) });

  expect(await papers.overdueOn(TODAY)).toEqual([]);
});

test('an overdue bill is still overdue after its note is edited', async () => {
  const papers = createPapers();
  const id = await papers.save({ name: 'Bill', secondaryDate: inDays(1) });
  papers.clock.setTo(new Date(2026, 8, 1));

  await papers.edit(id, { note: 'Ask about the fine' });

  expect(await papers.overdueOn('2026-09-01')).toEqual(['Bill']);
});

test('a bill marked as paid stays paid through an edit', async () => {
  const papers = createPapers();
  const id = await papers.save({ secondaryDate: inDays(1) });
  await papers.library.filing.setSettled(id, true);

  await papers.edit(id, { note: 'By UPI' });

  expect(await papers.onHome()).toEqual([]);
});

test('a new date clears Paid', async () => {
  const papers = createPapers();
  const id = await papers.save({ name: 'Bill', secondaryDate: inDays(1) });
  await papers.library.filing.setSettled(id, true);

  await papers.edit(id, { secondaryDate: inDays(20) });

  expect(await papers.onHome()).toEqual(['Bill']);
});

test('a paid bill that is changed to a warranty speaks up again', async () => {
  const papers = createPapers();
  const id = await papers.save({ name: 'Fridge', secondaryDate: inDays(1) });
  await papers.library.filing.setSettled(id, true);

  await papers.edit(id, { type: 'warranty_invoice' });

  expect(await papers.onHome()).toEqual(['Fridge']);
});
