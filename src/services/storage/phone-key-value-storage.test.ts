import { createPhoneKeyValueStorage } from './phone-key-value-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

test('reads a stored value', async () => {
  const storage = createPhoneKeyValueStorage();
  await storage.setItem('key', 'value');
  expect(await storage.getItem('key')).toBe('value');
});

test('a removed key reads as null', async () => {
  const storage = createPhoneKeyValueStorage();
  await storage.setItem('key', 'value');
  await storage.removeItem('key');
  expect(await storage.getItem('key')).toBeNull();
});
