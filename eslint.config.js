import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** Imports run down each list of folders and never back up, and never to the `outside` modules. */
const layered = (root, layers, outside) =>
  layers.map((layer, depth) => {
    const above = layers.slice(0, depth).flat().join('|');
    const patterns = [{ regex: outside, message: 'This part of the workspace may not depend on that one.' }];
    if (above) patterns.push({ regex: `^(@/|(\\.\\./)+)(${above})(/|$)`, message: 'Imports run down the layout.' });
    return {
      files: [layer].flat().map((folder) => `${root}/${folder}/**`),
      ignores: TESTS,
      rules: { 'no-restricted-imports': ['error', { patterns }] },
    };
  });

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'data/', 'test-results/']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['apps/mobile/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-globals': ['error', { name: 'Intl', message: 'Hermes has only part of Intl.' }],
    },
  },
  { files: ['apps/mobile/*.js', 'apps/mobile/test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  layered(
    'packages/core/src',
    ['report', 'guidance', 'contract', 'calculation', 'catalog', 'i18n'],
    '^(node:|react|expo|@footprint/)',
  ),
  layered(
    'apps/api/src',
    ['routes', 'controllers', 'services', 'providers', ['db', 'middleware']],
    '@footprint/mobile|/mobile/',
  ),
  layered('apps/mobile', ['app', 'components', 'store', 'lib', 'theme'], '^node:|@footprint/api|/api/src/'),
);
