import { blankForm, changeType, type DocumentForm, readForm } from '@/domain/document-form';
import type { DocumentType } from '@/domain/document-types';

const form = (fields: Partial<DocumentForm>) => ({ ...blankForm('INR'), name: 'Rent', ...fields });
const numberedTags = (count: number) => Array.from({ length: count }, (_, index) => `tag ${index}`);

test.each<[string, Partial<DocumentForm>, object]>([
  ['a blank name', { name: '  ' }, { name: 'Give the document a name.' }],
  ['a long name', { name: 'क'.repeat(121) }, { name: 'Use at most 120 characters.' }],
  ['a long note', { note: 'a'.repeat(2001) }, { note: 'Use at most 2,000 characters.' }],
  ['a long merchant', { party: 'a'.repeat(121) }, { party: 'Use at most 120 characters.' }],
  ['a long tag', { typedTag: 'a'.repeat(31) }, { tags: 'A tag can have at most 30 characters.' }],
  ['21 tags', { tags: numberedTags(21) }, { tags: 'A document can have at most 20 tags.' }],
])('%s gets an error for its own field', (_, fields, errors) => {
  expect(readForm(form(fields))).toEqual({ details: null, errors });
});

test('a form filled right up to every limit is accepted', () => {
  const full = form({
    name: '🧾'.repeat(120),
    note: 'a'.repeat(2000),
    tags: numberedTags(19),
    typedTag: 'a'.repeat(30),
  });

  expect(readForm(full).errors).toEqual({});
});

test('stray spaces and invisible control characters in a pasted name are dropped', () => {
  expect(readForm(form({ name: ' Rent\u0000 \u00a0 April\n' })).details?.name).toBe('Rent April');
});

test.each([
  ['tax', ['tax']],
  ['a;b', ['a', 'b']],
  ['a, b', ['a', 'b']],
  [' #Tax , TAX,', ['tax']],
])('the unconfirmed tag %j is saved as %j', (typedTag, tags) => {
  expect(readForm(form({ typedTag })).details?.tags).toEqual(tags);
});

test('changing type and back again loses nothing', () => {
  const receipt = form({ amount: '500', secondaryDate: '2026-07-01' });

  expect(changeType(changeType(receipt, 'ticket'), 'receipt_bill')).toEqual(receipt);
});

const BILL = form({
  amount: '500',
  primaryDate: '2026-06-01',
  secondaryDate: '2026-07-01',
  party: 'Apollo',
});

test.each<[DocumentType, object]>([
  [
    'warranty_invoice',
    { amount: 50000, primaryDate: '2026-06-01', secondaryDate: null, party: null },
  ],
  ['medical', { amount: 50000, primaryDate: '2026-06-01', secondaryDate: null, party: 'Apollo' }],
  ['delivery', { amount: null, primaryDate: '2026-06-01', secondaryDate: null, party: null }],
  ['ticket', { amount: null, primaryDate: null, secondaryDate: null, party: null }],
  ['personal', { amount: null, primaryDate: null, secondaryDate: null, party: null }],
])('a bill saved as %s keeps only the values that mean the same there', (type, kept) => {
  expect(readForm(changeType(BILL, type)).details).toMatchObject(kept);
});

test('a due date comes back after a warranty end was typed in its place', () => {
  const warranty = { ...changeType(BILL, 'warranty_invoice'), secondaryDate: '2028-01-01' };

  expect(changeType(warranty, 'receipt_bill').secondaryDate).toBe('2026-07-01');
});

test.each([
  '8/1/27',
  '08-01-2027',
  '8 Jan 2027',
  ' 8.1.2027 ',
  '08JAN27',
  '8th January, 2027',
  'Jan 8, 2027',
  '2027-01-08',
  '८/१/२७',
  '８／１／２７',
  '8–1–27',
])('the date %j is saved as 8 January 2027', (primaryDate) => {
  expect(readForm(form({ primaryDate })).details?.primaryDate).toBe('2027-01-08');
});

test.each(['31/2/27', '1/13/27', '8/1', '8/1/2', '8/1/20277', '8 Ju 27', 'soon'])(
  'the date %j is refused, not guessed at',
  (primaryDate) => {
    expect(readForm(form({ primaryDate })).errors.primaryDate).toMatch('a day, a month and a year');
  },
);

test('a mistake in a hidden field does not block saving', () => {
  expect(readForm(changeType(form({ amount: '-5' }), 'ticket')).errors).toEqual({});
});
