import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const GLOBAL_TIMERS = ['setTimeout', 'setInterval', 'setImmediate', 'requestAnimationFrame'];

const NODE_MODULES = ['node:*', '@pc-mouse-control/node-adapters/*'];
const REACT_MODULES = ['react', 'react-dom', 'react-native', 'react-native-*'];
const PHONE_NATIVE_MODULES = [
  'expo',
  'expo-crypto',
  'expo-haptics',
  'expo-keep-awake',
  'expo-modules-core',
  '@op-engineering/*',
  'react-native-keychain',
];
const PHONE_SOURCE = ['**/phone/**'];
const COMPANION_SOURCE = ['**/companion/**'];

function forbidImports(files, ignores, group) {
  return {
    files,
    ignores: [...TEST_FILES, ...ignores],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'phone/android/', 'screenshots/']),
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly', process: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['phone/**/*.{ts,tsx}', 'companion/ui/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['protocol/src/**/*.ts', 'presentation/src/**/*.ts', 'phone/src/**/*.ts', 'companion/src/features/**/*.ts'],
    ignores: [...TEST_FILES, 'phone/src/**/use-*.ts', '**/*.{worker,process}.ts'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...GLOBAL_TIMERS.map((name) => ({ name, message: 'Use the injected Scheduler.' })),
      ],
    },
  },
  forbidImports(
    ['protocol/src/**', 'presentation/src/**'],
    [],
    [...NODE_MODULES, ...REACT_MODULES, ...PHONE_SOURCE, ...COMPANION_SOURCE],
  ),
  forbidImports(
    ['phone/src/**'],
    ['phone/src/platform/android/**'],
    [...NODE_MODULES, ...PHONE_NATIVE_MODULES, ...COMPANION_SOURCE, '**/dev/**'],
  ),
  forbidImports(
    ['companion/{src,ui}/**'],
    ['companion/src/platform/{windows,x11}/**'],
    ['koffi', ...PHONE_SOURCE, '**/dev/**'],
  ),
);
