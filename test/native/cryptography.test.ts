import nodeCrypto from 'node:crypto';
import quickCrypto from 'react-native-quick-crypto';

import { createCryptography, type CryptoModule } from '@/platform/cryptography';

const phone = createCryptography(async () => quickCrypto as unknown as CryptoModule);
const reference = createCryptography(async () => nodeCrypto);
const PLAINTEXT = Uint8Array.from({ length: 1000 }, (_, index) => index % 256);

test.each([
  ['quick-crypto', phone, reference],
  ['Node', reference, phone],
])('what %s encrypts, the other decrypts', async (_name, writer, reader) => {
  const key = await writer.getRandomBytes(32);
  const ciphertext = await writer.encryptBytes(key, PLAINTEXT);
  expect(await reader.decryptBytes(key, ciphertext)).toEqual(PLAINTEXT);
});

test('quick-crypto rejects a wrong key', async () => {
  const ciphertext = await phone.encryptBytes(await phone.getRandomBytes(32), PLAINTEXT);
  await expect(
    phone.decryptBytes(await phone.getRandomBytes(32), ciphertext),
  ).rejects.toBeDefined();
});

test.each([
  ['crème brûlée', true],
  ['creme brulee', false],
])("quick-crypto checks %j against Node's hash as %s", async (password, expected) => {
  const passwordHash = await reference.hashPassword('crème brûlée');
  expect(await phone.verifyPassword(password, passwordHash)).toBe(expected);
});
