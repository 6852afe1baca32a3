import { View } from 'react-native';

import type { DocumentRow } from '@/store/schema/editor';
import { bookmarksTable } from '@/store/schema/bookmarks';
import { HEADER_FONT_SCALE, Text, useTheme, type ColorName } from '@/ui';

import { getRemoteTarget, hasUnsentEdits } from './documents/document-rows';
import { useDocumentState, useStoreValue } from './use-editor';

interface DocumentStatus {
  label: string;
  /** Null when `label` only says where the file is. */
  color: ColorName | null;
}

export function useDocumentStatus(row: DocumentRow): DocumentStatus {
  const { upload, isAwaitingAnswer } = useDocumentState(row.id);
  const isUnsent = useStoreValue((context) => hasUnsentEdits(context, row));
  const hasTarget = useStoreValue((context) => getRemoteTarget(context, row) !== null);
  const siteName = useStoreValue(
    ({ store }) => store.getRow(bookmarksTable, row.bookmarkId ?? '')?.name,
  );
  if (upload === 'running' && !isAwaitingAnswer) return { label: 'Uploading…', color: 'accent' };
  if (isUnsent) return { label: hasTarget ? 'Not uploaded' : 'Not saved', color: 'warning' };
  if (upload === 'confirmed') return { label: 'Uploaded', color: 'success' };
  return { label: siteName ?? 'Local Files', color: null };
}

export function StatusDot({ color }: { color: ColorName }) {
  const backgroundColor = useTheme().colors[color];
  return <View style={{ width: 8, height: 8, borderRadius: 4, backgroundColor }} />;
}

export function StatusLine({ label, color }: DocumentStatus) {
  return (
    <View style={{ flexDirection: 'row', alignItems: 'center', gap: 5, flexShrink: 1 }}>
      {color && <StatusDot color={color} />}
      <Text
        variant="metadata"
        color="textSecondary"
        numberOfLines={color ? 2 : 1}
        maxFontSizeMultiplier={HEADER_FONT_SCALE}
        style={{ flexShrink: 1 }}
      >
        {label}
      </Text>
    </View>
  );
}
