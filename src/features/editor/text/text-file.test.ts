import { ChangeSet } from '@codemirror/state';
import fc from 'fast-check';

import { mapLineEndings, parseContent, serializeText } from './line-endings';
import { decodeTextFile, encodeTextFile } from './text-file';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const ENCODINGS = ['utf-8', 'utf-16le', 'utf-16be', 'windows-1251', 'windows-1252', 'macintosh'];
const MULTI_BYTE_ENCODINGS = ['shift_jis', 'euc-jp', 'euc-kr', 'big5', 'gbk', 'gb18030'];

const mixedContent = fc
  .array(fc.constantFrom('a', 'bc', 'é', ' ', '\n', '\r\n', '\r'), { maxLength: 40 })
  .map((parts) => parts.join(''));

function decodeAs(bytes, defaultEncoding = 'utf-8', chosenEncoding = null) {
  return decodeTextFile(Uint8Array.from(bytes), { chosenEncoding, defaultEncoding });
}

/** Applies each change as one edit, and returns the content that a save writes. */
function editContent(content, ...changeSpecs) {
  const { text, lineEndings } = parseContent(content);
  let editedText = text;
  const changes = changeSpecs.map((spec) => {
    const change = ChangeSet.of(spec, editedText.length);
    editedText = change.apply(editedText);
    return change;
  });
  return serializeText(editedText, mapLineEndings(lineEndings, text, changes));
}

async function openAndSave(bytes, encoding) {
  const file = await decodeAs(bytes, encoding);
  return [...(await encodeTextFile({ ...file, content: editContent(file.content) }))];
}

describe('opening and saving', () => {
  test.each([...ENCODINGS, ...MULTI_BYTE_ENCODINGS])(
    'returns the same bytes or refuses them, in %s',
    (encoding) => {
      const bom = fc.constantFrom([], [], [0xef, 0xbb, 0xbf], [0xff, 0xfe], [0xfe, 0xff]);
      const byte = fc.oneof(fc.constantFrom(10, 13, 97), fc.nat(255));
      const property = fc.asyncProperty(bom, fc.array(byte), async (prefix, body) => {
        const bytes = [...prefix, ...body];
        const refusal = await decodeAs(bytes, encoding).then(
          () => undefined,
          (error) => error,
        );
        if (refusal) expect(['binary', 'undecodable']).toContain(refusal.problem.code);
        else expect(await openAndSave(bytes, encoding)).toEqual(bytes);
      });
      return fc.assert(property, PROPERTY_OPTIONS);
    },
  );

  test('returns the same bytes for any UTF-8 text', () => {
    const anyText = fc.string({ unit: 'binary' }).map((text) => text.replaceAll('\0', ''));
    const content = fc.array(fc.oneof(anyText, mixedContent, fc.constant('\ufeff')));
    const property = fc.asyncProperty(content, async (parts) => {
      const bytes = [...Buffer.from(parts.join(''))];
      expect(await openAndSave(bytes, 'utf-8')).toEqual(bytes);
    });
    return fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('decoding', () => {
  test.each([
    ['UTF-8', [0xef, 0xbb, 0xbf, 0xc3, 0xa9], 'utf-8'],
    ['UTF-16 LE', [0xff, 0xfe, 0xe9, 0x00], 'utf-16le'],
    ['UTF-16 BE', [0xfe, 0xff, 0x00, 0xe9], 'utf-16be'],
  ])("a %s BOM overrides the site's encoding", async (_name, bytes, encoding) => {
    expect(await decodeAs(bytes, 'windows-1251')).toEqual({ content: 'é', encoding, hasBom: true });
  });

  test('legacy text is refused as UTF-8, not given replacement characters', async () => {
    await expect(decodeAs([0x63, 0xe9])).rejects.toMatchObject({
      problem: { code: 'undecodable', encoding: 'utf-8' },
    });
  });

  test('a Shift JIS character that would be saved as other bytes is refused', async () => {
    await expect(decodeAs([0xed, 0x40], 'shift_jis')).rejects.toMatchObject({
      problem: { code: 'undecodable' },
    });
  });

  test.each([
    ['a PNG', [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a, 0x00]],
    ['valid UTF-8 with a NUL', [0x61, 0x00]],
    ['UTF-32', [0xff, 0xfe, 0x00, 0x00, 0x61, 0x00, 0x00, 0x00]],
  ])('%s is binary', async (_name, bytes) => {
    await expect(decodeAs(bytes)).rejects.toMatchObject({ problem: { code: 'binary' } });
  });

  test('UTF-16 without a BOM opens when the user chooses it', async () => {
    expect((await decodeAs([0x61, 0x00], 'utf-8', 'utf-16le')).content).toBe('a');
  });
});

test.each([
  ['windows-1252', '😀'],
  ['shift_jis', '¥'],
  ['utf-8', '\ud800'],
])('a character that %s cannot hold is reported with its line', async (encoding, character) => {
  const file = { content: `one\r\n\rx${character}\n`, encoding, hasBom: false };

  await expect(encodeTextFile(file)).rejects.toMatchObject({
    problem: { code: 'unencodable', lineNumber: 3, character },
  });
});

describe('line endings', () => {
  test.each(['\n', '\r\n', '\r'])('a new line gets the %j of its file', (ending) => {
    expect(editContent(`a${ending}b`, { from: 3, insert: '\nc' })).toBe(`a${ending}b${ending}c`);
  });

  test('a new line among mixed endings gets the most frequent one', () => {
    const edited = editContent('a\nb\r\nc\r\n', { from: 0, insert: 'new\n' });

    expect(edited).toBe('new\r\na\nb\r\nc\r\n');
  });

  test('a deleted line takes only its own ending along', () => {
    expect(editContent('a\r\nb\nc\rd\r\n', { from: 2, to: 4 })).toBe('a\r\nc\rd\r\n');
  });

  test('an undone deletion restores every ending', () => {
    const property = fc.property(mixedContent, fc.nat(), fc.nat(), (content, first, second) => {
      const { text } = parseContent(content);
      const offsets = [first, second].map((offset) => offset % (text.length + 1));
      const [from, to] = offsets.sort((left, right) => left - right);
      const undo = { from, insert: text.slice(from, to) };
      expect(editContent(content, { from, to }, undo)).toBe(content);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('saved content reads back as the edited text', () => {
    const insertion = fc.constantFrom('', 'x', '\n', '\n\n', 'x\ny');
    const property = fc.property(mixedContent, fc.nat(), insertion, (content, offset, insert) => {
      const { text } = parseContent(content);
      const from = offset % (text.length + 1);
      const change = { from, to: Math.min(from + 2, text.length), insert };
      const expectedText = ChangeSet.of(change, text.length).apply(text).toString();
      expect(parseContent(editContent(content, change)).text.toString()).toBe(expectedText);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
