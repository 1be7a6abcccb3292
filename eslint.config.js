const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A directory of src imports only from its own row and from later rows.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['queries', 'outbox'],
  ['stores'],
  ['api', 'services'],
  ['lib', 'i18n', 'theme'],
];

function createLayerConfig(directory, layerIndex) {
  const higherLayerPatterns = LAYERS.slice(0, layerIndex)
    .flat()
    .map((name) => ({
      regex: `^@/${name}/`,
      allowTypeImports: ['navigation', 'api'].includes(name),
      message: `src/${directory} must not import src/${name}.`,
    }));
  const patterns = [
    ...higherLayerPatterns,
    { regex: '^\\.\\./', message: 'Import from another directory through the @/ alias.' },
  ];
  if (directory === 'screens') {
    patterns.push({ regex: '^@/screens/', message: 'Screen areas must not import each other.' });
  }
  return {
    files: [`src/${directory}/**/*.{ts,tsx}`],
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['server', 'src/api/generated', '**/dist', '**/.expo', 'test-results']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'src/testing/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['**/dev', '**/dev/**'] }] },
  },
  LAYERS.flatMap((layer, index) => layer.map((directory) => createLayerConfig(directory, index))),
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
