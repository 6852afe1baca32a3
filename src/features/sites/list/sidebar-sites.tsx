import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { View } from 'react-native';

import { useNavigator, useWorkspaceState } from '@/features/navigation';
import { useRows } from '@/store';
import { bookmarksTable } from '@/store/schema/bookmarks';
import {
  createStyles,
  getTint,
  HEADER_FONT_SCALE,
  IconButton,
  MIN_TOUCH_SIZE,
  radii,
  SectionTitle,
  Text,
  Touchable,
} from '@/ui';

import { createListItems, sortBookmarks, type SiteListItem } from './site-list-items';
import { SiteTile } from './site-tile';
import { SiteTouchable } from './site-touchable';

function SidebarItem({ item }: { item: SiteListItem }) {
  const styles = useStyles();
  const isSelected = useWorkspaceState((state) => state.activeBookmarkId === item.key);
  if (item.type === 'group') {
    return (
      <View style={styles.groupTitle}>
        <SectionTitle>{item.title}</SectionTitle>
      </View>
    );
  }
  return (
    <SiteTouchable
      bookmark={item.bookmark}
      isSelected={isSelected}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <SiteTile name={item.bookmark.name} size={26} />
      <Text numberOfLines={1} style={styles.name}>
        {item.bookmark.name}
      </Text>
    </SiteTouchable>
  );
}

/** The top of the tablet's sidebar. It fills the height that its parent leaves. */
export function SidebarSites() {
  const styles = useStyles();
  const navigator = useNavigator();
  const bookmarks = useRows(bookmarksTable);
  const items = useMemo(() => createListItems(sortBookmarks(bookmarks)), [bookmarks]);
  return (
    <View style={styles.fill}>
      <View style={styles.header}>
        <Touchable label="Sites" onPress={() => router.navigate('/')} style={styles.title}>
          <Text variant="heading" maxFontSizeMultiplier={HEADER_FONT_SCALE}>
            Sites
          </Text>
        </Touchable>
        <IconButton icon={Plus} label="Add site" onPress={() => navigator.openSiteEditor()} />
      </View>
      <FlashList
        data={items}
        renderItem={({ item }) => <SidebarItem item={item} />}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  header: { minHeight: 52, paddingRight: 8, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingLeft: 22, justifyContent: 'center' },
  groupTitle: { paddingHorizontal: 18, paddingTop: 12, paddingBottom: 6 },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: 10,
    paddingHorizontal: 12,
    borderRadius: radii.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  selectedRow: { backgroundColor: getTint(colors.accent) },
  name: { flex: 1, fontWeight: '500' },
}));
