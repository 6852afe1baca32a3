import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding.js';
import { parse } from 'papaparse';

import { MAX_ROW_COUNT, measureRows, type Sheet } from './sheet';

/** In order of preference: a comma also occurs inside numbers and names, the others rarely do. */
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 64 * 1024;
const SAMPLE_ROW_COUNT = 100;
/** Excel's hint on the first line. */
const DELIMITER_HINT_PATTERN = /^"?sep=(.)"?\r?\n/;
const NUMBER_PATTERN = /^[-+(]?[$€£]?\s?\d[\d.,'\s]*[%)$€£]?$/;

/** Excel saves plain "CSV" in the system's code page, and marks its other encodings with a BOM. */
function decodeText(bytes: Uint8Array, siteEncoding: string): string {
  const text = legacyHookDecode(bytes, 'utf-8');
  if (getBOMEncoding(bytes) !== null || !text.includes('\ufffd')) return text;
  return legacyHookDecode(bytes, siteEncoding === 'utf-8' ? 'windows-1252' : siteEncoding);
}

/** Returns how many sample rows `delimiter` splits into the same number of fields, above one. */
function countAlignedRows(sample: string, delimiter: string): number {
  const { data } = parse<string[]>(sample, { delimiter, preview: SAMPLE_ROW_COUNT });
  const rowCounts = new Map<number, number>();
  for (const { length } of data) {
    if (length > 1) rowCounts.set(length, (rowCounts.get(length) ?? 0) + 1);
  }
  return Math.max(0, ...rowCounts.values());
}

/** Papa Parse's own guess fails on title rows and on decimal commas. */
function findDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => countAlignedRows(sample, delimiter));
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** Reads CSV or TSV. Every value stays text, so dates and leading zeros show as they were saved. */
export function readDelimited(bytes: Uint8Array, siteEncoding: string): Sheet {
  const decodedText = decodeText(bytes, siteEncoding);
  const hint = DELIMITER_HINT_PATTERN.exec(decodedText);
  const text = decodedText.slice(hint?.[0].length ?? 0).replace(/\r\n?/g, '\n');
  const delimiter = hint?.[1] ?? findDelimiter(text);
  const rows = parse<string[]>(text, { delimiter, newline: '\n', preview: MAX_ROW_COUNT + 1 }).data;
  return {
    name: 'Sheet',
    ...measureRows(rows, (value) => value !== ''),
    getCell(rowIndex, columnIndex) {
      const value = rows[rowIndex]?.[columnIndex] ?? '';
      return { text: value, isNumeric: NUMBER_PATTERN.test(value) };
    },
  };
}
