import { useRouteParams, type RemoteLocation } from '@/features/navigation';
import { WebPreviewScreen } from '@/features/web-preview';

export default function WebPreviewRoute() {
  return <WebPreviewScreen {...useRouteParams<RemoteLocation>()} />;
}
