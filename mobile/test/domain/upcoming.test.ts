import { type DatedType, describeUpcoming } from '@/domain/upcoming';

test.each<[DatedType, string, string]>([
  ['receipt_bill', '2026-02-20', 'Due today'],
  ['receipt_bill', '2026-02-23', 'Due in 3 days'],
  ['receipt_bill', '2026-02-19', 'Overdue by 1 day'],
  ['warranty_invoice', '2026-03-12', 'Warranty ends 12 Mar'],
  ['personal', '2027-01-05', 'Expires 5 Jan 2027'],
  ['ticket', '2026-02-21', 'Coming up tomorrow'],
])('on 20 February 2026, a %s dated %s reads "%s"', (type, day, words) => {
  expect(describeUpcoming({ type, day }, '2026-02-20')).toBe(words);
});
