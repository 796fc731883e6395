import { safeFileName } from '@/domain/file-name';

test.each([
  ['किराया 04/2026', 'किराया 04-2026.pdf'],
  ['../../secret', 'secret.pdf'],
  ['Bill: "April"?', 'Bill- -April--.pdf'],
  ['...', 'Document.pdf'],
])('%j is shared as %j', (title, name) => {
  expect(safeFileName(title, 'pdf')).toBe(name);
});

test('the longest name still fits a file system', () => {
  expect(Buffer.byteLength(safeFileName('🧾'.repeat(120), 'json'))).toBeLessThanOrEqual(255);
});
