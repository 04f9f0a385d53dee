const preset = require('@react-native/jest-preset');

// These packages publish only ES modules or untranspiled source.
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@dr.pogodin',
  '@gorhom',
  '@maplibre',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'kdbush',
  'lucide-react-native',
  'react-error-boundary',
  'react-native',
  'uuid',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/web'],
  transform: { ...preset.transform, '^.+\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGE_PREFIXES.join('|')}))`,
  ],
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { ...preset.haste, defaultPlatform: platform },
    resolver: '<rootDir>/dev/jest/resolver.js',
    testMatch: ['**/*.test.tsx', '**/src/platform/native/**/*.test.ts'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/dev/jest/failOnConsole.js',
      '<rootDir>/dev/jest/setupReactNative.js',
    ],
  };
}

module.exports = {
  // With a cold cache, lazy transforms run inside the first test of a file.
  testTimeout: 120_000,
  // The default keeps one core idle, which is half of a small machine.
  maxWorkers: '100%',
  // A larger worker can take longer to exit than the 500 ms that Jest allows.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/src/platform/native/'],
      setupFilesAfterEnv: ['<rootDir>/dev/jest/failOnConsole.js'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
