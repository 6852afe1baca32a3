// The dev entry point: the app in a browser, with stand-ins for what needs a phone.
import '@expo/metro-runtime';

import { registerApp } from '@/register-app';

import { PORTS } from './ports';
import { connectHost } from './rpc/connect-host';
import { createStandInPlatform } from './stand-ins/create-stand-in-platform';
import { createDevice, type Device, type DeviceState } from './stand-ins/device';

declare global {
  /** Set by browser tests before the page loads. */
  var previewOptions: { hostUrl: string; deviceState: Partial<DeviceState> } | undefined;
  /** Changes the simulated phone from the console: `device.setState({ network: 'none' })`. */
  var device: Device;
}

const hostUrl = globalThis.previewOptions?.hostUrl ?? `http://127.0.0.1:${PORTS.host}`;
globalThis.device = createDevice(globalThis.previewOptions?.deviceState);

// A reload is a relaunch, which starts at the first screen as it does on a phone.
history.replaceState(null, '', '/');

registerApp(connectHost(hostUrl).then((host) => createStandInPlatform(host, globalThis.device)));
