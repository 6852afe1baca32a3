import { once } from 'node:events';
import net, { type AddressInfo, type Socket } from 'node:net';
import tls from 'node:tls';

import Bluebird from 'bluebird';

import type { Certificate } from './certificate';

const CONNECT_TIMEOUT_MS = 10_000;

/**
 * Accepts one passive data connection, with the interface that the commands of ftp-srv use. Its own
 * connector polls every 50 ms, and keeps the process alive for 30 s when a port stays unused.
 */
export class PassiveConnector {
  socket: Socket | null = null;

  private readonly server: net.Server;
  private readonly connection: Bluebird<Socket>;

  /** `certificate` is null for plain FTP. */
  constructor(certificate: Certificate | null) {
    const options = { pauseOnConnect: true, noDelay: true, allowHalfOpen: true };
    this.server = certificate
      ? tls.createServer({ ...certificate, ...options })
      : net.createServer(options);
    this.connection = new Bluebird((resolve) => {
      this.server.once(certificate ? 'secureConnection' : 'connection', (socket: Socket) => {
        this.socket = socket.on('error', () => socket.destroy());
        resolve(socket);
      });
    });
  }

  /** Resolves with the port. */
  async listen(address: string): Promise<number> {
    await once(this.server.listen(0, address), 'listening');
    return (this.server.address() as AddressInfo).port;
  }

  waitForConnection(): Bluebird<Socket> {
    return this.connection.timeout(CONNECT_TIMEOUT_MS);
  }

  end(): void {
    this.server.close();
    this.socket?.destroySoon();
    this.socket = null;
  }
}
