import type { FileSystem, Platform } from '@/platform';
import { getExtension, getFileCategory } from '@/ui';

import { openByteRange } from './metadata/byte-range';
import { readMediaInfo, type MediaInfo } from './metadata/media-file';

/** A `local` path is the user's own file. The other origins have private copies. */
export type ItemOrigin = 'local' | 'library' | 'camera';

export interface PickedEntry {
  name: string;
  /** Absolute. */
  path: string;
  origin: ItemOrigin;
}

export interface UploadItem extends PickedEntry {
  kind: 'photo' | 'video' | 'directory' | 'file';
  byteCount: number;
  media?: MediaInfo;
  thumbnailUri?: string;
}

export function isMediaName(name: string): boolean {
  const category = getFileCategory(name);
  return category === 'image' || category === 'video' || getExtension(name) === 'dng';
}

async function inspectFile(fileSystem: FileSystem, { name, path, origin }: PickedEntry) {
  if (origin === 'local' && !isMediaName(name)) return undefined;
  return readMediaInfo(await openByteRange(fileSystem, path));
}

export async function createUploadItem(
  { fileSystem, media }: Pick<Platform, 'fileSystem' | 'media'>,
  entry: PickedEntry,
): Promise<UploadItem> {
  const status = await fileSystem.getFileStatus(entry.path);
  if (status?.kind === 'dir') return { ...entry, kind: 'directory', byteCount: 0 };
  const item = {
    ...entry,
    byteCount: status?.size ?? 0,
    media: await inspectFile(fileSystem, entry),
  };

  if (!item.media) return { ...item, kind: 'file' };
  if (item.media.format !== 'mp4') {
    const thumbnailUri = `${fileSystem.getFileUri(entry.path)}?${status?.modifiedAt}`;
    return { ...item, kind: 'photo', thumbnailUri };
  }
  // A video that the phone cannot decode can still be uploaded.
  const thumbnailPath = await media.createVideoThumbnail(entry.path).catch(() => undefined);
  return {
    ...item,
    kind: 'video',
    thumbnailUri: thumbnailPath && fileSystem.getFileUri(thumbnailPath),
  };
}
