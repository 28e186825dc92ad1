const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = 'immer|react-redux|uuid|@reduxjs|@noble|@scure';
const esModuleConfig = {
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
  ),
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...esModuleConfig,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src/{engine,core,extension},scripts,test/storage}/**/*.test.ts'],
    },
    {
      ...esModuleConfig,
      displayName: 'app',
      preset: 'jest-expo/ios',
      setupFiles: ['<rootDir>/test/support/setup-app.ts'],
      testMatch: ['<rootDir>/{src/companion,test/app,test/acceptance/app}/**/*.test.{ts,tsx}'],
    },
    {
      ...esModuleConfig,
      displayName: 'browser',
      testMatch: ['<rootDir>/test/{browser,acceptance/extension}/**/*.test.ts'],
    },
  ],
};
