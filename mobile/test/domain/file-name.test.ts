import { safeFileName } from '@/domain/file-name';

test.each([
  ['किराया 04/2026', 'किराया 04-2026.pdf'],
  ['../../secret', 'secret.pdf'],
  ['Bill: "April"?', 'Bill- -April--.pdf'],
  ['...', 'Document.pdf'],
])('%j is shared as %j', (title, name) => {
  expect(safeFileName(title, 'pdf')).toBe(name);
});

test('the page number is kept under a name that is cut short', () => {
  expect(safeFileName('a'.repeat(120), 'jpg', 2)).toBe(`${'a'.repeat(60)} (2).jpg`);
});

test('the longest name still fits a file system', () => {
  expect(Buffer.byteLength(safeFileName('🧾'.repeat(120), 'jpg', 10))).toBeLessThanOrEqual(255);
});
