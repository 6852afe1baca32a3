import { once } from 'node:events';
import net from 'node:net';

// The blocks end below 32768, where the kernel's ephemeral ports start.
const FIRST_PORT = 12_000;
const BLOCK_PORT_COUNT = 300;
const BLOCK_COUNT = 69;

export interface PortBlock {
  controlPort: number;
  passivePorts: { min: number; max: number };
  release(): void;
}

async function tryListen(port: number) {
  const server = net.createServer().unref();
  return once(server.listen(port, '127.0.0.1'), 'listening').then(
    () => server,
    () => undefined,
  );
}

/** Reserves a range of ports. A listener on its first port is the lock between test processes. */
export async function reservePortBlock(): Promise<PortBlock> {
  // A random start avoids a block whose ports are still in TIME_WAIT.
  const startIndex = Math.floor(Math.random() * BLOCK_COUNT);
  for (let step = 0; step < BLOCK_COUNT; step++) {
    const lockPort = FIRST_PORT + ((startIndex + step) % BLOCK_COUNT) * BLOCK_PORT_COUNT;
    const lock = await tryListen(lockPort);
    if (!lock) continue;
    // Another program's server on the control port would be mistaken for the one being started.
    const probe = await tryListen(lockPort + 1);
    if (!probe) {
      lock.close();
      continue;
    }
    await once(probe.close(), 'close');
    return {
      controlPort: lockPort + 1,
      passivePorts: { min: lockPort + 2, max: lockPort + BLOCK_PORT_COUNT - 1 },
      release: () => lock.close(),
    };
  }
  throw new Error(`all ${BLOCK_COUNT} port blocks from ${FIRST_PORT} are in use`);
}
