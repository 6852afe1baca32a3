import type { ProtocolEngine } from '@engine';
import { setTimeout } from 'node:timers/promises';

import type { DemoSite } from '../demo/demo-sites';
import { createHost, type Host } from './create-host';

export interface HostLaunch {
  host: Host;
  /** Closes the sessions and servers that the app left open, as the end of its process would. */
  endLaunch(): Promise<void>;
}

export async function startLaunch(dataDirectory: string, sites: DemoSite[]): Promise<HostLaunch> {
  const host = await createHost(dataDirectory, sites);
  const resources: { close(): Promise<void> }[] = [];
  let hasEnded = false;

  async function trackResource<Resource extends { close(): Promise<void> }>(resource: Resource) {
    resources.push(resource);
    if (hasEnded) await resource.close();
    return resource;
  }

  const engine: ProtocolEngine = {
    ...host.engine,
    openSession: (...parameters) => host.engine.openSession(...parameters).then(trackResource),
    startShareServer: (options) => host.engine.startShareServer(options).then(trackResource),
  };
  // The app's objects outlive a launch here, but must not overwrite the next launch's files.
  const pendingCalls = new Set<Promise<unknown>>();
  function trackWrite<Parameters extends unknown[]>(
    write: (...parameters: Parameters) => Promise<void>,
  ) {
    return (...parameters: Parameters) => {
      if (hasEnded) return new Promise<void>(() => {});
      const call = write(...parameters).finally(() => pendingCalls.delete(call));
      pendingCalls.add(call);
      return call;
    };
  }

  const fileSystem = { ...host.fileSystem, writeFile: trackWrite(host.fileSystem.writeFile) };
  return {
    host: { ...host, engine, fileSystem },
    async endLaunch() {
      // A save can be queued behind the running one. It starts before the timer fires.
      while (pendingCalls.size > 0) {
        await Promise.allSettled([...pendingCalls]);
        await setTimeout(0);
      }
      hasEnded = true;
      await Promise.allSettled(resources.map((resource) => resource.close()));
    },
  };
}
