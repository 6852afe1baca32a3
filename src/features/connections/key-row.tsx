import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileKey from 'lucide-react-native/icons/file-key';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { NamedKeyPair } from '@/features/master-password';
import { usePlatform } from '@/platform';
import { ErrorText, Icon, SCREEN_MARGIN, Text, Touchable, useDialogs, useTheme } from '@/ui';

import { describeError } from './describe-error';
import { useKeyImport } from './use-key-import';

const GENERATED_KEY_COMMENT = 'mobile';

interface KeyRowProps {
  keyName: string | undefined;
  onChange: (keyPair: NamedKeyPair) => void;
  canGenerate?: boolean;
  error?: string;
}

/** A Card row that imports or generates an SSH private key. */
export function KeyRow({ keyName, onChange, canGenerate = false, error }: KeyRowProps) {
  const { engine } = usePlatform();
  const { colors } = useTheme();
  const dialogs = useDialogs();
  const { importKeyFile, importClipboardKey } = useKeyImport();
  const [isBusy, setIsBusy] = useState(false);
  const [importError, setImportError] = useState<string>();

  async function loadKey(getKey: () => Promise<NamedKeyPair | undefined>) {
    setIsBusy(true);
    setImportError(undefined);
    try {
      const keyPair = await getKey();
      if (keyPair) onChange(keyPair);
    } catch (cause) {
      const { title, message } = describeError(cause);
      setImportError(`${title}. ${message}`);
    }
    setIsBusy(false);
  }

  async function generateKey(): Promise<NamedKeyPair> {
    return { ...(await engine.generatePrivateKey(GENERATED_KEY_COMMENT)), name: 'Generated key' };
  }

  function showMenu() {
    dialogs.showActionMenu({
      title: keyName ? 'Replace the private key' : 'Add a private key',
      actions: [
        {
          label: 'Choose a file',
          subtitle: 'OpenSSH, PEM, PKCS#8 or PuTTY',
          icon: FileKey,
          onPress: () => void loadKey(importKeyFile),
        },
        {
          label: 'Paste from clipboard',
          icon: ClipboardPaste,
          onPress: () => void loadKey(importClipboardKey),
        },
        canGenerate && {
          label: 'Generate a new key',
          subtitle: 'Ed25519, made on this device',
          icon: KeyRound,
          onPress: () => void loadKey(generateKey),
        },
      ],
    });
  }

  const message = importError ?? error;
  return (
    <View>
      <Touchable
        label="Key"
        accessibilityHint={keyName ?? 'None chosen'}
        feedback="highlight"
        disabled={isBusy}
        onPress={showMenu}
        style={styles.row}
      >
        <Text color="textSecondary" style={styles.label}>
          Key
        </Text>
        <Text color={keyName ? 'text' : 'accent'} numberOfLines={1} style={styles.value}>
          {keyName ?? 'Add a key'}
        </Text>
        {isBusy ? (
          <ActivityIndicator color={colors.textSecondary} />
        ) : (
          <Icon icon={ChevronRight} color="textSecondary" size={18} />
        )}
      </Touchable>
      {message !== undefined && (
        <View style={styles.error}>
          <ErrorText>{message}</ErrorText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    paddingHorizontal: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
  },
  label: { minWidth: 104, paddingRight: 12 },
  value: { flex: 1 },
  error: { paddingHorizontal: 12, paddingBottom: 10 },
});
