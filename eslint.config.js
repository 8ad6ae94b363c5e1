import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const APP_NAMES = ['api', 'mobile', 'portal'];

// Imports point one way: benchmarks, tests → dev → apps → client, domain → contracts.
const RESTRICTED_IMPORT_ZONES = [
  { target: ['apps', 'packages', 'dev'], from: ['tests', 'benchmarks'] },
  { target: ['apps', 'packages'], from: 'dev' },
  { target: 'packages', from: 'apps' },
  { target: 'packages/contracts', from: ['packages/domain', 'packages/client'] },
  { target: 'packages/domain', from: 'packages/client' },
  ...APP_NAMES.map((name) => ({ target: `apps/${name}`, from: 'apps', except: [name] })),
];

const DEVICE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'expo-file-system',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-local-authentication',
  'expo-notifications',
  'expo-secure-store',
  'react-native-health',
  'react-native-health-connect',
  'react-native-passkeys',
];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '*/mobile/{ios,android}',
    'test-results',
    'playwright-report',
  ]),
  js.configs.recommended,
  tseslint.configs.strictTypeChecked,
  {
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.js'] })],
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-nested-ternary': 'error',
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: RESTRICTED_IMPORT_ZONES },
      ],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      // Nest declares its options as a class and expects an object literal.
      '@typescript-eslint/no-unsafe-class-instance-assignment': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['apps/{mobile,portal}/**', 'dev/mobile/**', 'dev/fakes/mobile/**'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['apps/mobile/**'],
    ignores: ['apps/mobile/src/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: DEVICE_LIBRARIES, message: 'Use its adapter from src/device.' }] },
      ],
    },
  },
  {
    // Tests, benchmarks and tool configuration are linted but not type-checked.
    files: [
      '{tests,benchmarks}/**',
      '**/*.test.{ts,tsx}',
      '**/*.{js,cjs,mjs}',
      'apps/{api,portal}/*.config.ts',
    ],
    extends: [tseslint.configs.disableTypeChecked],
    rules: {
      'no-undef': 'off',
      '@typescript-eslint/explicit-function-return-type': 'off',
    },
  },
  {
    // Expo loads config plugins as CommonJS.
    files: ['*/mobile/**/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
