const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

/** From the top layer down. A layer imports only itself and lower layers. */
const LAYERS = [
  ['adapters'],
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['contexts'],
  ['services'],
  ['utils', 'constants', 'config', 'types'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories,
  from: LAYERS.slice(0, index + 1).flat(),
}));

module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/.expo', 'test-results', 'types/api.generated.ts'] },
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'never' }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: 'App.tsx', from: 'adapters' },
            {
              target: [...LAYERS.flat(), 'App.tsx', 'index.ts'],
              from: ['dev', 'tests', 'e2e', 'server'],
            },
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import date-fns/<function>: Metro bundles the whole index.' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  // These scripts run in Node, where Metro does not inline environment variables.
  { files: ['dev/scripts/**'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  // Playwright requires a fixture's first parameter to be an object pattern, even an empty one.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
]);
