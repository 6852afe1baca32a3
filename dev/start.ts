// `npm run dev`: the demo servers, the Node host and the preview. `--empty` starts a fresh app.
import { spawn } from 'node:child_process';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { startDemoServers } from './demo/demo-servers';
import type { DemoSite } from './demo/demo-sites';
import { startHttpServer } from './http-server';
import { PORTS } from './ports';
import { serveHost } from './rpc/serve-host';

const DATA_DIRECTORY = path.join(__dirname, '.data');

async function assertPortsAreFree() {
  for (const [serverName, port] of Object.entries(PORTS)) {
    const probe = await startHttpServer(port, () => {}).catch(() => {
      throw new Error(
        `Port ${port} (${serverName}) is in use. Stop the program that listens on it, or change it in dev/ports.ts.`,
      );
    });
    await probe.close();
  }
}

function printLogins(sites: DemoSite[]) {
  const [{ username, password, startPath, webRootUrl }] = sites;
  console.log(`App: http://localhost:${PORTS.preview}`);
  console.log(`Demo servers on 127.0.0.1, login ${username} / ${password}:`);
  for (const { protocol, port } of sites) console.log(`  ${protocol.padEnd(14)} port ${port}`);
  console.log(`Start path ${startPath}, web root ${webRootUrl}\n`);
}

function startPreview() {
  const expoArguments = ['start', __dirname, '--web', '--localhost', '--port', `${PORTS.preview}`];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  // The other servers run in this process, so they end with it.
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('exit', () => expo.kill());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
}

async function main() {
  const { values } = parseArgs({ options: { empty: { type: 'boolean' } } });
  await assertPortsAreFree();

  const dataDirectory = path.join(DATA_DIRECTORY, values.empty ? 'empty-phone' : 'phone');
  if (values.empty) rmSync(dataDirectory, { recursive: true, force: true });
  const { sites } = await startDemoServers({
    serverDirectory: path.join(DATA_DIRECTORY, 'servers'),
    protocols: ['sftp', 'ftps_explicit', 'ftp', 'ftps_implicit'],
    ports: PORTS,
  });
  await serveHost({
    port: PORTS.host,
    dataDirectory,
    demoSites: values.empty ? [] : sites,
    allowedOrigins: [`http://localhost:${PORTS.preview}`, `http://127.0.0.1:${PORTS.preview}`],
  });
  printLogins(sites);
  startPreview();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
