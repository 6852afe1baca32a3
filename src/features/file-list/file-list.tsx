import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { RefreshControl, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { FLOATING_BAR_CLEARANCE, StateView, useTheme } from '@/ui';

import { EntryRow, type EntryStatus } from './entry-row';
import type { ListEntry } from './list-entry';
import type { FileListState } from './use-file-list';

const MIN_WIDTH_FOR_COLUMNS = 560;
const DRAW_DISTANCE = 250;
/** About the length of a screen transition. */
const DRAW_DISTANCE_DELAY_MS = 400;
/** The default keeps the top row in view, which would scroll the list on every sort or filter. */
const KEEP_SCROLL_OFFSET = { disabled: true };
/** A screenful. FlashList's default of 2 takes one synchronous layout pass for every 2 rows. */
const INITIAL_BATCH = { initialDrawBatchSize: 20 };

interface FileListProps<Entry> {
  list: FileListState<Entry>;
  /** Shown when the directory has no entries. */
  emptyState: ReactElement;
  /** The entry that the tablet's document pane shows. */
  activeName?: string;
  onOpen: (entry: Entry) => void;
  onShowActions: (entry: Entry) => void;
  /** Must not reject. */
  onRefresh: () => Promise<unknown>;
  getThumbnailUri?: (entry: Entry) => string | undefined;
  /** Return constants, so that unchanged rows do not render again. */
  getStatus?: (entry: Entry) => EntryStatus | undefined;
}

/** Returns a function of fixed identity that calls the latest `handler`, for memoized rows. */
function useStableHandler<Entry>(handler: (entry: Entry) => void): (entry: Entry) => void {
  const handlerRef = useRef(handler);
  useLayoutEffect(() => {
    handlerRef.current = handler;
  });
  return useCallback((entry) => handlerRef.current(entry), []);
}

/** Rows outside the viewport would more than double the first frame's work, so they come later. */
function useDrawDistance(): number {
  const [drawDistance, setDrawDistance] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setDrawDistance(DRAW_DISTANCE), DRAW_DISTANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return drawDistance;
}

function getEntryKey(entry: ListEntry): string {
  return entry.name;
}

/** A tap opens an entry, a long press starts a selection, and the row's button shows its menu. */
export function FileList<Entry extends ListEntry>(props: FileListProps<Entry>) {
  const { list } = props;
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const drawDistance = useDrawDistance();
  const [hasColumns, setHasColumns] = useState(false);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const handlePress = useStableHandler(list.selectedNames ? list.toggleEntry : props.onOpen);
  const showActions = useStableHandler(props.onShowActions);

  function refreshEntries() {
    setIsRefreshing(true);
    void props.onRefresh().finally(() => setIsRefreshing(false));
  }

  const noMatchState = (
    <StateView
      icon={SearchX}
      title="No matches"
      message={`Nothing here has “${list.filterText}” in its name.`}
      actions={[{ label: 'Clear search', onPress: () => list.setFilterText(null) }]}
    />
  );

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshEntries}
      tintColor={colors.textSecondary}
    />
  );

  if (list.visibleEntries.length === 0) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.emptyContent}
      >
        {list.filterText ? noMatchState : props.emptyState}
      </ScrollView>
    );
  }

  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) =>
        setHasColumns(layout.width >= MIN_WIDTH_FOR_COLUMNS * fontScale)
      }
    >
      <FlashList
        data={list.visibleEntries}
        keyExtractor={getEntryKey}
        drawDistance={drawDistance}
        overrideProps={INITIAL_BATCH}
        renderItem={({ item }) => (
          <EntryRow
            entry={item}
            hasColumns={hasColumns}
            isActive={item.name === props.activeName}
            isSelected={list.selectedNames?.has(item.name)}
            thumbnailUri={props.getThumbnailUri?.(item)}
            status={props.getStatus?.(item)}
            onPress={handlePress}
            onLongPress={list.toggleEntry}
            onShowActions={showActions}
          />
        )}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        refreshControl={refreshControl}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  emptyContent: { flexGrow: 1 },
  content: { paddingBottom: FLOATING_BAR_CLEARANCE },
});
