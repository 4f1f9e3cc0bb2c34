import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const APP_CODE = ['mobile/**/*.js', 'dev/browser/**/*.js'];
const TOOLS = ['dev', 'e2e', 'bench'];

const workspaces = (names) => ({
  regex: `^(@punchline/|(\\.\\./)+)(${names.join('|')})/`,
  message: 'Imports point one way: dev, e2e and bench to mobile and server, and those to rules.',
});
const deviceAdapters = {
  regex: '/device/',
  message: 'Only mobile/index.js imports device adapters. Call useServices().',
};
const forbidding = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'mobile/android', 'mobile/ios']),
  js.configs.recommended,
  { ignores: APP_CODE, languageOptions: { globals: globals.node } },
  {
    files: APP_CODE,
    extends: [expo],
    // Reading every package's source to check its exports would triple the time that lint takes.
    settings: { 'import/ignore': ['node_modules'] },
  },
  { files: ['mobile/test/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['e2e/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['rules/**'], rules: forbidding(workspaces([...TOOLS, 'mobile', 'server'])) },
  { files: ['server/src/**'], rules: forbidding(workspaces([...TOOLS, 'mobile'])) },
  { files: ['mobile/index.js'], rules: forbidding(workspaces([...TOOLS, 'server'])) },
  {
    files: ['mobile/App.js', 'mobile/src/**'],
    rules: forbidding(workspaces([...TOOLS, 'server']), deviceAdapters),
  },
  {
    files: ['mobile/src/**'],
    ignores: ['mobile/src/constants/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from the theme.',
        },
      ],
    },
  },
]);
