import { useRouteParams, type RemoteLocation } from '@/features/navigation';
import { RemoteBrowserScreen } from '@/features/remote-browser';

export default function RemoteBrowserRoute() {
  return <RemoteBrowserScreen {...useRouteParams<RemoteLocation>()} />;
}
