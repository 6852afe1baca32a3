// Replaces test/support/node-implementations.ts under jest.native.config.js.
export { deriveArgon2Key } from '@engine/keys/native-argon2';
export {
  createNativeFileAccess as createTestFileAccess,
  createNativeNetwork as createTestNetwork,
} from '@engine/native/hybrid-objects';
