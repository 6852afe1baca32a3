export { ListingSync } from './listings/listing-sync';
export { RemoteBrowserScreen } from './remote-browser-screen';
export { useRemoteDirectoryPicker } from './use-remote-directory-picker';
