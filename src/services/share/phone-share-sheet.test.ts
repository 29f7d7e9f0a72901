import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createPhoneShareSheet } from './phone-share-sheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native', () => ({ Share: { share: jest.fn() } }));

const shareSheet = createPhoneShareSheet();

beforeEach(() => {
  jest.resetAllMocks();
});

test.each([
  ['pdf', 'application/pdf', 'com.adobe.pdf'],
  ['zip', 'application/zip', 'public.zip-archive'],
] as const)('shares a %s file with its MIME type and UTI', async (type, mimeType, UTI) => {
  await shareSheet.shareFile({ uri: 'file:///cache/file', type, title: 'Title' });

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/file', {
    mimeType,
    UTI,
    dialogTitle: 'Title',
  });
});

test('rejects when the system refuses to share a file', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('Another share request is in progress'));

  await expect(
    shareSheet.shareFile({ uri: 'file:///cache/file', type: 'pdf', title: 'Title' })
  ).rejects.toThrow('Another share request');
});

test('shares text as the message', async () => {
  await shareSheet.shareText('Water: 8 L');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Water: 8 L' });
});
