import { fireEvent, screen } from '@testing-library/react-native';
import { createPhone } from '../support/test-phone';
import { happen, listedDocuments, longPress, open, tap } from '../support/user';

const FIRST = { pageX: 200, pageY: 400, after: 0 };
let start = 0;

beforeEach(() => (start += 60_000));

/** A tap that says where the finger landed, and how long after the test's first. */
async function touch(name: string | RegExp, changes: Partial<typeof FIRST> = {}, role = 'button') {
  const { after, ...place } = { ...FIRST, ...changes };
  const control = screen.getByRole(role, { name });
  fireEvent(control, 'pressIn', { nativeEvent: { ...place, timestamp: start + after } });
  await happen(() => fireEvent.press(control));
}

async function openComingUp() {
  const phone = await createPhone();
  await phone.papers.save({ name: 'Gas', secondaryDate: '2026-06-18' });
  await phone.papers.save({ name: 'Water', secondaryDate: '2026-06-19' });
  await open(phone);
  await tap('Open the calendar');
}

test.each([200, 500])('two taps on Mark paid, %i ms apart, pay one bill', async (after) => {
  await openComingUp();

  await touch('Mark Gas as paid');
  await touch('Mark Water as paid', { after, pageX: 208 });

  expect(listedDocuments()).toEqual(['Water']);
});

test.each([
  ['a second later', { after: 1000 }],
  ['on another spot', { after: 200, pageY: 470 }],
])('a tap %s pays the next bill too', async (_, second) => {
  await openComingUp();

  await touch('Mark Gas as paid');
  await touch('Mark Water as paid', second);

  expect(listedDocuments()).toEqual([]);
});

test("two quick taps on the calendar's arrow turn two months", async () => {
  await openComingUp();

  await touch('Next month');
  await touch('Next month', { after: 200 });

  expect(screen.getByText('August 2026')).toBeOnTheScreen();
});

test('two quick taps on either side of the line between two rows select both', async () => {
  const phone = await createPhone();
  for (const name of ['Gas', 'Water', 'Rent']) await phone.papers.save({ name });
  await open(phone);
  await longPress(/^Rent, /);

  await touch(/^Water, /, {}, 'checkbox');
  await touch(/^Gas, /, { after: 250, pageY: 425 }, 'checkbox');

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
});

describe('on Default currency', () => {
  beforeEach(async () => {
    await open(await createPhone());
    await tap('Settings', 'tab');
  });

  test('a second tap picks nothing from the sheet that slid in', async () => {
    await touch(/Default currency/);
    await touch(/UAE dirham/, { after: 300 }, 'radio');

    expect(screen.getByRole('radio', { name: /UAE dirham/ })).not.toBeChecked();
  });

  test('a second tap that comes before the sheet does opens no other', async () => {
    const row = screen.getByRole('button', { name: /Default currency/ });
    await happen(() => [fireEvent.press(row), fireEvent.press(row)]);

    await tap('Close');

    expect(screen.queryByRole('radio', { name: /UAE dirham/ })).toBeNull();
  });
});
