import {
  hasErrorCode,
  type ProtocolEngine,
  type ShareAccess,
  type ShareClient,
  type ShareServer,
} from '@engine';
import { createStore } from 'zustand/vanilla';

import type { LocalLibrary } from '@/features/local-library';
import type { Connectivity, Lifecycle, Observable } from '@/platform/device-state';
import type { AppStore } from '@/store';
import { sharePasswordHashSetting } from '@/store/schema/wifi-share';

import {
  createPasswordVerifier,
  generatePassword,
  type PasswordCryptography,
  type SharePassword,
} from './share-password';

export type StopReason =
  'background' | 'locked' | 'network_change' | 'no_address' | 'ports_busy' | 'start_failed';

export type ShareStatus =
  | { phase: 'stopped'; reason?: StopReason }
  | { phase: 'starting' }
  | { phase: 'running'; httpUrl: string; ftpUrl: string };

export interface ShareState {
  status: ShareStatus;
  isReadOnly: boolean;
  /** Undefined until `preparePassword` or `startSharing` has run. */
  password?: SharePassword;
  clients: ShareClient[];
}

export interface ShareControllerDependencies {
  engine: Pick<ProtocolEngine, 'getInterfaceAddresses' | 'startShareServer'>;
  connectivity: Observable<Connectivity>;
  lifecycle: Observable<Lifecycle>;
  vault: Observable<{ isLocked: boolean }>;
  cryptography: PasswordCryptography;
  library: Pick<LocalLibrary, 'getAbsolutePath' | 'notifyChange'>;
  store: Pick<AppStore, 'getSetting' | 'setSetting'>;
}

const HTTP_PORT = 8080;
const FTP_PORT = 2121;
/** Wi-Fi is `en0` on iOS and `wlan0` or a sibling on Android. Cellular and VPN never match. */
const WIFI_INTERFACE_PATTERN = /^(en0|wlan\d+)$/;
/** A guest who uploads hundreds of files must not cause as many reloads of Local Files. */
const CHANGE_NOTIFICATION_DELAY_MS = 200;

/** Only a chosen password is stored, so every launch starts read-only and with a password. */
export class ShareController {
  readonly state = createStore<ShareState>(() => ({
    status: { phase: 'stopped' },
    isReadOnly: true,
    clients: [],
  }));

  private server?: ShareServer;
  private lastTask: Promise<unknown> = Promise.resolve();
  private isNotificationPending = false;

  constructor(private readonly dependencies: ShareControllerDependencies) {}

  /** Stops sharing in the background, on locking and on another network. Returns its cleanup. */
  watchDevice(): () => void {
    const { lifecycle, connectivity, vault } = this.dependencies;
    const unsubscribeLifecycle = lifecycle.subscribe(({ appState }) => {
      if (appState === 'background') void this.stopSharing('background');
    });
    const unsubscribeConnectivity = connectivity.subscribe(
      () => void this.stopSharing('network_change'),
    );
    const unsubscribeVault = vault.subscribe(({ isLocked }) => {
      if (isLocked) void this.stopSharing('locked');
    });
    return () => {
      unsubscribeVault();
      unsubscribeLifecycle();
      unsubscribeConnectivity();
      void this.stopSharing();
    };
  }

  preparePassword(): Promise<SharePassword> {
    return this.enqueueTask(() => this.getPassword());
  }

  /** A failure becomes the reason of the stopped status. */
  startSharing(): Promise<void> {
    if (this.state.getState().status.phase !== 'stopped') return Promise.resolve();
    const startingStatus = { phase: 'starting' } as const;
    this.state.setState({ status: startingStatus });
    return this.enqueueTask(async () => {
      const status = await this.openServer().catch((error: unknown): ShareStatus => {
        const reason = hasErrorCode(error, 'address_in_use') ? 'ports_busy' : 'start_failed';
        return { phase: 'stopped', reason };
      });
      // After a stop in the meantime, its task is next in the queue and closes the server.
      if (this.state.getState().status === startingStatus) this.state.setState({ status });
    });
  }

