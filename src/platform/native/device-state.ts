import {
  addNetworkStateListener,
  getIpAddressAsync,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import pLimit from 'p-limit';
import { AppState, type AppStateStatus } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Connectivity, Lifecycle, Observable } from '../device-state';

/** Ignores `isInternetReachable`: a server on the local network needs no internet access. */
function getConnectivity({ isConnected, type }: NetworkState): Connectivity {
  return { isConnected: isConnected !== false, isWifi: type === NetworkStateType.WIFI };
}

/** Returns a value that differs between two networks, including two Wi-Fi networks. */
async function getNetworkId({ type }: NetworkState): Promise<string> {
  const address = type === NetworkStateType.WIFI ? await getIpAddressAsync().catch(() => '') : '';
  return `${type} ${address}`;
}

export async function createNativeConnectivity(): Promise<Observable<Connectivity>> {
  const initialState = await getNetworkStateAsync();
  const connectivity = createStore(() => getConnectivity(initialState));
  const runInOrder = pLimit(1);
  let networkId = await getNetworkId(initialState);

  // Android also emits for each change of signal strength, which must not drop connections.
  async function handleNetworkState(state: NetworkState) {
    const newNetworkId = await getNetworkId(state);
    if (newNetworkId === networkId) return;
    networkId = newNetworkId;
    connectivity.setState(getConnectivity(state));
  }

  addNetworkStateListener((state) => void runInOrder(handleNetworkState, state));
  return connectivity;
}

function getAppState(status: AppStateStatus): Lifecycle['appState'] {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

export function createNativeLifecycle(): StoreApi<Lifecycle> {
  const lifecycle = createStore<Lifecycle>(() => ({
    appState: getAppState(AppState.currentState),
    isSystemDialogOpen: false,
  }));
  AppState.addEventListener('change', (status) =>
    lifecycle.setState({ appState: getAppState(status) }),
  );
  return lifecycle;
}
