import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createPhoneBackupExclusion } from './phone-backup-exclusion';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

const DIRECTORY_URI = 'file:///Documents/';
const excludeDirectory = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(requireNativeModule).mockReturnValue({ excludeDirectory });
  Platform.OS = 'ios';
});

test('passes the directory URI to the native module on iOS', async () => {
  await createPhoneBackupExclusion().excludeDirectory(DIRECTORY_URI);

  expect(requireNativeModule).toHaveBeenCalledWith('BackupExclusion');
  expect(excludeDirectory).toHaveBeenCalledWith(DIRECTORY_URI);
});

test('rejects when the native call fails', async () => {
  excludeDirectory.mockRejectedValue(new Error('No such directory'));

  await expect(createPhoneBackupExclusion().excludeDirectory(DIRECTORY_URI)).rejects.toThrow(
    'No such directory'
  );
});

test('loads no native module on Android', async () => {
  Platform.OS = 'android';

  await createPhoneBackupExclusion().excludeDirectory(DIRECTORY_URI);

  expect(requireNativeModule).not.toHaveBeenCalled();
});
