const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');
const typescript = require('typescript-eslint');

const APP_LAYERS = ['app', 'components', 'hooks', 'services', 'constants', 'locales', 'domain'];

/** Lets the files of `folder` import, of this project's folders, only `allowed`. */
function layer(folder, allowed, packages = []) {
  const forbidden = [...APP_LAYERS, 'server', 'bench', 'scripts', '__tests__'].filter(
    (name) => name !== folder && !allowed.includes(name),
  );
  const patterns = [
    { regex: `^@/(${forbidden.join('|')})(/|$)`, message: `${folder} may import: ${allowed.join(', ') || 'itself'}.` },
    { regex: '^\\.\\./', message: 'Import from another folder through @/.' },
    ...packages,
  ];
  return { files: [`${folder}/**`], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const NO_NODE = { regex: '^node:', message: 'This code runs on phones.' };
const NO_REACT = { regex: '^(react|expo|@expo|@react)', message: 'This code runs without React or Expo.' };
const MISSING_IN_HERMES = 'Hermes lacks it.';

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'ios', 'android', '**/node_modules', 'expo-env.d.ts', 'nativewind-env.d.ts'] },
  expo,
  prettier,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      // tsc checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['__tests__/**', 'bench/peer/**'],
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['*.js', 'scripts/**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: APP_LAYERS.map((folder) => `${folder}/**`),
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: MISSING_IN_HERMES },
        { object: 'Object', property: 'groupBy', message: MISSING_IN_HERMES },
        { object: 'Map', property: 'groupBy', message: MISSING_IN_HERMES },
      ],
    },
  },
  layer('app', ['components', 'hooks', 'constants', 'locales', 'domain'], [NO_NODE]),
  layer('components', ['hooks', 'constants', 'domain'], [NO_NODE]),
  layer('hooks', ['services', 'constants', 'domain'], [NO_NODE]),
  layer('services', ['constants', 'domain'], [NO_NODE]),
  layer('locales', ['domain'], [NO_NODE]),
  layer('constants', [], [NO_NODE]),
  layer('domain', [], [NO_NODE, NO_REACT]),
  layer('server', ['domain'], [NO_REACT]),
]);
