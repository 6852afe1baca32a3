import { getBaseName } from '@engine';
import type { DOMProps } from 'expo/dom';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useVaultState } from '@/features/master-password';
import { useSetting } from '@/store';
import { wordWrapSetting } from '@/store/schema/editor';
import { fontSizeSetting } from '@/store/schema/settings';
import { formatCount, showToast, useIsTablet, useTheme } from '@/ui';
import { FastScrollThumb } from '@/ui/fast-scroll-thumb';

import type { CodeViewCallbacks, SearchOptions, Shortcut } from '../code-view/bridge';
import CodeView from '../code-view/code-view';
import { applyEdit, findBuffer } from '../documents/buffers';
import { getDocument } from '../documents/editor-context';
import { useEditor } from '../use-editor';
import type { ViewLink } from './view-link';

const WEB_VIEW_PROPS: DOMProps = {
  // Expo's own web view has none of the keyboard options below.
  useExpoDOMWebView: false,
  hideKeyboardAccessoryView: true,
  keyboardDisplayRequiresUserAction: false,
  // CodeMirror scrolls inside a page of fixed size.
  scrollEnabled: false,
  bounces: false,
  overScrollMode: 'never',
  contentInsetAdjustmentBehavior: 'never',
  automaticallyAdjustContentInsets: false,
  textZoom: 100,
  style: { flex: 1 },
};

function ScrollThumb({ link }: { link: ViewLink }) {
  const fraction = useStore(link.status, (status) => status.scrollFraction);
  const lineCount = useStore(link.status, (status) => status.cursor?.lineCount ?? 1);
  if (fraction === null) return null;
  return (
    <FastScrollThumb
      fraction={fraction}
      onScroll={(newFraction) =>
        link.runCommand({ type: 'scrollToFraction', fraction: newFraction })
      }
      formatPosition={(position) => `Line ${Math.max(Math.round(position * lineCount), 1)}`}
    />
  );
}

interface CodePaneProps {
  bufferId: string | null;
  search: SearchOptions | null;
  link: ViewLink;
  onShortcut: (shortcut: Shortcut) => void;
}

export function CodePane({ bufferId, search, link, onShortcut }: CodePaneProps) {
  const context = useEditor();
  const { colors, isDark } = useTheme();
  const isTablet = useIsTablet();
  const [fontSize] = useSetting(fontSizeSetting);
  const [isWrapped] = useSetting(wordWrapSetting);
  const [viewKey, setViewKey] = useState(0);
  const openBufferIds = useStore(
    context.documentStates,
    useShallow((states) => Object.values(states).flatMap((state) => state?.buffer?.id ?? [])),
  );
  const { handleRef } = link;
  const { isLocked } = useVaultState();

  // The editor stays mounted behind the lock screen, where it must take no keys.
  useEffect(() => {
    if (isLocked) link.runCommand({ type: 'blur' });
  }, [isLocked, link]);

  /** Android cannot reload a web view whose renderer has ended. The new one loads the buffer. */
  function replaceWebView() {
    link.releaseHandle();
    setViewKey(viewKey + 1);
  }

  const callbacks: CodeViewCallbacks = {
    loadBuffer(id) {
      const found = findBuffer(context, id);
      if (!found) return Promise.resolve(null);
      const fileName = getBaseName(getDocument(context, found.id).path);
      return Promise.resolve({ fileName, ...found.buffer.getContent() });
    },
    onEdit: (id, edit) => Promise.resolve(applyEdit(context, id, edit)),
    onViewState: (id, revision, viewState) =>
      Promise.resolve(findBuffer(context, id)?.buffer.setViewState(revision, viewState)),
    onEvent(event) {
      link.recordEvent(event);
      if (event.type === 'shortcut') onShortcut(event.shortcut);
      if (event.type === 'replaced') {
        const title = `Replaced ${formatCount(event.replacementCount, 'match', 'matches')}`;
        showToast({ tone: 'success', title });
      }
      return Promise.resolve();
    },
  };

  return (
    <View style={styles.fill}>
      <CodeView
        key={viewKey}
        ref={handleRef}
        bufferId={bufferId}
        openBufferIds={openBufferIds}
        appearance={{ colors, isDark, fontSize, isWrapped }}
        search={search}
        dom={{ ...WEB_VIEW_PROPS, onRenderProcessGone: replaceWebView }}
        {...callbacks}
      />
      {isTablet && bufferId !== null && <ScrollThumb link={link} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
