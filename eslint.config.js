const reactNativeConfig = require('@react-native/eslint-config/flat');

function includeMtsFiles(config) {
  return config.files?.includes('**/*.ts')
    ? { ...config, files: [...config.files, '**/*.mts'] }
    : config;
}

module.exports = [
  {
    ignores: [
      '.data/',
      'android/',
      'ios/',
      'server/',
      'test-results/',
      '**/build/',
      '**/dist/',
      'src/api/schema.d.ts',
    ],
  },
  ...reactNativeConfig.map(includeMtsFiles),
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message:
            'Import lucide-react-native/icons/<name>; the root adds 2 MB to the bundle.',
          allowTypeImports: true,
        },
      ],
      // `void promise` marks a promise that is deliberately not awaited.
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**', '**/*.stories.tsx'],
    rules: {
      'react-native/no-color-literals': 'error',
      'react/jsx-no-literals': 'error',
    },
  },
  {
    files: ['dev/jest/*.js'],
    languageOptions: { globals: { jest: 'readonly' } },
  },
];
