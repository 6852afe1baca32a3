import { getBaseName } from '@engine';
import Binary from 'lucide-react-native/icons/binary';
import FileX from 'lucide-react-native/icons/file-x';
import Languages from 'lucide-react-native/icons/languages';
import { View } from 'react-native';

import { ConnectionErrorView, describeError } from '@/features/connections';
import type { DocumentRow } from '@/store/schema/editor';
import { createStyles, StateView } from '@/ui';

import { loadDocument } from '../documents/load-document';
import { getProblem } from '../editor-error';
import { getEncodingName } from '../encoding-names';
import { useDocumentState, useEditor } from '../use-editor';

const SKELETON_LINES = [
  [0, 18],
  [0, 52],
  [0, 0],
  [0, 70],
  [0, 26],
  [5, 58],
  [5, 46],
  [0, 8],
  [0, 64],
  [5, 72],
  [10, 40],
  [5, 22],
];

function CodeSkeleton({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.skeleton}>
      {SKELETON_LINES.map(([indent, width], index) => (
        <View key={index} style={styles.line}>
          <View style={[styles.bar, styles.lineNumber]} />
          <View style={[styles.bar, { marginLeft: `${indent}%`, width: `${width}%` }]} />
        </View>
      ))}
    </View>
  );
}

interface DocumentPlaceholderProps {
  row: DocumentRow;
  onChooseEncoding: () => void;
  onOpenViewer: () => void;
}

/** The loading and error states of a document that has no buffer. */
export function DocumentPlaceholder({ row, ...props }: DocumentPlaceholderProps) {
  const context = useEditor();
  const { loadError } = useDocumentState(row.id);
  const name = getBaseName(row.path);
  const problem = getProblem(loadError);
  const retry = { label: 'Retry', onPress: () => void loadDocument(context, row.id) };
  const chooseEncoding = { label: 'Choose encoding', onPress: props.onChooseEncoding };

  if (loadError === undefined || problem?.code === 'too_large') {
    return <CodeSkeleton label={`Opening ${name}`} />;
  }
  if (problem?.code === 'undecodable') {
    return (
      <StateView
        icon={Languages}
        color="warning"
        title={`This file isn't ${getEncodingName(problem.encoding)}`}
        message={`Choose the encoding that ${name} was written in, so that saving doesn't damage it.`}
        actions={[chooseEncoding]}
      />
    );
  }
  if (problem?.code === 'binary') {
    return (
      <StateView
        icon={Binary}
        color="warning"
        title="This isn't a text file"
        message={`${name} has binary content, which editing would damage.`}
        actions={[
          { label: 'Open in Viewer', onPress: props.onOpenViewer },
          { ...chooseEncoding, variant: 'link' },
        ]}
      />
    );
  }
  if (problem?.code === 'missing') {
    const message = `${name} has been moved or deleted.`;
    return (
      <StateView
        icon={FileX}
        color="danger"
        title="File not found"
        message={message}
        actions={[retry]}
      />
    );
  }
  if (row.bookmarkId !== null) {
    return (
      <ConnectionErrorView bookmarkId={row.bookmarkId} error={loadError} onRetry={retry.onPress} />
    );
  }
  return <StateView icon={FileX} color="danger" {...describeError(loadError)} actions={[retry]} />;
}

const useStyles = createStyles((colors) => ({
  skeleton: { paddingTop: 14, paddingHorizontal: 16, gap: 13 },
  line: { flexDirection: 'row', gap: 12 },
  bar: { height: 10, borderRadius: 5, backgroundColor: colors.surfaceMuted },
  lineNumber: { width: 14 },
}));
