import { useRouteParams } from '@/features/navigation';
import { SiteEditorScreen } from '@/features/sites';

export default function SiteEditorRoute() {
  return <SiteEditorScreen {...useRouteParams<{ bookmarkId?: string }>()} />;
}
