import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { Image, Video } from 'react-native-compressor';

import { createNativeMedia } from '.';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
}));
jest.mock('react-native-blob-util', () => ({
  __esModule: true,
  default: { fs: { readFile: async () => 'cGhvdG8=' } },
}));
jest.mock('react-native-compressor', () => ({
  Image: { compress: jest.fn() },
  Video: { compress: jest.fn(), cancelCompression: jest.fn() },
}));

const PATHS = { sourcePath: '/files/my photo', targetPath: '/private/output' };
const CONVERSION = { ...PATHS, format: 'jpeg', maxSidePx: 1024, quality: 80 };

const fileSystem = {
  createTemporaryPath: async (name) => `/private/${name}`,
  renamePath: jest.fn(),
  copyFile: jest.fn(),
};
const media = createNativeMedia({ fileSystem, runSystemDialog: (showDialog) => showDialog() });

function stubImage(width, height) {
  const saveAsync = async () => ({ uri: 'file:///cache/manipulated' });
  const context = {
    renderAsync: jest.fn(async () => ({ width, height, saveAsync, release() {} })),
    resize: jest.fn(),
    release() {},
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(() => {
  jest.clearAllMocks();
  Image.compress.mockResolvedValue('file:/cache/compressed');
});

test('a large photo is resized by the compressor, in the mode that never scales up', async () => {
  stubImage(4000, 3000);
  await media.convertImage(CONVERSION);
  const source = Platform.OS === 'ios' ? 'cGhvdG8=' : 'file:///files/my%20photo';
  const options = { compressionMethod: 'auto', maxWidth: 1024, maxHeight: 1024, quality: 0.8 };
  expect(Image.compress).toHaveBeenCalledWith(source, expect.objectContaining(options));
  expect(fileSystem.renamePath.mock.calls).toEqual([['/cache/compressed', PATHS.targetPath]]);
});

test('the original is resized and not moved when the compressor returns it', async () => {
  const context = stubImage(3000, 4000);
  Image.compress.mockResolvedValue('file:///files/my photo');
  await media.convertImage(CONVERSION);
  expect(context.resize).toHaveBeenCalledWith({ height: 1024 });
  expect(fileSystem.renamePath.mock.calls).toEqual([['/cache/manipulated', PATHS.targetPath]]);
});

test('a small photo is converted at its own size', async () => {
  const context = stubImage(800, 600);
  await media.convertImage(CONVERSION);
  expect([Image.compress.mock.calls, context.resize.mock.calls]).toEqual([[], []]);
});

test('an undecodable file never reaches the compressor', async () => {
  stubImage(0, 0).renderAsync.mockRejectedValue(new Error('not an image'));
  await expect(media.convertImage(CONVERSION)).rejects.toThrow('not an image');
  expect(Image.compress).not.toHaveBeenCalled();
});

test('a video that the compressor skips is copied, not moved', async () => {
  Video.compress.mockImplementation(async (uri) => uri);
  await media.compressVideo({ ...PATHS, signal: new AbortController().signal });
  expect(fileSystem.copyFile).toHaveBeenCalledWith(PATHS.sourcePath, PATHS.targetPath);
  expect(fileSystem.renamePath).not.toHaveBeenCalled();
});

test('aborting cancels the video compression', async () => {
  const controller = new AbortController();
  Video.compress.mockImplementation(async (_uri, options) => {
    options.getCancellationId('job');
    controller.abort();
    throw new Error('Compression has cancelled');
  });
  await expect(media.compressVideo({ ...PATHS, signal: controller.signal })).rejects.toThrow();
  expect(Video.cancelCompression).toHaveBeenCalledWith('job');
});

test.each([
  ['IMG_2041.HEIC', 'IMG_2041.HEIC'],
  ['FullSizeRender.heic', 'photo.heic'],
  [null, 'photo.heic'],
])('an asset with the file name %s is named %s', async (fileName, name) => {
  const asset = { fileName, type: 'image', uri: 'file:///cache/A1.heic' };
  launchImageLibraryAsync.mockResolvedValue({ assets: [asset] });
  expect(await media.pickFromLibrary()).toEqual([{ name, path: `/private/${name}` }]);
});

test("the picker's permission error is a denial", async () => {
  const error = Object.assign(new Error(), { code: 'ERR_MISSING_PHOTO_LIBRARY_PERMISSION' });
  launchImageLibraryAsync.mockRejectedValue(error);
  expect(await media.pickFromLibrary()).toBe('denied');
});
