import { getBaseName, getParentPath, hasErrorCode, joinPath } from '@engine';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFileKey, type FileReference, type ViewerRequest } from '@/features/navigation';
import { getFileCategory, Screen } from '@/ui';

import { FileContent } from './file-content';
import { FileErrorView, LoadingView } from './file/file-states';
import { useFileVersion } from './file/use-file-source';
import { ImagePager } from './images/image-pager';
import { ViewerHeader } from './viewer-header';

interface ViewerScreenProps {
  request: ViewerRequest;
  isPane: boolean;
  onClose: () => void;
}

function getImageFiles({ file, imageNames = [] }: ViewerRequest): FileReference[] {
  if (!imageNames.includes(getBaseName(file.path))) return [file];
  const directory = getParentPath(file.path);
  return imageNames.map((name) => ({ ...file, path: joinPath(directory, name) }));
}

function ImageViewer({ request, isPane, onClose }: ViewerScreenProps) {
  const [files] = useState(() => getImageFiles(request));
  const [index, setIndex] = useState(() =>
    files.findIndex(({ path }) => path === request.file.path),
  );
  const file = files[index];
  const size = useFileVersion(file).data?.size;
  return (
    <>
      <ViewerHeader file={file} size={size} isPane={isPane} onClose={onClose} />
      <ImagePager files={files} index={index} onIndexChange={setIndex} onCancel={onClose} />
    </>
  );
}

function SingleFileViewer({ request: { file }, isPane, onClose }: ViewerScreenProps) {
  const query = useFileVersion(file);
  // A failed refresh leaves the content on screen, unless the file is gone.
  const version = hasErrorCode(query.error, 'not_found') ? undefined : query.data;

  function renderContent() {
    if (version) return <FileContent file={file} version={version} onCancel={onClose} />;
    if (!query.isError) return <LoadingView />;
    return <FileErrorView file={file} error={query.error} onRetry={() => void query.refetch()} />;
  }

  return (
    <>
      <ViewerHeader file={file} size={version?.size} isPane={isPane} onClose={onClose} />
      <View style={styles.content}>{renderContent()}</View>
    </>
  );
}

export function ViewerScreen(props: ViewerScreenProps) {
  const { file } = props.request;
  const isImage = getFileCategory(getBaseName(file.path)) === 'image';
  const Viewer = isImage ? ImageViewer : SingleFileViewer;
  return (
    <Screen color="surface" hasBottomInset>
      <Viewer key={getFileKey(file)} {...props} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
