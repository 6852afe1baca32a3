import { generateKeyPairSync } from 'node:crypto';

import { expect, test } from './support/fixtures';

test.describe('with no sites', () => {
  test.use({ protocols: '' });

  test('empty state and a new site', async ({ app, page, captureScreen }) => {
    await app.launch();
    await captureScreen('sites-empty');
    await app.pressControl('Add');
    await captureScreen('site-editor-new');
    await app.typeText('Name', 'Harbor Bakery');
    await app.typeText('Folder', 'Clients');
    await app.typeText('Host', 'bakery .example');
    await app.typeText('Username', 'deploy');
    await app.pressControl('Private key', 'radio');
    await app.pressControl('Save');
    await expect(page.getByText("A host can't contain spaces.")).toBeVisible();
    await captureScreen('site-editor-errors');
    await app.pressControl('Cancel');
    await captureScreen('site-editor-discard');
  });

  test('private keys @phone', async ({ app, captureScreen }) => {
    const { privateKey } = generateKeyPairSync('ed25519');
    const encryption = { cipher: 'aes-256-cbc', passphrase: 'sourdough' };
    app.localFiles.writeFile(
      'id_ed25519',
      privateKey.export({ type: 'pkcs8', format: 'pem', ...encryption }),
    );
    await app.launch({ pickedPaths: [app.localFiles.getPath('id_ed25519')] });
    await app.pressControl('Add');
    await app.typeText('Name', 'Harbor Bakery');
    await app.typeText('Host', 'sftp://deploy@bakery.example:2222/var/www/public_html');
    await app.pressControl('Private key', 'radio');
    await app.pressControl('Key');
    await captureScreen('site-editor-key-menu');
    await app.pressControl('Choose a file');
    await app.typeText('Passphrase', 'rye');
    await app.pressControl('Unlock key');
    await captureScreen('site-editor-passphrase');
    await app.typeText('Passphrase', 'sourdough');
    await app.pressControl('Unlock key');
    await app.getControl('Copy public key').scrollIntoViewIfNeeded();
    await captureScreen('site-editor-key');
  });
});

test.describe('with sites', () => {
  test.use({ protocols: 'sftp,ftps_explicit,ftp,ftps_implicit' });

  test('list, search and actions', async ({ app, captureScreen }) => {
    await app.launch();
    await captureScreen('sites-list');
    await app.typeText('Search', 'garage');
    await captureScreen('sites-no-match');
    await app.pressControl('Show all sites');
    await app.getControl('Harbor Bakery').last().click({ delay: 800 });
    await captureScreen('sites-actions');
    await app.pressControl('Move to folder');
    await captureScreen('sites-move');
    await app.pressControl('Clients', 'radio');
    await app.getControl('Harbor Bakery').last().click({ delay: 800 });
    await app.pressControl('Delete');
    await captureScreen('sites-delete');
  });

  test('editing and testing a site @phone', async ({ app, page, captureScreen }) => {
    await app.launch();
    await app.longPressControl('Northside Dental');
    await app.pressControl('Edit');
    await captureScreen('site-editor-saved');
    await app.pressControl('Test connection');
    await app.pressControl('Trust and connect');
    await expect(page.getByText('The connection works').last()).toBeVisible();
    await app.getControl('Forget this certificate').scrollIntoViewIfNeeded();
    await captureScreen('site-editor-advanced');
    await app.typeText('Password', 'stale-bread');
    await app.pressControl('Test connection');
    await app.getControl('Close').waitFor();
    await captureScreen('site-editor-test-failed');
    await app.pressControl('Close');
    await app.pressControl('Text encoding');
    await captureScreen('site-editor-encoding');
  });
});
