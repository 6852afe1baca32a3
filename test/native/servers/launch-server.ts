import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import type { SessionOptions } from '@engine';

import { type PortBlock, reservePortBlock } from './port-block';
import {
  IS_ROOT,
  PASSWORD,
  SERVER_ACCOUNT,
  transferOwnership,
  USERNAME,
  Workspace,
} from './workspace';

const START_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 20;
const TCP_STATE_LISTEN = '0A';

export interface RealServer {
  sessionOptions: SessionOptions;
  /** The served directory on disk. */
  rootDirectory: string;
  /** The path of `rootDirectory` as a client sees it. */
  remoteRoot: string;
  passivePorts: PortBlock['passivePorts'];
  /** Gives the files that the test created in `rootDirectory` to the server's account. */
  transferOwnership(): void;
  stop(): Promise<void>;
}

interface ServerDefinition {
  /** The absolute path of a program that stays in the foreground, and its arguments. */
  command: string[];
  environment?: Record<string, string>;
  sessionOptions: Partial<SessionOptions> & Pick<SessionOptions, 'protocol'>;
  /** The server starts as root, and confines a client to `rootDirectory`. */
  isChrooted?: boolean;
}

// A probe connection would count towards a server's connection limit.
function isListening(port: number) {
  const address = `0100007F:${port.toString(16).toUpperCase().padStart(4, '0')}`;
  const socketTable = fs.readFileSync('/proc/net/tcp', 'utf8');
  return socketTable.includes(`${address} 00000000:0000 ${TCP_STATE_LISTEN}`);
}

function isRunning(daemon: ChildProcess) {
  return daemon.exitCode === null && daemon.signalCode === null;
}

function spawnDaemon({ command, environment, isChrooted }: ServerDefinition, logPath: string) {
  if (!fs.existsSync(command[0])) throw new Error(`${command[0]} is missing; .ci/run installs it`);
  const { uid, gid } = SERVER_ACCOUNT;
  const accountFlags =
    IS_ROOT && !isChrooted ? [`--reuid=${uid}`, `--regid=${gid}`, '--clear-groups'] : [];
  const log = fs.openSync(logPath, 'w');
  // --pdeathsig ends the daemon when the test process dies without calling `stop`.
  const daemon = spawn('setpriv', [...accountFlags, '--pdeathsig=KILL', ...command], {
    detached: true,
    env: { ...process.env, ...environment },
    stdio: ['ignore', log, log],
  });
  fs.closeSync(log);
  return daemon;
}

/** Starts the server that `defineServer` configures, and waits until it listens on loopback. */
export async function launchServer(
  defineServer: (workspace: Workspace, ports: PortBlock) => ServerDefinition,
): Promise<RealServer> {
  const ports = await reservePortBlock();
  const workspace = new Workspace();
  const definition = defineServer(workspace, ports);
  transferOwnership(definition.isChrooted ? workspace.rootDirectory : workspace.directory);
  const logPath = workspace.getPath('server.log');
  const daemon = spawnDaemon(definition, logPath);

  async function stopServer() {
    if (isRunning(daemon)) {
      process.kill(-daemon.pid!, 'SIGKILL');
      await once(daemon, 'exit');
    }
    ports.release();
    workspace.remove();
  }

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!isListening(ports.controlPort)) {
    if (!isRunning(daemon) || Date.now() > deadline) {
      const log = fs.readFileSync(logPath, 'utf8');
      await stopServer();
      throw new Error(`${definition.command[0]} did not start: ${log}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }

  return {
    sessionOptions: {
      host: '127.0.0.1',
      port: ports.controlPort,
      username: USERNAME,
      password: PASSWORD,
      passive: true,
      compression: false,
      encoding: 'utf-8',
      ...definition.sessionOptions,
    },
    rootDirectory: workspace.rootDirectory,
    remoteRoot: definition.isChrooted ? '/' : workspace.rootDirectory,
    passivePorts: ports.passivePorts,
    transferOwnership: () => transferOwnership(workspace.rootDirectory),
    stop: stopServer,
  };
}
