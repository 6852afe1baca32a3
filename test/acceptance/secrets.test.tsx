import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { generateKeyPairSync } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { inspect } from 'node:util';

import { createNodeEngine } from '../../dev/node-engine';
import { closeExtraServers, startExtraServer } from '../support/extra-servers';
import { createApp, openSite, pressControl, typeText } from '../support/render-app';
import {
  chooseSiteAction,
  fillFields,
  MASTER_PASSWORD,
  saveSite,
  setMasterPassword,
} from '../support/site-actions';

jest.mock('expo-clipboard');

const PASSPHRASE = 'caraway-seeds';
const ONE_TIME_CODE = 'code-481516';

afterEach(async () => {
  jest.restoreAllMocks();
  await closeExtraServers();
});

function readAllFiles(directory: string) {
  return fs
    .readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((name) => path.join(directory, name))
    .filter((filePath) => fs.statSync(filePath, { throwIfNoEntry: false })?.isFile())
    .map((filePath) => fs.readFileSync(filePath, 'latin1'));
}

/** Returns the text itself, in hexadecimal, and in base64 at each of the three alignments. */
function getEncodings(secret: string) {
  const bytes = Buffer.from(secret);
  const base64Forms = [0, 1, 2].map((offset) =>
    bytes.subarray(offset).toString('base64').slice(0, -4),
  );
  return [secret, bytes.toString('hex'), ...base64Forms];
}

/** Returns one full line of the base64 body. */
function getPrivateLine(keyText: string) {
  return keyText.trim().split('\n').at(-3);
}

test('no password, passphrase or private key is persisted or logged', async () => {
  const consoleSpies = (['debug', 'error', 'info', 'log', 'warn'] as const).map((method) =>
    jest.spyOn(console, method),
  );
  const app = await createApp({ protocols: ['ftp'] });
  const keyText = generateKeyPairSync('rsa', { modulusLength: 2048 })
    .privateKey.export({
      type: 'pkcs8',
      format: 'pem',
      cipher: 'aes-256-cbc',
      passphrase: PASSPHRASE,
    })
    .toString();
  const keyPair = await createNodeEngine(app.directory).importPrivateKey(keyText, PASSPHRASE);
  const keyPath = path.join(app.directory, 'id_rsa');
  fs.writeFileSync(keyPath, keyText);
  const { site } = await startExtraServer(app, {
    protocol: 'sftp',
    authorizedKeys: [keyPair.publicKey],
    requiresKeyAndPassword: true,
    oneTimeCode: ONE_TIME_CODE,
  });
  app.sites.push(site);
  await app.setDeviceState({ pickedPaths: [keyPath] });
  await app.launch();

  await chooseSiteAction(site.name, 'Edit');
  await pressControl('Private key', 'radio');
  await pressControl('Key');
  await pressControl('Choose a file');
  await typeText('Passphrase', PASSPHRASE);
  await pressControl('Unlock key');
  await screen.findByText('id_rsa');
  await saveSite();
  await pressControl(site.name);
  await pressControl('Trust and connect');
  await fillFields({ 'Verification code': ONE_TIME_CODE });
  await pressControl('Continue');
  await screen.findByRole('button', { name: 'assets' });
  await pressControl('Back');
  await openSite(app.sites[0]);
  await pressControl('Back');
  for (const { name } of app.sites) {
    await chooseSiteAction(name, 'Connection log');
    await pressControl('Copy');
    await pressControl('Done');
  }
  const filesWithoutMasterPassword = readAllFiles(app.dataDirectory);
  await setMasterPassword();

  const output = [
    ...filesWithoutMasterPassword,
    ...readAllFiles(app.dataDirectory),
    ...jest.mocked(Clipboard.setStringAsync).mock.calls.flat(),
    ...consoleSpies.map((spy) => inspect(spy.mock.calls, { depth: 8, maxStringLength: null })),
  ].join('\n');
  const secrets = [
    site.password,
    PASSPHRASE,
    ONE_TIME_CODE,
    MASTER_PASSWORD,
    getPrivateLine(keyText),
    getPrivateLine(keyPair.privateKey),
  ];
  // These two show that the output includes the store and the logs.
  expect(output).toContain('"credentials"');
  expect(output).toContain('> PASS');
  expect(secrets.flatMap(getEncodings).filter((text) => output.includes(text))).toEqual([]);
});
