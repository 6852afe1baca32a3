import fs from 'node:fs';

import type { ServerFeatures } from './conformance-suite';
import type { SiteFixture } from './site-fixture';

export function describeEntryChanges(site: SiteFixture, features: ServerFeatures) {
  function renameEntry(sourceName: string, targetName: string, canReplace = false) {
    const [sourcePath, targetPath] = [sourceName, targetName].map((name) =>
      site.getRemotePath(name),
    );
    return site.session.renameEntry(sourcePath, targetPath, { canReplace });
  }

  describe('createDirectory', () => {
    test('creates a directory', async () => {
      await site.session.createDirectory(site.getRemotePath('images'));

      expect(site.readServerTree()).toEqual({ 'images/': '' });
    });

    test('rejects a name that exists', async () => {
      site.writeServerTree({ 'images/': '' });

      const creation = site.session.createDirectory(site.getRemotePath('images'));

      await expect(creation).rejects.toMatchObject({ code: 'already_exists' });
    });
  });

  describe('renameEntry', () => {
    test('moves a file to another directory', async () => {
      site.writeServerTree({ 'logo.png': 'logo', 'images/': '' });

      await renameEntry('logo.png', 'images/icon.png');

      expect(site.readServerTree()).toEqual({ 'images/icon.png': 'logo' });
    });

    test('renames a directory', async () => {
      site.writeServerTree({ 'old/index.html': 'page' });

      await renameEntry('old', 'new');

      expect(site.readServerTree()).toEqual({ 'new/index.html': 'page' });
    });

    if (features.canRenameLinks) {
      test('renames a link and not its target', async () => {
        site.writeServerTree({ 'release/index.html': 'page' });
        site.createServerLink('current', 'release');

        await renameEntry('current', 'previous');

        expect(fs.readdirSync(site.serverDirectory).sort()).toEqual(['previous', 'release']);
        expect(fs.readlinkSync(site.getServerPath('previous'))).toBe('release');
      });
    } else {
      test('refuses to rename a link, and keeps its target', async () => {
        site.writeServerTree({ 'release/index.html': 'page' });
        site.createServerLink('current', 'release');

        await expect(renameEntry('current', 'previous')).rejects.toMatchObject({
          code: 'unsupported',
        });

        expect(fs.readdirSync(site.serverDirectory).sort()).toEqual(['current', 'release']);
      });
    }

    test('does not overwrite an existing file', async () => {
      site.writeServerTree({ a: 'first', b: 'second' });

      await expect(renameEntry('a', 'b')).rejects.toMatchObject({ code: 'already_exists' });

      expect(site.readServerTree()).toEqual({ a: 'first', b: 'second' });
    });

    test('overwrites an existing file when that is allowed', async () => {
      site.writeServerTree({ a: 'first', b: 'second' });

      await renameEntry('a', 'b', true);

      expect(site.readServerTree()).toEqual({ b: 'first' });
    });

    test('keeps the target when the source is missing', async () => {
      site.writeServerTree({ b: 'second' });

      await expect(renameEntry('missing', 'b', true)).rejects.toMatchObject({ code: 'not_found' });

      expect(site.readServerTree()).toEqual({ b: 'second' });
    });
  });

  describe('deleteEntry', () => {
    test('deletes a file', async () => {
      site.writeServerTree({ a: '', b: 'kept' });

      await site.session.deleteEntry(site.getRemotePath('a'));

      expect(site.readServerTree()).toEqual({ b: 'kept' });
    });

    test.each([
      ['a link to a file', 'release/photo.jpg'],
      ['a link to a directory', 'release/uploads'],
      ['a directory that contains such a link', 'release'],
    ])('deletes %s and keeps the files behind the link', async (_, name) => {
      site.writeServerTree({ 'release/': '', 'shared/photo.jpg': 'photo' });
      site.createServerLink('release/uploads', '../shared');
      site.createServerLink('release/photo.jpg', '../shared/photo.jpg');

      await site.session.deleteEntry(site.getRemotePath(name));

      expect(fs.readFileSync(site.getServerPath('shared/photo.jpg'), 'utf8')).toBe('photo');
      expect(fs.existsSync(site.getServerPath(name))).toBe(false);
    });

    test('deletes a tree with dotfiles, empty directories and a broken link', async () => {
      site.writeServerTree({ 'app/.env': '', 'app/a/b/c.txt': '', 'app/empty/': '' });
      site.createServerLink('app/broken', 'missing');

      await site.session.deleteEntry(site.getRemotePath('app'));

      expect(site.readServerTree()).toEqual({});
    });
  });
}

export function describeModeChanges(site: SiteFixture) {
  describe('changeMode', () => {
    test('shows the new mode in the next listing', async () => {
      site.writeServerTree({ 'config.php': '' });

      await site.session.changeMode(site.getRemotePath('config.php'), '640');

      const { entries } = await site.session.listDirectory(site.getRemotePath());
      expect(entries).toMatchObject([{ mode: '640' }]);
    });

    test('changes a tree without following its links', async () => {
      site.writeServerTree({ 'app/css/site.css': '', secret: '' });
      fs.chmodSync(site.getServerPath('secret'), 0o600);
      site.createServerLink('app/link', '../secret');

      const modes = { fileMode: '640', directoryMode: '750' };
      await site.session.changeModeRecursively(site.getRemotePath('app'), modes);

      const names = ['app', 'app/css', 'app/css/site.css', 'secret'];
      expect(names.map((name) => site.getServerMode(name))).toEqual(['750', '750', '640', '600']);
    });
  });
}
