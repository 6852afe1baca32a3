import fs from 'node:fs';

import {
  matchRequest,
  matchRequestsAfter,
  startControlledServer,
} from '../support/controlled-server';
import { test } from './support/fixtures';

test('listing, menus and permissions', async ({ app, captureScreen }) => {
  fs.chmodSync(app.website.getPath('uploads'), 0o777);
  fs.symlinkSync('assets', app.website.getPath('current'));
  await app.launch();
  await app.openSite();
  await captureScreen('remote-browser-listing');

  await app.pressControl('Actions for about.html');
  await captureScreen('remote-browser-entry-actions');
  await app.pressControl('Permissions');
  await captureScreen('remote-browser-permissions');
  await app.typeText('Mode', '689');
  await captureScreen('remote-browser-permissions-invalid');
  await app.typeText('Mode', '644');
  await app.pressControl('Apply');

  await app.pressControl('Actions for uploads');
  await app.pressControl('Permissions');
  await app.pressControl('Apply to everything inside', 'switch');
  await captureScreen('remote-browser-permissions-recursive');
  await app.pressControl('Apply');

  await app.pressControl('Add');
  await captureScreen('remote-browser-directory-actions');
  await app.pressControl('Go to path');
  await captureScreen('remote-browser-go-to-path');
});

test('selection, move and deletion', async ({ app, page, captureScreen }) => {
  const server = await startControlledServer(app);
  app.website.writeFile('uploads/about.html', '');
  app.website.writeFile('uploads/app.js', '');
  for (let index = 0; index < 120; index += 1) app.website.writeFile(`assets/${index}.txt`, '');
  await app.launch();
  await app.openSite();

  await app.longPressControl('about.html');
  await app.pressControl('app.js', 'checkbox');
  await captureScreen('remote-browser-selection');
  await app.pressControl('Move');
  await captureScreen('remote-browser-move');
  await app.pressControl('uploads');
  await app.pressControl('Move here');
  await captureScreen('remote-browser-collision');
  await app.pressControl('Cancel');

  server.holdRequests(matchRequestsAfter('REMOVE', 50));
  await app.pressControl('Actions for assets');
  await app.pressControl('Delete');
  await captureScreen('remote-browser-delete');
  await app.pressControl('Delete');
  await page.getByText('Deleting “assets”').waitFor();
  await captureScreen('remote-browser-progress');
  await server.close();
});

test('loading, empty, error and offline states', async ({ app, page, captureScreen }) => {
  const server = await startControlledServer(app);
  fs.mkdirSync(app.website.getPath('drafts'));
  const login = server.holdRequests(matchRequest('REALPATH'));
  await app.launch();
  await app.getControl(app.sites[0].name).first().click();
  await app.pressControl(/^Trust/);
  await captureScreen('remote-browser-connecting');
  login.release();

  const listing = server.holdRequests(matchRequest('OPENDIR', 'drafts'));
  await app.pressControl('drafts');
  await captureScreen('remote-browser-loading');
  listing.release();
  await page.getByText('This folder is empty').waitFor();
  await captureScreen('remote-browser-empty');
  await app.pressControl('Back');

  server.refuseRequests(matchRequest('OPENDIR', 'assets'));
  await app.pressControl('assets');
  await app.getControl('Retry').waitFor();
  await captureScreen('remote-browser-error');
  await app.pressControl('Back');

  await app.setDeviceState({ network: 'none' });
  await captureScreen('remote-browser-offline-listing');
  await app.pressControl('uploads');
  await captureScreen('remote-browser-offline');
  await server.close();
});
