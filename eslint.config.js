const reactNativeConfig = require('@react-native/eslint-config/flat');

function includeMtsFiles(config) {
  return config.files?.includes('**/*.ts')
    ? { ...config, files: [...config.files, '**/*.mts'] }
    : config;
}

// Props and options with these names hold text that the user sees or hears.
const TEXT_NAME = '/(label|title|hint|placeholder|message|valuetext)$/i';
const TEXT_HOLDER = `:matches(JSXAttribute[name.name=${TEXT_NAME}], Property[key.name=${TEXT_NAME}])`;
const TEXT_LITERAL =
  ':matches(Literal[value=/[a-z]{2}/i], TemplateLiteral:has(> TemplateElement[value.raw=/[a-z]{2}/i]))';
const EXPRESSION =
  ':matches(JSXExpressionContainer, ConditionalExpression, LogicalExpression)';

const UNTRANSLATED_TEXT_SELECTORS = [
  `${TEXT_HOLDER} > ${TEXT_LITERAL}.value`,
  `${TEXT_HOLDER} > ${EXPRESSION} > ${TEXT_LITERAL}`,
  `${TEXT_HOLDER} > ${EXPRESSION} > ${EXPRESSION} > ${TEXT_LITERAL}`,
  `JSXElement > JSXExpressionContainer > ${TEXT_LITERAL}`,
  `JSXElement > JSXExpressionContainer > ${EXPRESSION} > ${TEXT_LITERAL}`,
  `CallExpression[callee.name='showToast'] > ${TEXT_LITERAL}:first-child`,
];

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
    files: ['App.tsx', 'src/{components,features,navigation}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**', '**/*.stories.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...UNTRANSLATED_TEXT_SELECTORS.map(selector => ({
          selector,
          message: 'Move this text to src/i18n and read it with t().',
        })),
      ],
    },
  },
  {
    files: ['dev/jest/*.js'],
    languageOptions: { globals: { jest: 'readonly' } },
  },
];
