import FileLock from 'lucide-react-native/icons/file-lock';
import { useRef, useState } from 'react';

import { usePlatform } from '@/platform';
import type { PdfViewHandle } from '@/platform/viewers';
import { StateView, useDialogs } from '@/ui';

import type { ContentProps } from '../content-props';
import { useFileActions } from '../file/use-file-actions';
import { PageBackdrop } from './page-backdrop';
import { PageOverlay } from './page-overlay';
import type { PagePosition } from './page-position';

const MIN_LONG_PAGE_COUNT = 3;

export default function PdfViewer({ file, localPath, onFailure }: ContentProps) {
  const { PdfView } = usePlatform().viewers;
  const dialogs = useDialogs();
  const { shareFile } = useFileActions(file);
  const pdfRef = useRef<PdfViewHandle>(null);
  const [position, setPosition] = useState<PagePosition>();
  const [password, setPassword] = useState<string>();
  const [isLocked, setIsLocked] = useState(false);

  async function askPassword() {
    const text = await dialogs.promptText({
      title: 'Enter the PDF’s password',
      input: { label: 'Password', isSecret: true },
      confirmLabel: 'Unlock',
    });
    if (text === undefined) return;
    setPassword(text);
    setIsLocked(false);
  }

  if (isLocked) {
    return (
      <StateView
        icon={FileLock}
        color={password === undefined ? 'warning' : 'danger'}
        title={password === undefined ? 'This PDF has a password' : 'Wrong password'}
        message="Enter the password to read it. It isn't saved."
        actions={[
          { label: 'Enter password', onPress: () => void askPassword() },
          { label: 'Open in another app', onPress: shareFile },
        ]}
      />
    );
  }

  const lastPageIndex = (position?.pageCount ?? 1) - 1;
  return (
    <PageBackdrop>
      <PdfView
        ref={pdfRef}
        path={localPath}
        password={password}
        onPageChange={({ pageIndex, pageCount }) =>
          setPosition({
            pageIndex,
            pageCount,
            fraction: pageIndex / Math.max(pageCount - 1, 1),
            isLong: pageCount >= MIN_LONG_PAGE_COUNT,
          })
        }
        onError={(reason) => (reason === 'password' ? setIsLocked(true) : onFailure(reason))}
      />
      <PageOverlay
        position={position}
        pageName="Page"
        onScroll={(fraction) => pdfRef.current?.showPage(Math.round(fraction * lastPageIndex))}
      />
    </PageBackdrop>
  );
}
