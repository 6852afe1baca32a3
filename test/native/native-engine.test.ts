import fs from 'node:fs';
import path from 'node:path';

import { createNativeEngine } from '@/platform/native/engine';

import { closeAfterTest, createTemporaryPath } from '../engine/contract/fixtures';
import { type RealServer, startProftpd } from './servers';

const mockSystemServices = { verifyCertificateChain: jest.fn() };
jest.mock('expo', () => ({ requireNativeModule: () => mockSystemServices }));

let server: RealServer;

beforeAll(async () => {
  server = await startProftpd({ protocol: 'ftps_explicit' });
});

afterAll(() => server.stop());

/** The certificate names `localhost`. The user rejects every certificate that they are shown. */
async function openSession(host: string) {
  const prompts = { verifyIdentity: async () => false, answerChallenge: async () => [] };
  const engine = createNativeEngine(createTemporaryPath());
  return closeAfterTest(await engine.openSession({ ...server.sessionOptions, host }, prompts));
}

test('replaces a file on a server whose certificate the system trusts', async () => {
  mockSystemServices.verifyCertificateChain.mockResolvedValue(true);
  const targetPath = path.join(server.rootDirectory, 'index.php');
  fs.writeFileSync(targetPath, 'old');
  server.transferOwnership();
  const session = await openSession('localhost');

  await session.uploadFile(createTemporaryPath('new'), `${server.remoteRoot}/index.php`);

  expect(fs.readFileSync(targetPath, 'utf8')).toBe('new');
});

test('asks the user about a trusted certificate for another host name', async () => {
  mockSystemServices.verifyCertificateChain.mockResolvedValue(true);

  await expect(openSession('127.0.0.1')).rejects.toMatchObject({ code: 'identity_rejected' });
});

test('asks the user when the system check fails to run', async () => {
  mockSystemServices.verifyCertificateChain.mockRejectedValue(new Error('no trust store'));

  await expect(openSession('localhost')).rejects.toMatchObject({ code: 'identity_rejected' });
});
