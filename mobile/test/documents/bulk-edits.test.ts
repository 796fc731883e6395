import { createTestLibrary } from '../support/test-library';

async function withPaidBill() {
  const papers = createTestLibrary();
  const id = await papers.save({
    amount: '500',
    secondaryDate: '2026-07-01',
    party: 'Croma',
    contactName: 'Ravi',
  });
  await papers.library.filing.setSettled(id, true);
  return { papers, id, bulkEdits: papers.library.bulkEdits };
}

test('a change of type names each detail that it would clear, once', async () => {
  const { papers, id, bulkEdits } = await withPaidBill();
  const other = await papers.save({ party: 'Reliance' });

  expect(await bulkEdits.listLosses([id, other], 'warranty_invoice')).toEqual([
    'Due date',
    'Merchant',
    'Paid',
  ]);
});

test('a bill that becomes a warranty keeps its amount, and gets no end date', async () => {
  const { papers, id, bulkEdits } = await withPaidBill();

  await bulkEdits.changeType([id], 'warranty_invoice');

  expect(await papers.read(id)).toMatchObject({
    type: 'warranty_invoice',
    amount: 50000,
    secondaryDate: null,
    settledAt: null,
  });
});

test('a document that has the type already is left alone', async () => {
  const { papers, id, bulkEdits } = await withPaidBill();
  const before = await papers.read(id);

  await bulkEdits.changeType([id], 'receipt_bill');

  expect(await papers.read(id)).toEqual(before);
});

test('search finds documents by the person that they were all given', async () => {
  const { papers, id, bulkEdits } = await withPaidBill();

  await bulkEdits.changePerson([id, await papers.save()], { contactId: null, contactName: 'Amma' });

  expect(await papers.find({ text: 'amma' })).toHaveLength(2);
});

test('Undo gives each document its own earlier person', async () => {
  const { papers, id, bulkEdits } = await withPaidBill();
  const ids = [id, await papers.save()];
  const undo = await bulkEdits.changePerson(ids, { contactId: null, contactName: 'Amma' });

  await undo();

  expect(await Promise.all(ids.map(papers.read))).toMatchObject([
    { contactName: 'Ravi' },
    { contactName: null },
  ]);
});
