const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A feature may import only the features before it. */
const FEATURES = [
  'settings',
  'sync',
  'account',
  'narration',
  'places',
  'routes',
  'trips',
  'offline',
  'tour',
  'map',
  'feedback',
  'review',
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const devImports = {
  regex: '(^|/)(dev|server|test|e2e)/|^@test/|^(maplibre-gl|react-dom|react-native-web)',
  message: 'The phone app must not depend on development code.',
};
const adapterImports = {
  regex: '(^@|\\.\\.)/platform/',
  message: "Import interfaces from '@/platform'. Only an entry point creates adapters.",
};
const compositionImports = {
  regex: '^@/(navigation|App|createAppServices)',
  message: 'Imports run from navigation to features to shared.',
};
const featureInternalImports = {
  regex: '^@/features/[^/]+/(?!ui$)',
  message: 'Import another feature through its index.ts or ui.ts.',
};
const reactNativeImports = {
  regex: '^(react-native|expo|@react-navigation|@gorhom)|/(ui|hooks|components|screens)(/|$)',
  allowTypeImports: true,
  message: 'Services, stores and index.ts must run in Node, without React Native.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [devImports, ...patterns] }] },
  };
}

function createFeatureBoundaries(feature, index) {
  const otherFeatures = FEATURES.filter((name) => name !== feature);
  const patterns = [
    adapterImports,
    compositionImports,
    featureInternalImports,
    {
      regex: `^@/features/(${FEATURES.slice(index).join('|')})(/|$)|^(\\.\\./)+(${otherFeatures.join('|')})(/|$)`,
      message: `Feature "${feature}" may import only earlier features, by their '@/features/' path.`,
    },
  ];
  const directory = `src/features/${feature}`;
  return [
    restrictImports([`${directory}/**`], patterns),
    restrictImports(
      [`${directory}/{services,store}/**`, `${directory}/{index,types}.ts`],
      [...patterns, reactNativeImports],
    ),
  ];
}

module.exports = defineConfig([
  {
    ignores: [
      'dist',
      'dev/dist',
      'dev/public',
      '**/.expo',
      'server',
      'screenshots',
      'test-results',
      'src/shared/api/generated',
    ],
  },
  expoConfig,
  {
    // tsc and the test runners already resolve imports, and these rules parse every dependency.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { rules: { 'max-lines': ['error', 300] } },
  {
    files: TEST_FILES,
    rules: {
      // Tests are not type-checked, so no-floating-promises does not cover them.
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
          message: 'fc.assert returns a promise. Without await, the test asserts nothing.',
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  restrictImports(['index.ts', 'src/**'], [featureInternalImports]),
  restrictImports(
    ['src/platform/**'],
    [{ regex: '^@/(?!platform)', message: 'Adapters must not depend on the app.' }],
  ),
  restrictImports(
    ['src/shared/**'],
    [
      adapterImports,
      compositionImports,
      { regex: '/features/', message: compositionImports.message },
    ],
  ),
  FEATURES.flatMap(createFeatureBoundaries),
]);
