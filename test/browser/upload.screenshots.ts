import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { createTelemetryTrack, createVideo } from '../support/media-samples';
import { test } from './support/fixtures';

async function openUploadSheet(app) {
  await app.openSite();
  await app.pressControl('Add');
  await app.pressControl('Upload');
  await app.getControl('Photos').waitFor();
}

/** Writes large, grainy variations of the sample photo, and resolves with their paths. */
function createLibraryPhotos(app) {
  const noise = { type: 'gaussian', mean: 128, sigma: 14 };
  const grain = { create: { width: 3000, height: 2000, channels: 3, background: 'gray', noise } };
  return Promise.all(
    [0, 60, 150, 280].map(async (hue, index) => {
      const photoPath = path.join(app.directory, `IMG_204${index}.jpg`);
      await sharp(app.website.getPath('uploads/storefront.jpg'))
        .resize(3000, 2000)
        .modulate({ hue })
        .composite([{ input: grain, blend: 'overlay' }])
        .jpeg({ quality: 95 })
        .toFile(photoPath);
      return photoPath;
    }),
  );
}

test('photos from the library', async ({ app, captureScreen }) => {
  await app.launch({ pickedPaths: await createLibraryPhotos(app) });
  await openUploadSheet(app);
  await captureScreen('upload-sources');

  await app.pressControl('Photos');
  await app.pressControl('1600', 'radio');
  await captureScreen('upload-photos');
});

test('entries of Local Files', async ({ app, page, captureScreen }) => {
  app.localFiles.writeFile('Press kit/release.txt', 'Now open');
  app.localFiles.writeFile('menu.pdf', Buffer.alloc(840_000));
  app.localFiles.writeFile('opening-hours.html', '<p>7:00-18:00</p>');
  app.localFiles.writeFile('bike-ride.mp4', createVideo(createTelemetryTrack()));
  app.localFiles.writeFile(
    'storefront.jpg',
    fs.readFileSync(app.website.getPath('uploads/storefront.jpg')),
  );
  fs.mkdirSync(app.localFiles.getPath('Drafts'));
  await app.launch();
  await openUploadSheet(app);

  await page.getByRole('dialog').getByRole('button', { name: 'Local Files' }).click();
  await app.pressControl('Select all');
  await app.pressControl('Drafts', 'checkbox');
  await captureScreen('upload-local-picker');
  await app.pressControl('Open Drafts');
  await page.getByText('No files here').waitFor();
  await captureScreen('upload-local-picker-empty');

  await app.pressControl('Add 5 items');
  await app.getControl('Upload 5 items').waitFor();
  await captureScreen('upload-mixed');
  await app.pressControl('Upload 5 items');
  await app.getControl('Upload the rest').waitFor();
  await captureScreen('upload-failure');
});

test('the camera', async ({ app, page, captureScreen }) => {
  await app.launch();
  await openUploadSheet(app);
  await app.pressControl('Camera');
  await app.pressControl('Flash off');
  await captureScreen('upload-camera');
  await app.pressControl('Take photo');
  await app.getControl('Use photo').waitFor();
  await captureScreen('upload-camera-photo-review');

  await app.pressControl('Retake');
  await app.pressControl('Video', 'radio');
  await app.pressControl('Start recording');
  await captureScreen('upload-camera-recording');
  await app.pressControl('Stop recording');
  await app.getControl('Use video').waitFor();
  await captureScreen('upload-camera-video-review');

  await app.pressControl('Use video');
  await app.getControl('Upload 1 video').waitFor();
  await page.waitForTimeout(600);
  await page.mouse.click(20, 60);
  await app.getControl('Save to Local Files').waitFor();
  await captureScreen('upload-keep-capture');
});

test('denied access', async ({ app, captureScreen }) => {
  await app.launch({ isCameraAllowed: false, isPhotoLibraryAllowed: false });
  await openUploadSheet(app);
  await app.pressControl('Camera');
  await app.getControl('Open Settings').waitFor();
  await captureScreen('upload-camera-denied');

  await app.pressControl('Cancel');
  await app.pressControl('Photos');
  await app.getControl('Open Settings').waitFor();
  await captureScreen('upload-photos-denied');
});

test('preparation in progress', async ({ app, page, captureScreen }) => {
  const photoPaths = await createLibraryPhotos(app);
  await app.launch({ pickedPaths: Array(25).fill(photoPaths).flat() });
  await openUploadSheet(app);
  await app.pressControl('Photos');
  await app.pressControl('2048', 'radio');
  await app.pressControl('Upload 100 photos');
  await page.getByRole('heading', { name: 'Preparing 100 photos' }).waitFor();
  await captureScreen('upload-preparing');
});
