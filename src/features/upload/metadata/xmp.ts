import type { ByteEdit, ByteRange } from './byte-range';

const SPACE = 0x20;

/** Covers exif:GPS*, and the spellings of drone and action cameras. */
const COORDINATE_NAME = String.raw`[\w-]{1,64}:(?:gps\w{0,64}|\w{0,32}(?:latitude|longitude|longtitude))`;
const COORDINATE_START = String.raw`<(${COORDINATE_NAME})[\s/>]|\s${COORDINATE_NAME}\s*=\s*(["'])`;

/** Returns the index after the element or attribute that `match` starts. */
function findPropertyEnd(text: string, match: RegExpExecArray): number {
  const [startText, elementName, quote] = match;
  if (quote) return text.indexOf(quote, match.index + startText.length) + 1 || text.length;
  const startTagEnd = text.indexOf('>', match.index);
  if (text[startTagEnd - 1] === '/') return startTagEnd + 1;
  const endTagIndex = text.indexOf(`</${elementName}`, match.index);
  if (endTagIndex === -1) return text.length;
  return text.indexOf('>', endTagIndex) + 1 || text.length;
}

/** Replaces coordinate properties with spaces, which keeps the XML well-formed. */
export async function findXmpLocation(packet: ByteRange): Promise<ByteEdit[]> {
  const text = await packet.readText();
  const pattern = new RegExp(COORDINATE_START, 'gi');
  const edits: ByteEdit[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const end = findPropertyEnd(text, match);
    edits.push(await packet.getSubrange(match.index, end - match.index).createFill(SPACE));
    pattern.lastIndex = end;
  }
  return edits;
}
