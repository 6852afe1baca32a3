// Builds photos and videos that contain a location.

import sharp from 'sharp';

/** The digits of the latitude's seconds, 7654321/1000000, are what tests search for. */
const GPS_TAGS = { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 7654321/1000000' };
const LATITUDE_MARKER = 7654321;
const VIDEO_LOCATION = '+51.7654321-000.1276/';

const XMP_PACKET = `<x:xmpmeta xmlns:x="adobe:ns:meta/">
<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
<rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/"
 exif:GPSLatitude="51,30.7654321N" dc:source="Harbor Bakery">
<exif:GPSLongitude>0,7.7654321W</exif:GPSLongitude>
</rdf:Description></rdf:RDF></x:xmpmeta>`;

/** Searches the raw bytes for the latitude, as text and as an integer in both byte orders. */
export function hasLocationBytes(content: Uint8Array): boolean {
  const bigEndian = Buffer.alloc(4);
  bigEndian.writeUInt32BE(LATITUDE_MARKER);
  const patterns = [Buffer.from(`${LATITUDE_MARKER}`), bigEndian, Buffer.from(bigEndian).reverse()];
  return patterns.some((pattern) => Buffer.from(content).includes(pattern));
}

interface PhotoOptions {
  format?: 'jpeg' | 'png' | 'webp' | 'avif' | 'heic';
  width?: number;
  height?: number;
  orientation?: number;
}

/** The stored left half is red. The right half is transparent, or black without an alpha channel. */
export async function createPhoto(options: PhotoOptions = {}): Promise<Buffer> {
  const { format = 'jpeg', width = 64, height = 48, orientation = 1 } = options;
  const redHalf = { width: width / 2, height, channels: 4, background: 'red' } as const;
  const content = await sharp({ create: redHalf })
    .extend({ right: width / 2, background: '#00000000' })
    .withMetadata({ orientation })
    .withExifMerge({ IFD0: { Copyright: 'Harbor Bakery' }, IFD3: GPS_TAGS })
    .withXmp(XMP_PACKET)
    .toFormat(format === 'heic' ? 'avif' : format, format === 'png' ? {} : { effort: 0 })
    .toBuffer();
  // sharp has no HEVC codec. The container is the same, and its brand identifies the format.
  if (format === 'heic') content.write('heic', 8);
  return content;
}

export function createBox(type: string, ...parts: (string | Buffer)[]): Buffer {
  const buffers = ['\0\0\0\0', type, ...parts].map((part) =>
    typeof part === 'string' ? Buffer.from(part, 'latin1') : part,
  );
  const box = Buffer.concat(buffers);
  box.writeUInt32BE(box.length);
  return box;
}

/** An MP4 container with a location as Android and as iOS write it. It has no playable track. */
export function createVideo(...extraMovieBoxes: Buffer[]): Buffer {
  const keys = ['com.apple.quicktime.make', 'com.apple.quicktime.location.ISO6709'];
  const createItem = (type: string, value: string) =>
    createBox(type, createBox('data', '\0\0\0\x01\0\0\0\0', value));
  const meta = createBox(
    'meta',
    createBox('keys', '\0\0\0\0\0\0\0\x02', ...keys.map((key) => createBox('mdta', key))),
    createBox('ilst', createItem('\0\0\0\x01', 'Apple'), createItem('\0\0\0\x02', VIDEO_LOCATION)),
  );
  const userData = createBox('udta', createBox('©xyz', '\0\x15\x15\xc7', VIDEO_LOCATION));
  return Buffer.concat([
    createBox('ftyp', 'isom\0\0\0\0isom'),
    createBox('mdat', 'frames'.repeat(20_000)),
    createBox('moov', userData, meta, ...extraMovieBoxes),
  ]);
}

export function createTelemetryTrack(): Buffer {
  const description = createBox('stsd', '\0\0\0\0\0\0\0\x01', createBox('gpmd'));
  return ['stbl', 'minf', 'mdia', 'trak'].reduce(
    (child, type) => createBox(type, child),
    description,
  );
}
