import { getBaseName, getParentPath } from '@engine';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { bookmarksTable } from '@/store/schema/bookmarks';
import type { DocumentRow } from '@/store/schema/editor';
import { createStyles, HEADER_FONT_SCALE, Icon, MIN_TOUCH_SIZE, Text, Touchable } from '@/ui';

import { StatusDot } from '../document-status';
import { hasUnsentEdits } from '../documents/document-rows';
import type { EditorContext } from '../documents/editor-context';
import { selectTab } from '../documents/tabs';
import { useEditor } from '../use-editor';

/** Tells apart tabs of the same name by their site or, within one site, by their directory. */
function getQualifier({ store }: EditorContext, row: DocumentRow, tabs: DocumentRow[]) {
  const name = getBaseName(row.path);
  const namesakes = tabs.filter((tab) => tab !== row && getBaseName(tab.path) === name);
  if (namesakes.length === 0) return undefined;
  if (namesakes.some((tab) => tab.bookmarkId === row.bookmarkId)) {
    return getBaseName(getParentPath(row.path)) || '/';
  }
  return store.getRow(bookmarksTable, row.bookmarkId ?? '')?.name ?? 'Local Files';
}

interface TabStripProps {
  tabs: DocumentRow[];
  selectedId: string | undefined;
  onClose: (id: string) => void;
}

export function TabStrip({ tabs, selectedId, onClose }: TabStripProps) {
  const styles = useStyles();
  const context = useEditor();
  const scrollRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const selectedOffset = offsets[selectedId ?? ''] ?? 0;
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(selectedOffset - MIN_TOUCH_SIZE, 0) });
  }, [selectedOffset]);

  function renderTab(row: DocumentRow) {
    const name = getBaseName(row.path);
    const qualifier = getQualifier(context, row, tabs);
    const isSelected = row.id === selectedId;
    const isUnsent = hasUnsentEdits(context, row);
    const textProps = { numberOfLines: 1, maxFontSizeMultiplier: HEADER_FONT_SCALE };
    return (
      <View
        key={row.id}
        onLayout={({ nativeEvent: { layout } }) =>
          setOffsets((oldOffsets) => ({ ...oldOffsets, [row.id]: layout.x }))
        }
        style={[styles.tab, isSelected && styles.selectedTab]}
      >
        <Touchable
          role="tab"
          label={qualifier ? `${name}, ${qualifier}` : name}
          accessibilityHint={isUnsent ? 'Has edits' : undefined}
          aria-selected={isSelected}
          onPress={() => void selectTab(context, row.id)}
          style={styles.title}
        >
          <Text {...textProps} color={isSelected ? 'text' : 'textSecondary'} style={styles.name}>
            {name}
          </Text>
          {qualifier && (
            <Text {...textProps} variant="badge" color="textSecondary">
              {qualifier}
            </Text>
          )}
        </Touchable>
        <Touchable label={`Close ${name}`} onPress={() => onClose(row.id)} style={styles.close}>
          {isUnsent ? (
            <StatusDot color="warning" />
          ) : (
            <Icon icon={X} color="textSecondary" size={15} />
          )}
        </Touchable>
      </View>
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      role="tablist"
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
    >
      {tabs.map(renderTab)}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  strip: { flex: 1 },
  tab: { height: 52, borderBottomWidth: 2, borderBottomColor: 'transparent', flexDirection: 'row' },
  selectedTab: { borderBottomColor: colors.accent },
  title: { minWidth: MIN_TOUCH_SIZE, maxWidth: 200, paddingLeft: 14, justifyContent: 'center' },
  name: { fontSize: 15, fontWeight: '500' },
  close: {
    width: MIN_TOUCH_SIZE,
    marginRight: -10,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
