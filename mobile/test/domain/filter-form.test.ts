import {
  dateRangeShortcuts,
  describeAmountRange,
  filterFormOf,
  readFilterForm,
} from '@/domain/filter-form';
import { NO_FILTERS } from '@/domain/search';

const blank = filterFormOf(NO_FILTERS);

test.each([
  ['2026-03-31', 'This financial year', '2025-04-01', '2026-03-31'],
  ['2026-04-01', 'This financial year', '2026-04-01', '2027-03-31'],
  ['2026-04-01', 'Last financial year', '2025-04-01', '2026-03-31'],
  ['2028-02-10', 'This month', '2028-02-01', '2028-02-29'],
  ['2026-03-31', 'Last month', '2026-02-01', '2026-02-28'],
])('on %s, "%s" runs from %s to %s', (today, label, from, to) => {
  expect(dateRangeShortcuts(today)).toContainEqual({ label, range: { from, to } });
});

test('a start date after the end date is an error', () => {
  expect(readFilterForm({ ...blank, from: '2026-05-02', to: '2026-05-01' }, 'INR', [])).toEqual({
    filters: null,
    errors: { from: 'The start date is after the end date.' },
  });
});

test('a minimum above the maximum is an error', () => {
  expect(readFilterForm({ ...blank, minAmount: '10', maxAmount: '0' }, 'INR', [])).toEqual({
    filters: null,
    errors: { minAmount: 'The minimum is more than the maximum.' },
  });
});

test('a range takes amounts as people type them', () => {
  expect(readFilterForm({ ...blank, minAmount: '₹1,000' }, 'INR', []).filters).toEqual({
    ...NO_FILTERS,
    minAmount: 100000,
  });
});

test.each([
  ['Tax', ['tax']],
  ['reimb', ['reimburse']],
  ['ta', undefined],
  ['rent', undefined],
])('the typed tag %j filters by %j', (typedTag, tags) => {
  const { filters } = readFilterForm({ ...blank, typedTag }, 'INR', ['taxi', 'tax', 'reimburse']);

  expect(filters?.tags).toEqual(tags);
});

test('a range of amounts is grouped for reading', () => {
  const filters = { ...NO_FILTERS, minAmount: 0, maxAmount: 150_000_50 };

  expect(describeAmountRange(filters)).toBe('Amount: 0 to 1,50,000.50');
});
