import { createCertificate } from '../../../dev/demo/certificate';
import { startFtpServer } from '../../../dev/demo/ftp-server';
import { DriverFixture, SHORT_TIMEOUT_MS } from './driver-fixture';
import { FILE_CONTENT, type ScriptedClient } from './scripted-server';
import { waitUntil } from './wait-until';

const certificate = createCertificate();
const otherCertificate = createCertificate('other.example');
const trustingSystem = { verifyCertificateChain: async () => true };

const site = new DriverFixture();

describe('trust', () => {
  test('does not ask about a certificate that the system accepts for the host', async () => {
    const verifyIdentity = jest.fn();

    await site.connect({ certificate }, { verifyIdentity, dependencies: trustingSystem });

    expect(verifyIdentity).not.toHaveBeenCalled();
  });

  test('asks about a valid certificate for another host', async () => {
    const verifyIdentity = jest.fn(async () => true);

    await site.connect(
      { certificate: otherCertificate },
      { verifyIdentity, dependencies: trustingSystem },
    );

    expect(verifyIdentity.mock.calls).toMatchObject([
      [{ kind: 'certificate', isHostNameMatched: false }],
    ]);
  });

  test("asks when the system's check fails to run", async () => {
    const verifyIdentity = jest.fn(async () => true);
    const dependencies = { verifyCertificateChain: () => Promise.reject(new Error('unavailable')) };

    await site.connect({ certificate }, { verifyIdentity, dependencies });

    expect(verifyIdentity).toHaveBeenCalledTimes(1);
  });

  test('sends no credentials when the certificate is rejected', async () => {
    const login = site.connect({ certificate }, { verifyIdentity: async () => false });

    await expect(login).rejects.toMatchObject({ code: 'identity_rejected' });
    expect(site.server.commands).toEqual(['AUTH TLS']);
  });

  test('asks again when the certificate changes during the session', async () => {
    const verifyIdentity = jest.fn().mockResolvedValueOnce(true).mockResolvedValue(false);
    await site.connect({ certificate }, { verifyIdentity });

    site.server.script.certificate = otherCertificate;
    site.driver.discardConnections();

    await expect(site.listNames()).rejects.toMatchObject({ code: 'identity_rejected' });
    expect(site.server.countCommands('USER')).toBe(1);
  });

  test('logs in although the server hung up while the prompt was open', async () => {
    const verifyIdentity = jest.fn(async () => {
      const { socket } = site.server.clients[0];
      socket.destroy();
      await waitUntil(() => socket.closed);
      return true;
    });

    await site.connect({ certificate }, { verifyIdentity });

    expect(await site.listNames()).toEqual(['index.html']);
    expect(verifyIdentity).toHaveBeenCalledTimes(1);
  });
});

describe('data connections', () => {
  test("accepts one that presents the control connection's certificate", async () => {
    await site.connect({ certificate });

    expect(await site.download()).toBe(FILE_CONTENT);
  });

  test('uploads nothing to one that presents another certificate', async () => {
    await site.connect({ certificate, dataCertificate: otherCertificate });

    await expect(site.upload()).rejects.toMatchObject({ code: 'identity_rejected' });
    expect(Buffer.concat(site.server.uploads)).toHaveLength(0);
  });
});

describe('downgrades', () => {
  test('does not fall back to plain FTP when AUTH TLS is refused', async () => {
    const login = site.connect({}, { protocol: 'ftps_explicit' });

    await expect(login).rejects.toMatchObject({ code: 'tls_unsupported' });
    expect(site.server.commands).toEqual(['AUTH TLS']);
  });

  test('does not fall back to plain data connections when PROT P is refused', async () => {
    const login = site.connect({ certificate, handlers: { PROT: '536 Not supported' } });

    await expect(login).rejects.toMatchObject({ code: 'tls_unsupported' });
  });

  test('refuses plain text that follows the reply to AUTH TLS', async () => {
    const AUTH = (client: ScriptedClient) => client.socket.write('234 Proceed\r\n230 Logged in');

    const login = site.connect({ certificate, handlers: { AUTH } });

    await expect(login).rejects.toMatchObject({ code: 'protocol_error' });
  });
});

describe('mode mismatch', () => {
  test('is named when implicit TLS meets an explicit server', async () => {
    const login = site.connect({ certificate }, { protocol: 'ftps_implicit' });

    await expect(login).rejects.toMatchObject({ code: 'tls_mode_mismatch' });
  });

  test('is named when explicit TLS meets an implicit server', async () => {
    const account = { username: 'web', password: 'secret', rootDirectory: site.directory };
    const server = await startFtpServer({
      protocol: 'ftps_implicit',
      port: 0,
      certificate,
      ...account,
    });

    const login = site.openDriver({
      protocol: 'ftps_explicit',
      port: server.port,
      timeoutMs: 2 * SHORT_TIMEOUT_MS,
    });

    await expect(login).rejects.toMatchObject({ code: 'tls_mode_mismatch' });
    await server.close();
  });

  test('is not claimed for a server that is merely silent', async () => {
    const greeting = () => new Promise(() => {});

    const login = site.connect({ handlers: { greeting } }, { timeoutMs: SHORT_TIMEOUT_MS });

    await expect(login).rejects.toMatchObject({ code: 'timeout' });
  });
});
