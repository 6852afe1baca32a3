import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useCallback } from 'react';

import { useErrorToast } from '@/features/connections';
import { useEditorCache } from '@/features/editor';
import { usePlatform } from '@/platform';
import { clearCacheDirectory, getCacheByteCount } from '@/platform/cache-directory';
import { Card, formatByteCount, Row, Section, showToast, useDialogs } from '@/ui';

export function CacheSection() {
  const { fileSystem } = usePlatform();
  const dialogs = useDialogs();
  const editorCache = useEditorCache();
  const showErrorToast = useErrorToast();
  const { data: byteCount, refetch } = useQuery({
    queryKey: ['cache-size'],
    queryFn: async () => (await getCacheByteCount(fileSystem)) + (await editorCache.getByteCount()),
    enabled: false,
  });
  // The tab stays mounted while other screens fill the cache.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  async function clearCache() {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Clear the cache?',
      message:
        "This deletes cached listings and copies of server files. Local Files, earlier versions and edits that aren't uploaded yet stay.",
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await Promise.all([editorCache.clearCache(), clearCacheDirectory(fileSystem)]);
    await refetch();
    showToast({ tone: 'success', title: 'Cache cleared' });
  }

  return (
    <Section title="Storage">
      <Card>
        <Row
          icon={HardDrive}
          title="Clear cache"
          value={byteCount === undefined ? undefined : formatByteCount(byteCount)}
          onPress={() => void clearCache().catch(showErrorToast)}
        />
      </Card>
    </Section>
  );
}
