import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';

import { RecentFiles } from '@/features/editor';
import type { Bookmark } from '@/store/schema/bookmarks';
import {
  Button,
  createStyles,
  FLOATING_BAR_CLEARANCE,
  LargeTitle,
  MAX_CONTENT_WIDTH,
  radii,
  SCREEN_MARGIN,
  SearchField,
  SectionTitle,
  Separator,
  StateView,
  TILE_ROW_INSET,
} from '@/ui';

import {
  createListItems,
  filterBookmarks,
  sortBookmarks,
  type SiteListItem,
} from './site-list-items';
import { SiteSummary } from './site-summary';
import { SiteTouchable } from './site-touchable';

interface SiteRowProps {
  bookmark: Bookmark;
  isFirst: boolean;
  isLast: boolean;
}

/** One slice of a group's card, so that long groups stay virtualized. */
const SiteRow = memo(function SiteRow({ bookmark, isFirst, isLast }: SiteRowProps) {
  const styles = useStyles();
  return (
    <View style={[styles.slice, isFirst && styles.firstSlice, isLast && styles.lastSlice]}>
      {!isFirst && <Separator inset={TILE_ROW_INSET} />}
      <SiteTouchable bookmark={bookmark} style={styles.row}>
        <SiteSummary bookmark={bookmark} />
      </SiteTouchable>
    </View>
  );
});

function ListItem({ item }: { item: SiteListItem }) {
  const styles = useStyles();
  if (item.type === 'site') {
    return <SiteRow bookmark={item.bookmark} isFirst={item.isFirst} isLast={item.isLast} />;
  }
  return (
    <View style={styles.groupTitle}>
      <SectionTitle>{item.title}</SectionTitle>
    </View>
  );
}

export function SiteList({ bookmarks, onImport }: { bookmarks: Bookmark[]; onImport: () => void }) {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  // Typing stays responsive while the rows catch up.
  const deferredQuery = useDeferredValue(query);
  const sortedBookmarks = useMemo(() => sortBookmarks(bookmarks), [bookmarks]);
  const items = useMemo(
    () => createListItems(filterBookmarks(sortedBookmarks, deferredQuery)),
    [sortedBookmarks, deferredQuery],
  );
  const isSearching = deferredQuery.trim() !== '';

  return (
    <View style={styles.column}>
      <FlashList
        data={items}
        renderItem={({ item }) => <ListItem item={item} />}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <View style={styles.heading}>
              <LargeTitle>Sites</LargeTitle>
              <SearchField label="Search" value={query} onChangeText={setQuery} />
            </View>
            {!isSearching && <RecentFiles />}
          </>
        }
        ListEmptyComponent={
          <StateView
            icon={SearchX}
            title="No matching sites"
            message="Search by name, folder, host or username."
            actions={[{ label: 'Show all sites', variant: 'link', onPress: () => setQuery('') }]}
          />
        }
        ListFooterComponent={
          isSearching ? null : (
            <Button
              label="Import from another app"
              variant="link"
              onPress={onImport}
              style={styles.footer}
            />
          )
        }
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH + 2 * SCREEN_MARGIN,
    alignSelf: 'center',
  },
  content: { paddingBottom: FLOATING_BAR_CLEARANCE },
  heading: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, gap: 8 },
  groupTitle: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 20, paddingBottom: 8 },
  slice: { marginHorizontal: SCREEN_MARGIN, backgroundColor: colors.surface, overflow: 'hidden' },
  firstSlice: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastSlice: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  row: {
    minHeight: 60,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
    justifyContent: 'center',
  },
  footer: { marginTop: 12 },
}));
