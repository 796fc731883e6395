import fc from 'fast-check';
import { LIMITS } from '@/constants/limits';
import { amountToText, formatAmount, parseAmount } from '@/domain/amount';

test.each([
  ['1,23,456.50', 12345650],
  ['123,456.50', 12345650],
  [' ₹ 500 ', 50000],
  ['Rs. 500/-', 50000],
  ['rs500', 50000],
  ['₹.50', 5000],
  ['₹.500/-', 50000],
  ['₹0.50', 50],
  ['INR.75', 7500],
  ['₨ ５００', 50000],
  ['Rs:500/', 50000],
  ['Rs.1,250.00.', 125000],
  ['Rupees 500 only', 50000],
  ['रु॰ 500', 50000],
  ['500 रु.', 50000],
  ['\u200e₹500', 50000],
  ['INR 1,250 only', 125000],
  ['500 rupees', 50000],
  ['५००', 50000],
  ['௧௨.௫', 1250],
  ['19.99', 1999],
  ['.5', 50],
  ['500.', 50000],
  ['0', 0],
  ['9,99,99,999.99', LIMITS.amount],
  ['  ', null],
])('%j is read as %j paise', (typed, amount) => {
  expect(parseAmount(typed, 'INR')).toEqual({ amount });
});

test.each([
  ['444,50', 'A comma is out of place'],
  ['1,2345', 'A comma is out of place'],
  ['0,500', 'A comma is out of place'],
  ['1.234', 'at most 2 decimals'],
  ['1e3', 'digits only'],
  ['1.2.3', 'digits only'],
  ['₹', 'digits only'],
  ['$20', 'digits only'],
  ['-5', 'cannot be less than 0'],
  ['₹ -5', 'cannot be less than 0'],
  ['100000000', 'at most ₹9,99,99,999.99'],
])('%j is refused with a message that names the cause', (typed, cause) => {
  expect(parseAmount(typed, 'INR').error).toContain(cause);
});

test.each([
  [12345650, 'INR', '₹1,23,456.50'],
  [0, 'INR', '₹0'],
  [100005, 'INR', '₹1,000.05'],
  [12345650, 'USD', '$123,456.50'],
  [50000, 'CHF', 'CHF 500'],
])('%i hundredths of %s show as %s', (amount, currency, shown) => {
  expect(formatAmount(amount, currency)).toBe(shown);
});

const anyAmount = fc.integer({ min: 0, max: LIMITS.amount });

test('any amount reads back unchanged from the form', () => {
  fc.assert(
    fc.property(anyAmount, (amount) => parseAmount(amountToText(amount), 'INR').amount === amount),
    { seed: 1 },
  );
});

test.each(['INR', 'USD', 'AED', 'SGD'])(
  'any amount in %s can be pasted as it is shown',
  (currency) => {
    fc.assert(
      fc.property(
        anyAmount,
        (amount) => parseAmount(formatAmount(amount, currency), currency).amount === amount,
      ),
      { seed: 1 },
    );
  },
);
