import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const APP_FILES = ['frontend/**/*.js', 'dev/app/**/*.js'];

const DEV_IMPORTS = {
  regex: '(^|/)dev(/|$)',
  message: 'The source never imports dev/; an entry point hands stand-ins in.',
};

const FOREIGN_INTERNALS = {
  regex: '^\\.\\./[a-z]+/(?!service\\.js$)',
  message: 'A domain calls another domain through its service.js only.',
};

/** Forbids the imports that match `patterns` in `files`. The last matching entry applies. */
const restrictImports = (files, ...patterns) => ({
  files,
  ignores: ['*/test/**'],
  rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
});

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.data',
    'test-results',
    'frontend/android',
    'frontend/ios',
  ]),
  js.configs.recommended,
  { ignores: APP_FILES, languageOptions: { globals: globals.node } },
  {
    files: APP_FILES,
    extends: [expoConfig],
    // These rules parse every imported package, which takes minutes. knip and Metro check imports.
    rules: {
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['frontend/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['test/**/*.js', 'bench/**/*.js'],
    languageOptions: { globals: globals.browser },
    // Playwright reads a fixture's dependencies from its destructured first parameter.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 350],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['frontend/src/**/*.js'],
    rules: {
      'no-restricted-globals': ['error', 'fetch', '__DEV__', 'window', 'document'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]',
          message: 'Take colours from the theme.',
        },
        {
          selector: 'Literal[value="web"]',
          message: 'The app is written for phones; browser stand-ins live in dev/.',
        },
      ],
    },
  },
  restrictImports(['{backend,common,frontend}/**/*.js']),
  restrictImports(['frontend/src/{screens,components,navigation}/**/*.js'], {
    regex: '(/api/|^axios$)',
    message: 'Screens and components reach the API through hooks.',
  }),
  restrictImports(['frontend/src/{api,hooks,offline}/**/*.js'], {
    regex: '/(screens|components)/',
    message: 'The data layer does not import the UI.',
  }),
  restrictImports(['backend/src/platform/**/*.js'], {
    regex: '/apps/',
    message: 'platform/ knows no domain.',
  }),
  restrictImports(['backend/src/apps/*/*.js'], FOREIGN_INTERNALS),
  restrictImports(['backend/src/apps/*/{routes,*Routes}.js'], FOREIGN_INTERNALS, {
    regex: '[qQ]ueries\\.js$',
    message: 'A route calls the service, not its queries.',
  }),
);
