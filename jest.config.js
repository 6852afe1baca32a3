const { createTransform, moduleNameMapper, transformIgnorePatterns } = require('./jest.shared');

const engineProject = {
  displayName: 'engine',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{dev,modules,test/conformance,test/engine}/**/*.test.ts'],
  moduleNameMapper,
  transform: createTransform('android'),
  transformIgnorePatterns,
};

function createAppProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    setupFiles: ['<rootDir>/test/support/setup-react-native.js'],
    moduleNameMapper,
    transform: createTransform(platform),
    transformIgnorePatterns,
  };
}

// Feature code has no platform branches, so its other tests run under one preset only.
const BOTH_PLATFORM_TESTS = ['<rootDir>/{src/platform,src/ui,test/acceptance}/**/*.test.{ts,tsx}'];

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    engineProject,
    createAppProject('ios', [...BOTH_PLATFORM_TESTS, '<rootDir>/src/**/*.test.{ts,tsx}']),
    createAppProject('android', BOTH_PLATFORM_TESTS),
  ],
};
