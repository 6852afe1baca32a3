import { getBaseName } from '@engine';
import { lazy, Suspense, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNavigator, type FileReference } from '@/features/navigation';
import {
  FileErrorView,
  LoadingView,
  LocalCopyGate,
  NoPreview,
  useFileVersion,
  type FileVersion,
} from '@/features/viewer';
import { usePlatform } from '@/platform';
import type { Size } from '@/platform/image-editing';
import { Screen } from '@/ui';

import { EditorHeader } from './editor-header';

const ImageEditor = lazy(() => import('./image-editor'));

interface OpenedImage {
  version: FileVersion;
  sourcePath: string;
  sourceSize: Size;
}

interface ImageLoaderProps {
  file: FileReference;
  onOpen: (image: OpenedImage) => void;
}

function ImageDecoder({
  file,
  version,
  sourcePath,
  onOpen,
}: ImageLoaderProps & Omit<OpenedImage, 'sourceSize'>) {
  const { imageEditing } = usePlatform();
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    imageEditing.getImageSize(sourcePath).then(
      (sourceSize) => onOpen({ version, sourcePath, sourceSize }),
      () => setHasFailed(true),
    );
  }, [imageEditing, version, sourcePath, onOpen]);
  return hasFailed ? <NoPreview file={file} reason="damaged" /> : <LoadingView />;
}

function ImageLoader({ file, onOpen }: ImageLoaderProps) {
  const navigator = useNavigator();
  const query = useFileVersion(file);
  // The viewer beneath may hold an older version, so this waits for a fresh one.
  if (query.isFetching || query.isPending) return <LoadingView />;
  if (query.isError) {
    return <FileErrorView file={file} error={query.error} onRetry={() => void query.refetch()} />;
  }
  return (
    <LocalCopyGate file={file} version={query.data} onCancel={() => navigator.goBack()}>
      {(sourcePath) => (
        <ImageDecoder file={file} version={query.data} sourcePath={sourcePath} onOpen={onOpen} />
      )}
    </LocalCopyGate>
  );
}

/** Once the image is open, later changes to the file do not disturb the edit. */
export function ImageEditorScreen({ file }: { file: FileReference }) {
  const [image, setImage] = useState<OpenedImage>();
  const header = <EditorHeader name={getBaseName(file.path)} />;
  return (
    <Screen color="surface" hasBottomInset>
      {image ? (
        <Suspense fallback={header}>
          <ImageEditor file={file} {...image} />
        </Suspense>
      ) : (
        <>
          {header}
          <View style={styles.content}>
            <ImageLoader file={file} onOpen={setImage} />
          </View>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
