// Runs the shipped C++, quick-crypto and polyfills in Node. test/native/run builds the addon first.
const { createTransform, moduleNameMapper, transformIgnorePatterns } = require('./jest.shared');

module.exports = {
  testEnvironment: '<rootDir>/test/native/environment.js',
  setupFiles: ['<rootDir>/test/native/setup.js'],
  testMatch: [
    '<rootDir>/test/native/**/*.test.ts',
    '<rootDir>/test/engine/{archive,contract,ftp,keys,share}/**/*.test.ts',
  ],
  // This file starts ftp-srv, which cannot load on the `fs` polyfill.
  testPathIgnorePatterns: ['<rootDir>/test/engine/ftp/tls.test.ts'],
  testTimeout: 60_000,
  moduleNameMapper: {
    '/node-implementations$': '<rootDir>/test/native/native-implementations.ts',
    // Metro never selects the package's `node` variants, which reject the Buffer polyfill.
    '^@exodus/bytes/(.*)$': '<rootDir>/node_modules/@exodus/bytes/$1',
    ...moduleNameMapper,
  },
  transform: createTransform('android'),
  transformIgnorePatterns,
};
