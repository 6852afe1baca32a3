import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import fs from 'node:fs';

import { matchRequest, matchRequestsAfter } from '../../../../test/support/controlled-server';
import { pressControl, typeText } from '../../../../test/support/render-app';
import {
  createSiteApp,
  runDirectoryAction,
  runEntryAction,
  selectEntries,
} from '../../../../test/support/render-site';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const findRow = (name) => screen.findByRole('button', { name });
const queryRow = (name) => screen.queryByRole('button', { name });

async function browseSite(files = {}) {
  const app = await createSiteApp();
  Object.entries(files).forEach(([path, content]) => app.website.writeFile(path, content));
  await app.browseSite();
  return app;
}

async function submitName(name, confirmLabel) {
  await typeText('Name', name);
  await pressControl(confirmLabel);
}

test('a new folder appears in the list', async () => {
  const app = await browseSite();

  await runDirectoryAction('New folder');
  await submitName('blog', 'Create');

  await findRow('blog');
  expect(app.website.listNames('blog')).toEqual([]);
});

test('a new file is created empty and opens in the editor', async () => {
  const app = await browseSite();

  await runDirectoryAction('New file');
  await submitName('robots-2.txt', 'Create');

  await findRow('Save & Upload');
  expect(app.website.readText('robots-2.txt')).toBe('');
});

test('a new file does not replace one that the listing lacks', async () => {
  const app = await browseSite();
  app.website.writeFile('late.txt', 'content');

  await runDirectoryAction('New file');
  await submitName('late.txt', 'Create');

  await screen.findByText('The name is taken');
  expect(app.website.readText('late.txt')).toBe('content');
});

test('a rename shows before the server confirms it', async () => {
  const app = await browseSite();
  const hold = app.server.holdRequests(({ path }) => path.endsWith('about.html'));

  await runEntryAction('about.html', 'Rename');
  await submitName('a-team.html', 'Rename');

  await findRow('a-team.html');
  expect(app.website.hasPath('a-team.html')).toBe(false);
  hold.release();
  await waitFor(() => expect(app.website.hasPath('a-team.html')).toBe(true));
});

test('a rename to a taken name can replace that file', async () => {
  const app = await browseSite({ 'a.txt': 'a', 'b.txt': 'b' });

  await runEntryAction('a.txt', 'Rename');
  await submitName('b.txt', 'Rename');
  await pressControl('Replace');

  await waitFor(() => expect(app.website.readText('b.txt')).toBe('a'));
});

test('a refused deletion brings its row back', async () => {
  const app = await browseSite();
  const hold = app.server.holdRequests(matchRequest('REMOVE'));
  app.server.refuseRequests(matchRequest('REMOVE'));

  await runEntryAction('about.html', 'Delete');
  await pressControl('Delete');
  await waitFor(() => expect(queryRow('about.html')).toBeNull());
  app.server.holdRequests(matchRequest('OPENDIR'));
  hold.release();

  expect(await findRow('about.html')).toBeVisible();
});

test('a selection is deleted with the contents of its directories', async () => {
  const app = await browseSite();

  await selectEntries('assets', 'about.html');
  await pressControl('Delete');
  await screen.findByText('Delete 2 items?');
  await pressControl('Delete');

  await waitFor(() => expect(['assets', 'about.html'].filter(app.website.hasPath)).toEqual([]));
});

test('a long deletion can be cancelled', async () => {
  const paths = Array.from({ length: 300 }, (_, index) => `assets/cache/${index}.txt`);
  const app = await browseSite(Object.fromEntries(paths.map((path) => [path, ''])));
  const hold = app.server.holdRequests(matchRequestsAfter('REMOVE', 5));
  await runEntryAction('assets', 'Delete');
  await pressControl('Delete');
  await screen.findByText('Deleting “assets”');

  await pressControl('Cancel');
  hold.release();

  await findRow('assets');
  expect(paths.some(app.website.hasPath)).toBe(true);
});

test('one answer settles every collision of a move', async () => {
  const app = await browseSite({
    'a.txt': 'new',
    'b.txt': 'new',
    'archive/a.txt': 'old',
    'archive/b.txt': 'old',
  });

  await selectEntries('a.txt', 'b.txt');
  await pressControl('Move');
  await pressControl('archive');
  await screen.findByText('No folders here');
  await pressControl('Move here');
  await pressControl('Apply to all', 'switch');
  await pressControl('Keep both');

  await screen.findByText('Moved 2 items to archive');
  expect(app.website.listNames('archive')).toEqual(['a (1).txt', 'a.txt', 'b (1).txt', 'b.txt']);
});

test('a duplicate of a directory has the same content and modes', async () => {
  const app = await browseSite({ 'admin/config.php': 'secret' });
  fs.chmodSync(app.website.getPath('admin/config.php'), 0o600);

  await runEntryAction('admin', 'Duplicate');

  await screen.findByText('Created admin (1)');
  expect(app.website.readText('admin (1)/config.php')).toBe('secret');
  expect(fs.statSync(app.website.getPath('admin (1)/config.php')).mode & 0o777).toBe(0o600);
});

test('a dotfile has no Duplicate action', async () => {
  await browseSite({ '.env': 'secret' });

  await pressControl('Actions for .env');

  await findRow('Rename');
  expect(queryRow('Duplicate')).toBeNull();
});

test('Copy URL copies the public address', async () => {
  const app = await browseSite();

  await runEntryAction('about.html', 'Copy URL');

  expect(setStringAsync).toHaveBeenLastCalledWith(`${app.sites[0].webRootUrl}/about.html`);
});
