import { errorMessage, isStorageFull, UserError } from '@/domain/errors/user-error';

test.each([
  ['SQLite', new Error('database or disk is full')],
  ['Android', new Error('write failed: ENOSPC (No space left on device)')],
  ['iOS', new Error('You can’t save the file “a.jpg” because the volume “User” is out of space.')],
  ['our own check for a short file', new UserError('storage_full')],
])('full storage is recognised as %s reports it', (_, error) => {
  expect(isStorageFull(error)).toBe(true);
});

test('the text of an unexpected error is never shown', () => {
  expect(errorMessage(new TypeError('undefined is not a function'))).toBe(
    'That did not work. Please try again.',
  );
});
