import { newWebSocketRpcSession } from 'capnweb';
import type { IncomingMessage, ServerResponse } from 'node:http';
import serveStatic from 'serve-static';
import { WebSocket as NodeWebSocket, WebSocketServer } from 'ws';

import type { DemoSite } from '../demo/demo-sites';
import { startLaunch, type HostLaunch } from '../host/host-launch';
import { startHttpServer, type RunningServer } from '../http-server';
import { encodeValue } from './marshal';

// capnweb reads the global WebSocket, which Node 20 does not define.
Object.assign(globalThis, { WebSocket: NodeWebSocket });

interface HostServerOptions {
  port: number;
  dataDirectory: string;
  demoSites: DemoSite[];
  /** Origins of the preview page. Every other web page is refused. */
  allowedOrigins: string[];
}

/** Serves the host's services over a WebSocket, and the app's files under `/files`. */
export async function serveHost(options: HostServerOptions): Promise<RunningServer> {
  const { dataDirectory, allowedOrigins } = options;
  const filesPrefix = `/files${encodeURI(dataDirectory)}/`;
  const serveFile = serveStatic(dataDirectory, { dotfiles: 'allow', index: false });

  function handleRequest(request: IncomingMessage, response: ServerResponse) {
    const refuseRequest = () => response.writeHead(404).end();
    const pageOrigin = allowedOrigins.find((it) => request.headers.referer?.startsWith(`${it}/`));
    if (!pageOrigin || !request.url?.startsWith(filesPrefix)) return void refuseRequest();
    request.url = request.url.slice(filesPrefix.length - 1);
    response.setHeader('Access-Control-Allow-Origin', pageOrigin);
    serveFile(request, response, refuseRequest);
  }

  const server = await startHttpServer(options.port, handleRequest);
  const webSockets = new WebSocketServer({
    server: server.httpServer,
    verifyClient: ({ origin }: { origin: string }) => allowedOrigins.includes(origin),
  });

  // The simulated phone runs one app at a time, so a new page ends the launch of the previous one.
  let launch: HostLaunch | undefined;
  webSockets.on('connection', (socket) => {
    for (const other of webSockets.clients) if (other !== socket) other.terminate();
    const launchApp = async () => {
      await launch?.endLaunch();
      launch = await startLaunch(dataDirectory, options.demoSites);
      return launch.host;
    };
    newWebSocketRpcSession(socket as unknown as WebSocket, encodeValue({ launchApp }));
  });

  return {
    port: server.port,
    async close() {
      for (const socket of webSockets.clients) socket.terminate();
      await launch?.endLaunch();
      await server.close();
    },
  };
}
