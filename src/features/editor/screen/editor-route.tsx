import { getBaseName } from '@engine';
import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';

import { createHref, type FileReference } from '@/features/navigation';
import type { DocumentRow } from '@/store/schema/editor';
import { BackButton, FileName, Header, HEADER_FONT_SCALE } from '@/ui';

import { StatusLine, useDocumentStatus } from '../document-status';
import { findDocument } from '../documents/document-rows';
import { closeTab, openTab } from '../documents/tabs';
import { useEditor, useStoreValue } from '../use-editor';
import { DocumentEditor } from './document-editor';
import { useDocumentActions } from './use-document-actions';
import { createViewLink } from './view-link';

function Subtitle({ row }: { row: DocumentRow }) {
  return <StatusLine {...useDocumentStatus(row)} />;
}

export function EditorRoute({ file, onClose }: { file: FileReference; onClose: () => void }) {
  const context = useEditor();
  const navigation = useNavigation();
  const [link] = useState(createViewLink);
  const actions = useDocumentActions(link);
  const row = useStoreValue(() => findDocument(context, file));

  useLayoutEffect(() => {
    void openTab(context, file);
    return () => {
      const openRow = findDocument(context, file);
      if (openRow) void closeTab(context, openRow.id);
    };
  }, [context, file]);

  // The document goes away with its site or its local file.
  const closeIfDeleted = useEffectEvent(() => {
    if (!findDocument(context, file)) onClose();
  });
  useEffect(() => closeIfDeleted(), [row?.id]);

  // Covers the back button, the swipe gesture, Android's back button and any other navigation.
  usePreventRemove(row?.hasDraft ?? false, ({ data }) => {
    if (!row) return;
    void actions.settleDraft(row.id).then((isSettled) => {
      if (isSettled) navigation.dispatch(data.action);
    });
  });

  if (!row) return null;
  return (
    <DocumentEditor
      isPane={false}
      row={row}
      link={link}
      actions={actions}
      onOpenViewer={() => router.replace(createHref('/viewer', { file }))}
      renderHeader={(headerActions) => (
        <Header
          hasSeparator
          titleAlignment="left"
          title={<FileName name={getBaseName(row.path)} maxFontScale={HEADER_FONT_SCALE} />}
          subtitle={<Subtitle row={row} />}
          left={<BackButton onPress={onClose} />}
          right={headerActions}
        />
      )}
    />
  );
}
