import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NamedKeyPair } from '@/features/master-password';
import { Button, Card, FieldRow, SheetHeading, SwitchRow } from '@/ui';

import type { LoginAnswer } from './connection-prompts';
import { KeyRow } from './key-row';
import type { SiteFields } from './site-rules';

interface LoginSheetProps {
  site: SiteFields;
  canSave: boolean;
  onClose: (answer?: LoginAnswer) => void;
}

/** Asks for the password or key of a site that has none stored. */
export function LoginSheet({ site, canSave, onClose }: LoginSheetProps) {
  const needsKey = site.authType === 'key';
  const [password, setPassword] = useState('');
  const [key, setKey] = useState<NamedKeyPair>();
  const [shouldSave, setShouldSave] = useState(true);

  function submitLogin() {
    onClose({ credential: needsKey ? { key } : { password }, shouldSave });
  }

  return (
    <>
      <SheetHeading
        icon={KeyRound}
        title={`Log in to ${site.name}`}
        message={`No ${needsKey ? 'private key' : 'password'} is saved for ${site.username} on ${site.host}.`}
      />
      <Card>
        {needsKey ? (
          <KeyRow keyName={key?.name} onChange={setKey} />
        ) : (
          <FieldRow
            label="Password"
            isSecret
            autoFocus
            autoComplete="current-password"
            returnKeyType="go"
            value={password}
            onChangeText={setPassword}
            onSubmitEditing={submitLogin}
          />
        )}
        {canSave && <SwitchRow title="Save login" isOn={shouldSave} onChange={setShouldSave} />}
      </Card>
      <View style={styles.buttons}>
        <Button label="Connect" isDisabled={needsKey && !key} onPress={submitLogin} />
        <Button label="Cancel" variant="plain" onPress={onClose} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { gap: 8 } });
