const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { configs: typescriptConfigs } = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**'];

// A layer imports only from the layers after it.
const APP_LAYERS = [
  ['./app'],
  ['./src/components'],
  ['./src/hooks'],
  ['./src/providers'],
  ['./src/stores'],
  ['./src/api', './src/input', './src/stream', './src/services'],
  ['./src/domain'],
  ['./protocol'],
];

const importZones = [
  ...APP_LAYERS.slice(1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(0, index + 1).flat(),
  })),
  { target: ['./index.tsx', './app', './src', './protocol'], from: './desktop' },
  { target: ['./desktop/src', './protocol'], from: ['./app', './src'] },
  { target: './desktop/ui', from: './src', except: ['./theme/tokens.ts'] },
  { target: ['./app', './src/!(services)/**', './dev'], from: './src/services/native' },
  {
    target: ['./index.tsx', './app', './src', './modules', './protocol', './desktop'],
    from: ['./dev', './e2e', './bench'],
  },
];

const typeCheckedRules = Object.assign(
  {},
  ...typescriptConfigs.recommendedTypeChecked.map((config) => config.rules),
);

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'test-results/'] },
  expoConfig,
  {
    // TypeScript reports these, without parsing every imported package again.
    rules: {
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.tsx', '{app,src,modules,protocol,desktop,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      ...typeCheckedRules,
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    },
  },
  // Node reads `process.env` at run time; only Metro replaces it in the source.
  { files: ['desktop/**', 'dev/xorg/**'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  {
    // Playwright requires a fixture to destructure its first parameter.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['src/{api,domain,input}/**', 'protocol/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@shopify/)',
              message: 'This layer also runs in Node, so it imports no UI or native package.',
            },
          ],
        },
      ],
    },
  },
]);
