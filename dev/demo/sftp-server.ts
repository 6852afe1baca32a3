import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';

import { Server, type Algorithms, type Connection, type ServerChannel } from 'ssh2';

import { generatePrivateKey } from '@engine/keys/generate-private-key';
import {
  createPacketSplitter,
  encodePacket,
  PacketType,
  SFTP_VERSION,
  type PacketReader,
} from '@engine/sftp/packets';
import { StatusCode } from '@engine/sftp/status';

import {
  createStatusReply,
  SftpFileSystem,
  type SftpOperation,
  type SftpReply,
} from './sftp-file-system';
import { createLoginHandler, type SftpLoginConfig } from './sftp-login';

export interface SftpServerConfig extends SftpLoginConfig {
  /** Clients see this directory as `/`. */
  rootDirectory: string;
  /** 0 selects a free port. */
  port: number;
  /** A result of `createHostKey`. Defaults to a new one. */
  hostKey?: string;
  algorithms?: Algorithms;
  /** When false, a rename over an existing name is refused. */
  hasPosixRename?: boolean;
  /** Text that precedes the SFTP handshake, as a talkative login script writes it. */
  shellOutput?: string;
  /** Lets a test delay, refuse or replace a request. A thrown errno becomes the reply's status. */
  interceptRequest?: (operation: SftpOperation) => SftpReply | void | Promise<SftpReply | void>;
}

export interface RunningSftpServer {
  port: number;
  /** Drops every connection and keeps listening. */
  disconnectClients(): void;
  close(): Promise<void>;
}

const POSIX_RENAME_FIELDS = [Buffer.from('posix-rename@openssh.com'), Buffer.from('1')];

/** Returns an Ed25519 private key in OpenSSH's format. */
export function createHostKey(): string {
  return generatePrivateKey('demo').privateKey;
}

/** Answers as OpenSSH does. */
function createErrorReply(error: unknown): SftpReply {
  const { code = '' } = error as NodeJS.ErrnoException;
  if (['ENOENT', 'ENOTDIR', 'ELOOP'].includes(code)) {
    return createStatusReply(StatusCode.NO_SUCH_FILE, 'No such file');
  }
  if (['EACCES', 'EPERM'].includes(code)) {
    return createStatusReply(StatusCode.PERMISSION_DENIED, 'Permission denied');
  }
  return createStatusReply(StatusCode.FAILURE, 'Failure');
}

function serveChannel(
  channel: ServerChannel,
  fileSystem: SftpFileSystem,
  config: SftpServerConfig,
): void {
  const { interceptRequest = (operation) => operation.run(), hasPosixRename = true } = config;

  async function runRequest(packet: PacketReader): Promise<SftpReply> {
    const reply = await interceptRequest(fileSystem.parseRequest(packet));
    return reply ?? createStatusReply(StatusCode.OK, 'Success');
  }

  async function answerPacket(packet: PacketReader): Promise<void> {
    if (packet.type === PacketType.INIT) {
      const extensions = hasPosixRename ? POSIX_RENAME_FIELDS : [];
      channel.write(encodePacket(PacketType.VERSION, [SFTP_VERSION, ...extensions]));
      return;
    }
    const requestId = packet.readUint32();
    const { type, fields } = await runRequest(packet).catch(createErrorReply);
    channel.write(encodePacket(type, [requestId, ...fields]));
  }

  const closeChannel = () => channel.close();
  const splitPackets = createPacketSplitter((packet) => {
    answerPacket(packet).catch(closeChannel);
  });
  if (config.shellOutput) channel.write(config.shellOutput);
  channel.on('data', splitPackets).on('error', closeChannel);
}

function serveConnection(connection: Connection, config: SftpServerConfig): void {
  const fileSystem = new SftpFileSystem(config.rootDirectory);
  connection
    .on('authentication', createLoginHandler(config))
    .on('session', (acceptSession) => {
      acceptSession().on('subsystem', (accept) => serveChannel(accept(), fileSystem, config));
    })
    .on('error', () => connection.end())
    .on('close', () => fileSystem.closeAllHandles());
}

export async function startSftpServer(config: SftpServerConfig): Promise<RunningSftpServer> {
  const { hostKey = createHostKey(), algorithms } = config;
  const sshServer = new Server({ hostKeys: [hostKey], algorithms }, (connection) =>
    serveConnection(connection, config),
  );
  const sockets = new Set<Socket>();
  const listener = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket.on('close', () => sockets.delete(socket)));
    sshServer.injectSocket(socket);
  });
  await once(listener.listen(config.port, '127.0.0.1'), 'listening');

  function disconnectClients(): void {
    for (const socket of sockets) socket.destroy();
  }

  return {
    port: (listener.address() as AddressInfo).port,
    disconnectClients,
    close() {
      disconnectClients();
      return new Promise((resolve) => listener.close(() => resolve()));
    },
  };
}
