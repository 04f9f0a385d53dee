const TESTS_AND_STORIES = '(/__tests__/|\\.stories\\.tsx$)';

const NATIVE_ONLY_PACKAGES = [
  '@dr\\.pogodin/react-native-fs',
  '@maplibre/',
  '@notifee/',
  '@react-native-async-storage/',
  '@react-native-camera-roll/',
  '@react-native-clipboard/',
  '@react-native-community/(datetimepicker|geolocation|netinfo)',
  'react-native-(background-fetch|get-random-values|image-picker|keychain)',
  'react-native-(maps|nitro-|permissions|video|vision-camera)',
];

function createRule(name, from, to) {
  return { name, severity: 'error', from, to };
}

function selectShipped(path) {
  return { path, pathNot: TESTS_AND_STORIES };
}

module.exports = {
  forbidden: [
    createRule(
      'no-cycles',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
    createRule(
      'shipped-code-excludes-dev',
      selectShipped('^(src/|web/|App\\.tsx|index\\.js)'),
      { path: '^(dev|e2e|bench)/' },
    ),
    createRule('app-excludes-reader', { path: '^src/' }, { path: '^web/' }),
    createRule(
      'native-libraries-only-in-adapters',
      { pathNot: '^(index\\.js|src/platform/native/|node_modules/)' },
      { path: `^node_modules/(${NATIVE_ONLY_PACKAGES.join('|')})` },
    ),
    createRule(
      'adapters-only-in-entry',
      { pathNot: '^(index\\.js|src/platform/native/)' },
      { path: '^src/platform/native/' },
    ),
    createRule('domain-is-pure', selectShipped('^src/domain/'), {
      path: '^src/(?!domain/)',
      dependencyTypesNot: ['type-only'],
    }),
    createRule('api-imports-only-domain', selectShipped('^src/api/'), {
      path: '^src/(?!(api|domain)/)',
      dependencyTypesNot: ['type-only'],
    }),
    createRule(
      'data-layer-has-no-react',
      selectShipped('^src/(domain|api|sync)/'),
      { path: '^node_modules/react(-native)?/' },
    ),
    createRule(
      'shared-code-excludes-features',
      selectShipped('^src/(?!(features|navigation)/)'),
      { path: '^src/features/' },
    ),
    createRule(
      'features-import-through-index',
      selectShipped('^src/features/([^/]+)/'),
      {
        path: '^src/features/',
        pathNot: ['^src/features/$1/', '^src/features/[^/]+/index\\.ts$'],
      },
    ),
    createRule('reader-has-no-react-native', selectShipped('^web/'), {
      path: '^node_modules/react-native/',
      dependencyTypesNot: ['type-only'],
    }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
      mainFields: ['react-native', 'main'],
    },
  },
};
