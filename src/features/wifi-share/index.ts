export { WifiShareProvider } from './wifi-share-provider';
export { WifiShareScreen } from './wifi-share-screen';
