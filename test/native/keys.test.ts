import { execFileSync } from 'node:child_process';
import fs from 'node:fs';

import { generatePrivateKey } from '@engine/keys/generate-private-key';
import { importPrivateKey } from '@engine/keys/import-private-key';

import { setUpWorkspace } from '../engine/archive/workspace';

const { getPath, getDependencies } = setUpWorkspace();

const PASSPHRASE = 'pässword';
const KEY_TYPES = ['rsa -b 2048', 'ecdsa -b 256', 'ecdsa -b 384', 'ecdsa -b 521', 'ed25519'];
const ENCRYPT = `-N ${PASSPHRASE} -a 2`;
const PUTTY_ENCRYPT = '--new-passphrase passphrase';

function runShell(command) {
  const options = { cwd: getPath('.'), env: { ...process.env, LC_ALL: 'C.UTF-8' } };
  return execFileSync('sh', ['-c', command], { ...options, encoding: 'utf8', stdio: 'pipe' });
}

/** Writes `key` and `key.pub`, runs `conversion` on them, and returns the text of `key`. */
function createKey(keyType, conversion) {
  fs.writeFileSync(getPath('passphrase'), PASSPHRASE);
  runShell(`ssh-keygen -q -t ${keyType} -N '' -C laptop -f key && ${conversion}`);
  return fs.readFileSync(getPath('key'), 'utf8');
}

/** Has OpenSSH sign with `privateKey`, and verify the signature against `publicKey`. */
function verifyWithOpenSsh(privateKey, publicKey) {
  fs.writeFileSync(getPath('imported'), privateKey, { mode: 0o600 });
  fs.writeFileSync(getPath('signers'), `user ${publicKey}`);
  runShell('echo text | ssh-keygen -Y sign -n test -f imported > signature');
  return runShell('echo text | ssh-keygen -Y verify -n test -f signers -I user -s signature');
}

const importKey = (text, passphrase) => importPrivateKey(getDependencies(), text, passphrase);
const convertToPutty = (options) => `puttygen key -O private -o ppk ${options} && mv ppk key`;

const ENCRYPTED_FORMATS = [
  ['encrypted OpenSSH', `ssh-keygen -p ${ENCRYPT} -f key`],
  ['OpenSSH with AES-GCM', `ssh-keygen -p ${ENCRYPT} -Z aes256-gcm@openssh.com -f key`],
  ['OpenSSH with AES-CBC', `ssh-keygen -p ${ENCRYPT} -Z aes128-cbc -f key`],
  ['encrypted PEM', `ssh-keygen -p ${ENCRYPT} -m PEM -f key`],
  ['encrypted PKCS#8', `ssh-keygen -p ${ENCRYPT} -m PKCS8 -f key`],
  ['encrypted PPK 2', convertToPutty(`${PUTTY_ENCRYPT} --ppk-param version=2`)],
  ['encrypted PPK 3', convertToPutty(`${PUTTY_ENCRYPT} --ppk-param version=3,passes=3`)],
];
const FORMATS = [
  ['OpenSSH', 'true'],
  ['PEM', "ssh-keygen -p -N '' -m PEM -f key"],
  ['PKCS#8', "ssh-keygen -p -N '' -m PKCS8 -f key"],
  ['PPK 2', convertToPutty('--ppk-param version=2')],
  ['PPK 3', convertToPutty('--ppk-param version=3')],
  ...ENCRYPTED_FORMATS,
];

describe.each(KEY_TYPES)('a key of type %s', (keyType) => {
  test.each(FORMATS)('imports from %s', async (_format, conversion) => {
    const { privateKey, fingerprint } = await importKey(createKey(keyType, conversion), PASSPHRASE);
    const publicKey = fs.readFileSync(getPath('key.pub'), 'utf8');
    expect(verifyWithOpenSsh(privateKey, publicKey)).toContain(fingerprint);
  });
});

describe.each(ENCRYPTED_FORMATS)('%s', (_format, conversion) => {
  test.each([
    [undefined, 'passphrase_required'],
    ['wrong', 'passphrase_wrong'],
  ])('rejects the passphrase %j with %s', async (passphrase, code) => {
    const text = createKey('ecdsa', conversion);
    await expect(importKey(text, passphrase)).rejects.toMatchObject({ code });
  });
});

test.each([
  ['Argon2i', convertToPutty(`${PUTTY_ENCRYPT} --ppk-param kdf=argon2i,passes=3,parallelism=2`)],
  ['Argon2d', convertToPutty(`${PUTTY_ENCRYPT} --ppk-param kdf=argon2d,passes=3`)],
  ['a Windows passphrase', `printf 'p\\344ssword' > passphrase; ${convertToPutty(PUTTY_ENCRYPT)}`],
  ['a BOM, CRLF and indentation', `${convertToPutty('')}; sed -i 's/.*/  &\\r/;1s/^/\ufeff/' key`],
  ['trailing spaces', `${convertToPutty('')}; sed -i 's/$/  /' key`],
])('imports a PPK file with %s', async (_title, conversion) => {
  const { publicKey } = await importKey(createKey('ed25519', conversion), PASSPHRASE);
  expect(`${publicKey}\n`).toBe(fs.readFileSync(getPath('key.pub'), 'utf8'));
});

test("imports PuTTYgen's OpenSSH export, which is encrypted with Triple DES", async () => {
  const conversion = `puttygen key -O private-openssh -o pem ${PUTTY_ENCRYPT} && mv pem key`;
  const { keyType } = await importKey(createKey('rsa -b 2048', conversion), PASSPHRASE);
  expect(keyType).toBe('ssh-rsa');
});

test('refuses a DSA key', async () => {
  runShell('puttygen -q -t dsa -b 1024 -o key --new-passphrase /dev/null');
  const text = fs.readFileSync(getPath('key'), 'utf8');
  await expect(importKey(text)).rejects.toMatchObject({ code: 'key_unsupported' });
});

test('OpenSSH accepts a generated key', () => {
  const { privateKey, publicKey, fingerprint } = generatePrivateKey('phone');
  expect(verifyWithOpenSsh(privateKey, publicKey)).toContain(fingerprint);
});
