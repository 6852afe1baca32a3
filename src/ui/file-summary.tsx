import { StyleSheet, View } from 'react-native';

import { FileName } from './file-name';
import { FileTile } from './file-tile';
import { Text } from './text';

interface FileSummaryProps {
  name: string;
  details: string;
  isDirectory?: boolean;
  thumbnailUri?: string;
}

/** A file's tile, name and one line of details: the head of a sheet, or the start of a row. */
export function FileSummary({ name, details, isDirectory, thumbnailUri }: FileSummaryProps) {
  return (
    <View style={styles.summary}>
      <FileTile name={name} isDirectory={isDirectory} thumbnailUri={thumbnailUri} />
      <View style={styles.texts}>
        <FileName name={name} isDirectory={isDirectory} />
        {details !== '' && (
          <Text variant="metadata" color="textSecondary" numberOfLines={1}>
            {details}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 2 },
});
