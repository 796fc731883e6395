import { formatSizeLimit, parseSizeLimit } from '@/export/fit/size-limit';

test.each([
  ['300', '300 KB'],
  [' 300kb ', '300 KB'],
  ['300 K', '300 KB'],
  ['३०० KB', '300 KB'],
  ['３００\u00a0KB\u200b', '300 KB'],
  ['1.25 MB', '1.25 MB'],
  ['.5mb', '500 KB'],
  ['1,024 kB.', '1.024 MB'],
  ['2 MiB', '2 MB'],
])('%j is a limit of %s', (typed, shown) => {
  expect(formatSizeLimit(parseSizeLimit(typed))).toBe(shown);
});

test.each(['', 'small', '-20', '1,5 MB', '20-50 KB', '1 GB'])('%j is not a size', (typed) => {
  expect(() => parseSizeLimit(typed)).toThrow('such as 300 KB');
});

test('a bare 2 is refused, with a word about megabytes', () => {
  expect(() => parseSizeLimit('2')).toThrow('type MB after');
});
