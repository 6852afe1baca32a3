import fc from 'fast-check';

import {
  createFileZillaFile,
  createFileZillaServer,
  CYBERDUCK_FILE,
  FILEZILLA_FILE,
  maskBytes,
  WINSCP_FILE,
} from '../../../test/support/site-exports';
import { decodeRemotePath, encodeRemotePath } from './formats/filezilla';
import { formatFileZillaSites } from './formats/filezilla-export';
import { readSites } from './formats/read-sites';
import { planImport } from './plan-import';

function planFile(content, existingSites = []) {
  return planImport(readSites(Buffer.from(content)), existingSites);
}

const getFields = (content) => planFile(content).candidates.map(({ fields }) => fields);

describe('FileZilla', () => {
  test('keeps the group, port, start path and password', () => {
    expect(planFile(FILEZILLA_FILE).candidates[0]).toMatchObject({
      password: 'pä ss<1',
      fields: {
        name: 'Bäckerei',
        groupName: 'Clients & friends / Köln',
        protocol: 'sftp',
        port: 2222,
        startPath: '/var/my site',
      },
    });
  });

  test('keeps the encoding, the transfer mode and a numeric username', () => {
    expect(getFields(FILEZILLA_FILE)[1]).toMatchObject({
      encoding: 'windows-1252',
      passive: false,
      username: '007',
    });
  });

  test.each([
    [{ Protocol: '0' }, 'ftps_explicit'],
    [{}, 'ftps_explicit'],
    [{ Protocol: '3' }, 'ftps_implicit'],
    [{ Protocol: '4' }, 'ftps_explicit'],
    [{ Protocol: '6' }, 'ftp'],
  ])('imports %j as %s', (fields, protocol) => {
    const server = createFileZillaServer({ Host: 'a.example', ...fields });

    expect(getFields(createFileZillaFile(server))).toMatchObject([{ protocol }]);
  });

  test('notes a password that FileZilla encrypted', () => {
    expect(planFile(FILEZILLA_FILE).candidates[1]).toMatchObject({
      password: undefined,
      note: expect.stringContaining('encrypted'),
    });
  });

  test('lists a site of an unsupported protocol as skipped', () => {
    expect(planFile(FILEZILLA_FILE).skippedItems).toEqual([
      { name: 'Backups', reason: expect.stringContaining('protocol') },
    ]);
  });

  test('a truncated file is an error, not a shorter list', () => {
    expect(() => planFile(FILEZILLA_FILE.slice(0, -60))).toThrow();
  });

  test('an export imports as the same sites', () => {
    const sites = getFields(FILEZILLA_FILE);

    const reimportedSites = getFields(formatFileZillaSites(sites));

    expect(new Set(reimportedSites)).toEqual(new Set(sites));
  });

  test('any remote path survives encoding', () => {
    const segments = fc.array(fc.string({ unit: fc.constantFrom(...'a 1é😀'), minLength: 1 }));
    const property = fc.property(segments, (names) => {
      const path = `/${names.join('/')}`;
      expect(decodeRemotePath(encodeRemotePath(path))).toBe(path);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('WinSCP', () => {
  test('keeps the group, non-ASCII name, protocol, start path and password', () => {
    expect(planFile(WINSCP_FILE).candidates[0]).toMatchObject({
      password: 'grüß',
      fields: {
        name: 'Zahnärzte Nord',
        groupName: 'Kunden',
        protocol: 'ftps_explicit',
        startPath: '/htdocs/my site',
      },
    });
  });

  test('a site with a key file is SFTP on port 22 and notes the missing key', () => {
    expect(planFile(WINSCP_FILE).candidates[1]).toMatchObject({
      note: expect.stringContaining('Key file'),
      fields: { protocol: 'sftp', port: 22, authType: 'key' },
    });
  });

  test('notes a password under a master password', () => {
    const content = `[Sessions\\a]\nHostName=a\nUserName=b\nPassword=${maskBytes([0xff, 1, 65, 66])}`;

    expect(planFile(content).candidates[0].note).toContain('encrypted');
  });

  test('any text is read without an error', () => {
    const unit = fc.constantFrom(
      '[Sessions\\',
      ']',
      '\n',
      'Password=',
      'HostName=',
      '%',
      'A3',
      'a/',
    );
    const property = fc.property(fc.string({ unit, maxLength: 40 }), (text) => {
      expect(planFile(text)).toHaveProperty('candidates');
    });
    fc.assert(property, { seed: 1 });
  });
});

test('a Cyberduck bookmark keeps its label and web address', () => {
  expect(getFields(CYBERDUCK_FILE)).toMatchObject([
    {
      name: 'Café – photos',
      groupName: 'Personal',
      protocol: 'ftps_explicit',
      webRootUrl: 'https://photos.example',
    },
  ]);
});

describe.each(Object.entries({ FILEZILLA_FILE, WINSCP_FILE, CYBERDUCK_FILE }))(
  '%s',
  (_name, text) => {
    test.each([
      ['a byte order mark', `\ufeff${text}`],
      ['CRLF', text.replaceAll('\n', '\r\n')],
      ['a leading blank line', `\n${text}`],
      ['UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le')],
    ])('saved with %s gives the same sites', (_variant, content) => {
      expect(planFile(content)).toEqual(planFile(text));
    });
  },
);

test('a name that is taken gets a number', () => {
  const [site] = getFields(CYBERDUCK_FILE);

  const { candidates } = planFile(CYBERDUCK_FILE, [{ ...site, host: 'other.example' }]);

  expect(candidates).toMatchObject([{ isKnown: false, fields: { name: 'Café – photos (1)' } }]);
});

test('a site that is already bookmarked is marked', () => {
  expect(planFile(CYBERDUCK_FILE, getFields(CYBERDUCK_FILE)).candidates[0].isKnown).toBe(true);
});
