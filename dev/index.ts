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

// A browser scrolls to a field that is focused while its sheet is still sliding in; a phone does not.
document.addEventListener('focusin', ({ target }) => {
  const dialog = (target as HTMLElement).closest('[role=dialog]');
  requestAnimationFrame(() => {
    for (
      let parent = target as HTMLElement | null;
      dialog && parent;
      parent = parent.parentElement
    ) {
      if (getComputedStyle(parent).overflowY === 'hidden') parent.scrollTop = 0;
    }
  });
});

registerApp(connectHost(hostUrl).then((host) => createStandInPlatform(host, globalThis.device)));
