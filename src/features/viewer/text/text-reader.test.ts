import { EngineError } from '@engine';
import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import fc from 'fast-check';

import { createLogText } from '../../../../test/support/viewer-files';
import { createTextReader, hasMoreText, MAX_SEARCH_BYTE_COUNT } from './text-reader';
import { MAX_WINDOW_ROW_COUNT } from './text-window';

/** `holeLength` puts that many NUL bytes before the content. */
async function openReader(content, { encoding = 'utf-8', home = 'end', holeLength = 0 } = {}) {
  const file = { bytes: Buffer.from(content), modifiedAt: 0, readByteCount: 0, error: null };
  const source = {
    async getVersion() {
      if (file.error) throw file.error;
      return { size: holeLength + file.bytes.length, modifiedAt: file.modifiedAt };
    },
    async readRange(offset, byteCount) {
      if (file.error) throw file.error;
      const start = offset - holeLength;
      const hole = Buffer.alloc(Math.min(Math.max(-start, 0), byteCount));
      const text = file.bytes.subarray(Math.max(start, 0), Math.max(start + byteCount, 0));
      file.readByteCount += hole.length + text.length;
      return new Uint8Array(Buffer.concat([hole, text]));
    },
  };
  const reader = createTextReader({ source, version: await source.getVersion(), encoding, home });
  await reader.jumpTo(home === 'end' ? 1 : 0);

  function replaceContent(newContent) {
    file.bytes = Buffer.from(newContent);
    file.modifiedAt += 1;
  }

  return {
    reader,
    file,
    replaceContent,
    appendContent: (added) => replaceContent(Buffer.concat([file.bytes, Buffer.from(added)])),
    getState: reader.state.getState,
    getLines() {
      const { rows, partialRow } = reader.state.getState().window;
      return [...rows, ...(partialRow ? [partialRow] : [])].map((row) => row.text);
    },
    async loadAll(direction) {
      while (hasMoreText(reader.state.getState(), direction)) await reader.loadMore(direction);
    },
  };
}

const splitLines = (text) => text.trimEnd().split('\n');

test('a 2 GB log opens at its end after reading less than 1 MB', async () => {
  const log = await openReader(createLogText(5000), { holeLength: 2e9 });

  expect(log.getLines().at(-1)).toMatch(/entry 5000$/);
  expect(log.file.readByteCount).toBeLessThan(1e6);
});

test('other text opens at its start', async () => {
  const text = await openReader(createLogText(5000), { home: 'start' });

  expect(text.getLines()[0]).toMatch(/entry 1$/);
});

test.each([
  ['end', 'earlier'],
  ['start', 'later'],
])('reading from the %s yields every line once', async (home, direction) => {
  const content = createLogText(5000);
  const log = await openReader(content, { home });

  await log.loadAll(direction);

  expect(log.getLines()).toEqual(splitLines(content));
});

test.each([
  ['utf-8', ['é', '日本語', '😀', 'a', ' '], (text) => Buffer.from(text)],
  ['shift_jis', ['表示 ', '日本語.', 'a'], createMultibyteEncoder('shift_jis')],
])('no %s character is cut by a range or a row', async (encoding, words, encodeText) => {
  const line = fc
    .tuple(fc.array(fc.constantFrom(...words), { minLength: 1 }), fc.integer({ min: 1, max: 4000 }))
    .map(([parts, count]) => parts.join('').repeat(count));
  const property = fc.asyncProperty(
    fc.array(line, { minLength: 1 }),
    fc.constantFrom(0, 0.37, 1),
    async (lines, fraction) => {
      const log = await openReader(encodeText(lines.join('\n')), { encoding });
      await log.reader.jumpTo(fraction);
      await log.loadAll('earlier');
      await log.loadAll('later');
      return log.getLines().join('') === lines.join('');
    },
  );

  await fc.assert(property, { seed: 6, numRuns: 30 });
});

test('a BOM, carriage returns and color sequences are not shown', async () => {
  const log = await openReader('\ufefffirst\r\n\x1b[31msecond\x1b[0m\r\n');

  expect(log.getLines()).toEqual(['first', 'second']);
});

