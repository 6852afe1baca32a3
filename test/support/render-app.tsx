import type { Protocol } from '@engine';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { App } from '@/features/shell';

import { startLaunch } from '../../dev/host/host-launch';
import { createStandInPlatform } from '../../dev/stand-ins/create-stand-in-platform';
import { createDevice, type DeviceState } from '../../dev/stand-ins/device';
import { createTestEnvironment } from './test-environment';

configure({ asyncUtilTimeout: 20_000 });

const WINDOWS = {
  phone: { width: 390, height: 844, scale: 3, fontScale: 1 },
  tablet: { width: 1194, height: 834, scale: 2, fontScale: 1 },
};

const cleanups: (() => Promise<void>)[] = [];

afterEach(async () => {
  for (const runCleanup of cleanups.splice(0).reverse()) await runCleanup();
});

interface AppOptions {
  /** One real server and one bookmark per protocol. */
  protocols?: Protocol[];
  deviceState?: Partial<DeviceState>;
  window?: keyof typeof WINDOWS;
}

/** Prepares servers and a simulated phone. Arrange their files, then call `launch`. */
export async function createApp({
  protocols = [],
  deviceState,
  window = 'phone',
}: AppOptions = {}) {
  const environment = await createTestEnvironment(protocols);
  const device = createDevice(deviceState);
  let endProcess = async () => {};
  cleanups.push(environment.close, () => endProcess());
  Dimensions.set({ window: WINDOWS[window], screen: WINDOWS[window] });

  return {
    ...environment,
    device,
    setDeviceState: (state: Partial<DeviceState>) => act(async () => device.setState(state)),
    /** Renders the whole app and resolves with its Platform. A second call is a relaunch. */
    async launch() {
      await endProcess();
      const { host, endLaunch } = await startLaunch(environment.dataDirectory, environment.sites);
      const platform = await createStandInPlatform(host, device);
      const view = render(
        <App platform={Promise.resolve(platform)} routes={getMockContext('./src/app')} />,
      );
      endProcess = async () => {
        view.unmount();
        await endLaunch();
      };
      await screen.findAllByRole(/^(heading|tab)$/);
      return platform;
    },
  };
}

/** Waits for the control, then presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function longPressControl(name: string) {
  const control = await screen.findByRole('button', { name });
  await act(async () => fireEvent(control, 'longPress'));
}

export async function typeText(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Opens a bookmarked site for the first time, accepting its certificate or host key. */
export async function openSite(site: { name: string; protocol: Protocol }) {
  await pressControl(site.name);
  if (site.protocol !== 'ftp') await pressControl(/^Trust/);
  await screen.findByRole('button', { name: 'assets' });
}
