import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useNavigator, useWorkspace, useWorkspaceState } from '@/features/navigation';
import { WebPreview } from '@/features/web-preview';
import type { DocumentRow } from '@/store/schema/editor';
import { createStyles, useBackButton, useDialogs, useIsTablet } from '@/ui';

import type { SearchOptions, Shortcut } from '../code-view/bridge';
import { StatusLine, useDocumentStatus } from '../document-status';
import { getRemoteTarget, type RemoteTarget } from '../documents/document-rows';
import { getProblem } from '../editor-error';
import { askForLineNumber } from '../sheets/questions';
import { useDocumentState, useEditor } from '../use-editor';
import { CodePane } from './code-pane';
import { DocumentNotice } from './document-notice';
import { DocumentPlaceholder } from './document-placeholder';
import { EMPTY_SEARCH, FindBar } from './find-bar';
import { HeaderActions } from './header-actions';
import { SymbolRow } from './symbol-row';
import { Toolbar } from './toolbar';
import type { DocumentActions } from './use-document-actions';
import type { ViewLink } from './view-link';

/** A style sheet, a script or a settings file is previewed through the site's home page. */
const PAGE_NAME_PATTERN = /\.([sx]?html?|php\d?|phtml|aspx?|cgi|svg|txt|xml)$/i;

function getPreviewLocation({ bookmarkId, path }: RemoteTarget) {
  return { bookmarkId, path: PAGE_NAME_PATTERN.test(path) ? path : undefined };
}

interface DocumentEditorProps {
  row: DocumentRow;
  isPane: boolean;
  link: ViewLink;
  actions: DocumentActions;
  renderHeader: (headerActions: ReactNode) => ReactNode;
  /** Closes the document and shows its file in the Viewer. */
  onOpenViewer: () => void;
}

/** Everything around the code view. It stays mounted when another tab is selected. */
export function DocumentEditor({ row, isPane, link, actions, ...props }: DocumentEditorProps) {
  const styles = useStyles();
  const context = useEditor();
  const dialogs = useDialogs();
  const navigator = useNavigator();
  const workspace = useWorkspace();
  const isFullScreen = useWorkspaceState((state) => state.isFullScreen);
  const isTablet = useIsTablet();
  const insets = useSafeAreaInsets();
  const bottomInset = useKeyboardState((keyboard) => keyboard.isVisible) ? 0 : insets.bottom;
  const { buffer, loadError } = useDocumentState(row.id);
  const status = useDocumentStatus(row);
  const [search, setSearch] = useState<SearchOptions | null>(null);
  const [isPreviewRequested, setIsPreviewRequested] = useState(false);
  const findInputRef = useRef<TextInput>(null);
  const target = getRemoteTarget(context, row);
  const isPreviewOpen = isPreviewRequested && isPane && isFullScreen;

  const isTooLarge = !buffer && getProblem(loadError)?.code === 'too_large';
  const openViewer = useEffectEvent(props.onOpenViewer);
  useEffect(() => {
    if (isTooLarge) openViewer();
  }, [isTooLarge, row.id]);
  useBackButton(search !== null, () => setSearch(null));

  async function goToLine() {
    const lineCount = link.status.getState().cursor?.lineCount ?? 1;
    const lineNumber = await askForLineNumber(dialogs, lineCount);
    if (lineNumber !== undefined) link.runCommand({ type: 'goToLine', lineNumber });
  }

  function openFind() {
    setSearch(search ?? EMPTY_SEARCH);
    findInputRef.current?.focus();
  }

  /** The preview needs the width of the list and the sidebar. */
  function setPreviewOpen(isOpen: boolean) {
    setIsPreviewRequested(isOpen);
    workspace.setState({ isFullScreen: isOpen });
  }

  function togglePreview(previewTarget: RemoteTarget) {
    link.runCommand({ type: 'blur' });
    if (isPane) setPreviewOpen(!isPreviewOpen);
    else navigator.openWebPreview(getPreviewLocation(previewTarget));
  }

  function runShortcut(shortcut: Shortcut) {
    if (shortcut === 'find') openFind();
    else if (shortcut === 'goToLine') void goToLine();
    else if (shortcut === 'upload' && target) void actions.uploadEdits(row.id);
    else void actions.saveEdits(row.id);
  }

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
      {props.renderHeader(
        <HeaderActions row={row} actions={actions} onGoToLine={() => void goToLine()} />,
      )}
      <View style={styles.columns}>
        <View style={styles.fill}>
          <DocumentNotice row={row} />
          {buffer && search && (
            <FindBar
              search={search}
              link={link}
              inputRef={findInputRef}
              onChange={setSearch}
              onClose={() => setSearch(null)}
            />
          )}
          <View style={styles.fill}>
            <CodePane
              bufferId={buffer?.id ?? null}
              search={search}
              link={link}
              onShortcut={runShortcut}
            />
            {!buffer && (
              <View style={styles.overlay}>
                <DocumentPlaceholder
                  row={row}
                  onChooseEncoding={() => void actions.chooseEncoding(row.id)}
                  onOpenViewer={props.onOpenViewer}
                />
              </View>
            )}
          </View>
          {buffer && (
            <Toolbar
              link={link}
              encoding={buffer.encoding}
              status={isPane && <StatusLine {...status} />}
              onFind={() => (search ? setSearch(null) : openFind())}
              onGoToLine={() => void goToLine()}
              onPreview={target ? () => togglePreview(target) : undefined}
            />
          )}
        </View>
        {isPreviewOpen && target && (
          <View style={[styles.fill, styles.preview]}>
            <WebPreview
              {...getPreviewLocation(target)}
              isPane
              onClose={() => setPreviewOpen(false)}
            />
          </View>
        )}
      </View>
      {isTablet && buffer ? (
        <SymbolRow link={link} bottomInset={bottomInset} />
      ) : (
        <View style={{ height: bottomInset }} />
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1, minWidth: 0 },
  columns: { flex: 1, flexDirection: 'row' },
  overlay: { position: 'absolute', inset: 0, backgroundColor: colors.surface },
  preview: { borderLeftWidth: 1, borderLeftColor: colors.separator },
}));
