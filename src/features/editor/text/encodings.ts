import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';

/** Both functions throw on input that they cannot convert exactly. A BOM is the character U+FEFF. */
export interface Codec {
  decode: (bytes: Uint8Array) => string;
  encode: (content: string) => Uint8Array;
}

const MULTI_BYTE_ENCODINGS = ['big5', 'euc-jp', 'euc-kr', 'gb18030', 'gbk', 'shift_jis'];

export function getBomEncoding(bytes: Uint8Array): string | undefined {
  if (bytes[0] === 0xef && bytes[1] === 0xbb && bytes[2] === 0xbf) return 'utf-8';
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return 'utf-16le';
  if (bytes[0] === 0xfe && bytes[1] === 0xff) return 'utf-16be';
  return undefined;
}

async function loadUtf16Codec(format: 'uint8-le' | 'uint8-be'): Promise<Codec> {
  const { utf16fromString, utf16toString } = await import('@exodus/bytes/utf16.js');
  return {
    decode: (bytes) => utf16toString(bytes, format),
    encode: (content) => utf16fromString(content, format) as Uint8Array,
  };
}

/** These encodings give some characters two byte sequences, and others none when encoding. */
async function loadMultiByteCodec(encoding: string): Promise<Codec> {
  const codecs = await import('@exodus/bytes/multi-byte.js');
  const encodeStrictly = codecs.createMultibyteEncoder(encoding);
  const decodeStrictly = (bytes: Uint8Array) => codecs.createMultibyteDecoder(encoding)(bytes);
  return {
    decode(bytes) {
      const content = decodeStrictly(bytes);
      const encoded = encodeStrictly(content);
      if (encoded.length !== bytes.length || encoded.some((byte, index) => byte !== bytes[index])) {
        throw new TypeError(`bytes do not round-trip through ${encoding}`);
      }
      return content;
    },
    encode(content) {
      // The Japanese encoders substitute some characters, such as a backslash for the yen sign.
      const bytes = encodeStrictly(content);
      if (decodeStrictly(bytes) !== content) {
        throw new TypeError(`content does not round-trip through ${encoding}`);
      }
      return bytes;
    },
  };
}

/** `encoding` is a WHATWG encoding name. */
export async function loadCodec(encoding: string): Promise<Codec> {
  if (encoding === 'utf-8') return { decode: utf8toString, encode: utf8fromString };
  if (encoding === 'utf-16le') return loadUtf16Codec('uint8-le');
  if (encoding === 'utf-16be') return loadUtf16Codec('uint8-be');
  if (MULTI_BYTE_ENCODINGS.includes(encoding)) return loadMultiByteCodec(encoding);
  const codecs = await import('@exodus/bytes/single-byte.js');
  return {
    decode: codecs.createSinglebyteDecoder(encoding),
    encode: codecs.createSinglebyteEncoder(encoding),
  };
}
