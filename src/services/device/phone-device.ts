import Constants from 'expo-constants';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import type { Device } from './device';
import { createTelUrl } from './tel-url';

export function createPhoneDevice(): Device {
  return {
    appVersion: Constants.expoConfig?.version ?? '',

    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),

    playHaptic: () => {
      // Rejects on a device with no vibration motor; the action that asked for it still counts.
      impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
    },

    openDialler: async (phoneNumber) => {
      const url = createTelUrl(phoneNumber);
      if (url === null) return false;
      try {
        await Linking.openURL(url);
        return true;
      } catch {
        // iOS may also reject when the user cancels its call prompt.
        return Linking.canOpenURL(url).catch(() => false);
      }
    },

    openSystemSettings: () => Linking.openSettings(),
  };
}
