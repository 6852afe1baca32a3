import fs from 'node:fs';

import type { ServerFeatures } from './conformance-suite';
import type { SiteFixture } from './site-fixture';

const AWKWARD_NAMES = [
  ' leading space',
  'trailing space ',
  'two  spaces',
  '[brackets] {braces}',
  'glob*?',
  `"double" 'single'`,
  '-l',
  'a -> b',
  'fact=1; 100% #x',
  'emoji 🎉',
  'Привет 日本語',
];

/** `café.txt` in Latin-1, which is not valid UTF-8. */
const LATIN1_NAME = Buffer.from('café.txt', 'latin1');

export function describeNames(site: SiteFixture, features: ServerFeatures) {
  describe.each(AWKWARD_NAMES)('the name %j', (name) => {
    if (features.refusedFileNames.includes(name)) {
      test('is refused for an upload, which leaves nothing behind', async () => {
        await expect(site.uploadContent(name, '')).rejects.toMatchObject({ code: 'invalid_name' });

        expect(site.readServerTree()).toEqual({});
      });
    } else {
      test('identifies a file that is uploaded', async () => {
        await site.uploadContent(name, 'content');

        expect(site.readServerTree()).toEqual({ [name]: 'content' });
      });
    }

    if (features.refusedDirectoryNames.includes(name)) {
      test('is refused for a new directory', async () => {
        const creation = site.session.createDirectory(site.getRemotePath(name));

        await expect(creation).rejects.toMatchObject({ code: 'invalid_name' });
      });
    } else {
      test('identifies a directory that is created', async () => {
        await site.session.createDirectory(site.getRemotePath(name));

        expect(site.readServerTree()).toEqual({ [`${name}/`]: '' });
      });
    }

    test('is listed so that its file can be downloaded', async () => {
      site.writeServerTree({ [`${name}/${name}`]: 'content' });

      expect(await site.listNames(name)).toEqual([name]);
      expect(String(await site.downloadContent(`${name}/${name}`))).toBe('content');
    });

    test('identifies a directory that is deleted', async () => {
      site.writeServerTree({ [`${name}/${name}`]: '', 'globe1/file': 'kept' });

      await site.session.deleteEntry(site.getRemotePath(name));

      expect(site.readServerTree()).toEqual({ 'globe1/file': 'kept' });
    });

    if (!features.canChangeMode) return;

    test('identifies a file whose mode is changed', async () => {
      site.writeServerTree({ [name]: '' });

      await site.session.changeMode(site.getRemotePath(name), '600');

      expect(site.getServerMode(name)).toBe('600');
    });
  });

  describe('names', () => {
    test('a new name is stored composed', async () => {
      await site.uploadContent('café.txt'.normalize('NFD'), '');

      expect(fs.readdirSync(site.serverDirectory)).toEqual(['café.txt'.normalize('NFC')]);
    });

    test('an existing decomposed name is replaced, not duplicated', async () => {
      const name = 'café.txt'.normalize('NFD');
      site.writeServerTree({ [name]: 'old' });

      await site.uploadContent((await site.listNames())[0], 'new');

      expect(site.readServerTree()).toEqual({ [name]: 'new' });
    });

    test('a line break in a name does not start a second command', async () => {
      site.writeServerTree({ 'index.html': 'kept' });
      const name = `x\r\nDELE ${site.getRemotePath('index.html')}`;

      await expect(site.session.createDirectory(site.getRemotePath(name))).rejects.toThrow();

      expect(site.readServerTree()).toEqual({ 'index.html': 'kept' });
    });
  });
}

export function describeLegacyNames(site: SiteFixture) {
  function getLatin1Path() {
    return Buffer.concat([Buffer.from(site.getServerPath('')), LATIN1_NAME]);
  }

  describe('a Latin-1 name', () => {
    test("is decoded with the site's encoding", async () => {
      fs.writeFileSync(getLatin1Path(), 'content');
      const session = await site.openSession({ encoding: 'windows-1252' });

      expect(await site.listNames('', session)).toEqual(['café.txt']);
    });

    test("is encoded with the site's encoding", async () => {
      const session = await site.openSession({ encoding: 'windows-1252' });

      await site.uploadContent('café.txt', 'content', session);

      expect(fs.readFileSync(getLatin1Path(), 'utf8')).toBe('content');
    });

    test('can still be downloaded when the site is set to UTF-8', async () => {
      fs.writeFileSync(getLatin1Path(), 'content');
      const [name] = await site.listNames();

      expect(String(await site.downloadContent(name))).toBe('content');
    });
  });
}
