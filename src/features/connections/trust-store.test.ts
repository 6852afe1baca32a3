import { createMemoryPhone } from '../../../test/support/memory-phone';
import { createTrustStore } from './trust-store';

const SERVER = { protocol: 'sftp', host: 'bakery.example', port: 22 } as const;
const FIRST_KEY = {
  kind: 'host_key',
  keyType: 'ssh-ed25519',
  fingerprint: 'SHA256:first',
} as const;
const SECOND_KEY = { ...FIRST_KEY, fingerprint: 'SHA256:second' };
const { signal } = new AbortController();

async function createTrust(...answers: boolean[]) {
  const { store } = await createMemoryPhone().launch();
  const confirmIdentity = jest.fn(async () => answers.shift() ?? false);
  return { confirmIdentity, decideTrust: createTrustStore(store, { confirmIdentity }) };
}

test('an accepted identity is trusted from then on, whatever the case of the host', async () => {
  const { decideTrust } = await createTrust(true);
  await decideTrust(SERVER, FIRST_KEY, signal);
  expect(await decideTrust({ ...SERVER, host: 'Bakery.Example' }, FIRST_KEY, signal)).toBe(
    'trusted',
  );
});

test('a declined identity is not stored', async () => {
  const { decideTrust } = await createTrust(false);
  await decideTrust(SERVER, FIRST_KEY, signal);
  expect(await decideTrust(SERVER, FIRST_KEY, signal)).toBe('declined');
});

test('trust does not extend to another port', async () => {
  const { decideTrust } = await createTrust(true);
  await decideTrust(SERVER, FIRST_KEY, signal);
  expect(await decideTrust({ ...SERVER, port: 2222 }, FIRST_KEY, signal)).toBe('declined');
});

test('a changed identity is blocked and leaves the stored one', async () => {
  const { decideTrust } = await createTrust(true);
  await decideTrust(SERVER, FIRST_KEY, signal);
  expect(await decideTrust(SERVER, SECOND_KEY, signal)).toBe('changed');
  expect(await decideTrust(SERVER, FIRST_KEY, signal)).toBe('trusted');
});

test('a replaced identity is no longer trusted', async () => {
  const { decideTrust } = await createTrust(true, true);
  await decideTrust(SERVER, FIRST_KEY, signal);
  await decideTrust(SERVER, SECOND_KEY, signal);
  expect(await decideTrust(SERVER, FIRST_KEY, signal)).toBe('changed');
});

test('parallel connections share one question', async () => {
  const { decideTrust, confirmIdentity } = await createTrust(true);
  await Promise.all([1, 2, 3].map(() => decideTrust(SERVER, FIRST_KEY, signal)));
  expect(confirmIdentity).toHaveBeenCalledTimes(1);
});

test('accepting one identity does not accept another that arrives meanwhile', async () => {
  const { decideTrust } = await createTrust(true, false);
  const decisions = [FIRST_KEY, SECOND_KEY].map((key) => decideTrust(SERVER, key, signal));
  expect(await Promise.all(decisions)).toEqual(['trusted', 'declined']);
});
