import { getDocumentAsync } from 'expo-document-picker';

import { createPhoneDocumentPicker } from './phone-document-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('offers every file type and resolves the cached copy', async () => {
  const asset = { uri: 'file:///cache/DocumentPicker/1.bin', name: 'a.bin', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  expect(await createPhoneDocumentPicker().pickFile()).toBe(asset.uri);
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('resolves null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await createPhoneDocumentPicker().pickFile()).toBeNull();
});
