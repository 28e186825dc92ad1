// Separate from the root configuration, because `npm test` must not need WebKitGTK.
module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/webkit/**/*.test.ts'],
  testTimeout: 60_000,
};
