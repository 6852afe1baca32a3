import { startHttpServer } from '../../dev/http-server';
import { matchRequest, startControlledServer } from '../support/controlled-server';
import {
  getSheet,
  launchEditor,
  openInEditor,
  selectMenuAction,
  typeAtLineEnd,
  uploadEdits,
} from './support/editor';
import { expect, test } from './support/fixtures';

const WINDOWS_1252_TEXT = Buffer.from('<p>Caf\xe9 cr\xe8me</p>\r\n', 'latin1');

test('editing', async ({ app, page, captureScreen }) => {
  await launchEditor(app, page, 'index.php');
  await typeAtLineEnd(page, "'Sat'", ' // Summer');
  await captureScreen('editor-editing');
  await app.pressControl('Find and replace');
  await app.typeText('Find', 'specials');
  await expect(page.getByText('1 of 3')).toBeVisible();
  await captureScreen('editor-find');
  await app.pressControl('Replace');
  await app.pressControl('Regular expression', 'switch');
  await app.typeText('Find', 'specials(');
  await captureScreen('editor-replace-invalid');
});

test('menu and prompts @phone', async ({ app, page, captureScreen }) => {
  await launchEditor(app, page, 'index.php');
  await typeAtLineEnd(page, "'Sat'", ' // Summer');
  await app.pressControl('More');
  await captureScreen('editor-menu');
  await getSheet(page).getByRole('button', { name: 'Go to line' }).click();
  await captureScreen('editor-go-to-line');
  await app.pressControl('Cancel');
  await app.setDeviceState({ network: 'none' });
  await captureScreen('editor-offline');
  await app.setDeviceState({ network: 'wifi' });
  await app.getControl('Back').last().click();
  await captureScreen('editor-unsaved-prompt');
  await app.pressControl('Save');
  await expect(app.getControl('More')).toBeHidden();
  await openInEditor(app, page, 'site.css');
  await app.launch();
  await expect(app.getControl('index.php, Not uploaded')).toBeVisible();
  await captureScreen('editor-recent-files');
});

test('conflicts', async ({ app, page, captureScreen }) => {
  await launchEditor(app, page, 'index.php');
  await typeAtLineEnd(page, 'load_specials', ' // Three');
  const theirs = app.website.readText('index.php').replace('7:00-18:00', '6:30-18:00');
  app.website.writeFile('index.php', theirs);
  await app.pressControl('Save & Upload');
  await app.getControl('Merge').waitFor();
  await captureScreen('editor-conflict');
});

test('versions', async ({ app, page, captureScreen }) => {
  await launchEditor(app, page, 'index.php');
  await selectMenuAction(app, page, 'Earlier versions');
  await captureScreen('editor-versions-empty');
  await app.pressControl('Done');
  await typeAtLineEnd(page, "'Sat'", ' // Summer');
  await uploadEdits(app, page);
  await captureScreen('editor-uploaded');
  await expect(app.getControl('Undo')).toBeHidden();
  await selectMenuAction(app, page, 'Earlier versions');
  await captureScreen('editor-versions');
  await app.pressControl(/^Until/);
  await app.getControl('Restore').waitFor();
  await captureScreen('editor-version-diff');
});

test('health check @phone', async ({ app, page, captureScreen }) => {
  const website = await startHttpServer(0, (_request, response) => {
    response.writeHead(app.website.readText('index.php').includes('oops') ? 500 : 200).end();
  });
  app.sites[0].webRootUrl = `http://127.0.0.1:${website.port}`;
  await launchEditor(app, page, 'index.php');
  await typeAtLineEnd(page, "'Sat'", ' oops');
  await app.pressControl('Save & Upload');
  await app.getControl('Roll back').waitFor();
  await captureScreen('editor-site-error');
  await website.close();
});

test('encodings and refused files @phone', async ({ app, page, captureScreen }) => {
  app.website.writeFile('cafe.html', WINDOWS_1252_TEXT);
  app.website.writeFile('cache.dat', Buffer.from([1, 0, 2, 0xff]));
  await app.launch();
  await app.openSite();
  await app.pressControl('cache.dat');
  await app.getControl('Open in Viewer').waitFor();
  await captureScreen('editor-binary');
  await app.getControl('Back').last().click();
  await app.pressControl('cafe.html');
  await app.getControl('Choose encoding').waitFor();
  await captureScreen('editor-undecodable');
  await app.pressControl('Choose encoding');
  await captureScreen('editor-encodings');
  await app.pressControl('Western (Windows-1252)', 'radio');
  await typeAtLineEnd(page, 'Café', 'Ж');
  await app.pressControl('Save & Upload');
  await app.getControl('Go to line 1').waitFor();
  await captureScreen('editor-unencodable');
});

test('loading @phone', async ({ app, captureScreen }) => {
  const server = await startControlledServer(app);
  await app.launch();
  await app.openSite();
  const hold = server.holdRequests(matchRequest('OPEN', 'index.php'));
  await app.pressControl('index.php');
  await app.getControl('Opening index.php', 'progressbar').waitFor();
  await captureScreen('editor-loading');
  hold.release();
  await server.close();
});

test('failures @phone', async ({ app, page, captureScreen }) => {
  await launchEditor(app, page, 'index.php');
  await typeAtLineEnd(page, "'Sat'", ' // Summer');
  await app.setDeviceState({ network: 'none' });
  await app.pressControl('Save & Upload');
  await page.getByText('No network', { exact: true }).waitFor();
  await app.setDeviceState({ network: 'wifi' });
  await expect(page.getByText(/^The upload failed/)).toBeVisible();
  await expect(app.getControl('Log')).toBeHidden();
  await captureScreen('editor-upload-failed');
  await app.getControl('Back').last().click();
  await app.setDeviceState({ network: 'none' });
  await app.pressControl('about.html');
  await expect(page.getByRole('heading', { name: 'No network' })).toBeVisible();
  await captureScreen('editor-error');
});

test('tabs and preview @tablet', async ({ app, page, captureScreen }) => {
  app.website.writeFile('site.css', app.website.readText('site.css').repeat(4));
  await launchEditor(app, page, 'index.html');
  await typeAtLineEnd(page, 'Sourdough, pastries', '<p>New: rye.</p>');
  await openInEditor(app, page, 'app.js');
  await openInEditor(app, page, 'site.css');
  await app.getControl('Fast scroll', 'slider').waitFor();
  await captureScreen('editor-tabs');
  await app.pressControl('index.html', 'tab');
  await app.pressControl('Preview');
  await page.frameLocator('iframe').getByText('Fresh every morning').waitFor();
  await captureScreen('editor-preview');
});
