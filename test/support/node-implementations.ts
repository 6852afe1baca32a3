// jest.native.config.js maps this module to test/native/native-implementations.ts, so that one test
// file runs on Node's APIs under `npm test` and on the shipped C++ under `npm run test:native`.
export { deriveArgon2Key } from '../../dev/node/argon2';
export { createNodeFileAccess as createTestFileAccess } from '../../dev/node/file-access';
export { createNodeNetwork as createTestNetwork } from '../../dev/node/network';
