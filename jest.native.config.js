// Runs the shipped C++, quick-crypto and polyfills in Node. test/native/run builds the addon first.
const { createTransform, moduleNameMapper, transformIgnorePatterns } = require('./jest.shared');

module.exports = {
  testEnvironment: '<rootDir>/test/native/environment.js',
  setupFiles: ['<rootDir>/test/native/setup.js'],
  testMatch: ['<rootDir>/test/{native,engine/contract}/**/*.test.ts'],
  testTimeout: 60_000,
  moduleNameMapper: {
    '/test-dependencies$': '<rootDir>/test/native/native-dependencies.ts',
    ...moduleNameMapper,
  },
  transform: createTransform('android'),
  transformIgnorePatterns,
};
