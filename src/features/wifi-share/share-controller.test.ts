import { EngineError } from '@engine';
import { createStore } from 'zustand/vanilla';

import { ShareController } from './share-controller';

const CELLULAR = { interfaceName: 'pdp_ip0', address: '198.51.100.7', isIpv6: false };
const WIFI_IPV6 = { interfaceName: 'en0', address: '2001:db8::24', isIpv6: true };
const WIFI = { interfaceName: 'en0', address: '192.0.2.24', isIpv6: false };

function setUp(settings = new Map()) {
  const server = {
    httpPort: 8081,
    ftpPort: 2121,
    updateOptions: jest.fn(async () => {}),
    close: jest.fn(async () => {}),
  };
  const dependencies = {
    engine: {
      getInterfaceAddresses: jest.fn(async () => [CELLULAR, WIFI_IPV6, WIFI]),
      startShareServer: jest.fn(async () => server),
    },
    connectivity: createStore(() => ({ isConnected: true, isWifi: true })),
    lifecycle: createStore(() => ({ appState: 'active' })),
    vault: createStore(() => ({ isLocked: false })),
    cryptography: {
      getRandomBytes: async (length) => Uint8Array.from({ length }, (_, index) => index),
      hashPassword: async (text) => btoa(text),
      verifyPassword: async (text, hash) => btoa(text) === hash,
    },
    library: { getAbsolutePath: () => '/files', notifyChange: jest.fn() },
    store: {
      getSetting: ({ name, defaultValue }) => settings.get(name) ?? defaultValue,
      setSetting: ({ name }, value) => settings.set(name, value),
    },
  };
  const controller = new ShareController(dependencies);
  controller.watchDevice();
  return {
    ...dependencies,
    controller,
    server,
    settings,
    getStatus: () => controller.state.getState().status,
    getStartOptions: () => dependencies.engine.startShareServer.mock.lastCall[0],
  };
}

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

test("shows the Wi-Fi's IPv4 address with the ports that were bound", async () => {
  const { controller, getStatus } = setUp();
  await controller.startSharing();
  expect(getStatus()).toEqual({
    phase: 'running',
    httpUrl: 'http://192.0.2.24:8081',
    ftpUrl: 'ftp://192.0.2.24:2121',
  });
});

test('starts read-only and with the generated password, whatever the last launch used', async () => {
  const lastLaunch = setUp();
  await lastLaunch.controller.removePassword();
  await lastLaunch.controller.setReadOnly(false);

  const { controller, getStartOptions } = setUp(lastLaunch.settings);
  await controller.startSharing();
  expect(getStartOptions().readOnly).toBe(true);
  expect(await getStartOptions().verifyPassword('2345-6789')).toBe(true);
  expect(await getStartOptions().verifyPassword('')).toBe(false);
});

test('keeps a chosen password for the next launch, as a hash only', async () => {
  const lastLaunch = setUp();
  await lastLaunch.controller.setCustomPassword('sourdough');
  expect([...lastLaunch.settings.values()]).toEqual([btoa('sourdough')]);

  const { controller, getStartOptions } = setUp(lastLaunch.settings);
  await controller.startSharing();
  expect(await getStartOptions().verifyPassword('sourdough')).toBe(true);
});

test('does not fall back to the cellular address', async () => {
  const { controller, engine, getStatus } = setUp();
  engine.getInterfaceAddresses.mockResolvedValue([CELLULAR]);
  await controller.startSharing();
  expect(getStatus()).toEqual({ phase: 'stopped', reason: 'no_address' });
});

test.each([
  ['address_in_use', 'ports_busy'],
  ['network_unreachable', 'start_failed'],
])('reports the error %s as %s', async (code, reason) => {
  const { controller, engine, getStatus } = setUp();
  engine.startShareServer.mockRejectedValue(new EngineError(code, 'listen failed'));
  await controller.startSharing();
  expect(getStatus()).toEqual({ phase: 'stopped', reason });
});

test('closes a server that was still starting when the app went to the background', async () => {
  const { controller, lifecycle, server, getStatus } = setUp();
  void controller.startSharing();
  lifecycle.setState({ appState: 'background' });
  await flushPromises();
  expect(server.close).toHaveBeenCalledTimes(1);
  expect(getStatus()).toEqual({ phase: 'stopped', reason: 'background' });
});

test('closes the server when the app is locked', async () => {
  const { controller, vault, server } = setUp();
  await controller.startSharing();
  vault.setState({ isLocked: true });
  await flushPromises();
  expect(server.close).toHaveBeenCalledTimes(1);
});

test('keeps sharing while a system alert makes the app inactive', async () => {
  const { controller, lifecycle, getStatus } = setUp();
  await controller.startSharing();
  lifecycle.setState({ appState: 'inactive' });
  expect(getStatus().phase).toBe('running');
});

test.each([
  ['Wi-Fi is lost', false],
  ['another Wi-Fi network replaces this one', true],
])('closes the server when %s', async (_title, isWifi) => {
  const { controller, connectivity, server } = setUp();
  await controller.startSharing();
  connectivity.setState({ isWifi });
  await flushPromises();
  expect(server.close).toHaveBeenCalledTimes(1);
});

test('applies the read-only switch to the running server', async () => {
  const { controller, server } = setUp();
  await controller.startSharing();
  await controller.setReadOnly(false);
  expect(server.updateOptions).toHaveBeenCalledWith(expect.objectContaining({ readOnly: false }));
});

test('notifies Local Files once for a burst of uploads', async () => {
  const { controller, library, getStartOptions } = setUp();
  await controller.startSharing();
  jest.useFakeTimers();
  getStartOptions().onFilesChange();
  getStartOptions().onFilesChange();
  jest.runAllTimers();
  jest.useRealTimers();
  expect(library.notifyChange).toHaveBeenCalledTimes(1);
});