test('the loaded rows are bounded, and evicted rows load again in order', async () => {
  const content = Array.from({ length: 40_000 }, (_, index) => `${index}\n`).join('');
  const log = await openReader(content);
  await log.loadAll('earlier');
  expect(log.getLines().length).toBeLessThanOrEqual(MAX_WINDOW_ROW_COUNT);

  await log.loadAll('later');

  expect(log.getLines()).toEqual(splitLines(content).slice(-log.getLines().length));
});

test('text with NUL bytes at its start is reported as binary', async () => {
  const text = await openReader('MZ\0\0', { home: 'start' });

  expect(text.getState().window.isBinary).toBe(true);
});

describe('following', () => {
  test('completes a line and a character that were half written', async () => {
    const bytes = Buffer.from('one\ncafé\n');
    const log = await openReader(bytes.subarray(0, 8));
    expect(log.getLines()).toEqual(['one', 'caf']);

    log.appendContent(bytes.subarray(8));
    await log.reader.refresh();

    expect(log.getLines()).toEqual(['one', 'café']);
  });

  test('reads nothing while the file is unchanged', async () => {
    const log = await openReader('one\n');

    await log.reader.refresh();

    expect(log.file.readByteCount).toBe(4);
  });

  test.each([
    ['shorter', 'new\n'],
    ['equally long', 'new entry\n'],
    ['longer', 'new entry\nand another\n'],
  ])('shows a rotated file that is %s', async (_, newContent) => {
    const log = await openReader('old entry\n');

    log.replaceContent(newContent);
    await log.reader.refresh();

    expect(log.getLines()).toEqual(splitLines(newContent));
    expect(log.getState().wasReplaced).toBe(true);
  });

  test('keeps the text while the file is missing during rotation', async () => {
    const log = await openReader('one\n');

    log.file.error = new EngineError('not_found', 'missing');
    await log.reader.refresh();

    expect(log.getLines()).toEqual(['one']);
    expect(log.getState().error).toBeNull();
  });

  test.each([
    ['many bytes', createLogText(20_000)],
    ['many short lines', 'x\n'.repeat(5000)],
  ])('skips to the end after a burst of %s', async (_, burst) => {
    const log = await openReader('one\n');

    log.appendContent(`${burst}last\n`);
    await log.reader.refresh();

    expect(log.getLines().at(-1)).toBe('last');
    expect(log.file.readByteCount).toBeLessThan(200_000);
  });
});

test('earlier text of a rotated file is never joined to the old text', async () => {
  const log = await openReader(createLogText(5000));

  log.replaceContent(createLogText(9000).replaceAll('INFO', 'NOTICE'));
  await log.reader.loadMore('earlier');

  expect(log.getLines().filter((line) => line.includes('INFO'))).toEqual([]);
});

test('a failed read keeps the text and succeeds on retry', async () => {
  const log = await openReader(createLogText(5000));
  const lineCount = log.getLines().length;
  log.file.error = new EngineError('connection_lost', 'closed');
  await log.reader.loadMore('earlier');
  expect(log.getState().error).toBe(log.file.error);

  log.file.error = null;
  await log.reader.retry();

  expect(log.getLines().length).toBeGreaterThan(lineCount);
  expect(log.getState().error).toBeNull();
});

describe('the filter', () => {
  test('finds a line that was not loaded, in any case', async () => {
    const log = await openReader(`Disk FULL\n${createLogText(20_000)}`);

    await log.reader.setFilter('disk Full');

    expect(log.getLines()).toEqual(['Disk FULL']);
  });

  test('reads a bounded part of a huge file', async () => {
    const log = await openReader(createLogText(10), { holeLength: 2e9 });

    await log.reader.setFilter('absent');

    expect(log.file.readByteCount).toBeLessThan(1.1 * MAX_SEARCH_BYTE_COUNT);
  });

  test('gives every line back when it is cleared', async () => {
    const log = await openReader('one\ntwo\n');
    await log.reader.setFilter('two');

    await log.reader.setFilter('');

    expect(log.getLines()).toEqual(['one', 'two']);
  });

  test('applies the last of two overlapping requests', async () => {
    const log = await openReader(`first\nsecond\n${createLogText(20_000)}`);

    await Promise.all([log.reader.setFilter('first'), log.reader.setFilter('second')]);

    expect(log.getLines()).toEqual(['second']);
  });
});
