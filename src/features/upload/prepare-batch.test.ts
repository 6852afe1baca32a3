import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import sharp from 'sharp';

import { createFileSystem } from '@/platform/file-system';

import { createHostMedia } from '../../../dev/host/media';
import { createNodeFileAccess } from '../../../dev/node/file-access';
import { createPhoto, createVideo, hasLocationBytes } from '../../../test/support/media-samples';
import { prepareBatch } from './prepare-batch';
import { createUploadItem } from './upload-item';

const DEFAULT_OPTIONS = {
  maxSidePx: null,
  jpegQuality: 100,
  compressesVideos: false,
  removesLocation: true,
};

let directory;
let platform;

beforeEach(async () => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'prepare-batch-'));
  const directories = {
    localFiles: directory,
    privateData: `${directory}/private`,
    cache: directory,
  };
  const fileSystem = await createFileSystem(createNodeFileAccess(), directories, {
    copyFile: fs.promises.copyFile,
    getFileUri: (filePath) => filePath,
  });
  platform = {
    fileSystem,
    media: { ...createHostMedia({}), createVideoThumbnail: async () => {} },
  };
});

afterEach(() => fs.rmSync(directory, { recursive: true }));

function writeFile(name, content) {
  const filePath = path.join(directory, name);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content);
}

async function prepareNames(names, options = {}, operation = {}) {
  const createItem = (name) =>
    createUploadItem(platform, {
      name: path.basename(name),
      path: path.join(directory, name),
      origin: options.origin ?? 'local',
    });
  const items = await Promise.all(names.map(createItem));
  const defaultOperation = { signal: new AbortController().signal, onProgress() {} };
  return prepareBatch(
    platform,
    items,
    { ...DEFAULT_OPTIONS, ...options },
    { ...defaultOperation, ...operation },
  );
}

/** Resolves with the upload's name and content. */
async function prepareFile(name, content, options) {
  writeFile(name, content);
  const { prepared, failures } = await prepareNames([name], options);
  if (failures.length > 0) throw failures[0].error;
  const [{ source }] = prepared;
  return { ...source, content: fs.readFileSync(source.localPath) };
}

function readSize({ content }) {
  return sharp(content)
    .metadata()
    .then(({ width, height }) => [width, height]);
}

test.each(['jpeg', 'png', 'webp'])('a resized %s keeps its aspect ratio', async (format) => {
  const photo = await createPhoto({ format, width: 1280, height: 960 });
  expect(await readSize(await prepareFile(`a.${format}`, photo, { maxSidePx: 640 }))).toEqual([
    640, 480,
  ]);
});

test('a small photo is not scaled up', async () => {
  const output = await prepareFile('a.jpg', await createPhoto(), {
    maxSidePx: 2048,
    jpegQuality: 80,
  });
  expect(await readSize(output)).toEqual([64, 48]);
});

test('resizing applies the orientation to the pixels', async () => {
  const photo = await createPhoto({ width: 1280, height: 960, orientation: 6 });
  const output = await prepareFile('a.jpg', photo, { maxSidePx: 640 });
  const topRight = { left: 470, top: 10, width: 1, height: 1 };
  const [red] = await sharp(output.content).extract(topRight).raw().toBuffer();
  expect([await readSize(output), red > 200]).toEqual([[480, 640], true]);
});

test('an orientation tag that the converter copies is reset', async () => {
  const photo = await createPhoto({ orientation: 6 });
  platform.media.convertImage = ({ targetPath }) => fs.promises.writeFile(targetPath, photo);
  const { content } = await prepareFile('a.jpg', photo, { maxSidePx: 640 });
  expect((await sharp(content).metadata()).orientation).toBe(1);
});

test('an output that the converter left too large is a failure', async () => {
  platform.media.convertImage = ({ sourcePath, targetPath }) =>
    fs.promises.copyFile(sourcePath, targetPath);
  const preparation = prepareFile('a.jpg', await createPhoto({ width: 800 }), { maxSidePx: 640 });
  await expect(preparation).rejects.toThrow('within 640 px, received jpeg of 800x48');
});

