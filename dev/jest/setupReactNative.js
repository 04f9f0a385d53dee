require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native views, and a sheet warns without a handle.
Object.defineProperty(require('react-native'), 'findNodeHandle', {
  value: () => 1,
});
