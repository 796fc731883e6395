import { describeError, isStorageFull, Problem, STORAGE_FULL } from '@/domain/problem';

test.each([
  ['SQLite', new Error('database or disk is full')],
  ['Android', new Error('write failed: ENOSPC (No space left on device)')],
  ['iOS', new Error('You can’t save the file “a.jpg” because the volume “User” is out of space.')],
  ['our own check for a short file', new Problem(STORAGE_FULL)],
])('full storage is recognised as %s reports it', (_, error) => {
  expect(isStorageFull(error)).toBe(true);
});

test('the text of an unexpected error is never shown', () => {
  expect(describeError(new TypeError('undefined is not a function'))).toBe(
    'That did not work. Please try again.',
  );
});
