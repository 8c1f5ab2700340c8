import js from '@eslint/js';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'tests/**'];
const APP_LAYERS = ['app', 'screens', 'widgets', 'features', 'shared'];

const refuseImports = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          { name: 'lucide-react-native', message: 'Import icons singly.', allowTypeImports: true },
        ],
        patterns: [
          {
            regex: '^[./]+/(dev|tests|bench)/',
            message: 'Shipped code works without this folder.',
          },
          ...patterns,
        ],
      },
    ],
  },
});

const refuseFolders = folders => ({
  regex: `^(\\.\\./)+(${folders.join('|')})/`,
  message: `Imports point down: ${APP_LAYERS.join(' → ')} → domain, and server → domain.`,
});

const notInHermes = { message: "Hermes, the phone's JavaScript engine, lacks this." };

export default defineConfig(
  { ignores: ['android', 'ios', 'build', 'coverage', 'vendor'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'id-length': ['error', { exceptions: ['t', 'x', 'y', '_'], properties: 'never' }],
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['src/**', 'dev/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  APP_LAYERS.map((layer, depth) =>
    refuseImports([`src/${layer}/**`], refuseFolders(['server', ...APP_LAYERS.slice(0, depth)])),
  ),
  refuseImports(['domain/**'], refuseFolders(['src', 'server'])),
  refuseImports(['server/**'], refuseFolders(['src'])),
  refuseImports(['index.js']),
  {
    files: ['src/**', 'domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'TextDecoder', 'crypto'].map(name => ({ name, ...notInHermes })),
      ],
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale', 'supportedValuesOf'].map(
          property => ({ object: 'Intl', property, ...notInHermes }),
        ),
        ...['toSorted', 'formatRange', 'groupBy'].map(property => ({ property, ...notInHermes })),
      ],
    },
  },
  {
    files: TESTS,
    extends: [jest.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect', '*.untilGone'] }] },
  },
);
