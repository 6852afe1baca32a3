import type { Network, Socket } from '@engine/native/interfaces';

const STEP_METHODS = ['writeBytes', 'readBytes', 'sendFile', 'receiveFile', 'shutdownOutput'];

/** A real network whose connections can be cut after any socket call, which is called a step. */
export class FaultyNetwork implements Network {
  connectionCount = 0;
  wasCut = false;
  /** While true, new connections fail. */
  isOffline = false;
  private readonly sockets = new Set<Socket>();
  private remainingStepCount = Infinity;
  private staysOffline = false;

  constructor(private readonly network: Network) {}

  scheduleCut(stepCount: number, { staysOffline }: { staysOffline: boolean }) {
    this.remainingStepCount = stepCount;
    this.staysOffline = staysOffline;
  }

  cancelCut() {
    this.remainingStepCount = Infinity;
  }

  goOffline() {
    this.isOffline = true;
    this.cutConnections();
  }

  cutConnections() {
    this.wasCut = true;
    for (const socket of this.sockets) socket.close();
    this.sockets.clear();
  }

  async connectSocket(host: string, port: number, timeoutMs: number) {
    if (this.isOffline) throw new Error('ENETUNREACH: the test took the network offline');
    this.connectionCount += 1;
    const socket = await this.network.connectSocket(host, port, timeoutMs);
    this.sockets.add(socket);
    return new Proxy(socket, { get: (target, name) => this.getMember(target, name) });
  }

  createListener(address: string, port: number) {
    return this.network.createListener(address, port);
  }

  getInterfaceAddresses() {
    return this.network.getInterfaceAddresses();
  }

  private getMember(socket: Socket, name: string | symbol) {
    const member = Reflect.get(socket, name);
    if (typeof member !== 'function') return member;
    if (!STEP_METHODS.includes(String(name))) return member.bind(socket);
    return (...parameters: unknown[]) => this.runStep(socket, member.bind(socket, ...parameters));
  }

  private async runStep(socket: Socket, step: () => Promise<unknown>) {
    const result = await step().catch((error: unknown) => {
      if (this.sockets.has(socket)) throw error;
    });
    this.remainingStepCount -= 1;
    if (this.remainingStepCount === 0) {
      this.isOffline = this.staysOffline;
      this.cutConnections();
    }
    if (!this.sockets.has(socket)) throw new Error('ECONNRESET: the test cut the connection');
    return result;
  }
}
