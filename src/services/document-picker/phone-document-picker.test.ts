import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { createPhoneDocumentPicker } from './phone-document-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));

test.each([
  ['android', true],
  ['ios', false],
] as const)(
  'on %s, resolves the only copy of a file of any type',
  async (platform, copyToCacheDirectory) => {
    Platform.OS = platform;
    const asset = { uri: 'file:///cache/DocumentPicker/1.bin', name: 'a.bin', lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    expect(await createPhoneDocumentPicker().pickFile()).toBe(asset.uri);
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory });
  }
);

test('resolves null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await createPhoneDocumentPicker().pickFile()).toBeNull();
});
