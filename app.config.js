const { readdirSync } = require('node:fs');
const path = require('node:path');

const { version } = require('./package.json');
const { readColorToken } = require('./scripts/read-color-token');

const APP_ID = 'app.tideover';
const PRIMARY_COLOR = readColorToken('light', 'primary');
const LOCALES_DIRECTORY = path.join(__dirname, 'src/i18n/locales');

const SUPPORTED_LOCALES = readdirSync(LOCALES_DIRECTORY, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

// iOS finds a font by the PostScript name in its file, so Android registers the same names.
const FONTS = [
  ['Inter', 'inter'],
  ['NotoSansArmenian', 'noto-sans-armenian'],
  ['NotoSansGeorgian', 'noto-sans-georgian'],
].flatMap(([typeface, packageName]) =>
  Object.entries({ Regular: 400, SemiBold: 600 }).map(([style, weight]) => ({
    fontFamily: `${typeface}-${style}`,
    weight,
    path: `./node_modules/@expo-google-fonts/${packageName}/${weight}${style}/${typeface}_${weight}${style}.ttf`,
  }))
);

/** The value goes into InfoPlist.strings unescaped, where `"` or `\` would end or corrupt it. */
function escapeStringsValue(text) {
  return text.replaceAll(/["\\]/g, '\\$&');
}

function readPermissionTexts(tag) {
  return require(path.join(LOCALES_DIRECTORY, tag, 'app.json')).permissions;
}

function createLocaleEntry(tag) {
  const { camera, photos } = readPermissionTexts(tag);
  const ios = {
    NSCameraUsageDescription: escapeStringsValue(camera),
    NSPhotoLibraryUsageDescription: escapeStringsValue(photos),
  };
  return [tag, { ios }];
}

const englishPermissionTexts = readPermissionTexts('en');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Tideover',
  slug: 'tideover',
  scheme: 'tideover',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: PRIMARY_COLOR,
  experiments: { reactCompiler: true },
  locales: Object.fromEntries(SUPPORTED_LOCALES.map(createLocaleEntry)),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true, LSApplicationQueriesSchemes: ['tel'] },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    './plugins/with-local-notifications-only',
    './plugins/with-data-extraction-rules',
    'expo-router',
    'expo-iap',
    ['expo-localization', { supportedLocales: SUPPORTED_LOCALES }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR }],
    [
      'expo-image-picker',
      {
        cameraPermission: englishPermissionTexts.camera,
        photosPermission: englishPermissionTexts.photos,
        microphonePermission: false,
      },
    ],
    [
      'expo-font',
      {
        ios: { fonts: FONTS.map((font) => font.path) },
        android: {
          fonts: FONTS.map(({ fontFamily, ...definition }) => ({
            fontFamily,
            fontDefinitions: [definition],
          })),
        },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 180,
        backgroundColor: readColorToken('light', 'background'),
        dark: {
          image: './assets/splash-dark.png',
          backgroundColor: readColorToken('dark', 'background'),
        },
      },
    ],
  ],
};
