import { once } from 'node:events';
import net from 'node:net';
import os from 'node:os';

import type { InterfaceAddress } from '@engine/native/Network.nitro';
import type { Listener, Network, Socket } from '@engine/native/interfaces';

import { NodeListener } from './listener';
import { NodeSocket } from './socket';
import { createSystemError, translateErrors } from './system-error';
import { waitForResult } from './wait-for-result';

async function connectSocket(host: string, port: number, timeoutMs: number): Promise<Socket> {
  // Node would connect to localhost.
  if (host === '') throw createSystemError('ENOTFOUND', 'host is empty');
  const socket = net.connect({ host, port, allowHalfOpen: true, autoSelectFamily: true });
  try {
    await waitForResult(once(socket, 'connect'), timeoutMs);
  } catch (error) {
    socket.destroy();
    throw error;
  }
  return new NodeSocket(socket);
}

async function createListener(address: string, port: number): Promise<Listener> {
  const server = net.createServer({ allowHalfOpen: true });
  await once(server.listen({ host: address, port, ipv6Only: true }), 'listening');
  return new NodeListener(server);
}

function getInterfaceAddresses(): InterfaceAddress[] {
  return Object.entries(os.networkInterfaces()).flatMap(([interfaceName, entries = []]) =>
    entries.map(({ address, family }) => ({ interfaceName, address, isIpv6: family === 'IPv6' })),
  );
}

/** Returns the engine's Network over `node:net` and `node:tls`. */
export function createNodeNetwork(): Network {
  return {
    connectSocket: (host, port, timeoutMs) =>
      translateErrors(() => connectSocket(host, port, timeoutMs)),
    createListener: (address, port) => translateErrors(() => createListener(address, port)),
    getInterfaceAddresses: () => Promise.resolve(getInterfaceAddresses()),
  };
}
