import { LocalFilesScreen } from '@/features/local-files';

export default function LocalFilesRootRoute() {
  return <LocalFilesScreen path="" />;
}
