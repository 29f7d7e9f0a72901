// A zone with clock changes and a non-zero offset, so that code which confuses UTC with local time fails.
process.env.TZ = 'Europe/Berlin';

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify',
  '@gorhom',
  'lucide-react-native',
  'standard-navigation',
  'uniwind',
];

const sharedOptions = {
  roots: ['app', 'src', 'dev', 'test'].map((directory) => `<rootDir>/${directory}`),
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/setup/empty-module.js',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/setup/native-environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
      '\\.mjs$': ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform } }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-worklets/plugin/',
    ],
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
      '<rootDir>/test/setup/hermes-globals.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup/native-mocks.tsx'],
  };
}

module.exports = {
  // The first test of a route file also transforms the routes when the cache is cold.
  testTimeout: 300_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      setupFiles: ['<rootDir>/test/setup/hermes-globals.js'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
