import { impactAsync } from 'expo-haptics';
import { Linking } from 'react-native';

import { createPhoneDevice } from './phone-device';

jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));
jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(),
  ImpactFeedbackStyle: { Light: 'light' },
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'gsw-CH' }, { languageTag: 'fr-FR' }],
}));
jest.mock('react-native', () => ({
  Linking: { openURL: jest.fn(), canOpenURL: jest.fn(), openSettings: jest.fn() },
}));

const device = createPhoneDevice();

beforeEach(() => {
  jest.resetAllMocks();
});

test('reads the version from the app config', () => {
  expect(device.appVersion).toBe('2.3.4');
});

test('lists the language tags in order of preference', () => {
  expect(device.getLanguageTags()).toEqual(['gsw-CH', 'fr-FR']);
});

test('plays a light haptic and ignores its rejection', () => {
  jest.mocked(impactAsync).mockRejectedValue(new Error('No vibration motor'));

  device.playHaptic();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('opens the dialler with a tel: URL', async () => {
  await expect(device.openDialler('+44 (0)20 7946 0018')).resolves.toBe(true);

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+442079460018');
});

test('resolves false when no app handles tel: URLs', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('Unable to open URL'));
  jest.mocked(Linking.canOpenURL).mockResolvedValue(false);

  await expect(device.openDialler('112')).resolves.toBe(false);
});

test('resolves true when the user cancels the call prompt', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('Unable to open URL'));
  jest.mocked(Linking.canOpenURL).mockResolvedValue(true);

  await expect(device.openDialler('112')).resolves.toBe(true);
});

test('opens nothing for a number with no digit', async () => {
  await expect(device.openDialler('+')).resolves.toBe(false);

  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('opens the system settings', async () => {
  await device.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
