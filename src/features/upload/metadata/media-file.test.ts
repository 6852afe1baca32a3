import fc from 'fast-check';
import sharp from 'sharp';

import {
  createBox,
  createPhoto,
  createTelemetryTrack,
  createVideo,
  hasLocationBytes,
} from '../../../../test/support/media-samples';
import { openByteRange } from './byte-range';
import { LocationTrackError } from './iso-media';
import { findLocationEdits, readMediaInfo } from './media-file';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'avif', 'heic'];
const PROPERTY_OPTIONS = { seed: 4, numRuns: 200 };

function openBytes(content, onRead = () => {}) {
  const fileSystem = {
    getFileStatus: async () => ({ size: content.length }),
    async readRange(_path, offset, byteCount) {
      onRead(byteCount);
      return new Uint8Array(content.subarray(offset, offset + byteCount));
    },
  };
  return openByteRange(fileSystem, '');
}

async function removeLocation(content) {
  const output = Buffer.from(content);
  for (const { offset, bytes } of await findLocationEdits(await openBytes(content))) {
    output.set(bytes, offset);
  }
  return output;
}

describe.each(PHOTO_FORMATS)('a %s photo', (format) => {
  let photo;
  beforeAll(async () => {
    photo = await createPhoto({ format, orientation: 6 });
  });

  test('loses the bytes of its coordinates', async () => {
    expect(hasLocationBytes(photo)).toBe(true);
    expect(hasLocationBytes(await removeLocation(photo))).toBe(false);
  });

  test('keeps its pixels and orientation', async () => {
    const decodeImage = (content) => sharp(content).rotate().raw().toBuffer();
    expect((await decodeImage(await removeLocation(photo))).equals(await decodeImage(photo))).toBe(
      true,
    );
  });

  test('keeps its other Exif tags', async () => {
    const { exif } = await sharp(await removeLocation(photo)).metadata();
    expect(exif.includes('Harbor Bakery')).toBe(true);
  });

  test('needs no second removal', async () => {
    expect(await findLocationEdits(await openBytes(await removeLocation(photo)))).toEqual([]);
  });
});

test.each(['jpeg', 'png', 'webp', 'heic'])(
  'the header of a %s photo gives its size',
  async (format) => {
    const info = await readMediaInfo(await openBytes(await createPhoto({ format })));
    expect(info).toMatchObject({ format, width: 64, height: 48, isAnimated: false });
  },
);

test.each([true, false])('a simple WebP header gives its size (lossless: %s)', async (lossless) => {
  const create = { width: 30, height: 20, channels: 3, background: 'red' };
  const content = await sharp({ create }).webp({ lossless }).toBuffer();
  expect(await readMediaInfo(await openBytes(content))).toMatchObject({ width: 30, height: 20 });
});

test('XMP keeps the properties beside its coordinates', async () => {
  const { xmp } = await sharp(await removeLocation(await createPhoto())).metadata();
  expect(xmp.toString()).toMatch(/1\.1\/"\s+dc:source="Harbor Bakery">\s+<\/rdf:Description>/);
});

test('the image and the video appended to a JPEG lose their coordinates', async () => {
  const motionPhoto = Buffer.concat([await createPhoto(), await createPhoto(), createVideo()]);
  expect(hasLocationBytes(await removeLocation(motionPhoto))).toBe(false);
});

test.each(['exif:GPSLatitude', 'xmp:GPSLatitude', 'Raw profile type exif'])(
  'the PNG text chunk %s loses its coordinates',
  async (keyword) => {
    const chunk = createBox('tEXt', `${keyword}\0`, '51,30.7654321N', 'CRC_');
    // The length of a chunk excludes the length field, the type and the CRC.
    chunk.writeUInt32BE(chunk.length - 12);
    const photo = await createPhoto({ format: 'png' });
    const content = Buffer.concat([photo.subarray(0, -12), chunk, photo.subarray(-12)]);
    expect(hasLocationBytes(await removeLocation(content))).toBe(false);
  },
);

test('a video loses the coordinates that Android and iOS write', async () => {
  expect(hasLocationBytes(await removeLocation(createVideo()))).toBe(false);
});

test('a video keeps its frames and other metadata', async () => {
  const output = await removeLocation(createVideo());
  expect(output.includes('frames'.repeat(20_000)) && output.includes('Apple')).toBe(true);
});

test('the frames of a video are not read', async () => {
  const video = Buffer.concat([createVideo(), createBox('mdat', Buffer.alloc(20_000_000))]);
  let readByteCount = 0;
  await findLocationEdits(await openBytes(video, (byteCount) => (readByteCount += byteCount)));
  expect(readByteCount).toBeLessThan(500_000);
});

test('a video with a GPS track is refused', async () => {
  await expect(removeLocation(createVideo(createTelemetryTrack()))).rejects.toThrow(
    LocationTrackError,
  );
});

test.each([...PHOTO_FORMATS, 'mp4'])(
  'edits of a damaged %s file stay inside it',
  async (format) => {
    const original = format === 'mp4' ? createVideo() : await createPhoto({ format });
    // The boxes of the video are at its end.
    const start = format === 'mp4' ? original.length - 300 : 0;
    const offsets = fc.integer({ min: start, max: original.length - 1 });
    const mutations = fc.array(fc.tuple(offsets, fc.nat(255)), { maxLength: 40, size: 'max' });

    await fc.assert(
      fc.asyncProperty(
        mutations,
        fc.option(offsets, { freq: 2, nil: undefined }),
        async (changes, length) => {
          const content = Buffer.from(original);
          for (const [offset, value] of changes) content[offset] = value;
          const file = await openBytes(content.subarray(0, length));
          await readMediaInfo(file);
          const edits = await findLocationEdits(file);
          return edits.every(
            ({ offset, bytes }) => offset >= 0 && offset + bytes.length <= file.byteCount,
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  },
);

test('a search finds a pattern at any offset near a chunk boundary, once', async () => {
  const content = Buffer.alloc(1024 * 1024 + 16);
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: content.length - 24, max: content.length - 4 }),
      async (offset) => {
        content.fill(0).write('ftyp', offset);
        expect(await (await openBytes(content)).findOffsets('ftyp')).toEqual([offset]);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
