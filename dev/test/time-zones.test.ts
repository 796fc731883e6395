// Here and not under Jest, whose tests cannot change the time zone.
import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { createTestLibrary } from '@paperpeti/mobile/test/support/test-library';
import { dayOf, formatDay } from '@/domain/day';
import { planReminders } from '@/reminders/schedule';

const ZONES = [
  { zone: 'Asia/Kolkata', reminders: ['2026-03-07T03:30:00.000Z', '2026-03-10T03:30:00.000Z'] },
  // Its clocks go forward between the two reminders.
  {
    zone: 'America/Los_Angeles',
    reminders: ['2026-03-07T17:00:00.000Z', '2026-03-10T16:00:00.000Z'],
  },
  {
    zone: 'Pacific/Kiritimati',
    reminders: ['2026-03-06T19:00:00.000Z', '2026-03-09T19:00:00.000Z'],
  },
];

for (const { zone, reminders } of ZONES) {
  describe(`in ${zone}`, () => {
    beforeEach(() => {
      process.env.TZ = zone;
    });

    test('1 April 2026 is still 1 April after being saved three times', async () => {
      const papers = createTestLibrary();
      const id = await papers.save({ primaryDate: '2026-04-01' });

      await papers.edit(id, { note: 'second save' });
      await papers.edit(id, { note: 'third save' });

      assert.equal(formatDay((await papers.read(id)).primaryDate ?? ''), '1 Apr 2026');
    });

    test('today is the same day from midnight to midnight', () => {
      assert.deepEqual(
        [dayOf(new Date(2026, 3, 1, 0, 0)), dayOf(new Date(2026, 3, 1, 23, 59))],
        ['2026-04-01', '2026-04-01'],
      );
    });

    test('reminders come at 9 in the morning, local time', () => {
      const bill = {
        id: 'bill',
        name: 'Gas',
        type: 'receipt_bill',
        day: '2026-03-10',
        amount: null,
        currency: 'INR',
        createdAt: Date.UTC(2026, 0, 1),
      } as const;

      const planned = planReminders([bill], bill.createdAt, { discreet: false });

      assert.deepEqual(
        planned.map(({ at }) => new Date(at).toISOString()),
        reminders,
      );
    });
  });
}
