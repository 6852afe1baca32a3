import { useRouteParams, type FileReference } from '@/features/navigation';
import { ImageEditorScreen } from '@/features/image-editor';

export default function ImageEditorRoute() {
  return <ImageEditorScreen {...useRouteParams<{ file: FileReference }>()} />;
}
