import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, ErrorText, SCREEN_MARGIN, StateView, Text } from '@/ui';

import { useVault } from './vault-context';

const OUTCOMES = [
  {
    title: 'Deleted',
    color: 'danger',
    text: 'Saved passwords and private keys, cached listings, copies of server files and their earlier versions.',
  },
  {
    title: 'Kept',
    color: 'success',
    text: "Your sites, Local Files, and edits that aren't uploaded yet.",
  },
] as const;

/** Explains and confirms the reset. It is not a sheet, because sheets are hidden while locked. */
export function ResetView({ onCancel }: { onCancel: () => void }) {
  const vault = useVault();
  const [status, setStatus] = useState<'idle' | 'running' | 'failed'>('idle');

  function resetVault() {
    setStatus('running');
    vault.reset().catch(() => setStatus('failed'));
  }

  return (
    <StateView
      icon={TriangleAlert}
      color="danger"
      title="Reset the master password?"
      message="It can't be recovered. After a reset, each site asks for its login again."
      actions={[
        { label: 'Keep my logins', onPress: onCancel, isDisabled: status === 'running' },
        {
          label: 'Delete logins and reset',
          variant: 'danger',
          isBusy: status === 'running',
          onPress: resetVault,
        },
      ]}
    >
      <View style={styles.details}>
        <Card>
          {OUTCOMES.map(({ title, color, text }) => (
            <View key={title} style={styles.outcome}>
              <Text variant="label" color={color}>
                {title}
              </Text>
              <Text>{text}</Text>
            </View>
          ))}
        </Card>
        {status === 'failed' && <ErrorText>{"The reset didn't finish. Try again."}</ErrorText>}
      </View>
    </StateView>
  );
}

const styles = StyleSheet.create({
  details: { width: '100%', maxWidth: 400, gap: 8 },
  outcome: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12, gap: 4 },
});
