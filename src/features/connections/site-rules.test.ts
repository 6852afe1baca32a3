import { loadNameCodec } from '@engine/session/name-codec';

import { createSiteFields } from '../../../test/support/site-fields';
import { ENCODING_LABELS } from './encodings';
import { getUniqueSiteName, validateSite } from './site-rules';

test.each([
  ['host', '', 'Enter the host'],
  ['host', 'sftp://bakery.example', 'without a prefix'],
  ['host', 'bakery .example', "can't contain spaces"],
  ['host', 'bakery.example/www', 'only a host name'],
  ['host', 'bakery.example:ssh', 'only a host name'],
  ['host', 'bäckerei.example', 'xn--'],
  ['port', 0, 'between 1 and 65535'],
  ['port', 65536, 'between 1 and 65535'],
  ['port', 22.5, 'between 1 and 65535'],
  ['port', NaN, 'between 1 and 65535'],
  ['name', '  ', 'Enter a name'],
  ['name', 'a'.repeat(61), 'at most 60'],
  ['username', '', 'Enter the username'],
  ['username', 'deploy\r\nDELE index.php', 'line break'],
  ['webRootUrl', 'ftp://bakery.example', 'web address'],
  ['webRootUrl', 'https://', 'web address'],
  ['encoding', 'ebcdic', "isn't supported"],
])('refuses the %s %j', (field, value, message) => {
  const { errors } = validateSite(createSiteFields({ [field]: value }), []);
  expect(errors).toEqual({ [field]: expect.stringContaining(message) });
});

test.each([
  ['host', ' bakery.example\n', 'bakery.example'],
  ['host', '[2001:db8::1]', '2001:db8::1'],
  ['host', 'fe80::1%en0', 'fe80::1%en0'],
  ['port', 65535, 65535],
  ['name', '🥐'.repeat(60), '🥐'.repeat(60)],
  ['groupName', '  ', null],
  ['webRootUrl', '', null],
  ['webRootUrl', 'bakery.example/shop', 'https://bakery.example/shop'],
])('stores the %s %j as %j', (field, value, expected) => {
  expect(validateSite(createSiteFields({ [field]: value }), []).fields[field]).toEqual(expected);
});

test('accepts an FTP site without a username', () => {
  expect(
    validateSite(createSiteFields({ protocol: 'ftp', username: '' }), []).errors,
  ).toBeUndefined();
});

test('refuses a name that differs only in case within a group', () => {
  const { errors } = validateSite(createSiteFields(), [
    createSiteFields({ name: 'harbor bakery' }),
  ]);
  expect(errors.name).toContain('Another site');
});

test('accepts the same name in another group', () => {
  const { errors } = validateSite(createSiteFields(), [createSiteFields({ groupName: null })]);
  expect(errors).toBeUndefined();
});

test('a unique name stays within the length limit', () => {
  const site = createSiteFields({ name: 'a'.repeat(60) });
  expect(getUniqueSiteName(site, [site])).toBe(`${'a'.repeat(56)} (1)`);
});

test.each(Object.keys(ENCODING_LABELS))('the engine supports the encoding %s', async (encoding) => {
  const codec = await loadNameCodec(encoding);
  expect(codec.decodeName(codec.encodeName('index.html'))).toBe('index.html');
});
