import { getBaseName } from '@engine';
import type { ReactNode } from 'react';

import type { FileReference } from '@/features/navigation';

import type { FileVersion } from './file-source';
import { DownloadProgress, FileErrorView, LoadingView } from './file-states';
import { useLocalCopy } from './use-file-source';

interface LocalCopyGateProps {
  file: FileReference;
  version: FileVersion;
  onCancel: () => void;
  children: (localPath: string) => ReactNode;
}

/** Shows the download's progress or error until the file is on the device. */
export function LocalCopyGate({ file, version, onCancel, children }: LocalCopyGateProps) {
  const { query, bytesDone } = useLocalCopy(file, version);
  if (query.isSuccess) return children(query.data);
  if (query.isError) {
    return <FileErrorView file={file} error={query.error} onRetry={() => void query.refetch()} />;
  }
  if (bytesDone === undefined) return <LoadingView />;
  return (
    <DownloadProgress
      name={getBaseName(file.path)}
      bytesDone={bytesDone}
      size={version.size}
      onCancel={onCancel}
    />
  );
}