test('a resized PNG keeps its transparency', async () => {
  const photo = await createPhoto({ format: 'png', width: 1280 });
  const { content } = await prepareFile('logo.png', photo, { maxSidePx: 640 });
  expect((await sharp(content).stats()).isOpaque).toBe(false);
});

test.each(['IMG_1.HEIC', 'IMG_1.jpg'])('HEIC content named %s becomes IMG_1.jpg', async (name) => {
  const output = await prepareFile(name, await createPhoto({ format: 'heic' }));
  expect([output.name, (await sharp(output.content).metadata()).format]).toEqual([
    'IMG_1.jpg',
    'jpeg',
  ]);
});

test('JPEG content that the library names .heic gets the extension .jpg', async () => {
  const output = await prepareFile('IMG_1.heic', await createPhoto(), { origin: 'library' });
  expect(output.name).toBe('IMG_1.jpg');
});

test('names stay unique within a batch', async () => {
  writeFile('IMG_1.heic', await createPhoto({ format: 'heic' }));
  writeFile('IMG_1.jpg', await createPhoto());
  writeFile('older/img_1.JPG', await createPhoto());
  const { prepared } = await prepareNames(['IMG_1.heic', 'IMG_1.jpg', 'older/img_1.JPG']);
  expect(prepared.map(({ source }) => source.name)).toEqual([
    'IMG_1.jpg',
    'IMG_1 (1).jpg',
    'img_1 (2).JPG',
  ]);
});

test.each([640, 2048, null])('the location is removed at size %s', async (maxSidePx) => {
  const output = await prepareFile('a.jpg', await createPhoto({ width: 1280 }), { maxSidePx });
  expect(hasLocationBytes(output.content)).toBe(false);
});

test('the location is removed from a compressed video', async () => {
  writeFile('clip.mov', Buffer.concat([createVideo(), Buffer.alloc(100)]));
  platform.media.compressVideo = ({ targetPath }) =>
    fs.promises.writeFile(targetPath, createVideo());
  const [{ source }] = (await prepareNames(['clip.mov'], { compressesVideos: true })).prepared;
  expect([source.name, hasLocationBytes(fs.readFileSync(source.localPath))]).toEqual([
    'clip.mp4',
    false,
  ]);
});

test('a video that compression makes larger is uploaded uncompressed', async () => {
  platform.media.compressVideo = ({ targetPath }) =>
    fs.promises.writeFile(targetPath, Buffer.alloc(500_000));
  const output = await prepareFile('clip.mov', createVideo(), { compressesVideos: true });
  expect([output.name, output.content.length]).toEqual(['clip.mov', createVideo().length]);
});

test('the location is removed from the photos inside a directory', async () => {
  writeFile('gallery/2026/a.jpg', await createPhoto());
  const [{ source }] = (await prepareNames(['gallery'])).prepared;
  expect(hasLocationBytes(fs.readFileSync(`${source.localPath}/2026/a.jpg`))).toBe(false);
});

test('a directory without a location is not copied', async () => {
  writeFile('gallery/index.html', 'Hello');
  const [{ source }] = (await prepareNames(['gallery'])).prepared;
  expect(source).toMatchObject({ localPath: path.join(directory, 'gallery'), isTemporary: false });
});

test('with Remove location off, an original is uploaded byte for byte', async () => {
  const photo = await createPhoto();
  expect(
    (await prepareFile('a.jpg', photo, { removesLocation: false })).content.equals(photo),
  ).toBe(true);
});

test.each([640, null])('the original is unchanged at size %s', async (maxSidePx) => {
  const photo = await createPhoto({ width: 1280 });
  await prepareFile('a.jpg', photo, { maxSidePx });
  expect(fs.readFileSync(path.join(directory, 'a.jpg')).equals(photo)).toBe(true);
});

test('cancelling leaves no prepared file', async () => {
  writeFile('a.jpg', await createPhoto());
  const controller = new AbortController();
  const operation = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(prepareNames(['a.jpg'], {}, operation)).rejects.toMatchObject({ code: 'cancelled' });
  const privateNames = fs.readdirSync(`${directory}/private`, { recursive: true });
  expect(privateNames.filter((name) => name.endsWith('.jpg'))).toEqual([]);
});
