import { getBaseName } from '@engine';
import { useMutation, useQuery } from '@tanstack/react-query';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ConnectionErrorView } from '@/features/connections';
import { useRows } from '@/store';
import { versionsTable, type VersionRow } from '@/store/schema/editor';
import {
  Button,
  Card,
  formatByteCount,
  formatDate,
  Row,
  SCREEN_MARGIN,
  Section,
  SheetHeading,
  showToast,
  SkeletonRows,
  StateView,
  Text,
  TextButton,
  useDialogs,
} from '@/ui';

import type { RemoteTarget } from '../documents/document-rows';
import { compareVersion, restoreVersion } from '../documents/restore-version';
import { MAX_VERSION_BYTE_COUNT, MAX_VERSIONS_PER_FILE, selectVersions } from '../storage/versions';
import { useEditor } from '../use-editor';
import { useEditorErrorToast } from '../use-editor-error-toast';
import { DiffView } from './diff-view';
import { confirmRestoreOverChange } from './questions';

const LIMITS_TEXT = `This device keeps the last ${MAX_VERSIONS_PER_FILE} versions of each file, up to ${formatByteCount(MAX_VERSION_BYTE_COUNT)} in all.`;

function formatVersionTime({ replacedAt }: VersionRow): string {
  return `Until ${formatDate(replacedAt).replace(/^(Today|Yesterday)/, (day) => day.toLowerCase())}`;
}

function VersionDetails({ version, onRestore }: { version: VersionRow; onRestore: () => void }) {
  const context = useEditor();
  const dialogs = useDialogs();
  const showError = useEditorErrorToast();
  const fileName = getBaseName(version.path);
  const comparison = useQuery({
    queryKey: ['version-comparison', version.id],
    queryFn: () => compareVersion(context, version),
    gcTime: 0,
  });
  const restoration = useMutation({
    gcTime: 0,
    mutationFn: (expectedHash: string | null) =>
      restoreVersion(context, version, {
        expectedHash,
        confirmOverwrite: () => confirmRestoreOverChange(dialogs, fileName),
      }),
    onError: (error) => showError(error, version.bookmarkId),
    onSuccess(replacement) {
      if (!replacement) return;
      showToast({ tone: 'success', title: `Restored ${fileName}` });
      onRestore();
    },
  });

  if (comparison.isPending) return <SkeletonRows label="Comparing with the server" />;
  if (comparison.isError) {
    const onRetry = () => void comparison.refetch();
    return <ConnectionErrorView {...version} error={comparison.error} onRetry={onRetry} />;
  }
  const { diff, serverHash } = comparison.data;
  const isCurrent = serverHash === version.contentHash;
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <Section title={isCurrent ? 'The server has this version' : 'What restoring changes'}>
          {diff ? <DiffView diff={diff} /> : <Text>This version can’t be compared as text.</Text>}
        </Section>
      </ScrollView>
      <View style={styles.content}>
        <Button
          label="Restore"
          isDisabled={isCurrent}
          isBusy={restoration.isPending}
          onPress={() => restoration.mutate(serverHash)}
        />
      </View>
    </>
  );
}

function VersionList(props: { versions: VersionRow[]; onSelect: (version: VersionRow) => void }) {
  if (props.versions.length === 0) {
    return (
      <StateView
        icon={RotateCcwClock}
        title="No earlier versions"
        message="Each upload from the editor keeps the version that it replaces."
      />
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Section footer={LIMITS_TEXT}>
        <Card>
          {props.versions.map((version) => (
            <Row
              key={version.id}
              title={formatVersionTime(version)}
              value={formatByteCount(version.byteCount)}
              hasChevron
              onPress={() => props.onSelect(version)}
            />
          ))}
        </Card>
      </Section>
    </ScrollView>
  );
}

export function VersionsSheet({ target, onClose }: { target: RemoteTarget; onClose: () => void }) {
  const versions = selectVersions(useRows(versionsTable), target.bookmarkId, target.path);
  const [version, setVersion] = useState<VersionRow>();
  const action = version
    ? { label: 'All versions', onPress: () => setVersion(undefined) }
    : { label: 'Done', onPress: onClose };
  return (
    <>
      <View style={styles.heading}>
        <SheetHeading
          title={version ? formatVersionTime(version) : 'Earlier versions'}
          trailing={<TextButton {...action} />}
        />
        <Text color="textSecondary" numberOfLines={1}>
          {getBaseName(target.path)}
        </Text>
      </View>
      {version ? (
        <VersionDetails version={version} onRestore={onClose} />
      ) : (
        <VersionList versions={versions} onSelect={setVersion} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: SCREEN_MARGIN, paddingRight: 4, paddingBottom: 8 },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: SCREEN_MARGIN },
});
