import type { Device } from '@/services/device/device';

export type FakeDevice = Device & {
  languageTags: string[];
  /** Set to false to imitate a tablet. */
  hasDialler: boolean;
  dialledNumbers: string[];
  hapticCount: number;
  settingsOpenCount: number;
};

export function createFakeDevice(languageTags: string[] = ['en-GB']): FakeDevice {
  const device: FakeDevice = {
    languageTags,
    hasDialler: true,
    dialledNumbers: [],
    hapticCount: 0,
    settingsOpenCount: 0,
    appVersion: '1.0.0',
    getLanguageTags: () => device.languageTags,
    playHaptic: () => {
      device.hapticCount += 1;
    },
    openDialler: async (phoneNumber) => {
      if (device.hasDialler) device.dialledNumbers.push(phoneNumber);
      return device.hasDialler;
    },
    openSystemSettings: async () => {
      device.settingsOpenCount += 1;
    },
  };
  return device;
}
