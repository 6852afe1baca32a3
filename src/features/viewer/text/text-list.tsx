import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
} from 'react-native';

import { useSetting } from '@/store';
import { fontSizeSetting } from '@/store/schema/settings';
import { MAX_FONT_SCALE, useIsTablet } from '@/ui';
import { FastScrollThumb } from '@/ui/fast-scroll-thumb';

import { EdgeRow } from './edge-row';
import type { TextRow } from './text-chunks';
import type { TextReader, TextState } from './text-reader';
import { ROW_PADDING, TextRowView } from './text-row';

/** JetBrains Mono's advance width, in ems. */
const CHARACTER_WIDTH = 0.6;
/** Longer lines wrap even with wrapping off: iOS cannot draw an arbitrarily wide text layer. */
const MAX_UNWRAPPED_WIDTH = 4000;
/** Leaves room for expanded tabs and wide characters. */
const SPARE_COLUMN_COUNT = 16;
const PRELOAD_SCREEN_COUNT = 2;
const MIN_THUMB_ROW_COUNT = 150;
const JUMP_DELAY_MS = 120;
/** The list follows new rows while its end is within this fraction of a screen. */
const FOLLOW_THRESHOLD = 0.15;

interface TextListProps {
  reader: TextReader;
  state: TextState;
  isLog: boolean;
  isWrapped: boolean;
  /** Receives the position of the first visible row, as a whole percentage of the file. */
  onPercentChange: (percent: number) => void;
  percent: number;
}

function getRowKey(row: TextRow): string {
  return String(row.offset);
}

export function TextList({ reader, state, isLog, isWrapped, ...props }: TextListProps) {
  const { window, version, filter, anchor } = state;
  const listRef = useRef<FlashListRef<TextRow>>(null);
  const jumpTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [editorFontSize] = useSetting(fontSizeSetting);
  const fontSize = editorFontSize - 2;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const isTablet = useIsTablet();
  const isAtFileEnd = window.readOffset >= version.size;

  const rows = useMemo(
    () => (window.partialRow ? [...window.rows, window.partialRow] : window.rows),
    [window.rows, window.partialRow],
  );
  const columnCount = useMemo(
    () => rows.reduce((count, row) => Math.max(count, row.text.length), 0) + SPARE_COLUMN_COUNT,
    [rows],
  );
  const textWidth = columnCount * CHARACTER_WIDTH * fontSize * fontScale + 2 * ROW_PADDING;
  const unwrappedWidth = Math.max(Math.min(textWidth, MAX_UNWRAPPED_WIDTH), viewportWidth);

  useEffect(() => () => clearTimeout(jumpTimer.current), []);

  function handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    const firstRow = rows[listRef.current?.getFirstVisibleIndex() ?? 0] as TextRow | undefined;
    const percent = Math.floor((100 * (firstRow?.offset ?? 0)) / version.size);
    props.onPercentChange(isAtFileEnd && distanceToEnd < 1 ? 100 : percent);

    // After a failure, or with few matches, only the buttons at the edges read further.
    const preloadDistance = PRELOAD_SCREEN_COUNT * layoutMeasurement.height;
    if (state.error !== null || contentSize.height < 2 * preloadDistance) return;
    if (contentOffset.y < preloadDistance) void reader.loadMore('earlier');
    else if (distanceToEnd < preloadDistance) void reader.loadMore('later');
  }

  function scrollToFraction(fraction: number) {
    clearTimeout(jumpTimer.current);
    props.onPercentChange(Math.round(fraction * 100));
    const offset = fraction * version.size;
    if (offset < window.start.offset || offset > window.readOffset) {
      jumpTimer.current = setTimeout(() => void reader.jumpTo(fraction), JUMP_DELAY_MS);
      return;
    }
    const index = rows.findIndex((row) => row.offset >= offset);
    if (index === -1) listRef.current?.scrollToEnd({ animated: false });
    else void listRef.current?.scrollToIndex({ index, animated: false });
  }

  const renderEdge = (direction: 'earlier' | 'later') => (
    <EdgeRow
      state={state}
      direction={direction}
      width={viewportWidth}
      onLoad={() => void reader.loadMore(direction)}
    />
  );
  const isLong = rows.length >= MIN_THUMB_ROW_COUNT || window.start.offset > 0 || !isAtFileEnd;
  return (
    <View
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      style={styles.container}
    >
      <ScrollView horizontal scrollEnabled={!isWrapped} bounces={false}>
        <View style={{ width: isWrapped ? viewportWidth : unwrappedWidth }}>
          {viewportWidth > 0 && (
            <FlashList
              key={state.revision}
              ref={listRef}
              testID="text-rows"
              data={rows}
              keyExtractor={getRowKey}
              renderItem={({ item }) => (
                <TextRowView text={item.text} filter={filter} isLog={isLog} fontSize={fontSize} />
              )}
              maintainVisibleContentPosition={{
                startRenderingFromBottom: anchor === 'end',
                autoscrollToBottomThreshold: isLog && isAtFileEnd ? FOLLOW_THRESHOLD : undefined,
                animateAutoScrollToBottom: false,
              }}
              ListHeaderComponent={renderEdge('earlier')}
              ListFooterComponent={renderEdge('later')}
              keyboardDismissMode="on-drag"
              onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
            />
          )}
        </View>
      </ScrollView>
      {isTablet && isLong && (
        <FastScrollThumb
          fraction={props.percent / 100}
          onScroll={scrollToFraction}
          formatPosition={(fraction) => `${Math.round(fraction * 100)}%`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
