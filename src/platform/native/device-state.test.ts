import { addNetworkStateListener, getIpAddressAsync, getNetworkStateAsync } from 'expo-network';
import { setImmediate } from 'node:timers/promises';

import { createNativeConnectivity } from './device-state';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getIpAddressAsync: jest.fn(),
  getNetworkStateAsync: jest.fn(),
  NetworkStateType: { WIFI: 'WIFI' },
}));

const WIFI_WITHOUT_INTERNET = { type: 'WIFI', isConnected: true, isInternetReachable: false };

async function createConnectivity() {
  getNetworkStateAsync.mockResolvedValue(WIFI_WITHOUT_INTERNET);
  getIpAddressAsync.mockResolvedValue('192.0.2.24');
  const connectivity = await createNativeConnectivity();
  const listener = jest.fn();
  connectivity.subscribe(listener);
  async function emitState(state) {
    addNetworkStateListener.mock.lastCall[0](state);
    await setImmediate();
  }
  return { connectivity, listener, emitState };
}

test('a Wi-Fi network without internet access is not offline', async () => {
  const { connectivity } = await createConnectivity();

  expect(connectivity.getState()).toEqual({ isConnected: true, isWifi: true });
});

test('airplane mode is offline', async () => {
  const { connectivity, emitState } = await createConnectivity();

  await emitState({ type: 'NONE', isConnected: false });

  expect(connectivity.getState()).toEqual({ isConnected: false, isWifi: false });
});

test('a repeated event of the same network is not a change', async () => {
  const { listener, emitState } = await createConnectivity();

  await emitState(WIFI_WITHOUT_INTERNET);

  expect(listener).not.toHaveBeenCalled();
});

test('another Wi-Fi network is a change', async () => {
  const { listener, emitState } = await createConnectivity();
  getIpAddressAsync.mockResolvedValue('198.51.100.7');

  await emitState(WIFI_WITHOUT_INTERNET);

  expect(listener).toHaveBeenCalledTimes(1);
});
