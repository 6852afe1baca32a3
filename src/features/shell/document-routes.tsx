import { EditorScreen } from '@/features/editor';
import {
  useNavigator,
  useRouteParams,
  type EditorRequest,
  type ViewerRequest,
} from '@/features/navigation';
import { ViewerScreen } from '@/features/viewer';

export function EditorRoute() {
  const navigator = useNavigator();
  const request = useRouteParams<EditorRequest>();
  return <EditorScreen request={request} isPane={false} onClose={() => navigator.goBack()} />;
}

export function ViewerRoute() {
  const navigator = useNavigator();
  const request = useRouteParams<ViewerRequest>();
  return <ViewerScreen request={request} isPane={false} onClose={() => navigator.goBack()} />;
}
