import { indentLess, indentMore, redo, undo } from '@codemirror/commands';
import { indentUnit } from '@codemirror/language';
import { findNext, findPrevious, replaceNext } from '@codemirror/search';
import { EditorView, type KeyBinding } from '@codemirror/view';

import type { CodeViewCommand, CodeViewEvent, Shortcut } from './bridge';
import { replaceAllMatches } from './search';

type SendEvent = (event: CodeViewEvent) => void;

const SHORTCUTS: Record<string, Shortcut> = {
  'Mod-s': 'save',
  'Mod-Shift-s': 'upload',
  'Mod-f': 'find',
  'Mod-l': 'goToLine',
};

function insertText(view: EditorView, text: string): void {
  view.dispatch(view.state.replaceSelection(text), {
    userEvent: 'input.type',
    scrollIntoView: true,
  });
}

/** Indents the selected lines, or inserts one level of the file's own indentation. */
function insertIndent(view: EditorView): boolean {
  if (!view.state.selection.main.empty) return indentMore(view);
  insertText(view, view.state.facet(indentUnit));
  return true;
}

function goToLine(view: EditorView, lineNumber: number): void {
  const { from } = view.state.doc.line(Math.min(Math.max(lineNumber, 1), view.state.doc.lines));
  view.dispatch({
    selection: { anchor: from },
    effects: EditorView.scrollIntoView(from, { y: 'center' }),
  });
}

export function createKeyBindings(sendEvent: SendEvent): KeyBinding[] {
  const shortcutBindings = Object.entries(SHORTCUTS).map(([key, shortcut]) => ({
    key,
    run() {
      sendEvent({ type: 'shortcut', shortcut });
      return true;
    },
  }));
  return [...shortcutBindings, { key: 'Tab', run: insertIndent, shift: indentLess }];
}

const PLAIN_COMMANDS = { undo, redo, findNext, findPrevious, replaceNext };

export function runCommand(view: EditorView, command: CodeViewCommand, sendEvent: SendEvent): void {
  switch (command.type) {
    case 'blur':
      return view.contentDOM.blur();
    case 'indent':
      insertIndent(view);
      return view.focus();
    case 'insertText':
      insertText(view, command.text);
      return view.focus();
    case 'goToLine':
      goToLine(view, command.lineNumber);
      return view.focus();
    case 'scrollToFraction': {
      const { scrollDOM } = view;
      scrollDOM.scrollTop = command.fraction * (scrollDOM.scrollHeight - scrollDOM.clientHeight);
      return;
    }
    case 'replaceAll':
      return sendEvent({ type: 'replaced', replacementCount: replaceAllMatches(view) });
    default:
      PLAIN_COMMANDS[command.type](view);
  }
}
