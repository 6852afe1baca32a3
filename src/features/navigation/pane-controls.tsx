import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import PanelLeft from 'lucide-react-native/icons/panel-left';
import { useWindowDimensions } from 'react-native';

import { IconButton, useIsTablet } from '@/ui';

import { useWorkspace, useWorkspaceState } from './workspace';

const MIN_THREE_PANE_WIDTH = 1100;

export function useIsSidebarOpen(): boolean {
  const fitsThreePanes = useWindowDimensions().width >= MIN_THREE_PANE_WIDTH;
  return useWorkspaceState((state) => {
    const hasDocument = state.editorRequest !== null || state.viewerRequest !== null;
    return state.isSidebarOpen ?? (fitsThreePanes || !hasDocument);
  });
}

/** For the left of a list pane's header. Renders nothing on a phone. */
export function SidebarButton() {
  const workspace = useWorkspace();
  const isOpen = useIsSidebarOpen();
  if (!useIsTablet()) return null;
  return (
    <IconButton
      icon={PanelLeft}
      label={isOpen ? 'Hide sidebar' : 'Show sidebar'}
      size={22}
      onPress={() => workspace.setState({ isSidebarOpen: !isOpen })}
    />
  );
}

/** For the header of the editor or the viewer when it is a tablet pane. */
export function FullScreenButton() {
  const workspace = useWorkspace();
  const isFullScreen = useWorkspaceState((state) => state.isFullScreen);
  return (
    <IconButton
      icon={isFullScreen ? Minimize2 : Maximize2}
      label={isFullScreen ? 'Exit full screen' : 'Full screen'}
      size={20}
      onPress={() => workspace.setState({ isFullScreen: !isFullScreen })}
    />
  );
}
