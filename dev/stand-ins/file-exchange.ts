import type { FileExchange } from '@/platform/file-exchange';

import { pickFiles } from './pick-files';
import type { StandInContext } from './stand-in-context';

export function createFileExchangeStandIn(context: StandInContext): FileExchange {
  const { device } = context;
  return {
    pickDocuments: (options) => pickFiles(context, options),
    shareFile(path) {
      device.setState(({ sharedPaths }) => ({ sharedPaths: [...sharedPaths, path] }));
      return Promise.resolve();
    },
    takeIncomingFiles() {
      const { incomingFiles } = device.getState();
      device.setState({ incomingFiles: [] });
      return Promise.resolve(incomingFiles);
    },
    subscribeToIncomingFiles: (listener) =>
      device.subscribe(({ incomingFiles }, previous) => {
        if (incomingFiles.length > previous.incomingFiles.length) listener();
      }),
  };
}
