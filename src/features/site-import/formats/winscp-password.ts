const OBFUSCATION_MASK = 0x5c;
const VERSIONED_FLAG = 0xff;
const VERSIONS = { shortLength: 0, longLength: 2 };

/**
 * Reverses the obfuscation of a WinSCP password: masked bytes that hold a length, some padding,
 * then `username + host` and the password. Returns undefined for a master-password-encrypted one.
 */
export function decodeWinScpPassword(hexText: string, usernameAndHost: string): string | undefined {
  const bytes = (hexText.match(/[\da-f]{2}/gi) ?? []).map(
    (pair) => parseInt(pair, 16) ^ OBFUSCATION_MASK,
  );
  let index = 0;
  const readByte = () => bytes[index++];

  let length = readByte();
  const isVersioned = length === VERSIONED_FLAG;
  if (isVersioned) {
    const version = readByte();
    if (version === VERSIONS.shortLength) length = readByte();
    else if (version === VERSIONS.longLength) length = readByte() * 256 + readByte();
    else return undefined;
  }
  const paddingLength = readByte();
  const content = bytes.slice(index + paddingLength, index + paddingLength + length);
  if (content.length !== length) return undefined;

  const text = new TextDecoder().decode(Uint8Array.from(content));
  if (!isVersioned) return text;
  return text.startsWith(usernameAndHost) ? text.slice(usernameAndHost.length) : undefined;
}
