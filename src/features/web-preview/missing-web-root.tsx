import Globe from 'lucide-react-native/icons/globe';

import { useAppStore } from '@/store';
import { bookmarksTable, type Bookmark } from '@/store/schema/bookmarks';
import { StateView, useDialogs } from '@/ui';

import { parseTypedUrl } from './typed-url';

export function MissingWebRoot({ bookmark }: { bookmark: Bookmark }) {
  const store = useAppStore();
  const dialogs = useDialogs();

  async function askForWebRoot() {
    const text = await dialogs.promptText({
      title: 'Web root',
      message: `The address at which visitors see ${bookmark.resolvedStartPath ?? 'the start folder'}.`,
      input: { label: 'Web root URL', placeholder: 'https://example.com', inputMode: 'url' },
      confirmLabel: 'Save',
      validateText: (typedText) =>
        parseTypedUrl(typedText) ? undefined : 'Enter a web address, such as https://example.com.',
    });
    const webRootUrl = text === undefined ? undefined : parseTypedUrl(text)?.replace(/[?#].*/, '');
    if (webRootUrl) store.updateRow(bookmarksTable, bookmark.id, { webRootUrl });
  }

  return (
    <StateView
      icon={Globe}
      title="Where is this site on the web?"
      message={`Add the web root of ${bookmark.name} to preview its pages.`}
      actions={[{ label: 'Add web root', onPress: () => void askForWebRoot() }]}
    />
  );
}
