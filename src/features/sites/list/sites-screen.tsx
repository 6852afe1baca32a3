import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Plus from 'lucide-react-native/icons/plus';
import Server from 'lucide-react-native/icons/server';
import { StyleSheet, View } from 'react-native';

import { SidebarButton, useNavigator } from '@/features/navigation';
import { useSiteImport } from '@/features/site-import';
import { useTransfersSheet } from '@/features/transfers';
import { useRows } from '@/store';
import { bookmarksTable } from '@/store/schema/bookmarks';
import { Header, IconButton, LargeTitle, Screen, SCREEN_MARGIN, StateView } from '@/ui';

import { SiteList } from './site-list';

export function SitesScreen() {
  const bookmarks = useRows(bookmarksTable);
  const navigator = useNavigator();
  const showTransfers = useTransfersSheet();
  const { importSites } = useSiteImport();
  const addSite = () => navigator.openSiteEditor();
  const hasSites = bookmarks.length > 0;

  return (
    <Screen>
      <Header
        left={<SidebarButton />}
        right={
          <>
            {hasSites && (
              <IconButton icon={ArrowDownUp} label="Transfers" size={22} onPress={showTransfers} />
            )}
            <IconButton icon={Plus} label="Add site" onPress={addSite} />
          </>
        }
      />
      {hasSites ? (
        <SiteList bookmarks={bookmarks} onImport={importSites} />
      ) : (
        <>
          <View style={styles.title}>
            <LargeTitle>Sites</LargeTitle>
          </View>
          <StateView
            icon={Server}
            title="No sites yet"
            message="Add a server to browse, edit and upload its files from here."
            actions={[
              { label: 'Add', icon: Plus, onPress: addSite },
              { label: 'Import from another app', variant: 'link', onPress: importSites },
            ]}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 } });
