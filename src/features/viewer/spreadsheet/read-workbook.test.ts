import fc from 'fast-check';
import { unparse } from 'papaparse';

import { readFixture } from '../../../../test/support/viewer-files';
import { getColumnName } from './grid-layout';
import { readWorkbook } from './read-workbook';

function readSheets(content, extension = 'csv', siteEncoding = 'utf-8') {
  return readWorkbook(new Uint8Array(Buffer.from(content)).buffer, { extension, siteEncoding });
}

function getRows([{ rowCount, columnCount, getCell }]) {
  return Array.from({ length: rowCount }, (_, row) =>
    Array.from({ length: columnCount }, (_, column) => getCell(row, column).text),
  );
}

test.each(['xlsx', 'xls', 'ods', 'csv'])('%s shows the values that were saved', (extension) => {
  const sheets = readSheets(readFixture(`orders.${extension}`), extension);

  expect(getRows(sheets).slice(0, 4)).toEqual([
    ['Orders for March, all branches', '', '', '', ''],
    ['', '', '', '', ''],
    ['Code', 'Item', 'Date', 'Postcode', 'Total'],
    ['007', 'Crème brûlée tart', '04.03.2026', '01067', '1,234.50'],
  ]);
});

test('a formula shows its saved result', () => {
  const [, summary] = readSheets(readFixture('orders.xlsx'), 'xlsx');

  expect(getRows([summary])).toEqual([['Order count', '30']]);
});

test.each([
  ['a BOM', '\ufeffé,b\r\n"1,5",02\r\n'],
  ['decimal commas', 'é;b\n1,5;02\n'],
  ['a separator hint', 'sep=;\r\né;b\r\n1,5;02'],
  ['UTF-16 and tabs', Buffer.from('\ufeffé\tb\r\n1,5\t02\r\n', 'utf16le')],
  ['carriage returns', 'é;b\r1,5;02\r'],
  ['empty rows and columns at its end', 'é;b;;\n1,5;02;;\n;;;\n\n'],
])('a CSV with %s has the same cells', (_, content) => {
  expect(getRows(readSheets(content))).toEqual([
    ['é', 'b'],
    ['1,5', '02'],
  ]);
});

test("a CSV that is not UTF-8 is read in the site's encoding", () => {
  expect(getRows(readSheets([0xc4, 0xe0], 'csv', 'windows-1251'))).toEqual([['Да']]);
});

test('an HTML table saved as .xls keeps its leading zeros', () => {
  const sheets = readSheets('<table><tr><td>007</td></tr></table>', 'xls');

  expect(getRows(sheets)).toEqual([['007']]);
});

test('text saved as .xlsx is refused', () => {
  expect(() => readSheets('404 Not Found', 'xlsx')).toThrow('not a ZIP');
});

test('any table survives being written with a delimiter', () => {
  const cell = fc.string({ unit: fc.constantFrom('a', 'é', '0', ' ', '"', '\n'), minLength: 1 });
  const table = fc.array(fc.tuple(cell, cell, cell), { minLength: 1 });
  const property = fc.property(table, fc.constantFrom(',', ';', '\t'), (rows, delimiter) => {
    expect(getRows(readSheets(unparse(rows, { delimiter })))).toEqual(rows);
  });

  fc.assert(property, { seed: 6 });
});

test('columns are named as in a spreadsheet', () => {
  expect([0, 25, 26, 701, 702].map(getColumnName)).toEqual(['A', 'Z', 'AA', 'ZZ', 'AAA']);
});
