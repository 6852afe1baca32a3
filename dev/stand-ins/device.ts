import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Lifecycle } from '@/platform/device-state';
import type { ExternalFile } from '@/platform/file-exchange';

/** The conditions of the simulated phone, which tests change. */
export interface DeviceState {
  network: 'wifi' | 'cellular' | 'none';
  appState: Lifecycle['appState'];
  hasCamera: boolean;
  isCameraAllowed: boolean;
  isPhotoLibraryAllowed: boolean;
  biometrics: 'none' | 'accepts' | 'rejects';
  cloudAccount: 'signed_in' | 'signed_out' | 'unsupported';
  /** Host paths that the next picker returns. When null, the browser's file dialog opens. */
  pickedPaths: string[] | null;
  /** Files that another app has sent and the app has not taken yet. */
  incomingFiles: ExternalFile[];
  /** Paths that the app passed to the share sheet. */
  sharedPaths: string[];
}

export type Device = StoreApi<DeviceState>;

export function createDevice(initialState: Partial<DeviceState> = {}): Device {
  return createStore<DeviceState>(() => ({
    network: 'wifi',
    appState: 'active',
    hasCamera: true,
    isCameraAllowed: true,
    isPhotoLibraryAllowed: true,
    biometrics: 'accepts',
    cloudAccount: 'signed_in',
    pickedPaths: null,
    incomingFiles: [],
    sharedPaths: [],
    ...initialState,
  }));
}
