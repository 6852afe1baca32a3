import Copy from 'lucide-react-native/icons/copy';
import { ScrollView, View } from 'react-native';

import {
  Badge,
  copyText,
  createStyles,
  formatCount,
  getTint,
  HEADER_FONT_SCALE,
  IconButton,
  MIN_TOUCH_SIZE,
  Text,
  Touchable,
} from '@/ui';

import { Toolbar, ToolbarStatus } from '../toolbar';
import type { SelectedCell } from './grid';
import type { SheetSummary } from './sheet';

/** The selected cell's whole value, or the sheet's size while no cell is selected. */
export function CellBar({ sheet, cell }: { sheet: SheetSummary; cell: SelectedCell | null }) {
  const styles = useStyles();
  if (!cell) {
    const size = `${formatCount(sheet.rowCount, 'row')} · ${formatCount(sheet.columnCount, 'column')}`;
    return (
      <Toolbar>
        <ToolbarStatus>{size}</ToolbarStatus>
      </Toolbar>
    );
  }
  return (
    <Toolbar>
      <View style={styles.address}>
        <Badge label={cell.address} color="accent" />
      </View>
      <ScrollView style={styles.valueScroller} contentContainerStyle={styles.value}>
        <Text selectable color={cell.text === '' ? 'textSecondary' : 'text'}>
          {cell.text === '' ? 'Empty' : cell.text}
        </Text>
      </ScrollView>
      <IconButton
        icon={Copy}
        label="Copy value"
        size={20}
        isDisabled={cell.text === ''}
        onPress={() => void copyText(cell.text, 'Value')}
      />
    </Toolbar>
  );
}

interface SheetTabsProps {
  sheets: SheetSummary[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function SheetTabs({ sheets, selectedIndex, onSelect }: SheetTabsProps) {
  const styles = useStyles();
  return (
    <Toolbar>
      <ScrollView horizontal role="tablist" showsHorizontalScrollIndicator={false}>
        {sheets.map(({ name }, index) => (
          <Touchable
            key={name}
            role="tab"
            label={name}
            aria-selected={index === selectedIndex}
            onPress={() => onSelect(index)}
            style={styles.tabTarget}
          >
            <View style={[styles.tab, index === selectedIndex && styles.selectedTab]}>
              <Text
                variant="label"
                color={index === selectedIndex ? 'accent' : 'textSecondary'}
                maxFontSizeMultiplier={HEADER_FONT_SCALE}
              >
                {name}
              </Text>
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </Toolbar>
  );
}

const useStyles = createStyles((colors) => ({
  address: { paddingHorizontal: 10 },
  valueScroller: { flex: 1, maxHeight: 120 },
  value: { paddingVertical: 10 },
  tabTarget: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 5, paddingHorizontal: 3 },
  tab: { flexGrow: 1, paddingHorizontal: 14, borderRadius: 9, justifyContent: 'center' },
  selectedTab: { backgroundColor: getTint(colors.accent) },
}));
