/** Packages that ship only ES modules or untranspiled sources, matched by prefix. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@maplibre',
  '@mapbox',
  '@shopify/flash-list',
  'cheap-ruler',
  'react-error-boundary',
  'uuid',
];

function createProject(displayName, platform, testDirectories) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/__tests__', '<rootDir>/src'],
    testMatch: testDirectories.map((name) => `<rootDir>/__tests__/${name}/**/*.test.ts?(x)`),
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
    transform: {
      '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform } }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      // The compiled module's worklets log errors under Jest; Metro uses these sources too.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    clearMocks: true,
  };
}

module.exports = {
  projects: [
    createProject('app', 'ios', ['unit', 'integration']),
    createProject('ios', 'ios', ['native']),
    createProject('android', 'android', ['native']),
  ],
  // The first test of a file also pays for transforming the modules that it loads lazily.
  testTimeout: 60_000,
};
