module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/ios/*.test.ts'],
  globalSetup: '<rootDir>/test/ios/global-setup.ts',
  globalTeardown: '<rootDir>/test/ios/global-teardown.ts',
};
