import type { ServerFeatures } from './conformance-suite';
import { ACCEPTING_PROMPTS, type SiteFixture } from './site-fixture';

export function describeConnections(site: SiteFixture, features: ServerFeatures) {
  describe('connection', () => {
    test('starts in the home directory', async () => {
      expect(await site.session.getHomeDirectory()).toBe(site.server.remoteRoot);
    });

    test('reports whether modes can be changed', async () => {
      const { canChangeMode } = await site.session.getCapabilities();

      expect(canChangeMode).toBe(features.canChangeMode);
    });

    test('reconnects after its connections are discarded', async () => {
      site.writeServerTree({ 'index.html': '' });

      await site.session.discardConnections();

      expect(await site.listNames()).toEqual(['index.html']);
    });

    test("asks once about the server's identity, however many connections it opens", async () => {
      const verifyIdentity = jest.fn(async () => true);
      const session = await site.openSession({}, { ...ACCEPTING_PROMPTS, verifyIdentity });

      await session.discardConnections();
      await Promise.all([1, 2, 3].map(() => site.listNames('', session)));

      const hasIdentity = site.server.sessionOptions.protocol !== 'ftp';
      expect(verifyIdentity).toHaveBeenCalledTimes(hasIdentity ? 1 : 0);
    });

    test('rejects calls after it is closed', async () => {
      const session = await site.openSession();

      await session.close();

      await expect(site.listNames('', session)).rejects.toMatchObject({ code: 'cancelled' });
    });

    if (!features.hasPassword) return;

    test('refuses a wrong password', async () => {
      const opening = site.openSession({ password: 'wrong' });

      await expect(opening).rejects.toMatchObject({ code: 'login_refused' });
    });

    test('keeps the password out of the log', async () => {
      const session = await site.openSession();

      const logText = (await session.getLog()).map((line) => line.text).join('\n');

      expect(logText).not.toBe('');
      expect(logText).not.toContain(site.server.sessionOptions.password);
    });
  });
}
