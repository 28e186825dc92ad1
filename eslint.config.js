const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Imports run one way: extension and companion, to core, to engine. */
const IMPORT_ZONES = [
  { target: './src/engine', from: './src', except: ['./engine'] },
  { target: './src/core', from: './src', except: ['./core', './engine'] },
  { target: './src/extension', from: ['./src/companion', './src/app'] },
  { target: ['./src/companion', './src/app'], from: './src/extension' },
  { target: ['./src', './index.ts', './modules'], from: ['./dev', './test', './scripts'] },
];

module.exports = defineConfig([
  {
    ignores: [
      'build',
      'ios',
      '**/dist',
      '**/.expo',
      'targets/SafariExtension/assets',
      'dev/public/article',
    ],
  },
  expoConfig,
  {
    ignores: ['**/*.test.{ts,tsx}'],
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  },
  {
    // Expo's configuration does not list this extension.
    files: ['**/*.mts'],
    languageOptions: {
      parser: expoConfig.find(({ files }) => files?.includes('**/*.ts')).languageOptions.parser,
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
