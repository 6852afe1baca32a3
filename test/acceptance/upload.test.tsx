import { screen, waitFor } from '@testing-library/react-native';
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { createPhoto, createVideo, hasLocationBytes } from '../support/media-samples';
import { createApp, openSite, pressControl } from '../support/render-app';

/** Opens the Upload sheet. The photo picker returns `libraryFiles`. */
async function openUploadSheet({ deviceState, libraryFiles = {}, localFiles = {} } = {}) {
  const app = await createApp({ protocols: ['sftp'], deviceState });
  const getLibraryPath = (name) => path.join(app.directory, name);
  for (const [name, content] of Object.entries(libraryFiles))
    fs.writeFileSync(getLibraryPath(name), content);
  for (const [name, content] of Object.entries(localFiles)) app.localFiles.writeFile(name, content);
  app.device.setState({ pickedPaths: Object.keys(libraryFiles).map(getLibraryPath) });
  const platform = await app.launch();
  await openSite(app.sites[0]);
  await pressControl('Add');
  await pressControl('Upload');
  await screen.findByRole('button', { name: 'Photos' });
  return { ...app, platform };
}

async function pressEnabledControl(name) {
  await screen.findByRole('button', { name, disabled: false });
  await pressControl(name);
}

async function readUpload(app, name) {
  await screen.findByText(/^Uploaded /);
  await waitFor(() => expect(app.website.hasPath(name)).toBe(true));
  return fs.readFileSync(app.website.getPath(name));
}

async function takePhoto() {
  await pressControl('Camera');
  await pressEnabledControl('Take photo');
  await pressControl('Use photo');
  await screen.findByRole('button', { name: 'Upload 1 photo' });
}

test('acceptance 3: a 4000 px photo uploaded with resize 1024 is 1024 px on the server', async () => {
  const photo = await createPhoto({ width: 4000, height: 3000 });
  const app = await openUploadSheet({ libraryFiles: { 'bread.jpg': photo } });

  await pressControl('Photos');
  await pressControl('1024', 'radio');
  await pressEnabledControl('Upload 1 photo');

  const metadata = await sharp(await readUpload(app, 'bread.jpg')).metadata();
  expect(metadata).toMatchObject({ width: 1024, height: 768 });
});

test('acceptance 11: the Upload picker of a device without a camera has no camera option', async () => {
  await openUploadSheet({ deviceState: { hasCamera: false } });

  expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull();
});

test('a video reaches the server without its location by default', async () => {
  const app = await openUploadSheet({ libraryFiles: { 'tour.mp4': createVideo() } });

  await pressControl('Photos');
  await pressEnabledControl('Upload 1 video');

  expect(hasLocationBytes(await readUpload(app, 'tour.mp4'))).toBe(false);
});

test('a directory and a file from Local Files are uploaded together', async () => {
  const localFiles = {
    'press/kit.txt': 'Kit',
    'menu.txt': 'Menu',
    'press/a.jpg': await createPhoto(),
  };
  const app = await openUploadSheet({ localFiles });

  await pressControl('Local Files');
  await pressEnabledControl('Select all');
  await pressControl('Add 2 items');
  await pressEnabledControl('Upload 2 items');

  await waitFor(() =>
    expect(app.website.readText('press/kit.txt') + app.website.readText('menu.txt')).toBe(
      'KitMenu',
    ),
  );
});

test('a damaged photo does not stop the others', async () => {
  const photo = await createPhoto({ width: 1280, height: 960 });
  const libraryFiles = { 'cut.jpg': photo.subarray(0, -2000), 'whole.jpg': photo };
  const app = await openUploadSheet({ libraryFiles });

  await pressControl('Photos');
  await pressControl('640', 'radio');
  await pressEnabledControl('Upload 2 photos');
  await screen.findByText(/^cut\.jpg may be damaged/);
  await pressControl('Upload the rest');

  await readUpload(app, 'whole.jpg');
  expect(app.website.hasPath('cut.jpg')).toBe(false);
});

test('a video that was recorded after a retake is uploaded', async () => {
  const app = await openUploadSheet();

  await pressControl('Camera');
  await pressEnabledControl('Take photo');
  await pressControl('Retake');
  await pressControl('Video', 'radio');
  await pressEnabledControl('Start recording');
  await pressControl('Stop recording');
  await pressControl('Use video');
  await pressEnabledControl('Upload 1 video');

  await screen.findByText(/^Uploaded video-/);
  expect(app.website.listNames()).toContainEqual(expect.stringMatching(/^video-\d{8}-\d{6}\.mp4$/));
});

test('a photo from the camera can be saved when its upload is abandoned', async () => {
  const app = await openUploadSheet();
  await takePhoto();
  const [name] = /photo-.*/.exec(
    screen.getByRole('button', { name: /^Remove photo-/ }).props.accessibilityLabel,
  );
  app.website.writeFile(name, 'taken');

  await pressEnabledControl('Upload 1 photo');
  await pressControl('Skip');
  await pressControl('Save to Local Files');

  await waitFor(() => expect(app.localFiles.listNames()).toEqual([name]));
});

test.each([
  ['Camera', { isCameraAllowed: false }, 'Camera access is off'],
  ['Photos', { isPhotoLibraryAllowed: false }, 'Photo access is off'],
])(
  'denied access to %s is explained, with a link to Settings',
  async (source, deviceState, title) => {
    const app = await openUploadSheet({ deviceState });
    const openSettings = jest.spyOn(app.platform.media, 'openSettings');

    await pressControl(source);
    await screen.findByRole('heading', { name: title });
    await pressControl('Open Settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  },
);
