import { createContext, use, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { DocumentState, EditorContext } from './documents/editor-context';

export const EditorReactContext = createContext<EditorContext | null>(null);

const EMPTY_STATE: DocumentState = {};

export function useEditor(): EditorContext {
  const context = use(EditorReactContext);
  if (!context) throw new Error('useEditor requires an EditorProvider ancestor');
  return context;
}

export function useDocumentState(id: string | undefined): DocumentState {
  return useStore(useEditor().documentStates, (states) => (id && states[id]) || EMPTY_STATE);
}

/** Follows a value that derives from several tables. It must keep its identity until it changes. */
export function useStoreValue<Value>(getValue: (context: EditorContext) => Value): Value {
  const context = useEditor();
  return useSyncExternalStore(context.store.subscribe, () => getValue(context));
}
