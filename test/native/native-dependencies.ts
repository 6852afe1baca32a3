// Replaces test/support/test-dependencies.ts under jest.native.config.js.
export {
  createNativeFileAccess as createTestFileAccess,
  createNativeNetwork as createTestNetwork,
} from '@engine/native/hybrid-objects';
