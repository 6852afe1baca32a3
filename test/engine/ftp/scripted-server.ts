// A small FTP server whose every reply a test can replace, for behavior that no real server shows.
import { once } from 'node:events';
import net, { type AddressInfo, type Socket } from 'node:net';
import tls from 'node:tls';

import type { Certificate } from '../../../dev/demo/certificate';

type CommandHandler = (client: ScriptedClient, argument: string) => unknown;

export interface ServerScript {
  host?: string;
  /** Enables AUTH TLS. */
  certificate?: Certificate;
  /** The certificate of data connections. Defaults to `certificate`. */
  dataCertificate?: Certificate;
  /** By verb. `greeting` runs on connection. A string is sent as the reply. */
  handlers?: Record<string, CommandHandler | string>;
}

export const FILE_CONTENT = '0123456789';
export const LISTING = `-rw-r--r-- 1 web web 10 Mar  4  2020 index.html\r\n`;

const DEFAULT_HANDLERS: Record<string, CommandHandler | string> = {
  greeting: '220 Ready',
  AUTH: (client) => client.startTls(),
  USER: '331 Password required',
  PASS: '230 Logged in',
  PBSZ: '200 OK',
  PROT: '200 OK',
  PWD: '257 "/"',
  TYPE: '200 OK',
  CWD: '250 OK',
  MKD: '257 Created',
  DELE: '250 Deleted',
  SIZE: `213 ${FILE_CONTENT.length}`,
  EPSV: async (client) => client.reply(`229 Passive (|||${await client.listenForData()}|)`),
  PASV: async (client) => client.replyToPasv('127.0.0.1'),
  LIST: (client) => client.sendData(LISTING),
  RETR: (client) => client.sendData(FILE_CONTENT),
  STOR: (client) => client.receiveData(),
};

export class ScriptedClient {
  /** Commands that have arrived and wait for the current one to finish. */
  readonly queuedLines: string[] = [];
  dataSocket!: Promise<Socket>;

  private isBusy = false;

  constructor(
    private readonly server: ScriptedServer,
    public socket: Socket,
    /** 0 for the server's first connection. */
    readonly index: number,
  ) {
    this.readCommands();
    this.queuedLines.push('greeting');
    this.runCommands();
  }

  reply(text: string) {
    this.socket.write(`${text}\r\n`);
  }

  startTls() {
    const { certificate } = this.server.script;
    if (!certificate) return this.reply('502 Not implemented');
    this.reply('234 Proceed');
    this.socket = this.server.wrapInTls(this.socket.removeAllListeners('data'), certificate);
    this.readCommands();
  }

  /** Resolves with the port. */
  async listenForData() {
    const listener = await this.server.createListener();
    this.dataSocket = new Promise((resolve) => listener.once('connection', resolve));
    return (listener.address() as AddressInfo).port;
  }

  async replyToPasv(address: string) {
    const port = await this.listenForData();
    this.reply(`227 Passive (${address.replaceAll('.', ',')},${port >> 8},${port & 0xff})`);
  }

  async startTransfer() {
    const socket = await this.dataSocket;
    this.reply('150 Opening data connection');
    const { certificate, dataCertificate = certificate } = this.server.script;
    return dataCertificate ? this.server.wrapInTls(socket, dataCertificate) : socket;
  }

  /** A `finalReply` of null is never sent. */
  async sendData(data: string | Buffer, finalReply: string | null = '226 Done') {
    const socket = await this.startTransfer();
    await new Promise((resolve) => socket.resume().end(data).once('close', resolve));
    if (finalReply) this.reply(finalReply);
  }

  async receiveData(finalReply: string | null = '226 Done') {
    const socket = await this.startTransfer();
    const chunks: Buffer[] = [];
    await new Promise((resolve) =>
      socket.on('data', (chunk) => chunks.push(chunk)).once('close', resolve),
    );
    this.server.uploads.push(Buffer.concat(chunks));
    if (finalReply) this.reply(finalReply);
  }

  private readCommands() {
    let partialLine = '';
    this.socket.on('data', (chunk) => {
      const lines = (partialLine + chunk.toString('latin1')).split('\r\n');
      partialLine = lines.pop()!;
      this.server.commands.push(...lines);
      this.queuedLines.push(...lines);
      this.runCommands();
    });
  }

  private async runCommands() {
    if (this.isBusy) return;
    this.isBusy = true;
    while (this.queuedLines.length > 0 && !this.socket.destroyed) {
      const [verb, ...words] = this.queuedLines.shift()!.split(' ');
      const handler = this.server.script.handlers?.[verb] ?? DEFAULT_HANDLERS[verb];
      if (typeof handler === 'function') await handler(this, words.join(' '));
      else this.reply(handler ?? '502 Not implemented');
    }
    this.isBusy = false;
  }
}

export class ScriptedServer {
  port = 0;
  /** Every command of every connection, with each byte as one Latin-1 character. */
  readonly commands: string[] = [];
  readonly uploads: Buffer[] = [];
  readonly clients: ScriptedClient[] = [];

  private readonly listeners: net.Server[] = [];
  private readonly sockets: Socket[] = [];

  constructor(readonly script: ServerScript) {}

  async start() {
    const listener = await this.createListener();
    listener.on('connection', (socket) => {
      this.clients.push(new ScriptedClient(this, socket, this.clients.length));
    });
    this.port = (listener.address() as AddressInfo).port;
  }

  async createListener() {
    const listener = net.createServer({ noDelay: true }, (socket) => this.trackSocket(socket));
    this.listeners.push(listener.unref());
    await once(listener.listen(0, this.script.host ?? '127.0.0.1'), 'listening');
    return listener;
  }

  wrapInTls(socket: Socket, certificate: Certificate) {
    return this.trackSocket(new tls.TLSSocket(socket, { isServer: true, ...certificate }));
  }

  countCommands(verb: string) {
    return this.commands.filter((command) => command.split(' ')[0] === verb).length;
  }

  close() {
    for (const listener of this.listeners) listener.close();
    for (const socket of this.sockets) socket.destroy();
  }

  private trackSocket(socket: Socket) {
    this.sockets.push(socket);
    return socket.on('error', () => socket.destroy());
  }
}
