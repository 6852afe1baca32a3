import type { EditorRequest } from '@/features/navigation';
import { Screen } from '@/ui';

import { EditorPane } from './editor-pane';
import { EditorRoute } from './editor-route';

interface EditorScreenProps {
  request: EditorRequest;
  /** True for the tablet's third pane, which has tabs. A route shows one file. */
  isPane: boolean;
  onClose: () => void;
}

export function EditorScreen({ request, isPane, onClose }: EditorScreenProps) {
  return (
    <Screen color="surface">
      {isPane && <EditorPane request={request} onClose={onClose} />}
      {!isPane && request.file && <EditorRoute file={request.file} onClose={onClose} />}
    </Screen>
  );
}
