import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { EditorScreen } from '@/features/editor';
import {
  getFileKey,
  useNavigator,
  useWorkspace,
  useWorkspaceState,
  type WorkspaceState,
} from '@/features/navigation';
import { ViewerScreen } from '@/features/viewer';
import { useIsTablet } from '@/ui';

import { Pane } from './pane';

/** The tablet's third pane. */
export function DocumentPane() {
  const workspace = useWorkspace();
  const editorRequest = useWorkspaceState((state) => state.editorRequest);
  const viewerRequest = useWorkspaceState((state) => state.viewerRequest);

  function closeDocument(change: Partial<WorkspaceState>) {
    workspace.setState({ ...change, isFullScreen: false, isSidebarOpen: null });
  }

  return (
    <>
      {editorRequest && (
        <Pane isHidden={viewerRequest !== null} style={styles.fill}>
          <EditorScreen
            isPane
            request={editorRequest}
            onClose={() => closeDocument({ editorRequest: null, editorFile: null })}
          />
        </Pane>
      )}
      {viewerRequest && (
        <ViewerScreen
          key={getFileKey(viewerRequest.file)}
          isPane
          request={viewerRequest}
          onClose={() => closeDocument({ viewerRequest: null })}
        />
      )}
    </>
  );
}

/** Reopens the pane's document as a screen when the window becomes too narrow for panes. */
export function useDocumentHandoff(): void {
  const workspace = useWorkspace();
  const navigator = useNavigator();
  const isTablet = useIsTablet();
  useEffect(() => {
    const { editorRequest, editorFile, viewerRequest } = workspace.getState();
    if (isTablet || !(editorRequest ?? viewerRequest)) return;
    workspace.setState({ editorRequest: null, viewerRequest: null, isFullScreen: false });
    const file = editorFile ?? editorRequest?.file;
    if (viewerRequest) navigator.openViewer(viewerRequest);
    else if (file) navigator.openEditor(file);
  }, [isTablet, navigator, workspace]);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
