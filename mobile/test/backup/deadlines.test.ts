import { millisecondsInHour } from 'date-fns/constants';
import { worldForEachTest } from '../support/backup-each-test';
import type { Phone } from '../support/backup-world';

const world = worldForEachTest();
let phone: Phone;
let otherPhone: Phone;
let id: string;

beforeEach(async () => {
  phone = await world.phoneWithBackup();
  id = await phone.save({ name: 'Premium', secondaryDate: '2026-06-10' });
  await phone.backup.backUpNow();
  otherPhone = await world.syncedPhone();
});

async function syncBoth() {
  for (const each of [otherPhone, phone, otherPhone]) await each.backup.backUpNow();
}

test.each(['before', 'after'])(
  'Paid, tapped %s another phone enters the next date, does not settle that date',
  async (when) => {
    (when === 'after' ? phone : otherPhone).clock.advance(millisecondsInHour);
    await phone.library.filing.setSettled(id, true);
    await otherPhone.edit(id, { secondaryDate: '2027-06-10' });

    await syncBoth();

    const unpaid = { secondaryDate: '2027-06-10', settledAt: null, backupState: 'backed_up' };
    expect([await phone.read(id), await otherPhone.read(id)]).toMatchObject([unpaid, unpaid]);
  },
);

test('Paid on the new date survives the taking off of a mark on the old one', async () => {
  phone.clock.advance(millisecondsInHour);
  await phone.library.filing.setSettled(id, true);
  await otherPhone.edit(id, { secondaryDate: '2027-06-10' });
  await otherPhone.backup.backUpNow();
  otherPhone.clock.advance(2 * millisecondsInHour);
  await otherPhone.library.filing.setSettled(id, true);
  phone.clock.advance(2 * millisecondsInHour);
  await phone.backup.backUpNow();

  await syncBoth();

  expect((await phone.read(id)).settledAt).not.toBeNull();
});

test('a paid bill stays paid when another phone corrects its date', async () => {
  await phone.library.filing.setSettled(id, true);
  await phone.backup.backUpNow();
  await syncBoth();
  await otherPhone.edit(id, { secondaryDate: '2026-06-09' });

  await syncBoth();

  expect(await phone.read(id)).toMatchObject({
    secondaryDate: '2026-06-09',
    settledAt: expect.any(Number) as number,
  });
});

test('a date that arrives while the app is closed gets its reminders', async () => {
  await phone.reminders.turnOn();
  await otherPhone.edit(id, { secondaryDate: '2026-07-10' });
  await otherPhone.backup.backUpNow();
  await phone.relaunch();
  phone.clock.advance(millisecondsInHour);

  await phone.runBackgroundTask();

  expect(await phone.notifications.listScheduled()).not.toEqual([]);
});
