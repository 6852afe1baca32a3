import type { ProtocolEngine } from '@engine';
import type { CloudContainer } from '@modules/icloud';

import type { CreatePersister } from '@/store';

import type { Connectivity, Lifecycle, Observable, RunSystemDialog } from './device-state';
import type { FileExchange } from './file-exchange';
import type { FileSystem } from './file-system';
import type { ImageEditing } from './image-editing';
import type { Media } from './media';
import type { Security } from './security';
import type { UrlDownloader } from './url-downloader';
import type { Viewers } from './viewers';
import type { Web } from './web';

/** The services that the other adapters build on. */
export interface CorePlatform {
  engine: ProtocolEngine;
  fileSystem: FileSystem;
  createPersister: CreatePersister;
  connectivity: Observable<Connectivity>;
  lifecycle: Observable<Lifecycle>;
  runSystemDialog: RunSystemDialog;
}

/** Everything that needs a phone. The entry point builds it and passes it to `registerApp`. */
export interface Platform extends CorePlatform {
  /** Null on a platform without iCloud. */
  cloud: CloudContainer | null;
  fileExchange: FileExchange;
  imageEditing: ImageEditing;
  media: Media;
  security: Security;
  urlDownloader: UrlDownloader;
  viewers: Viewers;
  web: Web;
}
