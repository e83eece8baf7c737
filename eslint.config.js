const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'dev/testing/**'];

const NATIVE_ONLY_PACKAGES = [
  '@react-native-community/netinfo',
  'expo-file-system',
  'expo-notifications',
  'expo-screen-orientation',
  'expo-secure-store',
  'expo-sharing',
  'expo-sqlite',
  'react-native-maps',
  'react-native-webview',
];

const IMPORT_ZONES = [
  { target: ['./src', './index.ts'], from: './dev' },
  { target: ['./src/components', './src/hooks'], from: './src/screens' },
  {
    target: ['./src/api', './src/database', './src/services', './src/stores', './src/utils'],
    from: ['./src/components', './src/hooks', './src/screens'],
  },
  ...readdirSync(path.join(__dirname, 'src/screens')).map((area) => ({
    target: `./src/screens/${area}`,
    from: './src/screens',
    except: [`./${area}`],
  })),
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'android',
    'ios',
    'server',
    'src/api/schema.d.ts',
    'test-results',
  ]),
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@(assets|dev)?/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // TypeScript checks these, and the rules parse every imported package to do so again.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/device/**', ...TEST_FILES],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: NATIVE_ONLY_PACKAGES.map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import it in src/device and pass it in through AppDependencies.',
          })),
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: { __dirname: 'readonly', jest: 'readonly', afterEach: 'readonly' },
    },
  },
]);
