const ZIP_SIGNATURE = [0x50, 0x4b];
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

export type DocumentFailure = 'encrypted' | 'damaged';

function startsWith(content: ArrayBuffer, signature: number[]): boolean {
  const bytes = new Uint8Array(content);
  return signature.every((byte, index) => bytes[index] === byte);
}

export function isZipFile(content: ArrayBuffer): boolean {
  return startsWith(content, ZIP_SIGNATURE);
}

/** Office wraps an encrypted document in a compound file, the container of its older formats. */
export function isCompoundFile(content: ArrayBuffer): boolean {
  return startsWith(content, COMPOUND_FILE_SIGNATURE);
}