  stopSharing(reason?: StopReason): Promise<void> {
    if (this.state.getState().status.phase === 'stopped') return Promise.resolve();
    this.state.setState({ status: { phase: 'stopped', reason }, clients: [] });
    return this.enqueueTask(async () => {
      const { server } = this;
      this.server = undefined;
      // Only the removal of partial uploads can fail, and the next start repeats it.
      await server?.close().catch(() => {});
    });
  }

  setReadOnly(isReadOnly: boolean): Promise<void> {
    this.state.setState({ isReadOnly });
    return this.enqueueTask(() => this.applyAccess());
  }

  generateNewPassword(): Promise<void> {
    return this.replacePassword(() => generatePassword(this.dependencies.cryptography));
  }

  setCustomPassword(text: string): Promise<void> {
    const { cryptography } = this.dependencies;
    return this.replacePassword(async () => ({
      kind: 'custom',
      hash: await cryptography.hashPassword(text),
    }));
  }

  removePassword(): Promise<void> {
    return this.replacePassword(() => Promise.resolve({ kind: 'none' }));
  }

  /** Runs tasks in call order, so that a change during a start or a stop is not lost. */
  private enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => {});
    return result;
  }

  private replacePassword(createPassword: () => Promise<SharePassword>): Promise<void> {
    return this.enqueueTask(async () => {
      const password = await createPassword();
      const hash = password.kind === 'custom' ? password.hash : null;
      this.dependencies.store.setSetting(sharePasswordHashSetting, hash);
      this.state.setState({ password });
      await this.applyAccess();
    });
  }

  private async getPassword(): Promise<SharePassword> {
    const { store, cryptography } = this.dependencies;
    const hash = store.getSetting(sharePasswordHashSetting);
    const password =
      this.state.getState().password ??
      (hash === null ? await generatePassword(cryptography) : { kind: 'custom', hash });
    this.state.setState({ password });
    return password;
  }

  private async getAccess(): Promise<ShareAccess> {
    const password = await this.getPassword();
    return {
      readOnly: this.state.getState().isReadOnly,
      verifyPassword: createPasswordVerifier(password, this.dependencies.cryptography),
    };
  }

  private async applyAccess(): Promise<void> {
    await this.server?.updateOptions(await this.getAccess());
  }

  private async getWifiAddress(): Promise<string | undefined> {
    const { connectivity, engine } = this.dependencies;
    if (!connectivity.getState().isWifi) return undefined;
    const addresses = await engine.getInterfaceAddresses();
    return addresses.find(
      ({ interfaceName, isIpv6 }) => !isIpv6 && WIFI_INTERFACE_PATTERN.test(interfaceName),
    )?.address;
  }

  private async openServer(): Promise<ShareStatus> {
    const { engine, library } = this.dependencies;
    const address = await this.getWifiAddress();
    if (address === undefined) return { phase: 'stopped', reason: 'no_address' };
    this.server = await engine.startShareServer({
      ...(await this.getAccess()),
      rootDirectory: library.getAbsolutePath(''),
      address,
      httpPort: HTTP_PORT,
      ftpPort: FTP_PORT,
      onClientsChange: (clients) => this.state.setState({ clients }),
      onFilesChange: () => this.scheduleChangeNotification(),
    });
    return {
      phase: 'running',
      httpUrl: `http://${address}:${this.server.httpPort}`,
      ftpUrl: `ftp://${address}:${this.server.ftpPort}`,
    };
  }

  private scheduleChangeNotification(): void {
    if (this.isNotificationPending) return;
    this.isNotificationPending = true;
    setTimeout(() => {
      this.isNotificationPending = false;
      this.dependencies.library.notifyChange();
    }, CHANGE_NOTIFICATION_DELAY_MS);
  }
}
