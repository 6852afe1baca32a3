import { act, screen, waitFor } from '@testing-library/react-native';
import fs from 'node:fs';
import sharp from 'sharp';

import { createApp, openSite, pressControl, typeText } from '../../../test/support/render-app';
import {
  createQuadrantImage,
  decodeImage,
  QUADRANT_COLORS,
} from '../../../test/support/viewer-files';

async function openEditor(location: 'local' | 'remote', name = 'a.png', content?) {
  const app = await createApp({ protocols: location === 'remote' ? ['sftp'] : [] });
  const files = location === 'remote' ? app.website : app.localFiles;
  const original = content ?? (await createQuadrantImage());
  files.writeFile(name, original);
  await app.launch();
  if (location === 'remote') await openSite(app.sites[0]);
  else await pressControl('Local Files', 'tab');
  await pressControl(name);
  await pressControl('Edit');
  return { app, original, readFile: (path) => fs.readFileSync(files.getPath(path)) };
}

async function saveAs(choice) {
  await pressControl('Save');
  await pressControl(choice);
  await screen.findByText(/^(Saved|Uploaded) /);
}

async function resizeTo(width) {
  await pressControl('Resize', 'radio');
  await typeText('Width', width);
}

test('a resized copy keeps the ratio and leaves the original', async () => {
  const { original, readFile } = await openEditor('local');
  await resizeTo('400');

  await saveAs('Save a copy');

  expect(await decodeImage(readFile('a-edited.png'))).toMatchObject({ width: 400, height: 300 });
  expect(readFile('a.png').equals(original)).toBe(true);
});

test('with the ratio unlocked, the width changes alone', async () => {
  const { readFile } = await openEditor('local');
  await pressControl('Resize', 'radio');
  await pressControl('Lock ratio', 'switch');
  await typeText('Width', '100');

  await saveAs('Overwrite');

  expect(await decodeImage(readFile('a.png'))).toMatchObject({ width: 100, height: 600 });
});

test('an invalid width is explained and cannot be saved', async () => {
  await openEditor('local');
  await resizeTo('400');

  await typeText('Width', '0');

  expect(screen.getByText(/whole number of pixels/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test("a photo is edited as it is displayed, after the camera's orientation", async () => {
  const photo = await sharp(await createQuadrantImage())
    .withMetadata({ orientation: 6 })
    .png()
    .toBuffer();
  const { readFile } = await openEditor('local', 'a.png', photo);
  await pressControl('Rotate');

  await saveAs('Overwrite');

  const image = await decodeImage(readFile('a.png'));
  expect(image.getPixel(799, 599)).toEqual(QUADRANT_COLORS.red);
});

test('a GIF can only be saved as a PNG copy', async () => {
  const gif = await sharp(await createQuadrantImage())
    .gif()
    .toBuffer();
  await openEditor('local', 'a.gif', gif);
  await pressControl('Square', 'radio');

  await pressControl('Save');

  expect(await screen.findByText(/the copy is a PNG file/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Overwrite' })).toBeNull();
});

test('a remote image is uploaded back', async () => {
  const { readFile } = await openEditor('remote');
  await pressControl('Square', 'radio');

  await saveAs('Overwrite');

  expect(await decodeImage(readFile('a.png'))).toMatchObject({ width: 600, height: 600 });
});

test('an uploaded copy replaces no file', async () => {
  const { app } = await openEditor('remote');
  app.website.writeFile('a-edited.png', 'earlier copy');
  await pressControl('Rotate');

  await saveAs('Upload a copy');

  expect(app.website.readText('a-edited.png')).toBe('earlier copy');
  expect(app.website.hasPath('a-edited-2.png')).toBe(true);
});

test('an image that changed on the server is not overwritten without a question', async () => {
  const { app } = await openEditor('remote');
  await pressControl('Rotate');
  app.website.writeFile('a.png', 'their picture');

  await pressControl('Save');
  await pressControl('Overwrite');

  expect(await screen.findByText('This image changed on the server')).toBeVisible();
  expect(app.website.readText('a.png')).toBe('their picture');
});

test('after a failed upload the edit can still be saved', async () => {
  const { app } = await openEditor('remote');
  await pressControl('Rotate');
  await app.setDeviceState({ network: 'none' });
  await pressControl('Save');
  await pressControl('Upload a copy');
  await screen.findByRole('button', { name: 'Log' });

  await saveAs('Save to Local Files');

  expect(app.localFiles.listNames()).toEqual(['a-edited.png']);
});

test('going back asks first, and Keep editing keeps the edit', async () => {
  await openEditor('local');
  await pressControl('Rotate');

  await act(async () => jest.requireActual('expo-router').router.back());
  await pressControl('Keep editing');

  expect(screen.getByText('600 × 800')).toBeVisible();
});

test('Discard closes the editor', async () => {
  await openEditor('local');
  await pressControl('Rotate');

  await pressControl('Cancel');
  await pressControl('Discard');

  await waitFor(() => expect(screen.queryByText('600 × 800')).toBeNull());
});
