export { listLocalEntries, useLocalEntries, type LocalEntry } from './local-entries';
export { getCollisionKey, type LocalLibrary } from './local-library';
export { LocalLibraryProvider, useLocalLibrary } from './local-library-provider';
