import { EditorError } from '../editor-error';
import { getBomEncoding, loadCodec, type Codec } from './encodings';
import { splitLines } from './line-diff';

const BOM = '\ufeff';

export interface TextFile {
  /** Has the file's own line endings, and no BOM. */
  content: string;
  encoding: string;
  hasBom: boolean;
}

export interface EncodingChoice {
  /** Overrides the BOM. */
  chosenEncoding: string | null;
  /** Applies to a file without a BOM. */
  defaultEncoding: string;
}

function createBinaryError(): EditorError {
  return new EditorError({ code: 'binary' }, 'content contains a NUL character');
}

/** Decodes strictly, so that `encodeTextFile` returns the same bytes. */
export async function decodeTextFile(bytes: Uint8Array, choice: EncodingChoice): Promise<TextFile> {
  const encoding = choice.chosenEncoding ?? getBomEncoding(bytes) ?? choice.defaultEncoding;
  const codec = await loadCodec(encoding);
  let content: string;
  try {
    content = codec.decode(bytes);
  } catch {
    if (!encoding.startsWith('utf-16') && bytes.includes(0)) throw createBinaryError();
    throw new EditorError({ code: 'undecodable', encoding }, `bytes are not valid ${encoding}`);
  }
  if (content.includes('\0')) throw createBinaryError();
  const hasBom = content.startsWith(BOM);
  return { content: hasBom ? content.slice(1) : content, encoding, hasBom };
}

function canEncode(codec: Codec, content: string): boolean {
  try {
    codec.encode(content);
    return true;
  } catch {
    return false;
  }
}

function createUnencodableError(codec: Codec, { content, encoding }: TextFile): EditorError {
  const lines = splitLines(content);
  const lineNumber = lines.findIndex((line) => !canEncode(codec, line)) + 1;
  const characters = [...new Set(lines[lineNumber - 1])];
  const character = characters.find((candidate) => !canEncode(codec, candidate)) ?? '';
  return new EditorError(
    { code: 'unencodable', encoding, lineNumber, character },
    `line ${lineNumber} has a character that is not representable in ${encoding}`,
  );
}

export async function encodeTextFile(file: TextFile): Promise<Uint8Array> {
  const codec = await loadCodec(file.encoding);
  try {
    return codec.encode(file.hasBom ? BOM + file.content : file.content);
  } catch {
    throw createUnencodableError(codec, file);
  }
}
