import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsSidebarOpen, useWorkspaceState } from '@/features/navigation';
import { TransferBar } from '@/features/transfers';
import { createStyles, useIsTablet } from '@/ui';

import { DocumentPane, useDocumentHandoff } from './document-pane';
import { Pane } from './pane';
import { SECTIONS, type AppSection } from './sections';
import { Sidebar, SIDEBAR_WIDTH } from './sidebar';
import { TabBar } from './tab-bar';

const LIST_PANE_WIDTH = 340;
const MIN_DOCUMENT_PANE_WIDTH = 360;

type PanesProps = Parameters<NonNullable<ComponentProps<typeof Tabs>['layout']>>[0];

/** `children` keeps its position in every layout, so that resizing the window keeps its state. */
function Panes({ state, navigation, children }: PanesProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowWidth = useWindowDimensions().width;
  const isTablet = useIsTablet();
  const isSidebarOpen = useIsSidebarOpen();
  const hasDocument = useWorkspaceState((it) => (it.editorRequest ?? it.viewerRequest) !== null);
  const isFullScreenRequested = useWorkspaceState((it) => it.isFullScreen);
  const toolbarHeight = useWorkspaceState((it) => it.toolbarHeight);
  useDocumentHandoff();

  const activeRoute = state.routes[state.index];
  const activeSection = SECTIONS.find((it) => it.routeName === activeRoute.name) ?? SECTIONS[0];
  const widthBesideList = windowWidth - LIST_PANE_WIDTH - (isSidebarOpen ? SIDEBAR_WIDTH : 0);
  const canShowDocument = isTablet && hasDocument && activeSection.hasDocumentPane;
  const isFullScreen = canShowDocument && isFullScreenRequested;
  const isDocumentVisible =
    isFullScreen || (canShowDocument && widthBesideList >= MIN_DOCUMENT_PANE_WIDTH);

  function selectSection({ routeName }: AppSection) {
    if (routeName !== activeRoute.name) navigation.navigate(routeName);
    else if (router.canDismiss()) router.dismissAll();
  }

  const selection = { activeSection, onSelect: selectSection };
  const transferBarOffset = toolbarHeight + (isTablet && toolbarHeight === 0 ? insets.bottom : 0);
  return (
    <View style={styles.fill}>
      <View style={styles.panes}>
        {isTablet && isSidebarOpen && !isFullScreen && <Sidebar {...selection} />}
        <Pane isHidden={isFullScreen} style={isDocumentVisible ? styles.listPane : styles.fill}>
          {children}
          <View style={[styles.transferBar, { bottom: transferBarOffset }]}>
            <TransferBar />
          </View>
        </Pane>
        {isTablet && (
          <Pane isHidden={!isDocumentVisible} style={styles.fill}>
            <DocumentPane />
          </Pane>
        )}
      </View>
      {!isTablet && <TabBar {...selection} />}
    </View>
  );
}

export function TabsLayout() {
  return (
    <Tabs
      layout={(props) => <Panes {...props} />}
      tabBar={() => null}
      screenOptions={{ headerShown: false }}
    >
      {SECTIONS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1, minWidth: 0 },
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: LIST_PANE_WIDTH, borderRightWidth: 1, borderRightColor: colors.separator },
  transferBar: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
}));
