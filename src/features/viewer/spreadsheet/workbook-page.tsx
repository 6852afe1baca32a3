'use dom';

import { useEffect, useEffectEvent, useState } from 'react';

import { receiveFile } from '@/platform/file-chunks';

import { restrictPage } from '../dom/content-policy';
import type { DomFileProps } from '../dom/use-dom-file';
import { Grid, type GridProps } from './grid';
import { isEncryptionError, readWorkbook, type WorkbookOptions } from './read-workbook';
import type { Sheet, SheetSummary } from './sheet';

interface WorkbookPageProps extends DomFileProps, GridProps, WorkbookOptions {
  sheetIndex: number;
  onLoad: (sheets: SheetSummary[]) => void;
}

export default function WorkbookPage(props: WorkbookPageProps) {
  const [sheets, setSheets] = useState<Sheet[]>([]);

  function showSheets(loadedSheets: typeof sheets) {
    setSheets(loadedSheets);
    props.onLoad(
      loadedSheets.map(({ name, rowCount, columnCount, isTruncated }) => ({
        name,
        rowCount,
        columnCount,
        isTruncated,
      })),
    );
  }

  const openWorkbook = useEffectEvent(() => {
    receiveFile(props.readChunk)
      .then((content) => showSheets(readWorkbook(content, props)))
      .catch((error) => props.onFailure(isEncryptionError(error) ? 'encrypted' : 'damaged'));
  });
  useEffect(() => {
    restrictPage({ isZoomable: false });
    openWorkbook();
  }, []);

  const sheet = sheets.at(props.sheetIndex);
  if (!sheet || sheet.rowCount === 0) return null;
  return <Grid key={props.sheetIndex} sheet={sheet} {...props} />;
}
