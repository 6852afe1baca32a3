import fc from 'fast-check';

import { getDiff } from './diff-rows';
import { applyHunks, getHunks } from './line-diff';
import { mergeTextFiles } from './merge';

function mergeContents(...contents) {
  const [base, ours, theirs] = contents.map((content) => ({
    content,
    encoding: 'utf-8',
    hasBom: false,
  }));
  return mergeTextFiles(base, ours, theirs)?.content;
}

test('the hunks of two line lists turn the first into the second', () => {
  const lines = fc.array(fc.constantFrom('a', 'b', 'c'));
  const property = fc.property(lines, lines, (oldLines, newLines) => {
    expect(applyHunks(oldLines, getHunks(oldLines, newLines))).toEqual(newLines);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

describe('merge', () => {
  test.each([
    ['distant lines', 'A\nb\nc\n', 'a\nb\nC\n', 'A\nb\nC\n'],
    ['adjacent lines', 'A\nb\nc\n', 'a\nB\nc\n', 'A\nB\nc\n'],
    ['a deletion and an insertion', 'b\nc\n', 'a\nb\nc\nd\n', 'b\nc\nd\n'],
    ['the same edit twice', 'A\nb\nc\n', 'A\nb\nC\n', 'A\nb\nC\n'],
    ['a changed line ending', 'a\r\nb\nc\n', 'a\nb\nC\n', 'a\r\nb\nC\n'],
  ])('combines %s', (_name, ours, theirs, expected) => {
    expect(mergeContents('a\nb\nc\n', ours, theirs)).toBe(expected);
  });

  test.each([
    ['two edits of one line', 'a\nX\nc\n', 'a\nY\nc\n'],
    ['an edit of a deleted line', 'a\nc\n', 'a\nY\nc\n'],
    ['two insertions at one position', 'a\nX\nb\nc\n', 'a\nY\nb\nc\n'],
    ['a line after one that lost its ending', 'a\nb\nc', 'a\nb\nc\nd\n'],
  ])('refuses %s', (_name, ours, theirs) => {
    expect(mergeContents('a\nb\nc\n', ours, theirs)).toBeUndefined();
  });

  test('refuses a file whose BOM was changed', () => {
    const base = { content: 'a\n', encoding: 'utf-8', hasBom: false };

    expect(mergeTextFiles(base, base, { ...base, hasBom: true })).toBeNull();
  });
});

describe('diff', () => {
  test('shows a change between numbered context lines', () => {
    expect(getDiff('1\n2\n3\n4\n', '1\n2\n3\nX\n', 10).rows).toEqual([
      { kind: 'context', lineNumber: 2, text: '2' },
      { kind: 'context', lineNumber: 3, text: '3' },
      { kind: 'removed', text: '4' },
      { kind: 'added', text: 'X' },
    ]);
  });

  test('clips a minified line to its difference', () => {
    const padding = 'x'.repeat(5000);
    const { rows } = getDiff(`${padding}old${padding}`, `${padding}new${padding}`, 10);

    expect(rows[1].text).toMatch(/^…x{30}newx{127}…$/);
  });

  test('counts the changed lines that it leaves out', () => {
    expect(getDiff('a\n'.repeat(1000), 'b\n'.repeat(1000), 10).omittedLineCount).toBe(1990);
  });

  test('recognizes a change of line endings alone', () => {
    expect(getDiff('a\n', 'a\r\n', 10).isLineEndingChange).toBe(true);
  });
});
