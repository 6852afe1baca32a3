import type { LogLine } from '@engine';
import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  describeError,
  getErrorGlyph,
  getSuggestedProtocol,
  PROTOCOLS,
  showConnectionLog,
  useConnections,
  type SiteFields,
} from '@/features/connections';
import { useVault, useVaultState } from '@/features/master-password';
import { Button, formatCount, playResultHaptic, ServerReply, showToast, useDialogs } from '@/ui';

import { mergeCredential, type SiteForm } from './site-form';
import type { SiteFormController } from './use-site-form';

interface ConnectionTestProps extends Pick<SiteFormController, 'changeForm' | 'submitForm'> {
  credentialRef: string | undefined;
}

export function ConnectionTestButton({
  credentialRef,
  changeForm,
  submitForm,
}: ConnectionTestProps) {
  const connections = useConnections();
  const vault = useVault();
  const dialogs = useDialogs();
  const { isLocked } = useVaultState();
  const [runningTest, setRunningTest] = useState<AbortController>();

  // Cancels the test when the screen closes, the app locks or the user cancels.
  useEffect(() => () => runningTest?.abort(), [runningTest, isLocked]);

  async function showFailure(error: unknown, site: SiteFields, lines: LogLine[]) {
    const { title, message, serverReply } = describeError(error, site);
    const { icon, color } = getErrorGlyph(error);
    const protocol = getSuggestedProtocol(error, site.protocol);
    const switchChoices = protocol
      ? [{ label: `Use ${PROTOCOLS[protocol].label}`, value: 'switch' }]
      : [];
    playResultHaptic(false);
    const choice = await dialogs.askQuestion({
      icon,
      iconColor: color,
      title,
      message,
      details: serverReply !== undefined && <ServerReply>{serverReply}</ServerReply>,
      choices: [...switchChoices, { label: 'Connection log', value: 'log', variant: 'secondary' }],
      cancelLabel: 'Close',
    });
    if (choice === 'log') showConnectionLog(dialogs, lines);
    // The port stays, because that is where the server answered.
    if (choice === 'switch') changeForm({ protocol, port: `${site.port}` });
  }

  async function runTest(form: SiteForm, site: SiteFields) {
    const controller = new AbortController();
    const lines: LogLine[] = [];
    setRunningTest(controller);
    try {
      const stored = credentialRef ? await vault.getCredential(credentialRef) : undefined;
      const { path, entryCount } = await connections.testConnection({
        site,
        credential: mergeCredential(form, stored) ?? undefined,
        signal: controller.signal,
        onLogLine: (line) => lines.push(line),
      });
      const message = `Logged in and found ${formatCount(entryCount, 'item')} in ${path}.`;
      showToast({ tone: 'success', title: 'The connection works', message });
    } catch (error) {
      if (!controller.signal.aborted) void showFailure(error, site, lines);
    }
    setRunningTest((current) => (current === controller ? undefined : current));
  }

  function startTest() {
    const submission = submitForm({ needsName: false });
    if (!submission) return;
    Keyboard.dismiss();
    void runTest(submission.form, submission.fields);
  }

  return (
    <View style={styles.buttons}>
      <Button
        label={runningTest ? 'Testing…' : 'Test connection'}
        variant="secondary"
        isBusy={runningTest !== undefined}
        onPress={startTest}
        style={styles.testButton}
      />
      {runningTest && (
        <Button label="Stop" variant="link" onPress={() => setRunningTest(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
  testButton: { flex: 1 },
});
