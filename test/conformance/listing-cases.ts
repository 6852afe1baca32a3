import fs from 'node:fs';

import type { SiteFixture } from './site-fixture';

export function describeListings(site: SiteFixture) {
  describe('listDirectory', () => {
    test('returns the path, type, size, mode and date of a file', async () => {
      const modifiedAt = new Date('2020-03-04T00:00:00Z');
      site.writeServerTree({ 'index.html': 'hello' });
      fs.chmodSync(site.getServerPath('index.html'), 0o640);
      fs.utimesSync(site.getServerPath('index.html'), modifiedAt, modifiedAt);

      const listing = await site.session.listDirectory(site.getRemotePath());

      expect(listing).toMatchObject({ isComplete: true, unparsedLineCount: 0 });
      expect(listing.entries).toMatchObject([
        {
          name: 'index.html',
          path: site.getRemotePath('index.html'),
          type: 'file',
          size: 5,
          mode: '640',
          modifiedAt: modifiedAt.getTime(),
        },
      ]);
    });

    test('returns no entries for an empty directory', async () => {
      expect(await site.listNames()).toEqual([]);
    });

    test('includes dotfiles', async () => {
      site.writeServerTree({ '.htaccess': '', '.well-known/': '' });

      expect(await site.listNames()).toEqual(['.htaccess', '.well-known']);
    });

    test('tells directories from links to them', async () => {
      site.writeServerTree({ 'release/': '' });
      site.createServerLink('current', 'release');

      const { entries } = await site.session.listDirectory(site.getRemotePath());

      const types = Object.fromEntries(entries.map(({ name, type }) => [name, type]));
      expect(types).toEqual({ release: 'dir', current: 'link' });
    });

    test('lists the target of a link to a directory', async () => {
      site.writeServerTree({ 'release/index.html': '' });
      site.createServerLink('current', 'release');

      expect(await site.listNames('current')).toEqual(['index.html']);
    });

    test('returns all of 1,500 entries', async () => {
      const names = Array.from({ length: 1500 }, (_, index) => `photo-${index}.jpg`);
      site.writeServerTree(Object.fromEntries(names.map((name) => [name, ''])));

      expect(await site.listNames()).toEqual(names.sort());
    });

    test('keeps concurrent listings apart', async () => {
      const names = ['a', 'b', 'c', 'd', 'e', 'f'];
      site.writeServerTree(Object.fromEntries(names.map((name) => [`${name}/${name}`, ''])));

      const listings = await Promise.all(names.map((name) => site.listNames(name)));

      expect(listings.flat()).toEqual(names);
    });

    test('rejects a missing directory', async () => {
      await expect(site.listNames('missing')).rejects.toMatchObject({ code: 'not_found' });
    });
  });

  describe('getEntry', () => {
    test('returns the size and the time of a file to the second', async () => {
      const modifiedAt = new Date('2020-03-04T05:06:07Z');
      site.writeServerTree({ 'index.html': 'hello' });
      fs.utimesSync(site.getServerPath('index.html'), modifiedAt, modifiedAt);

      const entry = await site.session.getEntry(site.getRemotePath('index.html'));

      expect(entry).toMatchObject({ type: 'file', size: 5, modifiedAt: modifiedAt.getTime() });
    });

    test.each([
      ['a directory', 'images', { type: 'dir' }],
      ['a link to a directory', 'directory-link', { type: 'dir' }],
      ['a link to a file', 'file-link', { type: 'file', size: 5 }],
    ])('describes %s', async (_, name, expected) => {
      site.writeServerTree({ 'images/': '', 'index.html': 'hello' });
      site.createServerLink('directory-link', 'images');
      site.createServerLink('file-link', 'index.html');

      const entry = await site.session.getEntry(site.getRemotePath(name));

      expect(entry).toMatchObject({ name, ...expected });
    });

    test('describes the root directory', async () => {
      expect(await site.session.getEntry('/')).toMatchObject({ path: '/', type: 'dir' });
    });

    test.each(['missing', 'missing/child', 'broken-link'])('returns null for %s', async (name) => {
      site.createServerLink('broken-link', 'missing');

      expect(await site.session.getEntry(site.getRemotePath(name))).toBeNull();
    });
  });
}
