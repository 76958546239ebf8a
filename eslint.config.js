import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { phoneRules } from './eslint.phoneRules.js';

const TEST_FILES = ['**/*.test.js', '**/test/**'];

// The globals that React Native and Expo provide on a phone. Anything else is browser-only or Node-only.
const PHONE_GLOBALS = Object.fromEntries(
  [
    'AbortController',
    'cancelAnimationFrame',
    'clearInterval',
    'clearTimeout',
    'console',
    'fetch',
    'FormData',
    'performance',
    'process',
    'queueMicrotask',
    'requestAnimationFrame',
    'setInterval',
    'setTimeout',
    'TextDecoder',
    'TextEncoder',
    'URL',
    'URLSearchParams',
    'WebSocket',
  ].map((name) => [name, 'readonly']),
);

/** Imports run one way: dev → portal → mobile → core ← server ← dev. */
function restrictImports(workspace, forbiddenWorkspaces, forbiddenModules = []) {
  const names = forbiddenWorkspaces.join('|');
  const regex = [`^@roadtill/(${names})`, `^(\\.\\./)+(${names}|test|bench)/`, ...forbiddenModules].join('|');
  return {
    files: [`${workspace}/**/*.js`],
    ignores: [...TEST_FILES, '**/*.config.js'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex, message: `${workspace} must not depend on it.` }] }],
    },
  };
}

export default [
  { ignores: ['**/dist/', '**/.expo/', 'test-results/', 'screenshots/', 'mobile/android/', 'mobile/ios/'] },
  js.configs.recommended,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { import: importPlugin, react, 'react-hooks': reactHooks },
    settings: { react: { version: '19.2' }, 'import/ignore': ['node_modules/(?!@roadtill)'] },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-var': 'error',
      'object-shorthand': 'error',
      'prefer-const': 'error',
      'max-lines': ['error', 350],
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
    },
  },
  {
    files: ['mobile/**', 'portal/**', 'dev/**'],
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  { files: ['mobile/**'], languageOptions: { globals: PHONE_GLOBALS } },
  { files: ['core/src/**', 'mobile/src/**'], ignores: TEST_FILES, rules: phoneRules },
  {
    files: ['portal/**', 'dev/**', 'test/**', 'bench/**'],
    languageOptions: { globals: { ...globals.browser, process: 'readonly' } },
  },
  {
    files: ['server/**', 'dev/**', 'bench/**', '**/*.cjs', '**/*.config.js', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: ['mobile/**/*.test.js', 'mobile/test/**'], languageOptions: { globals: globals.jest } },
  restrictImports('core', ['server', 'mobile', 'portal', 'dev'], ['^node:', '^react', '^expo']),
  restrictImports('server', ['mobile', 'portal', 'dev']),
  restrictImports('mobile', ['server', 'portal', 'dev'], ['^node:', '^react-dom', '^react-native-web$']),
  restrictImports('portal', ['server', 'dev'], ['^node:']),
];
