import { getBaseName } from '@engine';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { ScrollView, View } from 'react-native';

import { useErrorToast } from '@/features/connections';
import { useNavigator } from '@/features/navigation';
import { useRows } from '@/store';
import { documentsTable, type DocumentRow } from '@/store/schema/editor';
import {
  createStyles,
  FileName,
  FileSummary,
  FileTile,
  HEADER_FONT_SCALE,
  radii,
  SCREEN_MARGIN,
  SectionTitle,
  Touchable,
  useDialogs,
} from '@/ui';

import { StatusLine, useDocumentStatus } from './document-status';
import { getFileReference, hasEditorOnlyEdits, hasUnsentEdits } from './documents/document-rows';
import { deleteDocument } from './documents/tabs';
import { confirmDiscard } from './sheets/questions';
import { useEditor } from './use-editor';

const MAX_SENT_FILE_COUNT = 8;

function RecentFile({ row }: { row: DocumentRow }) {
  const styles = useStyles();
  const context = useEditor();
  const navigator = useNavigator();
  const dialogs = useDialogs();
  const showError = useErrorToast();
  const status = useDocumentStatus(row);
  const name = getBaseName(row.path);
  const openFile = () => navigator.openEditor(getFileReference(row));
  const hasEdits = hasEditorOnlyEdits(context, row);

  async function removeFile() {
    if (!hasEdits || (await confirmDiscard(dialogs, name))) await deleteDocument(context, row.id);
  }

  function showMenu() {
    const onPress = () => void removeFile().catch(showError);
    dialogs.showActionMenu({
      title: name,
      header: <FileSummary name={name} details={row.path} />,
      actions: [
        { label: 'Edit', icon: Pencil, onPress: openFile },
        hasEdits
          ? { label: 'Discard edits', icon: Trash, isDestructive: true, onPress }
          : { label: 'Remove from recent files', icon: X, onPress },
      ],
    });
  }

  return (
    <Touchable
      label={`${name}, ${status.label}`}
      onPress={openFile}
      onLongPress={showMenu}
      style={styles.card}
    >
      <FileTile name={name} size={36} />
      <View style={styles.texts}>
        <FileName name={name} maxFontScale={HEADER_FONT_SCALE} />
        <StatusLine {...status} />
      </View>
    </Touchable>
  );
}

/** Lists every file with unsent edits, then the most recent server files. */
export function RecentFiles() {
  const styles = useStyles();
  const context = useEditor();
  const rows = useRows(documentsTable)
    .filter((row) => row.savedHash !== null)
    .sort((left, right) => right.openedAt - left.openedAt);
  const unsentRows = rows.filter((row) => hasUnsentEdits(context, row));
  const sentRows = rows.filter((row) => row.bookmarkId !== null && !unsentRows.includes(row));
  const shownRows = [...unsentRows, ...sentRows.slice(0, MAX_SENT_FILE_COUNT)];
  if (shownRows.length === 0) return null;
  return (
    <View style={styles.section}>
      <View style={styles.margins}>
        <SectionTitle>Recent files</SectionTitle>
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.margins}
      >
        {shownRows.map((row) => (
          <RecentFile key={row.id} row={row} />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  section: { paddingTop: 20, gap: 8 },
  margins: { paddingHorizontal: SCREEN_MARGIN, gap: 10 },
  card: {
    minHeight: 60,
    maxWidth: 240,
    paddingLeft: 12,
    paddingRight: 14,
    paddingVertical: 8,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  texts: { flexShrink: 1, gap: 2 },
}));
