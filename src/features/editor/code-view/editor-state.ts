import { defaultKeymap, history, historyField, historyKeymap } from '@codemirror/commands';
import { bracketMatching, indentOnInput, indentUnit } from '@codemirror/language';
import { EditorState, type Extension } from '@codemirror/state';
import {
  EditorView,
  highlightActiveLine,
  highlightActiveLineGutter,
  highlightSpecialChars,
  keymap,
  lineNumbers,
} from '@codemirror/view';

import type { BufferContent, ViewState } from './bridge';
import { getLanguage } from './languages';
import { searchExtension } from './search';

const INDENT_SAMPLE_LENGTH = 20_000;
/** A longer undo history, such as that of a large Replace all, is not stored. */
const MAX_HISTORY_LENGTH = 500_000;

/** Returns the indentation of the first indented line. The ` *` of a block comment is not one. */
function detectIndentUnit(text: string): string {
  const match = /^(\t| {2}| {4})[^\s*]/m.exec(text.slice(0, INDENT_SAMPLE_LENGTH));
  return match?.[1] ?? '  ';
}

function createExtensions({ fileName, text }: BufferContent): Extension {
  return [
    lineNumbers(),
    highlightActiveLine(),
    highlightActiveLineGutter(),
    highlightSpecialChars(),
    history(),
    indentOnInput(),
    indentUnit.of(detectIndentUnit(text)),
    bracketMatching(),
    searchExtension,
    keymap.of([...defaultKeymap, ...historyKeymap]),
    getLanguage(fileName, text.length),
    // iOS substitutes typographic quotes and dashes unless `spellcheck` is false.
    EditorView.contentAttributes.of({
      'aria-label': 'Code',
      spellcheck: 'false',
      autocorrect: 'off',
      autocapitalize: 'off',
    }),
  ];
}

export function createEditorState(content: BufferContent, extension: Extension): EditorState {
  const { text, viewState } = content;
  const clampOffset = (offset = 0) => Math.min(offset, text.length);
  const range = { anchor: clampOffset(viewState?.anchor), head: clampOffset(viewState?.head) };
  return EditorState.fromJSON(
    { doc: text, selection: { ranges: [range], main: 0 }, history: viewState?.history },
    { extensions: [extension, createExtensions(content)] },
    viewState?.history ? { history: historyField } : undefined,
  );
}

export function createEmptyState(): EditorState {
  return EditorState.create({ extensions: EditorView.editable.of(false) });
}

export function getViewState(view: EditorView): ViewState {
  const { anchor, head } = view.state.selection.main;
  const json = view.state.toJSON({ history: historyField }) as { history: unknown };
  const isHistoryShort = JSON.stringify(json.history).length <= MAX_HISTORY_LENGTH;
  return {
    anchor,
    head,
    topOffset: view.lineBlockAtHeight(view.scrollDOM.scrollTop).from,
    history: isHistoryShort ? json.history : undefined,
  };
}
