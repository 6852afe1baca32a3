import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  CodeViewCommand,
  CodeViewEvent,
  CodeViewHandle,
  CursorStatus,
  SearchResult,
} from '../code-view/bridge';

const FOCUSING_COMMANDS: CodeViewCommand['type'][] = ['goToLine', 'indent', 'insertText'];

interface ViewStatus {
  cursor: CursorStatus | null;
  searchResult: SearchResult | null;
  scrollFraction: number | null;
}

/** Connects the controls to the code view. Each control subscribes alone, so a keystroke renders little. */
export interface ViewLink {
  handleRef: { current: CodeViewHandle | null };
  status: StoreApi<ViewStatus>;
  runCommand: (command: CodeViewCommand) => void;
  /** A DOM component fills only an empty ref, so call this before mounting another. */
  releaseHandle: () => void;
  recordEvent: (event: CodeViewEvent) => void;
}

export function createViewLink(): ViewLink {
  const handleRef: ViewLink['handleRef'] = { current: null };
  const status = createStore<ViewStatus>(() => ({
    cursor: null,
    searchResult: null,
    scrollFraction: null,
  }));
  return {
    handleRef,
    status,
    runCommand(command) {
      const needsFocus = FOCUSING_COMMANDS.includes(command.type);
      if (needsFocus && !status.getState().cursor?.hasFocus) handleRef.current?.requestFocus?.();
      handleRef.current?.runCommand?.(command);
    },
    releaseHandle() {
      handleRef.current = null;
    },
    recordEvent(event) {
      if (event.type === 'cursor') status.setState({ cursor: event.cursor });
      if (event.type === 'search') status.setState({ searchResult: event.result });
      if (event.type === 'scroll') status.setState({ scrollFraction: event.fraction });
    },
  };
}
