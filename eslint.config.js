const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const SHIPPED_SOURCE = ['./index.ts', './src', './packages', './functions', './scripts'];
const REACT_LAYERS = ['./src/screens', './src/components', './src/navigation', './src/hooks', './src/context'];

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', 'functions/lib', 'dev/functions/lib', 'coverage', 'ios', 'android']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  // A Jest mock factory cannot use an import.
  { files: ['test/**', 'bench/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      // These rules parse every imported package to repeat what the compiler checks.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: SHIPPED_SOURCE, from: ['./dev', './test', './bench'] },
            { target: './packages', from: ['./src', './functions'] },
            { target: './functions', from: './src' },
            { target: './src', from: './functions' },
            { target: ['./src/api-client', './src/utils'], from: './src/services' },
            { target: ['./src/api-client', './src/services'], from: [...REACT_LAYERS, './src/runtime'] },
            { target: ['./src/hooks', './src/context', './src/runtime'], from: ['./src/screens', './src/components'] },
            { target: './src/components', from: './src/screens' },
            {
              target: ['./src/screens', './src/components', './src/navigation'],
              from: ['./src/context/runtime-context.ts', './src/hooks/use-live-query.ts'],
              message: 'Reach the server through a hook in src/hooks.',
            },
            { target: [...REACT_LAYERS, './src/api-client', './src/services', './src/runtime'], from: './src/native' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'packages/domain/**/*.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'formatToParts', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'ListFormat', message: HERMES_MESSAGE },
        { object: 'crypto', property: 'randomUUID', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/api-client/**', 'src/native/firebase*', 'src/components/common/text.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'react-native', importNames: ['Text'], message: 'Use components/common/text.' },
            { name: 'date-fns', message: 'Import each function by path, or the whole package is bundled.' },
          ],
          patterns: [{ group: ['firebase/*'], message: 'Only src/api-client imports firebase.' }],
        },
      ],
    },
  },
]);
