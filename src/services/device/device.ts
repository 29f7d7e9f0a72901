export type Device = {
  appVersion: string;
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags: () => string[];
  /** Gives a light haptic. Never throws. */
  playHaptic: () => void;
  /** Opens the dialler with `phoneNumber` as typed. Resolves false when the device has none. */
  openDialler: (phoneNumber: string) => Promise<boolean>;
  /** Opens this app's page in the system settings. */
  openSystemSettings: () => Promise<void>;
};
