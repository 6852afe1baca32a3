import { useRouteParams } from '@/features/navigation';
import { LocalFilesScreen } from '@/features/local-files';

export default function LocalFilesRoute() {
  return <LocalFilesScreen {...useRouteParams<{ path: string }>()} />;
}
