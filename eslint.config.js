import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'apps/mobile/{android,ios}', 'test-results']),
  js.configs.recommended,
  { files: ['apps/mobile/**'], extends: [expo] },
  { files: ['**/*.{ts,tsx}'], ignores: ['apps/mobile/**'], extends: [ts.configs.recommended] },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['{e2e,bench}/**'], languageOptions: { globals: globals.browser } },
  { files: ['apps/mobile/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      'no-undef': 'off',
      'no-unused-vars': 'off',
      'no-redeclare': 'off',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['apps/mobile/**'],
    // tsc and Metro both check imports, and know the platform suffixes.
    rules: Object.fromEntries(
      ['no-unresolved', 'namespace', 'default', 'export', 'named', 'no-duplicates']
        .concat('no-named-as-default', 'no-named-as-default-member')
        .map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['{apps/mobile,packages/{core,drivers,operations}}/src/**/*.{ts,tsx}'],
    // A phone has neither. What may be imported is in .dependency-cruiser.mjs.
    rules: { 'no-restricted-globals': ['error', 'Buffer', 'crypto'] },
  },
  prettier,
);
