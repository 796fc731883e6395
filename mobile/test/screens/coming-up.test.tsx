import { screen } from '@testing-library/react-native';
import { createPhone } from '../support/test-phone';
import { leaveFor, listedDocuments, open, tap } from '../support/user';

async function openWithDates() {
  const phone = await createPhone();
  await phone.papers.save({ name: 'Gas', secondaryDate: '2026-06-18' });
  await phone.papers.save({ name: 'Train', type: 'ticket', primaryDate: '2026-06-25' });
  return open(phone);
}

test('Home has no Coming up card when nothing is', async () => {
  await open(await createPhone());

  expect(screen.queryByText('Coming up')).toBeNull();
});

test('Home says in plain words when a bill is due', async () => {
  await openWithDates();

  expect(screen.getByText('Due in 3 days')).toBeOnTheScreen();
});

test('a bill falls overdue while the app waits in the background', async () => {
  const phone = await openWithDates();

  await leaveFor(phone, 4 * 24 * 3600);

  expect(screen.getByText('1 overdue')).toBeOnTheScreen();
});

test("choosing a marked day lists only that day's documents", async () => {
  await openWithDates();
  await tap('Open the calendar');

  await tap('25 June 2026, something is coming up');

  expect(listedDocuments()).toEqual(['Train']);
});

test('Paid takes a bill off the list', async () => {
  await openWithDates();
  await tap('Open the calendar');

  await tap('Mark Gas as paid');

  expect(listedDocuments()).toEqual(['Train']);
});

test('Paid can be undone', async () => {
  await openWithDates();
  await tap('Open the calendar');
  await tap('Mark Gas as paid');

  await tap('Undo');

  expect(listedDocuments()).toEqual(['Gas', 'Train']);
});
