const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** Each layer imports only itself and the layers before it. */
const sourceLayers = [
  ['src/theme', 'src/i18n', 'src/lib'],
  ['src/api', 'src/query', 'src/realtime', 'src/services'],
  ['src/components'],
  ...[
    ['auth', 'push', 'moderation', 'likes', 'follows'],
    ['brands', 'blocks', 'legal', 'privacy'],
    ['collabs'],
    ['reviews'],
    ['market'],
    ['trades'],
    ['chat'],
    ['events', 'listings', 'posts', 'articles'],
    [
      'catalog',
      'discover',
      'feed',
      'notifications',
      'picks',
      'search',
      'profile',
      'settings',
      'studio',
      'suspension',
    ],
  ].map((features) => features.map((feature) => `src/features/${feature}`)),
  ['app', 'src/navigation'],
];

const productionFiles = ['index.tsx', 'app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}'];
const testFiles = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'resilience/**'];

const importZones = [
  ...sourceLayers.slice(0, -1).map((layer, index) => ({
    target: layer,
    from: sourceLayers.slice(index + 1).flat(),
    message: 'A layer imports only earlier layers: see sourceLayers in eslint.config.js.',
  })),
  {
    target: ['index.tsx', 'app', 'src'],
    from: ['dev', 'test', 'e2e', 'bench', 'resilience', 'scripts'],
    message: 'Production code does not import development or test code.',
  },
];

module.exports = defineConfig([
  globalIgnores(['.local', '**/.expo', 'android', 'dist', 'ios', 'server', 'src/api/generated']),
  { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.recommended] },
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    // TypeScript makes these checks, and each of them parses every imported module again.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: productionFiles,
    ignores: testFiles,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'The barrel bundles every icon. Import lucide-react-native/icons/<name>.',
            },
            {
              name: '@expo-google-fonts/inter',
              message: 'The barrel bundles every weight. Import @expo-google-fonts/inter/<weight>.',
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass development behavior in from dev/ as a service.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Pass browser behavior in from dev/ as a service.',
        },
      ],
    },
  },
  {
    // The tests of features run on one jest preset only.
    files: ['src/features/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Platform', message: 'Put platform branches in a service or a component.' },
      ],
    },
  },
  {
    // Playwright fixtures take a destructured first parameter and a callback named `use`.
    files: ['e2e/**', 'resilience/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
]);
