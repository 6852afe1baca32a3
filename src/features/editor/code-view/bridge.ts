import type { DOMProps } from 'expo/dom';
import type { Ref } from 'react';

import type { Colors } from '@/ui';

// What crosses between the app and the code view. On a phone every value is serialized as JSON,
// function props are asynchronous, and ref methods return nothing.

export interface ViewState {
  anchor: number;
  head: number;
  /** The offset of the first visible line. */
  topOffset: number;
  /** CodeMirror's serialized undo history, which fits only the text that it was taken from. */
  history?: unknown;
}

export interface BufferContent {
  fileName: string;
  /** Lines are separated by LF. */
  text: string;
  revision: number;
  viewState?: ViewState;
}

/** `revision` counts the edits, including this one. The whole `text` follows a rejected edit. */
export type BufferEdit =
  { revision: number; changes: unknown } | { revision: number; text: string };

export interface SearchOptions {
  pattern: string;
  replacement: string;
  isCaseSensitive: boolean;
  isRegex: boolean;
}

export interface SearchResult {
  isValid: boolean;
  matchCount: number;
  /** True when counting stopped at `matchCount`. */
  hasMoreMatches: boolean;
  /** Counted from 1. Zero when no match is selected. */
  selectedNumber: number;
}

export interface CursorStatus {
  lineNumber: number;
  columnNumber: number;
  lineCount: number;
  canUndo: boolean;
  canRedo: boolean;
  hasFocus: boolean;
}

export type Shortcut = 'save' | 'upload' | 'find' | 'goToLine';

export type CodeViewEvent =
  | { type: 'cursor'; cursor: CursorStatus }
  | { type: 'search'; result: SearchResult }
  | { type: 'replaced'; replacementCount: number }
  /** `fraction` is null when the document is too short for fast scrolling. */
  | { type: 'scroll'; fraction: number | null }
  | { type: 'shortcut'; shortcut: Shortcut };

export type CodeViewCommand =
  | { type: 'undo' | 'redo' | 'indent' | 'blur' }
  | { type: 'findNext' | 'findPrevious' | 'replaceNext' | 'replaceAll' }
  | { type: 'insertText'; text: string }
  | { type: 'goToLine'; lineNumber: number }
  | { type: 'scrollToFraction'; fraction: number };

export interface CodeViewHandle {
  /** Undefined on a phone until the web view has loaded. */
  runCommand?: (command: CodeViewCommand) => void;
  /** The web view's own method. Focusing an element inside it does not take the app's focus. */
  requestFocus?: () => void;
}

export interface CodeViewAppearance {
  colors: Colors;
  isDark: boolean;
  fontSize: number;
  isWrapped: boolean;
}

export interface CodeViewCallbacks {
  /** Resolves with null when the buffer has been closed. */
  loadBuffer: (bufferId: string) => Promise<BufferContent | null>;
  /** Resolves with false when `edit` does not follow the app's revision. */
  onEdit: (bufferId: string, edit: BufferEdit) => Promise<boolean>;
  onViewState: (bufferId: string, revision: number, viewState: ViewState) => Promise<void>;
  onEvent: (event: CodeViewEvent) => Promise<void>;
}

/** Every render serializes all props, so none holds a document. */
export interface CodeViewProps extends CodeViewCallbacks {
  bufferId: string | null;
  /** The view keeps the state of these buffers while it shows another. */
  openBufferIds: string[];
  appearance: CodeViewAppearance;
  search: SearchOptions | null;
  ref: Ref<CodeViewHandle>;
  dom?: DOMProps;
}
