// Settings that jest.config.js and jest.native.config.js have in common.

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@engine$': '<rootDir>/modules/protocol-engine/src',
  '^@engine/(.*)$': '<rootDir>/modules/protocol-engine/src/$1',
  '^@modules/(.*)$': '<rootDir>/modules/$1',
};

/** Returns a Babel transform that compiles as Metro does for `platform`. */
function createTransform(platform) {
  return {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        presets: [require.resolve('expo/internal/babel-preset')],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'jest', platform },
      },
    ],
  };
}

/** Name prefixes of the packages that ship ES modules, Flow or TypeScript. */
const TRANSFORMED_PACKAGES = [
  '@exodus/bytes',
  '@expo',
  '@gorhom',
  '@noble',
  '@react-native',
  '@shopify/flash-list',
  'expo',
  'lucide-react-native',
  'nitro-core',
  'p-limit',
  'react-native',
  'standard-navigation',
  'tinybase',
  'yocto-queue',
];

const transformIgnorePatterns = [
  `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}|.*/node_modules/))`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

module.exports = { createTransform, moduleNameMapper, transformIgnorePatterns };
