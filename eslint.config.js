import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.spec.*', '**/test/**', 'e2e/**', 'bench/**'];

const NO_STAND_INS = {
  regex: '(^|/)(dev|test)/',
  message: 'The release must work with dev/ and test/ deleted.',
};
const NO_REACT = {
  regex: '^(react|expo|@expo|@tanstack)',
  message: 'This layer is plain TypeScript.',
};

/** Forbids `directories` from importing `upperLayers`. */
function restrictLayer(directories, upperLayers, ...extraPatterns) {
  const upwardImports = {
    regex: `/(${upperLayers.join('|')})/`,
    message: 'Imports run one way; see docs/architecture.md.',
  };
  return {
    files: directories.map((directory) => `apps/mobile/src/${directory}/**`),
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [NO_STAND_INS, upwardImports, ...extraPatterns] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'test-results/']),
  js.configs.recommended,
  expo,
  typescript.configs.recommended,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // Node does not support named imports from every CommonJS package.
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['\\.png$'] },
      ],
    },
  },
  {
    ignores: ['apps/mobile/**'],
    rules: {
      'expo/no-dynamic-env-var': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['**/src/**', 'apps/mobile/app/**', 'apps/mobile/*.tsx'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_STAND_INS] }] },
  },
  restrictLayer(
    ['components', 'i18n', 'theme'],
    ['features', 'providers', 'offline'],
  ),
  restrictLayer(['providers'], ['features']),
  restrictLayer(['offline'], ['features', 'providers', 'components'], NO_REACT),
  restrictLayer(
    ['api'],
    ['features', 'providers', 'components', 'offline'],
    NO_REACT,
  ),
  restrictLayer(
    ['services'],
    ['features', 'providers', 'components', 'offline'],
  ),
);
