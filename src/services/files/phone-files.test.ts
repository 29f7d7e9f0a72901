import { strFromU8 } from 'fflate';

import { createFakeFiles } from '../../../dev/fakes/fake-files';
import { createPhoneFiles } from './phone-files';

jest.mock('expo-file-system', () => require('../../../test/setup/expo-file-system-mock'));

// The fake runs the same tests, so that the two cannot drift apart.
describe.each([
  ['phone files', createPhoneFiles()],
  ['fake files', createFakeFiles()],
])('%s', (_name, { privateDirectory, cacheDirectory }) => {
  afterEach(() => privateDirectory.remove('a'));

  test('a write creates missing directories', async () => {
    await privateDirectory.write('a/b/file.txt', 'Ωμέγα');
    expect(strFromU8(await privateDirectory.readBytes('a/b/file.txt'))).toBe('Ωμέγα');
  });

  test('a write replaces longer content', async () => {
    await privateDirectory.write('a/file', Uint8Array.of(9, 9, 9, 9));
    await privateDirectory.write('a/file', Uint8Array.of(1, 2, 255));
    expect(await privateDirectory.readBase64('a/file')).toBe('AQL/');
  });

  test('append creates the file and then extends it', async () => {
    await privateDirectory.append('a/file', Uint8Array.of(1));
    await privateDirectory.append('a/file', Uint8Array.of(2, 3));
    expect(await privateDirectory.readBytes('a/file')).toEqual(Uint8Array.of(1, 2, 3));
    expect(privateDirectory.getSize('a/file')).toBe(3);
  });

  test('readRange stops at the end of the file', async () => {
    await privateDirectory.write('a/file', Uint8Array.of(1, 2, 3));
    expect(await privateDirectory.readRange('a/file', 1, 9)).toEqual(Uint8Array.of(2, 3));
  });

  test('reading a missing file rejects', async () => {
    await expect(privateDirectory.readBytes('a/missing')).rejects.toThrow('ENOENT');
  });

  test('moveFrom replaces the target and removes the source', async () => {
    await cacheDirectory.write('source', 'new');
    await privateDirectory.write('a/file', 'old');
    await privateDirectory.moveFrom(cacheDirectory.getUri('source'), 'a/file');
    expect(strFromU8(await privateDirectory.readBytes('a/file'))).toBe('new');
    expect(cacheDirectory.exists('source')).toBe(false);
  });

  test('list names the direct children only', async () => {
    await privateDirectory.write('a/b/file', '');
    await privateDirectory.write('a/file', '');
    expect(privateDirectory.list('a')).toEqual(['b', 'file']);
    expect(privateDirectory.list('missing')).toEqual([]);
  });

  test.each(['a/b', 'a/b/file'])('removing %s twice is not an error', async (path) => {
    await privateDirectory.write('a/b/file', '');
    await privateDirectory.remove(path);
    await privateDirectory.remove(path);
    expect(privateDirectory.exists('a/b/file')).toBe(false);
  });
});
