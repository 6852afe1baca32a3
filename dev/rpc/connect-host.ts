import { newWebSocketRpcSession } from 'capnweb';

import type { Host } from '../host/create-host';
import { decodeValue } from './marshal';

const MAX_MESSAGE_LENGTH = 256 * 1024 * 1024;

/** Resolves with a proxy of the services that serve-host.ts provides at `hostUrl`. */
export async function connectHost(hostUrl: string): Promise<Host> {
  const server = newWebSocketRpcSession<{ launchApp(): Promise<unknown> }>(
    hostUrl.replace(/^http/, 'ws'),
    undefined,
    { limits: { maxMessageSize: MAX_MESSAGE_LENGTH } },
  );
  const host = decodeValue(await server.launchApp()) as Host;
  const getFileUri = (path: string) =>
    `${hostUrl}/files${path.split('/').map(encodeURIComponent).join('/')}`;
  return { ...host, fileSystem: { ...host.fileSystem, getFileUri } };
}
