import { activateLanguage, formatList, inEnglish, t } from '@/i18n';

const PAGES = '{count, plural, one {# page} other {# pages}}';
const inHindi = () =>
  activateLanguage('hi', { [PAGES]: '{count, plural, one {# पन्ना} other {# पन्ने}}', Save: '' });

afterEach(() => activateLanguage('en', {}));

test.each([
  [0, '0 pages'],
  [1, '1 page'],
  [123456, '1,23,456 pages'],
])('a count of %i reads "%s"', (count, text) => {
  expect(t(PAGES, { count })).toBe(text);
});

test('a plural follows the rules of its language', () => {
  inHindi();
  expect([0, 1, 2].map((count) => t(PAGES, { count }))).toEqual(['0 पन्ना', '1 पन्ना', '2 पन्ने']);
});

test('every number is printed in lakhs', () => {
  expect(t('{done} of {count}', { done: 100000, count: 2000000 })).toBe('1,00,000 of 20,00,000');
});

test("a user's text is never read as a message", () => {
  const name = "Flat #4 {count} 'rent' $&";
  expect(t('Delete {name}?', { name })).toBe(`Delete ${name}?`);
});

test('a message with no translation yet is shown in English', () => {
  inHindi();
  expect(t('Save')).toBe('Save');
});

test('English can be asked for without leaving the language', () => {
  inHindi();
  const pages = () => t(PAGES, { count: 2 });
  expect([inEnglish(pages), pages()]).toEqual(['2 pages', '2 पन्ने']);
});

test.each([
  [[], ''],
  [['Amount'], 'Amount'],
  [['Amount', 'Venue', 'Courier'], 'Amount, Venue and Courier'],
])('the list %j reads "%s"', (items, text) => {
  expect(formatList(items)).toBe(text);
});
