import { millisecondsInHour } from 'date-fns/constants';
import { worldForEachTest } from '../support/backup-each-test';

const world = worldForEachTest();

/** The second phone's clock is ahead, so its edits are the later ones. */
async function withSharedBill() {
  const phone = await world.phoneWithBackup();
  const id = await phone.save({ amount: '100', party: 'Croma' });
  await phone.backup.backUpNow();
  const laterPhone = await world.syncedPhone();
  laterPhone.clock.advance(millisecondsInHour);

  async function syncBoth() {
    for (const each of [laterPhone, phone, laterPhone]) await each.backup.backUpNow();
  }
  return { phone, laterPhone, id, syncBoth };
}

test('a change of type does not bring back a document that the other phone deleted', async () => {
  const { phone, laterPhone, id, syncBoth } = await withSharedBill();
  await phone.library.trash.delete([id]);
  await laterPhone.library.bulkEdits.changeType([id], 'medical');

  await syncBoth();

  expect([await phone.find(), await laterPhone.find()]).toEqual([[], []]);
});

test("a change of type keeps the other phone's new amount", async () => {
  const { phone, laterPhone, id, syncBoth } = await withSharedBill();
  await phone.edit(id, { amount: '500' });
  await laterPhone.library.bulkEdits.changeType([id], 'warranty_invoice');

  await syncBoth();

  expect(await phone.read(id)).toMatchObject({ type: 'warranty_invoice', amount: 50000 });
});

test("what a change of type clears does not stay hidden in the other phone's document", async () => {
  const { phone, laterPhone, id, syncBoth } = await withSharedBill();
  await laterPhone.library.bulkEdits.changeType([id], 'warranty_invoice');

  await syncBoth();

  const rows = await phone.db.read((sql) => sql.all('SELECT * FROM documents'));
  expect(JSON.stringify(rows)).not.toContain('Croma');
});
