import { read, type CellObject, type WorkSheet } from '@e965/xlsx';

import { isCompoundFile, isZipFile } from '../dom/file-signature';
import { readDelimited } from './read-delimited';
import { EMPTY_CELL, MAX_ROW_COUNT, measureRows, type Sheet } from './sheet';

/** Excel's default date format follows the reader's locale, so the file does not record one. */
const DEFAULT_DATE_FORMAT = 'yyyy-mm-dd';

export interface WorkbookOptions {
  /** In lower case, without the dot. */
  extension: string;
  siteEncoding: string;
}

function getCellText(cell: CellObject | undefined): string {
  return cell?.w ?? String(cell?.v ?? '');
}

function createSheet(name: string, worksheet: WorkSheet): Sheet {
  const rows = (worksheet['!data'] ?? []) as (CellObject[] | undefined)[];
  return {
    name,
    ...measureRows(rows, (cell) => getCellText(cell) !== ''),
    getCell(rowIndex, columnIndex) {
      const cell = rows[rowIndex]?.[columnIndex];
      if (!cell) return EMPTY_CELL;
      return { text: getCellText(cell), isNumeric: cell.t === 'n' || cell.t === 'd' };
    },
  };
}

/** Returns the visible sheets. Throws when the file is damaged or encrypted. */
export function readWorkbook(content: ArrayBuffer, options: WorkbookOptions): Sheet[] {
  const { extension, siteEncoding } = options;
  const isContainer = isZipFile(content) || isCompoundFile(content);
  if (extension === 'csv' || extension === 'tsv') {
    return [readDelimited(new Uint8Array(content), siteEncoding)];
  }
  // Web applications export HTML tables and text under `.xls`, which Excel opens too.
  if (!isContainer && extension !== 'xls') throw new Error(`the .${extension} file is not a ZIP`);

  const workbook = read(content, {
    dense: true,
    // Keeps leading zeros in those text exports.
    raw: true,
    dateNF: DEFAULT_DATE_FORMAT,
    sheetRows: MAX_ROW_COUNT + 1,
    cellFormula: false,
    cellHTML: false,
  });
  const sheets = workbook.SheetNames.filter(
    (name, index) => workbook.Sheets[name] && !workbook.Workbook?.Sheets?.[index]?.Hidden,
  ).map((name) => createSheet(name, workbook.Sheets[name]));
  if (sheets.length === 0) throw new Error('the workbook has no readable sheet');
  return sheets;
}

export function isEncryptionError(error: unknown): boolean {
  return error instanceof Error && /password|encrypt/i.test(error.message);
}
