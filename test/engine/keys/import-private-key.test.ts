import { generateKeyPairSync, verify } from 'node:crypto';

import { EngineError } from '@engine';
import { generatePrivateKey } from '@engine/keys/generate-private-key';
import { importPrivateKey } from '@engine/keys/import-private-key';
import fc from 'fast-check';
import { parseKey } from 'ssh2/lib/protocol/keyParser.js';

import { deriveArgon2Key } from '../../../dev/node/argon2';

const importKey = (text, passphrase) => importPrivateKey({ deriveArgon2Key }, text, passphrase);

const MESSAGE = Buffer.from('session identifier');
const ENCRYPTION = { cipher: 'aes-128-cbc', passphrase: 'pässword' };
const rsa = generateKeyPairSync('rsa', { modulusLength: 2048 });
const p256 = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const p521 = generateKeyPairSync('ec', { namedCurve: 'P-521' });
const ed25519 = generateKeyPairSync('ed25519');

function exportPem({ privateKey }, type, encryption = {}) {
  return privateKey.export({ format: 'pem', type, ...encryption });
}

describe.each([
  ['RSA in PKCS#1', rsa, 'pkcs1', 'sha1'],
  ['RSA in PKCS#8', rsa, 'pkcs8', 'sha1'],
  ['ECDSA P-256 in SEC 1', p256, 'sec1', 'sha256'],
  ['ECDSA P-521 in PKCS#8', p521, 'pkcs8', 'sha512'],
  ['Ed25519 in PKCS#8', ed25519, 'pkcs8', null],
])('%s', (_title, keys, type, hashName) => {
  const encryptedText = exportPem(keys, type, ENCRYPTION);

  test('becomes a key that ssh2 signs with', async () => {
    const { privateKey } = await importKey(exportPem(keys, type));
    const signature = parseKey(privateKey).sign(MESSAGE);
    expect(verify(hashName, MESSAGE, keys.publicKey, signature)).toBe(true);
  });

  test('decrypts to the same key', async () => {
    const expectedKey = await importKey(exportPem(keys, type));
    expect(await importKey(encryptedText, ENCRYPTION.passphrase)).toEqual(expectedKey);
  });

  test.each([
    [undefined, 'passphrase_required'],
    ['', 'passphrase_required'],
    ['wrong', 'passphrase_wrong'],
  ])('rejects the passphrase %j with %s', async (passphrase, code) => {
    await expect(importKey(encryptedText, passphrase)).rejects.toMatchObject({ code });
  });
});

describe.each([
  ['an OpenSSH key', generatePrivateKey('phone').privateKey],
  ['an encrypted PEM key', exportPem(p256, 'sec1', ENCRYPTION)],
])('%s', (_title, text) => {
  test.each([
    ['CRLF', text.replaceAll('\n', '\r\n')],
    ['a BOM', `\ufeff${text}`],
    ['indentation', text.replace(/^/gm, '  \t')],
    ['blank lines', text.replaceAll('\n', '\n\n')],
    ['spaces for line breaks', text.replaceAll('\n', ' ')],
    ['surrounding text', `Here is the key:\n${text}\nRegards`],
  ])('is the same when pasted with %s', async (_change, pastedText) => {
    const expectedKey = await importKey(text, ENCRYPTION.passphrase);
    expect(await importKey(pastedText, ENCRYPTION.passphrase)).toEqual(expectedKey);
  });
});

test.each([
  ['an authorized_keys line', generatePrivateKey('phone').publicKey, 'key_is_public'],
  ['a PEM public key', rsa.publicKey.export({ format: 'pem', type: 'spki' }), 'key_is_public'],
  ['an RFC 4716 public key', '---- BEGIN SSH2 PUBLIC KEY ----\nAAAA', 'key_is_public'],
  ['an Ed448 key', exportPem(generateKeyPairSync('ed448'), 'pkcs8'), 'key_unsupported'],
  ['a key without its last line', exportPem(rsa, 'pkcs1').slice(0, -40), 'key_invalid'],
  ['a password', 'correct horse', 'key_invalid'],
  ['a large file', 'x'.repeat(100_000), 'key_invalid'],
])('rejects %s', async (_title, text, code) => {
  await expect(importKey(text)).rejects.toMatchObject({ code });
});

test('either converts a key with deleted characters or rejects it with an EngineError', async () => {
  const text = generatePrivateKey('phone').privateKey;
  const property = fc.asyncProperty(fc.nat(text.length), fc.nat(12), async (index, count) => {
    const result = await importKey(text.slice(0, index) + text.slice(index + count)).then(
      ({ privateKey }) => parseKey(privateKey).type,
      (error) => (error instanceof EngineError ? 'rejected' : error),
    );
    expect(['ssh-ed25519', 'rejected']).toContain(result);
  });
  await fc.assert(property, { seed: 7, numRuns: 200 });
});

describe('generatePrivateKey', () => {
  test('returns a public key that verifies signatures of the private key', () => {
    const { privateKey, publicKey } = generatePrivateKey('phone');
    expect(parseKey(publicKey).verify(MESSAGE, parseKey(privateKey).sign(MESSAGE))).toBe(true);
  });

  test('keeps the public key on one line', () => {
    expect(generatePrivateKey('my\nphone').publicKey).toMatch(/^ssh-ed25519 \S+ my phone$/);
  });
});
