import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount, Header, IconButton, SCREEN_MARGIN, SearchField, TextButton } from '@/ui';

import type { FileListState } from './use-file-list';

interface ListHeaderProps<Entry> {
  list: FileListState<Entry>;
  title: string;
  subtitle?: ReactNode;
  left: ReactNode;
  /** False hides the search and add buttons, as in the error state. */
  hasActions?: boolean;
  onAdd: () => void;
}

/** The header of a directory screen. It changes while the user selects or searches. */
export function ListHeader<Entry>(props: ListHeaderProps<Entry>) {
  const { list, title, subtitle, left, hasActions = true } = props;

  if (list.selectedNames) {
    const selectedCount = list.selectedEntries.length;
    const isAllSelected = selectedCount > 0 && selectedCount === list.visibleEntries.length;
    return (
      <Header
        title={selectedCount === 0 ? 'Select items' : formatCount(selectedCount, 'item')}
        left={
          <TextButton
            label={isAllSelected ? 'None' : 'All'}
            onPress={() => list.selectEntries(isAllSelected ? [] : list.visibleEntries)}
          />
        }
        right={<TextButton isStrong label="Done" onPress={list.endSelection} />}
      />
    );
  }

  if (list.filterText !== null) {
    return (
      <View style={styles.searchBar}>
        <View style={styles.searchField}>
          <SearchField
            autoFocus
            label="Filter by name"
            value={list.filterText}
            onChangeText={list.setFilterText}
          />
        </View>
        <TextButton label="Cancel" onPress={() => list.setFilterText(null)} />
      </View>
    );
  }

  const actions = (
    <>
      <IconButton icon={Search} label="Search" size={22} onPress={() => list.setFilterText('')} />
      <IconButton icon={Plus} label="Add" onPress={props.onAdd} />
    </>
  );
  return <Header title={title} subtitle={subtitle} left={left} right={hasActions && actions} />;
}

const styles = StyleSheet.create({
  searchBar: {
    minHeight: 52,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 4,
    flexDirection: 'row',
    alignItems: 'center',
  },
  searchField: { flex: 1 },
});
