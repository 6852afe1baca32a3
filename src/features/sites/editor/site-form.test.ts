import fc from 'fast-check';

import { parseServerAddress } from './server-address';
import { createBlankForm, mergeCredential, splitHost, validateForm } from './site-form';

const FORM = {
  ...createBlankForm(true),
  name: 'Bakery',
  host: 'bakery.example',
  username: 'deploy',
};

test.each([
  [
    'sftp://web@bakery.example:2222/var/www',
    {
      protocol: 'sftp',
      username: 'web',
      host: 'bakery.example',
      port: '2222',
      startPath: '/var/www',
    },
  ],
  [' bakery.example:2222 ', { host: 'bakery.example', port: '2222', username: 'deploy' }],
  ['FTPES://bakery.example/', { protocol: 'ftps_explicit', startPath: '' }],
  ['ftps://bakery.example', { protocol: 'ftps_implicit', port: '' }],
  ['ftps://bakery.example:21', { protocol: 'ftps_explicit' }],
  [
    'ftp://me@mail.example:p@ss#1%@bakery.example',
    { username: 'me@mail.example', password: 'p@ss#1%' },
  ],
  [
    'ftp://a%40b:c%2Fd@bakery.example/my%20site',
    { username: 'a@b', password: 'c/d', startPath: '/my site' },
  ],
  [
    'web@bakery.example:/img/@2x',
    { username: 'web', host: 'bakery.example', startPath: '/img/@2x' },
  ],
  ['sftp://[2001:db8::1]:2222', { host: '2001:db8::1', port: '2222' }],
])('splits the host %j', (host, expected) => {
  expect(splitHost({ ...FORM, host })).toMatchObject(expected);
});

test.each(['2001:db8::1', 'https://bakery.example', 'sftp://', 'bakery .example', 'host:'])(
  'leaves the host %j as typed',
  (host) => {
    expect(splitHost({ ...FORM, host })).toEqual({ ...FORM, host });
  },
);

test('an ftp:// address does not switch explicit TLS off', () => {
  const form = splitHost({ ...FORM, protocol: 'ftps_explicit', host: 'ftp://bakery.example' });
  expect(form.protocol).toBe('ftps_explicit');
});

test('any percent-encoded login survives parsing', () => {
  const text = fc.string({ unit: 'binary', minLength: 1 });
  fc.assert(
    fc.property(text, text, (username, password) => {
      const login = [username, password].map(encodeURIComponent).join(':');
      expect(parseServerAddress(`sftp://${login}@host:22/www`)).toMatchObject({
        username,
        password,
      });
    }),
    { seed: 1 },
  );
});

test.each([
  ['sftp', 22],
  ['ftp', 21],
  ['ftps_explicit', 21],
  ['ftps_implicit', 990],
] as const)('a blank %s port is %i', (protocol, port) => {
  expect(validateForm({ ...FORM, protocol }, [], false).fields.port).toBe(port);
});

test.each(['0x16', '2e1', '-22', '22a'])('the port %j is refused', (port) => {
  expect(validateForm({ ...FORM, port }, [], false).errors.port).toBeDefined();
});

test('key login needs a key', () => {
  expect(validateForm({ ...FORM, authType: 'key' }, [], false).errors).toEqual({
    key: 'Add a private key.',
  });
});

test('a new password keeps the stored key', () => {
  const key = { name: 'id', privateKey: 'private', publicKey: '', keyType: '', fingerprint: '' };
  expect(mergeCredential({ ...FORM, password: ' new ' }, { password: 'old', key })).toEqual({
    password: ' new ',
    key,
  });
});
