const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'test-support/**', 'playwright.config.ts'];

const featureZones = readdirSync(`${__dirname}/src/features`).map((feature) => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [`./${feature}`],
  message: 'A feature reaches another only by navigating to its routes.',
}));

const layerZones = [
  { target: ['src', 'index.ts', 'modules'], from: ['dev', 'e2e', 'test-support'] },
  { target: 'src/design-system', from: ['src/services', 'src/components', 'src/features', 'src/navigation'] },
  { target: 'src/services', from: ['src/components', 'src/features', 'src/navigation'] },
  { target: 'src/components', from: ['src/features', 'src/navigation'] },
];

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'android', 'ios', 'src/services/api/schema.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // tsc checks these, and the plugin's versions parse all of node_modules.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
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
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strict],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones] }],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>; the root import bundles every icon.',
            },
            { name: 'react-native', importNames: ['Alert'], message: 'Use ConfirmSheet.' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'accessibilityHint',
              'accessibilityLabel',
              'aria-label',
              'hint',
              'label',
              'message',
              'placeholder',
              'title',
            ],
          },
        },
      ],
    },
  },
]);
