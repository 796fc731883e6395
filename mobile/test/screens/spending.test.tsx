import { screen } from '@testing-library/react-native';
import { createPhone } from '../support/test-phone';
import { open, tap } from '../support/user';

beforeEach(async () => {
  const phone = await createPhone();
  const { id: folderId } = await phone.app.library.filing.createFolder('Bills');
  for (const fields of [
    { amount: '100', primaryDate: '2026-03-31', party: 'Kaveri' },
    { amount: '200', primaryDate: '2026-04-01', party: 'D Mart' },
    { amount: '300', primaryDate: '2026-04-30', party: 'DMart' },
    { amount: '400', primaryDate: '2026-06-01', party: 'Kaveri' },
    { amount: '50' },
    { amount: '7', primaryDate: '2026-04-02', currency: 'USD' },
  ])
    await phone.papers.save({ ...fields, folderId });
  await phone.papers.save({ name: 'Not in the folder', amount: '9000', primaryDate: '2026-04-01' });
  await open(phone);
  await tap('Folders', 'tab');
  await tap(/^Bills/);
  await tap(/Total ₹1,050/);
});

const bars = () =>
  screen
    .getAllByRole('img', { name: /^\w+ \d{4}: / })
    .map((bar) => String(bar.props['aria-label']));

test("a free user's total opens this financial year, with a spoken figure for each of twelve bars", () => {
  expect(bars()).toHaveLength(12);
  expect(bars().slice(0, 3)).toEqual(['April 2026: ₹500', 'May 2026: ₹0', 'June 2026: ₹400']);
});

test('March belongs to the year before', async () => {
  await tap('Earlier year');

  expect(bars().at(-1)).toBe('March 2026: ₹100');
});

test("a merchant's figure is for that year, however the name was typed", () => {
  expect(screen.getByLabelText('D Mart: ₹500')).toBeOnTheScreen();
  expect(screen.getByLabelText('Kaveri: ₹400')).toBeOnTheScreen();
});

test('amounts with no date are counted apart', () => {
  expect(screen.getByLabelText('1 document with no date: ₹50')).toBeOnTheScreen();
});

test('each currency has a chart of its own', async () => {
  await tap('USD');

  expect(bars()[0]).toBe('April 2026: $7');
});
