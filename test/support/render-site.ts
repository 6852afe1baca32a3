import { startControlledServer, type ControlledServer } from './controlled-server';
import { createApp, openSite, pressControl } from './render-app';

const servers: ControlledServer[] = [];

afterEach(() => Promise.all(servers.splice(0).map((server) => server.close())));

/** An app with one SFTP site whose server the test controls. Arrange it, then call `browseSite`. */
export async function createSiteApp() {
  const app = await createApp({ protocols: ['sftp'] });
  const server = await startControlledServer(app);
  servers.push(server);
  return {
    ...app,
    server,
    async browseSite() {
      const platform = await app.launch();
      await openSite(app.sites[0]);
      return platform;
    },
  };
}

export async function runEntryAction(entryName: string, actionLabel: string) {
  await pressControl(`Actions for ${entryName}`);
  await pressControl(actionLabel);
}

export async function runDirectoryAction(actionLabel: string) {
  await pressControl('Add');
  await pressControl(actionLabel);
}

export async function selectEntries(...names: string[]) {
  await runDirectoryAction('Select items');
  for (const name of names) await pressControl(name, 'checkbox');
}
