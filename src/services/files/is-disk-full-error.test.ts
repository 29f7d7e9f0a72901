import { isDiskFullError } from './is-disk-full-error';

test.each([
  'java.io.IOException: write failed: ENOSPC (No space left on device)',
  'database or disk is full (code 13 SQLITE_FULL)',
  'You can’t save the file “a.jpg” because the volume “Data” is out of space.',
  '“a.jpg” couldn’t be moved to “photos” because there isn’t enough space.',
])('recognises "%s"', (message) => {
  expect(isDiskFullError(new Error(message))).toBe(true);
});

test('other errors are not a full disk', () => {
  expect(isDiskFullError(new Error('EACCES (Permission denied)'))).toBe(false);
});
