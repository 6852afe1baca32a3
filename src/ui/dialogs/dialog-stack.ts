import type { ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SheetOptions {
  /** The sheet's accessible name. */
  label: string;
  /** A sheet of fixed, nearly full height, whose content brings its own scrolling list. */
  isTall?: boolean;
  /** When false, only the content can close the sheet. */
  isDismissible?: boolean;
  /** Aborting closes the sheet with no result. */
  signal?: AbortSignal;
}

export interface OpenSheet {
  id: number;
  options: SheetOptions;
  content: ReactNode;
  /** True during the closing animation, when the result has already been delivered. */
  isClosing: boolean;
  dismiss: () => void;
  remove: () => void;
}

/** Resolves with the value that the content passes to `close`, or undefined when dismissed. */
export type ShowSheet = <Result = void>(
  options: SheetOptions,
  renderContent: (close: (result?: Result) => void) => ReactNode,
) => Promise<Result | undefined>;

export interface DialogStack {
  sheets: StoreApi<OpenSheet[]>;
  showSheet: ShowSheet;
}

export function createDialogStack(): DialogStack {
  const sheets = createStore<OpenSheet[]>(() => []);
  let nextId = 1;

  function updateSheets(getSheets: (openSheets: OpenSheet[]) => OpenSheet[]) {
    sheets.setState(getSheets, true);
  }

  function showSheet<Result>(
    options: SheetOptions,
    renderContent: (close: (result?: Result) => void) => ReactNode,
  ) {
    const id = nextId++;
    return new Promise<Result | undefined>((resolve) => {
      function closeSheet(result?: Result) {
        updateSheets((openSheets) =>
          openSheets.map((sheet) => (sheet.id === id ? { ...sheet, isClosing: true } : sheet)),
        );
        resolve(result);
      }

      if (options.signal?.aborted) return resolve(undefined);
      options.signal?.addEventListener('abort', () => closeSheet());
      const sheet: OpenSheet = {
        id,
        options,
        content: renderContent(closeSheet),
        isClosing: false,
        dismiss: () => closeSheet(),
        remove: () => updateSheets((openSheets) => openSheets.filter((other) => other.id !== id)),
      };
      updateSheets((openSheets) => [...openSheets, sheet]);
    });
  }

  return { sheets, showSheet };
}
