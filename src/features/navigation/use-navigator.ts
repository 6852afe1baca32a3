import { getBaseName } from '@engine';
import { router } from 'expo-router';
import { useMemo } from 'react';

import { getFileCategory, useIsTablet, type FileCategory } from '@/ui';

import type { FileReference } from './file-reference';
import { createHref } from './route-params';
import { useWorkspace, type ViewerRequest } from './workspace';

/** Larger text files open read-only in the Viewer. */
export const MAX_EDITABLE_BYTE_COUNT = 5 * 1024 * 1024;

const EDITOR_CATEGORIES: FileCategory[] = ['code', 'config', 'text', 'unknown'];

export interface RemoteLocation {
  bookmarkId: string;
  /** When absent, the site's start path. */
  path?: string;
}

export interface Navigator {
  /** Opens the editor or the viewer, by the file's name and size. */
  openFile(request: ViewerRequest & { size: number }): void;
  openEditor(file: FileReference): void;
  openViewer(request: ViewerRequest): void;
  openImageEditor(file: FileReference): void;
  /** Without `path`, shows the site's web root. */
  openWebPreview(location: RemoteLocation): void;
  /** Shows the site's start path, with the Sites list beneath it in the stack. */
  openSite(bookmarkId: string): void;
  pushRemoteDirectory(location: RemoteLocation): void;
  /** Without `bookmarkId`, creates a site. */
  openSiteEditor(bookmarkId?: string): void;
  /** `path` is relative to the Local Files directory. */
  openLocalDirectory(path: string): void;
  goBack(): void;
}

export function useNavigator(): Navigator {
  const workspace = useWorkspace();
  const isTablet = useIsTablet();

  return useMemo(() => {
    function openEditor(file: FileReference) {
      if (isTablet) workspace.setState({ editorRequest: { file }, viewerRequest: null });
      else router.push(createHref('/editor', { file }));
    }

    function openViewer(request: ViewerRequest) {
      if (isTablet) workspace.setState({ viewerRequest: request });
      else router.push(createHref('/viewer', request));
    }

    return {
      openFile({ size, ...request }) {
        const category = getFileCategory(getBaseName(request.file.path));
        const isEditable = EDITOR_CATEGORIES.includes(category) && size <= MAX_EDITABLE_BYTE_COUNT;
        if (isEditable) openEditor(request.file);
        else openViewer(request);
      },
      openEditor,
      openViewer,
      openImageEditor: (file) => router.push(createHref('/image-editor', { file })),
      openWebPreview: (location) => router.push(createHref('/web-preview', location)),
      openSite(bookmarkId) {
        router.navigate('/');
        router.dismissTo('/');
        router.push(createHref('/browse', { bookmarkId }));
      },
      pushRemoteDirectory: (location) => router.push(createHref('/browse', location)),
      openSiteEditor: (bookmarkId) => router.push(createHref('/site-editor', { bookmarkId })),
      openLocalDirectory: (path) =>
        path === ''
          ? router.navigate('/local')
          : router.push(createHref('/local/browse', { path })),
      goBack: () => (router.canGoBack() ? router.back() : router.replace('/')),
    };
  }, [workspace, isTablet]);
}
