import type { StoreApi } from 'zustand/vanilla';

/** Readable in components with zustand's `useStore`. */
export type Observable<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

/** Subscribers also run when one network replaces another of the same type. */
export interface Connectivity {
  /** True on any network, with or without internet access. */
  isConnected: boolean;
  isWifi: boolean;
}

export interface Lifecycle {
  appState: 'active' | 'inactive' | 'background';
  /** True while a picker, share sheet or permission dialog that the app opened is showing. */
  isSystemDialogOpen: boolean;
}

/** Runs `showDialog` with `isSystemDialogOpen` set. */
export type RunSystemDialog = <Result>(showDialog: () => Promise<Result>) => Promise<Result>;

export function createSystemDialogRunner(lifecycle: StoreApi<Lifecycle>): RunSystemDialog {
  return async (showDialog) => {
    lifecycle.setState({ isSystemDialogOpen: true });
    try {
      return await showDialog();
    } finally {
      lifecycle.setState({ isSystemDialogOpen: false });
    }
  };
}
