const ESM_PACKAGES = [
  '.*react-native',
  '.*expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  'internmap',
  'supercluster',
  'kdbush',
  'react-error-boundary',
  'd3-',
];

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts'],
    setupFiles: ['<rootDir>/dev/testing/mockNativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/configureTests.js'],
    fakeTimers: { enableGlobally: true, now: Date.UTC(2027, 0, 9, 12) },
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@assets/(.*)$': '<rootDir>/assets/$1',
      '^@dev/(.*)$': '<rootDir>/dev/$1',
      // Metro uses these packages' sources too. Their CommonJS builds break worklets.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
    },
    transform: {
      '\\.mjs$': 'babel-jest',
      '\\.tilepack$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
  })),
};
