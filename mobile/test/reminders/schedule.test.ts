import { format } from 'date-fns/format';
import { shiftDays } from '@/domain/day';
import type { DatedType } from '@/domain/upcoming';
import { planReminders } from '@/reminders/schedule';

const NEW_YEAR = new Date(2027, 0, 1).getTime();
const item = (type: DatedType, day: string) => ({
  id: `${type} ${day}`,
  name: 'Gas',
  amount: 120050,
  currency: 'INR',
  enteredAt: NEW_YEAR,
  type,
  day,
});

function reminderTimes(items: ReturnType<typeof item>[], now = NEW_YEAR): string[] {
  return planReminders(items, now, { discreet: false }).map(({ at }) =>
    format(at, 'yyyy-MM-dd HH:mm'),
  );
}

test.each<[DatedType, string, string[]]>([
  ['receipt_bill', '2027-03-01', ['2027-02-26 09:00', '2027-03-01 09:00']],
  ['receipt_bill', '2028-03-01', ['2028-02-27 09:00', '2028-03-01 09:00']],
  ['receipt_bill', '2028-01-02', ['2027-12-30 09:00', '2028-01-02 09:00']],
  ['warranty_invoice', '2027-03-31', ['2027-03-01 09:00', '2027-03-24 09:00', '2027-03-31 09:00']],
  [
    'personal',
    '2028-02-29',
    ['2027-12-01 09:00', '2028-01-30 09:00', '2028-02-22 09:00', '2028-02-29 09:00'],
  ],
  ['ticket', '2028-03-01', ['2028-02-29 09:00', '2028-03-01 09:00']],
])('a %s dated %s has reminders at %j', (type, day, times) => {
  expect(reminderTimes([item(type, day)])).toEqual(times);
});

test.each([
  [8, ['2027-03-01 09:00']],
  [9, []],
])("at %i o'clock on the due date, the reminders left are %j", (hour, times) => {
  expect(
    reminderTimes([item('receipt_bill', '2027-03-01')], new Date(2027, 2, 1, hour).getTime()),
  ).toEqual(times);
});

test.each<[DatedType, number]>([
  ['personal', 20],
  ['warranty_invoice', 5],
  ['ticket', 1],
])('a %s added at noon with %i days left still gets a reminder', (type, days) => {
  const noon = new Date(2027, 0, 1, 12).getTime();

  expect(reminderTimes([item(type, shiftDays('2027-01-01', days))], noon)).not.toEqual([]);
});

describe('a ticket added on its own day', () => {
  const at = (time: string) => new Date(`2027-03-01T${time}`).getTime();
  const addedAt = (time: string) => ({ ...item('ticket', '2027-03-01'), enteredAt: at(time) });

  test.each([
    ['08:30', '09:00'],
    ['09:00', '10:00'],
    ['14:20', '15:20'],
    ['23:30', '23:45'],
  ])('at %s gets its reminder at %s', (added, reminded) => {
    expect(reminderTimes([addedAt(added)], at(added))).toEqual([`2027-03-01 ${reminded}`]);
  });

  test('gets no second reminder', () => {
    expect(reminderTimes([addedAt('14:20')], at('15:21'))).toEqual([]);
  });
});

test('only the nearest 64 reminders are kept', () => {
  const tickets = Array.from({ length: 100 }, (_, index) =>
    item('ticket', shiftDays('2027-01-02', 99 - index)),
  );

  const times = reminderTimes(tickets);

  expect([times.length, times[0], times.at(-1)]).toEqual([
    64,
    '2027-01-01 09:00',
    '2027-02-02 09:00',
  ]);
});

test("a bill's reminders give its name, its amount, and the time left on that day", () => {
  expect(
    planReminders([item('receipt_bill', '2027-03-01')], NEW_YEAR, { discreet: false }),
  ).toMatchObject([
    { title: 'Gas', body: 'Due in 3 days · ₹1,200.50' },
    { title: 'Gas', body: 'Due today · ₹1,200.50' },
  ]);
});
