import { FlashList } from '@shopify/flash-list';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { useState } from 'react';
import { View } from 'react-native';

import { formatAddress, getEncryptionGlyph, PROTOCOLS } from '@/features/connections';
import {
  Badge,
  Button,
  CheckIndicator,
  createStyles,
  formatCount,
  Header,
  ICON_ROW_INSET,
  radii,
  Row,
  SCREEN_MARGIN,
  Separator,
  Text,
  TextButton,
  Touchable,
} from '@/ui';

import type { ImportCandidate, ImportPlan, SkippedItem } from './plan-import';

interface CandidateRowProps {
  candidate: ImportCandidate;
  isSelected: boolean;
  onToggle: () => void;
}

function CandidateRow({ candidate: { fields, note }, isSelected, onToggle }: CandidateRowProps) {
  const styles = useStyles();
  const login = [fields.username, formatAddress(fields.host, fields.port)]
    .filter(Boolean)
    .join('@');
  return (
    <Touchable
      role="checkbox"
      label={fields.name}
      accessibilityHint={note ?? login}
      aria-checked={isSelected}
      feedback="highlight"
      onPress={onToggle}
      style={styles.row}
    >
      <CheckIndicator isRound isChecked={isSelected} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {fields.name}
        </Text>
        <Text variant="metadata" color="textSecondary" numberOfLines={2}>
          {fields.groupName ? `${fields.groupName} · ${login}` : login}
        </Text>
        {note !== undefined && (
          <Text variant="metadata" color="warning">
            {note}
          </Text>
        )}
      </View>
      <Badge label={PROTOCOLS[fields.protocol].shortLabel} {...getEncryptionGlyph(fields)} />
    </Touchable>
  );
}

export function SkippedRow({ item }: { item: SkippedItem }) {
  return <Row icon={CircleSlash} title={item.name} subtitle={`Skipped. ${item.reason}`} />;
}

function RowSeparator() {
  return <Separator inset={ICON_ROW_INSET} />;
}

interface ImportPreviewProps {
  plan: ImportPlan;
  onClose: (candidates?: ImportCandidate[]) => void;
}

export function ImportPreview({ plan: { candidates, skippedItems }, onClose }: ImportPreviewProps) {
  const styles = useStyles();
  const [selection, setSelection] = useState(() => new Set(candidates.filter((it) => !it.isKnown)));
  const isAllSelected = selection.size === candidates.length;
  const skippedText = skippedItems.length > 0 ? `, ${skippedItems.length} skipped` : '';

  function toggleCandidate(candidate: ImportCandidate) {
    const newSelection = new Set(selection);
    if (!newSelection.delete(candidate)) newSelection.add(candidate);
    setSelection(newSelection);
  }

  function renderItem({ item }: { item: ImportCandidate | SkippedItem }) {
    if ('reason' in item) return <SkippedRow item={item} />;
    const onToggle = () => toggleCandidate(item);
    return <CandidateRow candidate={item} isSelected={selection.has(item)} onToggle={onToggle} />;
  }

  return (
    <>
      <Header
        title="Import sites"
        subtitle={`${candidates.length} found${skippedText}`}
        left={<TextButton label="Cancel" onPress={onClose} />}
        right={
          <TextButton
            label={isAllSelected ? 'None' : 'All'}
            onPress={() => setSelection(new Set(isAllSelected ? [] : candidates))}
          />
        }
      />
      <View style={styles.list}>
        <FlashList
          data={[...candidates, ...skippedItems]}
          renderItem={renderItem}
          ItemSeparatorComponent={RowSeparator}
        />
      </View>
      <Button
        label={`Import ${formatCount(selection.size, 'site')}`}
        isDisabled={selection.size === 0}
        onPress={() => onClose(candidates.filter((candidate) => selection.has(candidate)))}
        style={styles.button}
      />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  list: {
    flex: 1,
    marginTop: 8,
    marginHorizontal: SCREEN_MARGIN,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  row: {
    minHeight: 60,
    paddingHorizontal: 14,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: { flex: 1, gap: 2 },
  button: { margin: SCREEN_MARGIN },
}));
