// jest.native.config.js maps this module to test/native/native-dependencies.ts, so that one test file
// runs on the Node implementations under `npm test` and on the C++ under `npm run test:native`.
export { createNodeFileAccess as createTestFileAccess } from '../../dev/node/file-access';
export { createNodeNetwork as createTestNetwork } from '../../dev/node/network';
