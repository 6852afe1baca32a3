import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import serveStatic from 'serve-static';

export interface RunningServer {
  port: number;
  close(): Promise<void>;
}

/** Listens on loopback. Port 0 selects a free port. */
export async function startHttpServer(
  port: number,
  handleRequest: RequestListener,
): Promise<RunningServer & { httpServer: Server }> {
  const httpServer = createServer(handleRequest);
  await once(httpServer.listen(port, '127.0.0.1'), 'listening');
  return {
    httpServer,
    port: (httpServer.address() as AddressInfo).port,
    async close() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}

export function createStaticHandler(rootDirectory: string): RequestListener {
  const serveFile = serveStatic(rootDirectory);
  return (request, response) => {
    serveFile(request, response, () => response.writeHead(404).end('Not found'));
  };
}
