jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => jest.requireActual('node:crypto').getRandomValues(bytes),
}));
