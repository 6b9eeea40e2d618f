import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';

/** Inside src/, a folder may import only from those after it. */
const LAYERS = [
  'app',
  'components',
  'hooks',
  'stores',
  'services',
  'catalogue',
  'i18n',
  'config',
  'utils',
  'types',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
  message: `Imports point down: ${LAYERS.join(' > ')}.`,
}));

const TESTS = ['test/**', '**/*.test.{ts,tsx}'];

export default defineConfig([
  globalIgnores(['.cache', '.expo', 'dist', 'out', 'ios', 'android', 'supabase/.temp']),
  expo,
  prettier,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // TypeScript checks these, without parsing every package a second time.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./src', './supabase', './art', './scripts'],
              from: ['./dev', './test'],
              message: 'The product must work with dev/ and test/ deleted.',
            },
            { target: ['./src', './supabase'], from: './art', message: 'art/ is never shipped.' },
          ],
        },
      ],
    },
  },
  {
    files: TESTS,
    rules: {
      'import/no-restricted-paths': 'off',
      // Playwright requires a destructuring pattern as a fixture's first parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/{app,components}/**'],
    ignores: ['src/components/ui/**', ...TESTS],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Alert', 'useWindowDimensions'],
          message: 'Alert does nothing in a browser: use ConfirmSheet. For sizes, use useViewport.',
        },
      ],
    },
  },
]);
