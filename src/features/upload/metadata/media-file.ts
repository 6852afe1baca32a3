import type { ByteEdit, ByteRange } from './byte-range';
import { findExifLocation, findOrientationReset } from './exif';
import { findHeifLocation, readHeifHeader } from './heif';
import type { ImageHeader } from './image-header';
import { findIsoMediaLocation } from './iso-media';
import { findJpegLocation, readJpegHeader } from './jpeg';
import { findPngLocation, readPngHeader } from './png';
import { findWebpLocation, readWebpHeader } from './webp';

export type MediaFormat = 'jpeg' | 'png' | 'webp' | 'avif' | 'heic' | 'tiff' | 'mp4';

interface FormatReader {
  format: MediaFormat;
  /** Matches the start of the file as Latin-1 text. */
  signature: RegExp;
  readHeader?: (file: ByteRange) => Promise<ImageHeader>;
  findLocation: (file: ByteRange) => Promise<ByteEdit[]>;
}

/** The first match counts. `mp4` includes QuickTime and 3GPP; `tiff` includes DNG. */
const FORMAT_READERS: FormatReader[] = [
  {
    format: 'jpeg',
    signature: /^\xff\xd8\xff/,
    readHeader: readJpegHeader,
    findLocation: findJpegLocation,
  },
  {
    format: 'png',
    signature: /^\x89PNG\r\n/,
    readHeader: readPngHeader,
    findLocation: findPngLocation,
  },
  {
    format: 'webp',
    signature: /^RIFF[^]{4}WEBP/,
    readHeader: readWebpHeader,
    findLocation: findWebpLocation,
  },
  {
    format: 'avif',
    signature: /^[^]{4}ftyp(avi[fs]|mif1[^]*avif)/,
    findLocation: findHeifLocation,
  },
  {
    format: 'heic',
    signature: /^[^]{4}ftyp(hei[cxms]|hev[cx]|mif1|msf1)/,
    readHeader: readHeifHeader,
    findLocation: findHeifLocation,
  },
  { format: 'tiff', signature: /^(II\*\0|MM\0\*)/, findLocation: findExifLocation },
  {
    format: 'mp4',
    signature: /^[^]{4}(ftyp|moov|mdat|wide|free)/,
    findLocation: findIsoMediaLocation,
  },
];

export interface MediaInfo {
  format: MediaFormat;
  /** Zero when unknown. */
  width: number;
  height: number;
  isAnimated: boolean;
  /** Present when an Exif tag rotates or mirrors the pixels. */
  orientationReset?: ByteEdit;
}

async function findFormatReader(file: ByteRange): Promise<FormatReader | undefined> {
  const start = await file.readText(0, 32);
  return FORMAT_READERS.find(({ signature }) => signature.test(start));
}

/** Identifies the format by content. Resolves with undefined for any other format. */
export async function readMediaInfo(file: ByteRange): Promise<MediaInfo | undefined> {
  const reader = await findFormatReader(file);
  if (!reader) return undefined;
  const header = await reader.readHeader?.(file);
  return {
    format: reader.format,
    width: header?.width ?? 0,
    height: header?.height ?? 0,
    isAnimated: header?.isAnimated ?? false,
    orientationReset: header?.exif && (await findOrientationReset(header.exif)),
  };
}

/** Resolves with the edits that remove the file's coordinates: none when it has no coordinates. */
export async function findLocationEdits(file: ByteRange): Promise<ByteEdit[]> {
  const reader = await findFormatReader(file);
  return reader ? reader.findLocation(file) : [];
}
