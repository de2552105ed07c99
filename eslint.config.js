import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';
import { ZONES } from './scripts/floors.js';

const notInHermes = (what) => ({ ...what, message: 'Hermes, the phones’ engine, lacks this.' });

const KEY_NAMES = '/^(queryKey|mutationKey|refreshes)$/';
const PLACES_OF_KEYS = [
  `Property[key.name=${KEY_NAMES}]`,
  `VariableDeclarator[id.name=${KEY_NAMES}]`,
  'CallExpression[callee.name=/^(useRecord|usePages|useSearchPages|useDraft|pagedQuery)$/]',
  'CallExpression[callee.name=/^(editInPlace|applyLive|refetchLatest|invalidate)$/]',
  'CallExpression[callee.property.name=/^[gs]etQueryData$/]',
];
const BARE_QUERY_KEY = `:matches(${PLACES_OF_KEYS.join(', ')}) > ArrayExpression`;

export default defineConfig([
  globalIgnores(['Mobile/dist', 'Mobile/dist-native', 'Mobile/.expo', '.data']),
  js.configs.recommended,
  { files: ['Mobile/**'], extends: [expo] },
  {
    files: ['**/*.js'],
    ignores: ['Rules/**', 'Mobile/src/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['Rules/test/**'], languageOptions: { globals: globals.node } },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  { files: ['Mobile/public/**'], languageOptions: { globals: globals.serviceworker } },
  { files: ['Mobile/test/**'], languageOptions: { globals: globals.jest } },
  {
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  // Expo's config has the same plugin for the app.
  { files: ['Server/**', 'Rules/**'], plugins: { import: importPlugin } },
  {
    files: ['Server/**', 'Rules/**', 'Mobile/src/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: ZONES }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['Rules/**', 'Mobile/src/**'],
    ignores: ['Rules/test/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[value=" "]',
          message: 'A browser ignores a stray space outside Text, but a phone crashes on it.',
        },
        { selector: BARE_QUERY_KEY, message: 'Take query keys from services/queryKeys.js.' },
      ],
      'no-restricted-properties': [
        'error',
        notInHermes({ property: 'toSorted' }),
        notInHermes({ object: 'Object', property: 'groupBy' }),
        notInHermes({ object: 'Map', property: 'groupBy' }),
        notInHermes({ object: 'crypto', property: 'randomUUID' }),
        notInHermes({ object: 'Intl', property: 'RelativeTimeFormat' }),
        notInHermes({ object: 'Intl', property: 'PluralRules' }),
        notInHermes({ object: 'Intl', property: 'ListFormat' }),
      ],
    },
  },
]);
