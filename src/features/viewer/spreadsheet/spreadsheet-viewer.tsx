import { getBaseName } from '@engine';
import Info from 'lucide-react-native/icons/info';
import SheetIcon from 'lucide-react-native/icons/sheet';
import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  Banner,
  formatCount,
  getExtension,
  MAX_FONT_SCALE,
  StateView,
  useIsTablet,
  useTheme,
} from '@/ui';
import { FastScrollThumb } from '@/ui/fast-scroll-thumb';

import type { ContentProps } from '../content-props';
import type { ScrollHandle } from '../dom/scroll-handle';
import { useDomFile } from '../dom/use-dom-file';
import { LoadingView } from '../file/file-states';
import { useFileEncoding } from '../file/use-file-source';
import type { SelectedCell } from './grid';
import type { SheetSummary } from './sheet';
import { CellBar, SheetTabs } from './sheet-bars';
import WorkbookPage from './workbook-page';

const FONT_SIZE = 14;

export default function SpreadsheetViewer(props: ContentProps) {
  const { key, dom, ...domFileProps } = useDomFile(props);
  const { colors } = useTheme();
  const isTablet = useIsTablet();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const siteEncoding = useFileEncoding(props.file);
  const pageRef = useRef<ScrollHandle>(null);
  const [sheets, setSheets] = useState<SheetSummary[]>([]);
  const [sheetIndex, setSheetIndex] = useState(0);
  const [cell, setCell] = useState<SelectedCell | null>(null);
  const [position, setPosition] = useState({ fraction: 0, isLong: false });
  const sheet = sheets.at(sheetIndex);

  function renderOverlay() {
    if (!sheet) return <LoadingView />;
    if (sheet.rowCount === 0) {
      return (
        <View style={StyleSheet.absoluteFill}>
          <StateView icon={SheetIcon} title="Empty sheet" message="This sheet has no values." />
        </View>
      );
    }
    if (!isTablet || !position.isLong) return null;
    return (
      <FastScrollThumb
        fraction={position.fraction}
        onScroll={(fraction) => pageRef.current?.scrollToFraction(fraction)}
        formatPosition={(fraction) =>
          `Row ${Math.max(Math.round(fraction * sheet.rowCount), 1).toLocaleString('en-US')}`
        }
      />
    );
  }

  return (
    <>
      {sheet?.isTruncated && (
        <Banner
          icon={Info}
          message={`Only the first ${formatCount(sheet.rowCount, 'row')} are shown.`}
        />
      )}
      <View style={styles.grid}>
        <WorkbookPage
          key={key}
          ref={pageRef}
          // `fontSize` already has the system's text size, which Android would apply again.
          dom={{ ...dom, textZoom: 100 }}
          extension={getExtension(getBaseName(props.file.path))}
          siteEncoding={siteEncoding}
          sheetIndex={sheetIndex}
          colors={colors}
          fontSize={Math.round(FONT_SIZE * fontScale)}
          onLoad={setSheets}
          onSelectionChange={setCell}
          onPositionChange={setPosition}
          {...domFileProps}
        />
        {renderOverlay()}
      </View>
      {sheet && sheet.rowCount > 0 && <CellBar sheet={sheet} cell={cell} />}
      {sheets.length > 1 && (
        <SheetTabs sheets={sheets} selectedIndex={sheetIndex} onSelect={setSheetIndex} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ grid: { flex: 1 } });
