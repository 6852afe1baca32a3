import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';

import { useVaultState } from '@/features/master-password';
import {
  FullScreenButton,
  useNavigator,
  useWorkspace,
  type EditorRequest,
} from '@/features/navigation';
import { useRows, useSetting } from '@/store';
import { documentsTable, selectedDocumentIdSetting, type DocumentRow } from '@/store/schema/editor';
import { createStyles } from '@/ui';

import { getFileReference, selectTabs } from '../documents/document-rows';
import { closeTab, openTab, selectTab } from '../documents/tabs';
import { useEditor } from '../use-editor';
import { DocumentEditor } from './document-editor';
import { TabStrip } from './tab-strip';
import { useDocumentActions } from './use-document-actions';
import { createViewLink } from './view-link';

export function EditorPane({ request, onClose }: { request: EditorRequest; onClose: () => void }) {
  const styles = useStyles();
  const context = useEditor();
  const workspace = useWorkspace();
  const navigator = useNavigator();
  const { isLocked } = useVaultState();
  const [link] = useState(createViewLink);
  const actions = useDocumentActions(link);
  const tabs = selectTabs(useRows(documentsTable));
  const [selectedId] = useSetting(selectedDocumentIdSetting);
  const row = tabs.find((tab) => tab.id === selectedId) ?? tabs.at(0);

  useLayoutEffect(() => {
    if (request.file) void openTab(context, request.file);
  }, [context, request]);

  const followSelection = useEffectEvent(() => {
    // The store is read again, since `openTab` may have changed it after this render.
    const currentTabs = selectTabs(context.store.getRows(documentsTable));
    const currentId = context.store.getSetting(selectedDocumentIdSetting);
    const currentRow = currentTabs.find((tab) => tab.id === currentId) ?? currentTabs.at(0);
    if (!currentRow) return onClose();
    workspace.setState({ editorFile: getFileReference(currentRow) });
    if (!isLocked) void selectTab(context, currentRow.id);
  });
  useEffect(() => followSelection(), [row?.id, row?.path, isLocked]);

  async function requestClose(id: string) {
    if (await actions.settleDraft(id)) await closeTab(context, id);
  }

  function openViewer(closedRow: DocumentRow) {
    navigator.openViewer({ file: getFileReference(closedRow) });
    void closeTab(context, closedRow.id);
  }

  if (!row) return null;
  return (
    <DocumentEditor
      isPane
      row={row}
      link={link}
      actions={actions}
      onOpenViewer={() => openViewer(row)}
      renderHeader={(headerActions) => (
        <View style={styles.header}>
          <TabStrip tabs={tabs} selectedId={row.id} onClose={(id) => void requestClose(id)} />
          <FullScreenButton />
          {headerActions}
        </View>
      )}
    />
  );
}

const useStyles = createStyles((colors) => ({
  header: {
    paddingRight: 4,
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
    flexDirection: 'row',
    alignItems: 'center',
  },
}));
