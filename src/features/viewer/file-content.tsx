import { getBaseName } from '@engine';
import { lazy, Suspense, useState, type ComponentType } from 'react';

import type { FileReference } from '@/features/navigation';
import { usePlatform } from '@/platform';

import type { ContentProps } from './content-props';
import { getVersionKey, type FileVersion } from './file/file-source';
import { LoadingView } from './file/file-states';
import { LocalCopyGate } from './file/local-copy-gate';
import { NoPreview, type NoPreviewReason } from './no-preview';
import { getViewerKind, type ViewerKind } from './viewer-kind';

const TextViewer = lazy(() => import('./text/text-viewer'));

const WHOLE_FILE_VIEWERS: Partial<Record<ViewerKind, ComponentType<ContentProps>>> = {
  pdf: lazy(() => import('./documents/pdf-viewer')),
  word: lazy(() => import('./documents/word-viewer')),
  slides: lazy(() => import('./documents/slides-viewer')),
  system: lazy(() => import('./documents/system-viewer')),
  spreadsheet: lazy(() => import('./spreadsheet/spreadsheet-viewer')),
  video: lazy(() => import('./media/video-viewer')),
  audio: lazy(() => import('./media/audio-viewer')),
};

interface FileContentProps {
  file: FileReference;
  version: FileVersion;
  onCancel: () => void;
}

function WholeFileContent(props: FileContentProps & { Viewer: ComponentType<ContentProps> }) {
  const { Viewer, file } = props;
  const [failure, setFailure] = useState<NoPreviewReason>();
  if (failure) return <NoPreview file={file} reason={failure} />;
  return (
    <LocalCopyGate file={file} version={props.version} onCancel={props.onCancel}>
      {(localPath) => <Viewer file={file} localPath={localPath} onFailure={setFailure} />}
    </LocalCopyGate>
  );
}

/** Selects the viewer for every kind of file but images. Each loads on first use. */
export function FileContent(props: FileContentProps) {
  const { file, version } = props;
  const hasSystemRenderer = usePlatform().viewers.SystemDocumentView !== null;
  const kind = getViewerKind(getBaseName(file.path), version.size, hasSystemRenderer);

  function renderViewer() {
    if (kind === 'log' || kind === 'text') {
      return <TextViewer file={file} version={version} isLog={kind === 'log'} />;
    }
    const Viewer = WHOLE_FILE_VIEWERS[kind];
    if (Viewer) return <WholeFileContent key={getVersionKey(version)} Viewer={Viewer} {...props} />;
    return <NoPreview file={file} reason={kind === 'too_large' ? kind : 'unsupported'} />;
  }

  return <Suspense fallback={<LoadingView />}>{renderViewer()}</Suspense>;
}
