import { builtinModules } from 'node:module';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const nodeBuiltIns = {
  group: ['node:*', ...builtinModules.map((name) => `/${name}`)],
  message: 'This code runs on the phone, which has no Node built-ins.',
};
const outsideWorkspace = {
  regex: '^(\\.\\./)+(apps|packages|core|drivers|operations|simulator|server|mobile)/src',
  message: 'Import another workspace by its package name.',
};

/** Lets the source under `folder` import only the listed workspaces. */
function layer(folder, allowed, { phone = false, ignores = [] } = {}) {
  const others = {
    regex: `^@modem/(?!(${allowed.join('|')})(/|$))`,
    message: `${folder} may import only: ${allowed.join(', ') || 'no other workspace'}.`,
  };
  return {
    files: [`${folder}/**/*.{ts,tsx}`],
    ignores,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [others, outsideWorkspace, ...(phone ? [nodeBuiltIns] : [])] },
      ],
      ...(phone && { 'no-restricted-globals': ['error', 'Buffer', 'crypto'] }),
    },
  };
}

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
  layer('packages/core/src', [], { phone: true }),
  layer('packages/drivers/src', ['core'], { phone: true }),
  layer('packages/operations/src', ['core', 'drivers'], { phone: true }),
  layer('packages/simulator/src', ['core', 'drivers', 'operations']),
  layer('apps/server/src', ['core', 'drivers', 'operations'], { ignores: ['**/demo/**'] }),
  layer('apps/mobile/src', ['core', 'drivers', 'operations'], { phone: true }),
  prettier,
);
