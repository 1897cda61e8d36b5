const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];
const LAYERS = ['app', 'components', 'context', 'lib'];
const PRODUCTION_PATHS = [...LAYERS, 'constants', 'locales', 'modules', 'index.tsx', 'AppRoot.tsx'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
  message: `Imports run one way: ${LAYERS.join(' → ')}.`,
}));

const productionZone = {
  target: PRODUCTION_PATHS,
  from: ['dev', 'test', 'bench'],
  message: 'Production code must not import from dev/, test/ or bench/.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'screenshots', 'test-results']),
  expoConfig,
  {
    settings: {
      'import/internal-regex': '^@/',
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
    },
    rules: {
      curly: ['error', 'multi-line'],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['index', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, productionZone] }],
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '/engine/', message: 'Import the engine from @/lib/engine.' }] },
      ],
    },
  },
  {
    files: ['lib/engine/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(?!\\.|decimal\\.js$)', message: 'The engine imports only decimal.js.' },
          ],
        },
      ],
    },
  },
]);
