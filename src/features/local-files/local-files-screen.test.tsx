import { screen, waitFor } from '@testing-library/react-native';
import fs from 'node:fs';
import path from 'node:path';

import { createVideo, hasLocationBytes } from '../../../test/support/media-samples';
import {
  createApp,
  longPressControl,
  pressControl,
  typeText,
} from '../../../test/support/render-app';

async function openLocalFiles(files, options) {
  const app = await createApp(options);
  for (const [name, content] of Object.entries(files)) app.localFiles.writeFile(name, content);
  await app.launch();
  await pressControl('Local Files', 'tab');
  return app;
}

function createExternalFile(app, name, content) {
  const filePath = path.join(app.directory, 'external-file');
  fs.writeFileSync(filePath, content);
  return { name, path: filePath };
}

test('the empty state offers import, download and the camera', async () => {
  await openLocalFiles({});

  expect(await screen.findByText('Import, download or shoot one.')).toBeVisible();
  for (const name of ['Import', 'Download URL', 'Camera']) {
    expect(screen.getByRole('button', { name })).toBeVisible();
  }
});

test('an imported file does not overwrite one of the same name', async () => {
  const app = await openLocalFiles({ 'external-file': 'old' });
  await app.setDeviceState({ pickedPaths: [createExternalFile(app, '', 'new').path] });

  await pressControl('Add');
  await pressControl('Import');

  await screen.findByRole('button', { name: 'external-file (1)' });
  expect(app.localFiles.readText('external-file')).toBe('old');
});

test('a file sent by another app on a cold start appears', async () => {
  const app = await createApp();
  app.device.setState({ incomingFiles: [createExternalFile(app, 'menu.pdf', 'menu')] });

  await app.launch();

  await screen.findByText('Saved “menu.pdf”');
  expect(app.localFiles.readText('menu.pdf')).toBe('menu');
});

test('the name of a file sent by another app cannot select a directory', async () => {
  const app = await openLocalFiles({});

  await app.setDeviceState({ incomingFiles: [createExternalFile(app, '../../evil.txt', 'text')] });

  expect(await screen.findByRole('button', { name: 'evil.txt' })).toBeVisible();
});

test('creates a directory with its name trimmed', async () => {
  const app = await openLocalFiles({});

  await pressControl('Add');
  await pressControl('New folder');
  await typeText('Name', 'Photos ');
  await pressControl('Create');

  await waitFor(() => expect(app.localFiles.listNames()).toEqual(['Photos']));
});

test('refuses to rename a file to a name in use', async () => {
  await openLocalFiles({ 'a.txt': 'a', 'b.txt': 'b' });

  await pressControl('Actions for a.txt');
  await pressControl('Rename');
  await typeText('Name', 'B.txt');
  await pressControl('Rename');

  expect(await screen.findByText('“B.txt” already exists here.')).toBeVisible();
});

test('a move onto a name in use can keep both files', async () => {
  const app = await openLocalFiles({ 'a.txt': 'outer', 'docs/a.txt': 'inner' });

  await pressControl('Actions for a.txt');
  await pressControl('Move');
  await pressControl('docs');
  await screen.findByText('No folders here');
  await pressControl('Move here');
  await pressControl('Keep both');

  await waitFor(() => expect(app.localFiles.listNames('docs')).toEqual(['a (1).txt', 'a.txt']));
});

test('deletes the selection after a confirmation that names the count', async () => {
  const app = await openLocalFiles({ 'a.txt': '', 'docs/b.txt': '', 'c.txt': '' });

  await longPressControl('a.txt');
  await pressControl('docs', 'checkbox');
  await pressControl('Delete');
  await screen.findByRole('heading', { name: 'Delete 2 items?' });
  await pressControl('Delete');

  await waitFor(() => expect(app.localFiles.listNames()).toEqual(['c.txt']));
});

test('a search finds a file in a subdirectory', async () => {
  await openLocalFiles({ 'docs/2027/menu.pdf': '', 'a.txt': '' });

  await pressControl('Search');
  await typeText('Filter by name', 'menu');

  expect(await screen.findByRole('button', { name: 'docs/2027/menu.pdf' })).toBeVisible();
});

test('a directory is shared as an archive', async () => {
  const app = await openLocalFiles({ 'docs/a.txt': 'a' });

  await pressControl('Actions for docs');
  await pressControl('Share');

  await waitFor(() =>
    expect(app.device.getState().sharedPaths).toEqual([expect.stringMatching(/\/docs\.zip$/)]),
  );
});

test('a second archive of the default name gets "(1)"', async () => {
  await openLocalFiles({ 'a.txt': 'a', 'Archive.zip': '' });

  await pressControl('Actions for a.txt');
  await pressControl('Zip');
  await pressControl('Create');

  expect(await screen.findByRole('button', { name: 'Archive (1).zip' })).toBeVisible();
});

test('a damaged archive gets a message and leaves no directory', async () => {
  const app = await openLocalFiles({ 'broken.zip': 'not an archive' });

  await pressControl('broken.zip');

  await screen.findAllByText(/damaged/i);
  expect(app.localFiles.listNames()).toEqual(['broken.zip']);
});

test('uploads a file to the chosen directory of a site', async () => {
  const app = await openLocalFiles({ 'notes.txt': 'notes' }, { protocols: ['ftp'] });

  await pressControl('Actions for notes.txt');
  await pressControl('Upload');
  await pressControl(app.sites[0].name);
  await pressControl('uploads');
  await screen.findByText('No folders here');
  await pressControl('Upload here');
  await pressControl('Upload 1 file');

  await waitFor(() => expect(app.website.readText('uploads/notes.txt')).toBe('notes'));
});

test('uploads a video without its location', async () => {
  const app = await openLocalFiles({ 'tour.mp4': createVideo() }, { protocols: ['ftp'] });

  await pressControl('Actions for tour.mp4');
  await pressControl('Upload');
  await pressControl(app.sites[0].name);
  await pressControl('uploads');
  await screen.findByText('No folders here');
  await pressControl('Upload here');
  await pressControl('Upload 1 video');

  await screen.findByText('Uploaded tour.mp4');
  expect(hasLocationBytes(fs.readFileSync(app.website.getPath('uploads/tour.mp4')))).toBe(false);
});

test('downloads an address typed with its scheme into the directory', async () => {
  const app = await openLocalFiles({}, { protocols: ['ftp'] });

  await pressControl('Download URL');
  await typeText('Address', `${app.sites[0].webRootUrl}/site.css`);
  await pressControl('Download');

  await screen.findByRole('button', { name: 'site.css' });
  expect(app.localFiles.readText('site.css')).toBe(app.website.readText('site.css'));
});
