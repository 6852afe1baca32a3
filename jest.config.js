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

const SCREEN_AND_ADAPTER_TESTS = [
  '<rootDir>/{src,test/acceptance}/**/*.test.tsx',
  '<rootDir>/src/platform/native/**/*.test.ts',
];

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    engineProject,
    createAppProject('ios', [...SCREEN_AND_ADAPTER_TESTS, '<rootDir>/src/**/*.test.ts']),
    createAppProject('android', SCREEN_AND_ADAPTER_TESTS),
  ],
};
