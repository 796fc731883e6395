import { screen } from '@testing-library/react-native';
import { createPhone } from '../support/test-phone';
import { capturePage, leaveFor, listedDocuments, open, tap, type, wait } from '../support/user';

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

  expect(screen.getByRole('button', { name: /Gas.*Overdue by 1 day/ })).toBeOnTheScreen();
});

test('Home moves on to the next day at midnight', async () => {
  const phone = await createPhone();
  await phone.papers.save({ secondaryDate: '2026-06-16' });
  phone.clock.setTo(new Date(2026, 5, 15, 23, 59, 55));
  await open(phone);

  phone.clock.advance(5000);
  await wait(5000);

  expect(screen.getByText('Due today')).toBeOnTheScreen();
});

test("an overdue bill's own page says so", async () => {
  await leaveFor(await openWithDates(), 5 * 24 * 3600);

  await tap(/^Gas, /);

  expect(screen.getByRole('alert')).toHaveTextContent('Overdue by 2 days');
});

test('the form offers an old bill as already paid', async () => {
  await open(await createPhone());
  await capturePage();

  await type('Due date', '1/5/26');

  expect(screen.getByRole('switch', { name: /Already paid/ })).toBeChecked();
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

test('the toast names the bill that was marked as paid', async () => {
  await openWithDates();
  await tap('Open the calendar');

  await tap('Mark Gas as paid');

  expect(screen.getByText('Marked Gas as paid')).toBeOnTheScreen();
});

test('Paid can be undone', async () => {
  await openWithDates();
  await tap('Open the calendar');
  await tap('Mark Gas as paid');

  await tap('Undo');

  expect(listedDocuments()).toEqual(['Gas', 'Train']);
});
