import { createContext, use, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileReference } from './file-reference';

/** A new object for each request, so that opening the same file again is observable. */
export interface EditorRequest {
  /** When absent, the editor shows the tabs that it restored. */
  file?: FileReference;
}

export interface ViewerRequest {
  file: FileReference;
  /** Names of the images beside `file`, in list order and including it. */
  imageNames?: string[];
}

/** What the tablet's panes show. */
export interface WorkspaceState {
  editorRequest: EditorRequest | null;
  /** The viewer covers the editor, which stays mounted. */
  viewerRequest: ViewerRequest | null;
  /** The file that the editor's selected tab shows. */
  editorFile: FileReference | null;
  /** The site that the list pane shows. */
  activeBookmarkId: string | null;
  isFullScreen: boolean;
  /** The user's choice, or null to follow the window's width. */
  isSidebarOpen: boolean | null;
  /** Height of a toolbar at the bottom of the list pane, which the transfer bar must clear. */
  toolbarHeight: number;
}

const WorkspaceContext = createContext<StoreApi<WorkspaceState> | null>(null);

export function WorkspaceProvider({ children }: { children: ReactNode }) {
  const [workspace] = useState(() =>
    createStore<WorkspaceState>(() => ({
      editorRequest: null,
      viewerRequest: null,
      editorFile: null,
      activeBookmarkId: null,
      isFullScreen: false,
      isSidebarOpen: null,
      toolbarHeight: 0,
    })),
  );
  return <WorkspaceContext value={workspace}>{children}</WorkspaceContext>;
}

export function useWorkspace(): StoreApi<WorkspaceState> {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('useWorkspace requires a WorkspaceProvider ancestor');
  return workspace;
}

export function useWorkspaceState<Value>(selectValue: (state: WorkspaceState) => Value): Value {
  return useStore(useWorkspace(), selectValue);
}
