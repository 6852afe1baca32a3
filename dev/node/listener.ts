import type net from 'node:net';

import type { Listener, Socket } from '@engine/native/interfaces';

import { NodeSocket } from './socket';
import { waitForResult } from './wait-for-result';

export class NodeListener implements Listener {
  readonly port: number;

  private readonly closeController = new AbortController();
  private readonly backlog: Socket[] = [];
  private notify = () => {};

  /** `server` must be listening. */
  constructor(private readonly server: net.Server) {
    this.port = (server.address() as net.AddressInfo).port;
    server.on('connection', (socket) => {
      this.backlog.push(new NodeSocket(socket));
      this.notify();
    });
  }

  async acceptSocket(timeoutMs: number): Promise<Socket> {
    for (;;) {
      const socket = this.backlog.shift();
      if (socket) return socket;
      const connection = new Promise<void>((resolve) => (this.notify = resolve));
      await waitForResult(connection, timeoutMs, this.closeController.signal);
    }
  }

  close(): void {
    this.closeController.abort();
    this.server.close();
    for (const socket of this.backlog.splice(0)) socket.close();
  }
}
