export { IncomingFilesReceiver } from './incoming-files-receiver';
export { LocalFilesScreen } from './local-files-screen';
