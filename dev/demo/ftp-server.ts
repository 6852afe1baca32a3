import type { AddressInfo, Server, Socket } from 'node:net';
import { StringDecoder } from 'node:string_decoder';

import { FtpSrv, type FtpConnection, type FtpServerOptions } from 'ftp-srv';

import { createCertificate, type Certificate } from './certificate';
import { formatListedFile, UnixFileSystem } from './ftp-file-system';
import { PassiveConnector } from './ftp-passive-connector';

export interface FtpServerConfig {
  protocol: 'ftp' | 'ftps_explicit' | 'ftps_implicit';
  rootDirectory: string;
  /** 0 selects a free port. */
  port: number;
  username: string;
  password: string;
  /** Defaults to a new self-signed certificate. */
  certificate?: Certificate;
  /** Returns the reply to send in place of running `line`, to simulate a server's refusal. */
  refuseCommand?: (line: string) => { code: number; text: string } | undefined;
}

export interface RunningFtpServer {
  port: number;
  close(): Promise<void>;
}

interface ParsedCommand {
  directive: string;
  arg: string | null;
  flags: string[];
}

/** The configuration with its default applied. `certificate` is null for plain FTP. */
interface CommandSettings extends Pick<FtpServerConfig, 'refuseCommand'> {
  certificate: Certificate | null;
}

/** Members that the type declarations of ftp-srv omit. */
interface Connection extends FtpConnection {
  commandSocket: Socket;
  authenticated?: boolean;
  connector: { end(): void };
  commands: {
    parse(line: string): ParsedCommand;
    handle(line: string): Promise<void>;
  };
}

const LOOPBACK_ADDRESS = '127.0.0.1';
const EXIT_SIGNALS = ['SIGTERM', 'SIGINT', 'SIGQUIT'] as const;

function ignoreMessage(): void {}

const silentLogger = {
  trace: ignoreMessage,
  debug: ignoreMessage,
  info: ignoreMessage,
  warn: ignoreMessage,
  error: ignoreMessage,
  child: (): object => silentLogger,
};

/** Keeps the argument verbatim. The parser of ftp-srv removes quotes and words such as `-x`. */
function parseCommand(line: string): ParsedCommand {
  const [verb, ...words] = line.split(' ');
  const directive = verb.toUpperCase();
  const hasFlags = ['LIST', 'STAT'].includes(directive) && words[0]?.startsWith('-');
  const argumentWords = hasFlags ? words.slice(1) : words;
  return { directive, arg: argumentWords.join(' ') || null, flags: [] };
}

async function enterPassiveMode(
  connection: Connection,
  directive: string,
  certificate: Certificate | null,
): Promise<void> {
  const connector = new PassiveConnector(connection.secure ? certificate : null);
  connection.connector.end();
  connection.connector = connector;
  const port = await connector.listen(LOOPBACK_ADDRESS);
  const address = `${LOOPBACK_ADDRESS.replaceAll('.', ',')},${port >> 8},${port & 0xff}`;
  if (directive === 'EPSV') await connection.reply(229, `Entering Passive Mode (|||${port}|)`);
  else await connection.reply(227, `Entering Passive Mode (${address})`);
}

async function runCommand(
  connection: Connection,
  line: string,
  settings: CommandSettings,
): Promise<void> {
  if (connection.commandSocket.destroyed) return;
  const refusal = settings.refuseCommand?.(line);
  const { directive } = parseCommand(line);
  const isPassiveCommand = connection.authenticated && ['EPSV', 'PASV'].includes(directive);
  if (refusal) await connection.reply(refusal.code, refusal.text);
  else if (isPassiveCommand) await enterPassiveMode(connection, directive, settings.certificate);
  else await connection.commands.handle(line);
}

/** ftp-srv runs commands from separate packets concurrently, which reorders their replies. */
function runCommandsInOrder(connection: Connection, settings: CommandSettings): void {
  const decoder = new StringDecoder('utf8');
  let partialLine = '';
  let lastCommand = Promise.resolve();
  connection.commands.parse = parseCommand;
  connection.commandSocket.setNoDelay(true).removeAllListeners('data');
  connection.commandSocket.on('data', (chunk: Buffer) => {
    const lines = (partialLine + decoder.write(chunk)).split('\r\n');
    partialLine = lines.pop() ?? '';
    for (const line of lines) {
      lastCommand = lastCommand
        .then(() => runCommand(connection, line, settings))
        .catch(() => void connection.commandSocket.destroy());
    }
  });
}

/** The constructor of ftp-srv installs signal handlers that exit the process; this removes them. */
function createServer(options: FtpServerOptions): FtpSrv & { server: Server } {
  const server = new FtpSrv(options);
  for (const signal of EXIT_SIGNALS) {
    const handler = process.listeners(signal).at(-1);
    if (handler) process.removeListener(signal, handler);
  }
  return server as FtpSrv & { server: Server };
}

export async function startFtpServer(config: FtpServerConfig): Promise<RunningFtpServer> {
  const scheme = config.protocol === 'ftps_implicit' ? 'ftps' : 'ftp';
  const certificate =
    config.protocol === 'ftp' ? null : (config.certificate ?? createCertificate());
  const ftpServer = createServer({
    url: `${scheme}://${LOOPBACK_ADDRESS}:${config.port}`,
    tls: certificate ?? false,
    file_format: formatListedFile as unknown as FtpServerOptions['file_format'],
    log: silentLogger,
  });
  ftpServer.addListener('connect', ({ connection }: { connection: Connection }) =>
    runCommandsInOrder(connection, { certificate, refuseCommand: config.refuseCommand }),
  );
  ftpServer.on('login', ({ connection, username, password }, resolve, reject) => {
    if (username !== config.username || password !== config.password) {
      reject(new Error('Login incorrect.'));
      return;
    }
    resolve({ fs: new UnixFileSystem(connection, { root: config.rootDirectory, cwd: '/' }) });
  });

  await ftpServer.listen();
  return {
    port: (ftpServer.server.address() as AddressInfo).port,
    close: async () => {
      await ftpServer.close();
    },
  };
}
