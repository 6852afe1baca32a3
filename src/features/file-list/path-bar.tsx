import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { View } from 'react-native';

import { useSetting } from '@/store';
import { sortOrderSetting, type SortOrder } from '@/store/schema/file-list';
import { createStyles, Icon, MIN_TOUCH_SIZE, Text, Touchable, useDialogs } from '@/ui';

import { Breadcrumb, type BreadcrumbProps } from './breadcrumb';

const KEY_LABELS = { name: 'Name', date: 'Date', size: 'Size' };

const SORT_CHOICES: (SortOrder & { label: string })[] = [
  { key: 'name', isAscending: true, label: 'Name, A to Z' },
  { key: 'name', isAscending: false, label: 'Name, Z to A' },
  { key: 'date', isAscending: false, label: 'Newest first' },
  { key: 'date', isAscending: true, label: 'Oldest first' },
  { key: 'size', isAscending: false, label: 'Largest first' },
  { key: 'size', isAscending: true, label: 'Smallest first' },
];

function SortButton() {
  const styles = useStyles();
  const dialogs = useDialogs();
  const [sortOrder, setSortOrder] = useSetting(sortOrderSetting);

  function showSortMenu() {
    dialogs.showActionMenu({
      title: 'Sort by',
      actions: SORT_CHOICES.map(({ label, key, isAscending }) => ({
        label,
        isChecked: key === sortOrder.key && isAscending === sortOrder.isAscending,
        onPress: () => setSortOrder({ key, isAscending }),
      })),
    });
  }

  return (
    <Touchable label="Sort" onPress={showSortMenu} style={styles.sortButton}>
      <Text color="textSecondary" maxFontSizeMultiplier={1.5} style={styles.sortLabel}>
        {KEY_LABELS[sortOrder.key]}
      </Text>
      <Icon icon={sortOrder.isAscending ? ArrowUp : ArrowDown} color="textSecondary" size={14} />
    </Touchable>
  );
}

/** The breadcrumb and the sort button beneath a directory screen's header. */
export function PathBar(props: BreadcrumbProps) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Breadcrumb {...props} />
      <SortButton />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    marginTop: -4,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
  },
  sortButton: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 12,
    paddingRight: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  sortLabel: { fontSize: 14 },
}));
