import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const forbid = (...groups) => ({
  'no-restricted-imports': ['error', { patterns: groups }],
});
const tooling = {
  regex: '^(\\.\\.?/)+(dev|test|bench)/',
  message: 'Shipped code works with the tooling deleted.',
};
const firebase = {
  regex: '^firebase',
  message: 'Only services touch Firebase.',
};
const react = { regex: '^react', message: 'The rules of trade are pure.' };
const upwards = folders => ({
  regex: `/(${folders})/`,
  message: 'Imports run pages → components → services.',
});

export default defineConfig([
  globalIgnores(['.local/', '**/.expo/', 'android/', 'ios/']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      // These cannot follow package exports; the bundles and the tests prove every import.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['index.js', 'App.js', 'src/**'], rules: forbid(tooling, firebase) },
  {
    files: ['src/components/**'],
    rules: forbid(tooling, firebase, upwards('pages')),
  },
  {
    files: ['src/services/**'],
    rules: forbid(tooling, upwards('pages|components')),
  },
  { files: ['functions/**'], rules: forbid(tooling) },
  { files: ['functions/rules/**'], rules: forbid(tooling, firebase, react) },
  {
    files: ['*.config.*', '{functions,dev,test,bench}/**'],
    languageOptions: { globals: globals.node },
    rules: {
      'expo/no-dynamic-env-var': 'off',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  { files: ['test/app/**'], languageOptions: { globals: globals.jest } },
]);
