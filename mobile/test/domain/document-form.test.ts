import { blankForm, changeType, type DocumentForm, readForm } from '@/domain/document-form';

const form = (fields: Partial<DocumentForm>) => ({ ...blankForm('INR'), name: 'Rent', ...fields });
const numberedTags = (count: number) => Array.from({ length: count }, (_, index) => `tag ${index}`);

test.each<[string, Partial<DocumentForm>, object]>([
  ['a blank name', { name: '  ' }, { name: 'Give the document a name.' }],
  ['a long name', { name: 'क'.repeat(121) }, { name: 'Use at most 120 characters.' }],
  ['a long note', { note: 'a'.repeat(2001) }, { note: 'Use at most 2000 characters.' }],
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

test('fields that the new type does not use are cleared by saving', () => {
  const ticket = changeType(
    form({ amount: '500', secondaryDate: '2026-07-01', party: 'Inox' }),
    'ticket',
  );

  expect(readForm(ticket).details).toMatchObject({
    amount: null,
    secondaryDate: null,
    party: 'Inox',
  });
});

test('a mistake in a hidden field does not block saving', () => {
  expect(readForm(changeType(form({ amount: '-5' }), 'ticket')).errors).toEqual({});
});
