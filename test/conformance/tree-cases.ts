import fs from 'node:fs';

import { readTree, type SiteFixture, writeTree } from './site-fixture';

const WEBSITE = {
  '.htaccess': 'RewriteEngine On',
  'index.html': '<h1>Home</h1>',
  'empty.txt': '',
  'cache/': '',
  'blog/[2024]/ first post .html': 'post',
  ...Object.fromEntries([...'abcdefgh'].map((name) => [`css/${name}.css`, name.repeat(9000)])),
};

export function describeTrees(site: SiteFixture) {
  describe('uploadDirectory', () => {
    test('copies a tree to a new directory', async () => {
      writeTree(site.localDirectory, WEBSITE);

      await site.session.uploadDirectory(site.localDirectory, site.getRemotePath('www'));

      expect(readTree(site.getServerPath('www'))).toEqual(WEBSITE);
    });

    test('merges into an existing directory', async () => {
      site.writeServerTree({ 'css/old.css': 'kept', 'css/site.css': 'old' });
      writeTree(site.localDirectory, { 'css/site.css': 'new', 'js/app.js': 'added' });

      await site.session.uploadDirectory(site.localDirectory, site.getRemotePath());

      expect(site.readServerTree()).toEqual({
        'css/old.css': 'kept',
        'css/site.css': 'new',
        'js/app.js': 'added',
      });
    });
  });

  describe('downloadDirectory', () => {
    test('copies a tree to a new directory', async () => {
      site.writeServerTree(WEBSITE);

      await site.session.downloadDirectory(site.getRemotePath(), site.getLocalPath('www'));

      expect(readTree(site.getLocalPath('www'))).toEqual(WEBSITE);
    });

    test('ends on a link that points to its own directory', async () => {
      site.writeServerTree({ 'index.html': 'page' });
      site.createServerLink('loop', '.');

      const download = site.session.downloadDirectory(
        site.getRemotePath(),
        site.getLocalPath('www'),
      );
      await download.catch((error) => expect(error).toMatchObject({ code: 'partial_failure' }));

      expect(fs.readFileSync(site.getLocalPath('www/index.html'), 'utf8')).toBe('page');
      expect(fs.existsSync(site.getLocalPath('www/loop/loop'))).toBe(false);
    });
  });
}
